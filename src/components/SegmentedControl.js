import { View } from "react-native";
import { Icon } from "./Icon.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { colors, shadows } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** Chooses one of `options`, each `{ value, label, icon? }`. `label` names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange, disabled = false, className }) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={joinClassNames("flex-row rounded-button bg-fill p-[3px]", className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.primaryText : colors.muted;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={joinClassNames(
              "min-h-12 flex-1 items-center justify-center rounded-alert px-1 py-1",
              isSelected && "bg-white",
            )}
            style={isSelected ? shadows.card : undefined}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text variant={option.icon ? "caption" : "label"} className="text-center font-semibold" style={{ color }}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
