import Ionicons from "@expo/vector-icons/Ionicons.js";
import { memo } from "react";
import { colors } from "./theme.js";

/** A decorative Ionicons glyph of `size` dp. The control around it carries the accessibility label. */
export const Icon = memo(function Icon({ name, size = 22, color = colors.ink }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
