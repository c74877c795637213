import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./IconButton.js";
import { ScreenBackground } from "./ScreenBackground.js";

/** Shows `children` in place of a screen that failed, with a back button where the screen's own would be. */
export function FallbackScreen({ children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBackground>
      <View className="flex-1">
        {children}
        {navigation.canGoBack() && (
          <IconButton
            icon="chevron-back"
            label={t("common.back")}
            onPress={() => navigation.goBack()}
            className="absolute left-4 top-4 bg-white"
          />
        )}
      </View>
    </ScreenBackground>
  );
}
