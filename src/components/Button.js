import { ActivityIndicator } from "react-native";
import { Icon } from "./Icon.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { colors, shadows } from "./theme.js";
import { Touchable } from "./Touchable.js";

const VARIANTS = {
  primary: { className: "bg-primary", color: colors.white, shadow: shadows.glow },
  secondary: { className: "bg-fill", color: colors.ink },
  tinted: { className: "bg-primary-tint", color: colors.primaryText },
  white: { className: "bg-white", color: colors.ink },
  danger: { className: "bg-emergency", color: colors.white },
  plain: { className: "px-3", color: colors.primaryText },
};
const DISABLED_VARIANT = { className: "bg-fill", color: colors.outline };

/** A labelled button, 52 dp high, or 48 dp when `isCompact`. It ignores presses while `isLoading`. */
export function Button({
  label,
  variant = "primary",
  icon,
  trailingIcon,
  isCompact = false,
  isLoading = false,
  disabled = false,
  className,
  ...touchableProps
}) {
  const { className: variantClassName, color, shadow } = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={joinClassNames(
        "flex-row items-center justify-center gap-2 rounded-button py-1",
        isCompact ? "min-h-12 px-4" : "min-h-[52px] px-5",
        variantClassName,
        className,
      )}
      style={shadow}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={20} color={color} />}
      <Text variant={isCompact ? "label" : "subheading"} className="shrink text-center" style={{ color }}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </Touchable>
  );
}
