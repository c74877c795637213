import { View } from "react-native";
import { Text } from "./Text.js";

/** A caption over a large figure and its unit. `isOnDark` is for the dark overlay; `isCompact` for narrow rows. */
export function Metric({ label, value, unit, isOnDark = false, isCompact = false, className, testID }) {
  const captionClassName = isOnDark ? "text-on-overlay" : "text-muted";
  return (
    <View accessible testID={testID} className={className}>
      <Text variant="caption" className={captionClassName}>
        {label}
      </Text>
      <Text variant={isCompact ? "heading" : "metric"} isNumeric className={isOnDark ? "text-white" : undefined}>
        {value}
        {unit ? (
          <Text variant="caption" className={`font-semibold tracking-normal ${captionClassName}`}>{` ${unit}`}</Text>
        ) : null}
      </Text>
    </View>
  );
}
