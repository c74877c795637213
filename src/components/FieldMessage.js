import { View } from "react-native";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { colors } from "./theme.js";

/** The line under a field: its `error` if it has one, otherwise its `hint`. */
export function FieldMessage({ error, hint }) {
  if (error) {
    return (
      <View role="alert" className="flex-row gap-1.5">
        <Icon name="alert-circle" size={16} color={colors.error} />
        <Text variant="caption" className="flex-1 font-semibold text-error">
          {error}
        </Text>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <Text variant="caption" className="text-muted">
      {hint}
    </Text>
  );
}
