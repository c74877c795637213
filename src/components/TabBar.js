import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "./Icon.js";
import { joinClassNames } from "./joinClassNames.js";
import { Logo } from "./Logo.js";
import { Text } from "./Text.js";
import { colors, shadows } from "./theme.js";
import { Touchable } from "./Touchable.js";

const TABS = [
  { routeName: "Projects", icon: "map", labelKey: "common.tabs.projects" },
  { routeName: "Analytics", icon: "stats-chart", labelKey: "common.tabs.analytics" },
  { routeName: "Settings", icon: "settings", labelKey: "common.tabs.settings" },
];

/** Switches between the three top-level screens: a rail at the left when `isRail`, otherwise a bar at the bottom. */
export function TabBar({ isRail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();

  // Projects stays at the bottom of the stack, so Android's Back returns to it from the other tabs.
  function openTab(routeName) {
    if (routeName === route.name) return;
    if (routeName === "Projects") navigation.popTo(routeName);
    else if (route.name === "Projects") navigation.navigate(routeName);
    else navigation.replace(routeName);
  }

  return (
    <View
      className={joinClassNames("rounded-panel bg-white p-2", isRail ? "m-4 mr-0 w-[92px]" : "mx-3 mb-2")}
      style={isRail ? shadows.card : shadows.floating}
    >
      {isRail && (
        <View className="items-center pb-5 pt-2">
          <Logo />
        </View>
      )}
      <View role="tablist" className={joinClassNames("gap-2", !isRail && "flex-row")}>
        {TABS.map(({ routeName, icon, labelKey }) => {
          const isSelected = routeName === route.name;
          const color = isSelected ? colors.primaryText : colors.ink;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              onPress={() => openTab(routeName)}
              className={joinClassNames(
                "items-center justify-center gap-0.5 rounded-2xl",
                isRail ? "min-h-16" : "min-h-[52px] flex-1",
                isSelected && "bg-primary-tint",
              )}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
                className="font-semibold"
                style={{ color }}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
