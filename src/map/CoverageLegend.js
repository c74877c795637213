import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { joinClassNames } from "../components/joinClassNames.js";
import { Text } from "../components/Text.js";

const SWATCH_CLASS_NAMES = { high: "bg-coverage-good", medium: "bg-coverage-low", low: "bg-coverage-none" };

/** The key to the coverage layer's colours. `isInline` omits its background, for use inside a dark card. */
export function CoverageLegend({ isInline = false }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      testID="coverage-legend"
      className={joinClassNames(
        "max-w-full flex-row flex-wrap items-center gap-x-3 gap-y-1 sm:gap-x-4",
        !isInline && "rounded-2xl bg-overlay px-3 py-2 sm:px-4 sm:py-3",
      )}
    >
      <Text variant="caption" className="font-bold text-white">
        {t("map.coverage.title")}
      </Text>
      <View className="shrink flex-row flex-wrap gap-x-2.5 sm:gap-x-4">
        {Object.entries(SWATCH_CLASS_NAMES).map(([bandId, swatchClassName]) => (
          <View key={bandId} className="flex-row items-center gap-1.5">
            <View className={`h-3 w-3 rounded ${swatchClassName}`} />
            <Text variant="caption" className="text-white">
              {t(`map.coverage.${bandId}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
