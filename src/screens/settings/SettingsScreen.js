import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { TabScreen, useScreenPadding } from "../../components/TabScreen.js";
import { useLayout } from "../../components/useLayout.js";
import { AboutSection } from "./AboutSection.js";
import { AccountSection } from "./AccountSection.js";
import { FlightLogSection } from "./FlightLogSection.js";
import { LanguageAndUnitsSection } from "./LanguageAndUnitsSection.js";
import { MapSection } from "./MapSection.js";
import { OfflineMapsSection } from "./OfflineMapsSection.js";
import { AltitudeLimitSection, OverlapSection } from "./PlanningSections.js";

const TWO_COLUMN_MIN_WIDTH = 800;

/** Every setting, in two columns where they fit. The route parameter `section: "map"` scrolls to the map's settings. */
export function SettingsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { width, hasSidePanel } = useLayout();
  const hasTwoColumns = hasSidePanel && width >= TWO_COLUMN_MIN_WIDTH;
  const padding = useScreenPadding();
  const scrollViewRef = useRef(null);
  const [mapColumnTop, setMapColumnTop] = useState(0);
  const isOpenedForMap = route.params?.section === "map";

  useEffect(() => {
    if (isOpenedForMap) scrollViewRef.current.scrollTo({ y: mapColumnTop, animated: false });
  }, [isOpenedForMap, mapColumnTop]);

  const columnClassName = hasTwoColumns ? "flex-1 gap-4" : "gap-4";
  return (
    <TabScreen
      title={t("common.tabs.settings")}
      subtitle={t("settings.subtitle")}
      onBack={isOpenedForMap ? () => navigation.goBack() : undefined}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ padding, paddingTop: 4 }}
        >
          <View className={hasTwoColumns ? "flex-row items-start gap-4" : "gap-4"}>
            <View className={columnClassName}>
              <LanguageAndUnitsSection />
              <OverlapSection />
              <AltitudeLimitSection />
            </View>
            <View className={columnClassName} onLayout={({ nativeEvent }) => setMapColumnTop(nativeEvent.layout.y)}>
              <MapSection />
              <OfflineMapsSection />
              <FlightLogSection />
              <AccountSection />
              <AboutSection />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </TabScreen>
  );
}
