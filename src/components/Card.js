import { View } from "react-native";
import { joinClassNames } from "./joinClassNames.js";
import { shadows } from "./theme.js";

/** A white rounded surface with 16 dp of padding. */
export function Card({ className, style, ...viewProps }) {
  return (
    <View
      className={joinClassNames("rounded-card bg-white p-4", className)}
      style={[shadows.card, style]}
      {...viewProps}
    />
  );
}
