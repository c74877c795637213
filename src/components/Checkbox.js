import { View } from "react-native";
import { Icon } from "./Icon.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { colors } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** A checkbox whose whole row is the touch target. */
export function Checkbox({ label, isChecked, onChange, ...touchableProps }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="min-h-12 flex-row items-center gap-3 py-1"
      {...touchableProps}
    >
      <View
        className={joinClassNames(
          "h-6 w-6 items-center justify-center rounded-md border-2",
          isChecked ? "border-primary bg-primary" : "border-outline bg-white",
        )}
      >
        {isChecked && <Icon name="checkmark" size={18} color={colors.white} />}
      </View>
      <Text variant="label" className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}
