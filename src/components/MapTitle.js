import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FrostedPanel } from "./FrostedPanel.js";
import { IconButton } from "./IconButton.js";
import { Text } from "./Text.js";

/** The back button and the title that float at the top left of a map. */
export function MapTitle({ title, subtitle, onBack }) {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" className="shrink flex-row items-start gap-2">
      <FrostedPanel className="rounded-2xl">
        <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />
      </FrostedPanel>
      <FrostedPanel className="min-h-[50px] shrink justify-center rounded-2xl px-4 py-1">
        <Text variant="label" role="heading" numberOfLines={1} className="font-bold">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} className="text-muted">
            {subtitle}
          </Text>
        ) : null}
      </FrostedPanel>
    </View>
  );
}
