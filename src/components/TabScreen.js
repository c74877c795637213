import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "./IconButton.js";
import { joinClassNames } from "./joinClassNames.js";
import { ScreenBackground } from "./ScreenBackground.js";
import { TabBar } from "./TabBar.js";
import { Text } from "./Text.js";
import { useLayout } from "./useLayout.js";

/**
 * The layout of a top-level screen: tab bar, title, `actions` beside the title, and `children` filling the rest.
 * Children scroll themselves and pad their content with `useScreenPadding`. `onBack` adds a back button.
 */
export function TabScreen({ title, subtitle, actions, onBack, children }) {
  const { t } = useTranslation();
  const { isNarrow, isShort } = useLayout();
  const padding = useScreenPadding();
  return (
    <ScreenBackground>
      <View className={joinClassNames("flex-1", !isNarrow && "flex-row")}>
        {!isNarrow && <TabBar isRail />}
        <View className="flex-1">
          <View
            className="flex-row items-center gap-3 pb-3"
            style={{ paddingHorizontal: padding, paddingTop: isShort ? 12 : padding }}
          >
            {onBack && (
              <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} className="bg-white" />
            )}
            <View className="flex-1">
              <Text variant={isShort ? "heading" : "title"} role="heading" numberOfLines={1}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant={isShort ? "caption" : "body"} numberOfLines={2} className="text-muted">
                  {subtitle}
                </Text>
              ) : null}
            </View>
            {actions}
          </View>
          {children}
        </View>
        {isNarrow && <TabBar isRail={false} />}
      </View>
    </ScreenBackground>
  );
}

/** Returns the horizontal padding of a TabScreen's content in dp. */
export function useScreenPadding() {
  const { isPhone } = useLayout();
  return isPhone ? 16 : 28;
}
