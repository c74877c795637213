import { View } from "react-native";
import { Icon } from "./Icon.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { tones } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** A tinted strip that says what happened and what to do next. `action` is `{ label, onPress }`. */
export function InlineAlert({ tone = "info", icon, title, message, action, className, testID }) {
  const { text: color, tint, icon: toneIcon } = tones[tone];
  return (
    <View
      testID={testID}
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      className={joinClassNames("min-h-11 flex-row items-center gap-2.5 rounded-alert px-3", className)}
      style={{ backgroundColor: tint }}
    >
      <Icon name={icon ?? `${toneIcon}-outline`} size={20} color={color} />
      <View className="shrink grow py-2.5">
        {title ? (
          <Text variant="label" className="font-bold" style={{ color }}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" className={title ? undefined : "font-semibold"} style={{ color }}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} className="-mr-1 min-h-12 max-w-[45%] justify-center py-1.5">
          <Text
            variant="caption"
            className="overflow-hidden rounded-[10px] bg-white px-3 py-2 text-center font-bold"
            style={{ color }}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
