import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FrostedPanel } from "./FrostedPanel.js";
import { IconButton } from "./IconButton.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { colors } from "./theme.js";

/** The back button and the title that float at the top left of a map. `titleAction` is IconButton props. */
export function MapTitle({ title, subtitle, onBack, titleAction }) {
  const { t } = useTranslation();
  return (
    <View pointerEvents="box-none" className="shrink flex-row items-start gap-2">
      <FrostedPanel className="rounded-2xl">
        <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />
      </FrostedPanel>
      <FrostedPanel className="min-h-[50px] shrink flex-row items-center rounded-2xl">
        <View className={joinClassNames("shrink py-1 pl-4", !titleAction && "pr-4")}>
          <Text variant="label" role="heading" numberOfLines={1} className="font-bold">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1} className="text-muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {titleAction && <IconButton color={colors.muted} {...titleAction} />}
      </FrostedPanel>
    </View>
  );
}
