import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { Text } from "./Text.js";
import { colors } from "./theme.js";

/** A centred spinner with a label, "Loading…" by default. */
export function LoadingState({ label }) {
  const { t } = useTranslation();
  return (
    <View role="status" className="grow items-center justify-center gap-3 p-6">
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text className="text-muted">{label ?? t("common.loading")}</Text>
    </View>
  );
}
