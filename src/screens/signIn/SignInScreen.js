import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Logo } from "../../components/Logo.js";
import { ScreenBackground } from "../../components/ScreenBackground.js";
import { SurveyIllustration } from "../../components/SurveyIllustration.js";
import { Text } from "../../components/Text.js";
import { HERO_GRADIENT } from "../../components/theme.js";
import { useLayout } from "../../components/useLayout.js";
import { SignInForm } from "./SignInForm.js";

function Hero({ isLarge, className }) {
  const { t } = useTranslation();
  return (
    <View className={`overflow-hidden rounded-panel ${className}`}>
      <LinearGradient colors={HERO_GRADIENT} style={StyleSheet.absoluteFill} />
      <View className={isLarge ? "absolute inset-x-0 bottom-24 top-12" : "absolute inset-x-0 bottom-0 top-10"}>
        <SurveyIllustration isOnDark />
      </View>
      <View className={`flex-1 justify-between ${isLarge ? "p-8" : "p-4"}`}>
        <View className="flex-row items-center gap-3">
          <Logo size={isLarge ? 44 : 36} />
          <Text variant="metric" className="text-white">
            {t("common.appName")}
          </Text>
        </View>
        {isLarge && (
          <View className="gap-1">
            <Text variant="title" className="text-white">
              {t("signIn.tagline")}
            </Text>
            <Text className="text-on-overlay">{t("signIn.pitch")}</Text>
          </View>
        )}
      </View>
    </View>
  );
}

export function SignInScreen() {
  const { hasSidePanel, isNarrow, isShort } = useLayout();
  return (
    <ScreenBackground>
      <View className="flex-1 flex-row">
        {hasSidePanel && <Hero isLarge={!isShort} className="m-4 mr-0 flex-[1.3]" />}
        <ScrollView keyboardShouldPersistTaps="handled" className="flex-1" contentContainerClassName="grow gap-5 p-4">
          {!hasSidePanel && <Hero isLarge={!isNarrow} className={isNarrow ? "min-h-48 grow" : "min-h-96 grow"} />}
          <View
            className={`w-full max-w-[400px] justify-center self-center px-1 ${hasSidePanel ? "grow" : "pb-2 sm:py-8"}`}
          >
            <SignInForm />
          </View>
        </ScrollView>
      </View>
    </ScreenBackground>
  );
}
