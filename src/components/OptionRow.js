import { ActivityIndicator, View } from "react-native";
import { Icon } from "./Icon.js";
import { IconTile } from "./IconTile.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { colors } from "./theme.js";
import { Touchable } from "./Touchable.js";

/**
 * A tappable card with an icon tile, a title and one line of help. It is a radio button when `isSelected` is
 * defined. `leading` replaces the icon tile, and without `icon` there is none.
 */
export function OptionRow({
  icon,
  tone,
  leading,
  title,
  description,
  trailingIcon = "chevron-forward",
  isSelected,
  isLoading = false,
  disabled = false,
  className,
  ...touchableProps
}) {
  const isRadio = isSelected !== undefined;
  const radioIcon = isSelected ? "checkmark-circle" : "ellipse-outline";
  return (
    <Touchable
      role={isRadio ? "radio" : "button"}
      aria-checked={isSelected}
      disabled={disabled || isLoading}
      className={joinClassNames(
        "min-h-16 flex-row items-center gap-3 rounded-card border-2 bg-white px-3 py-2",
        isSelected ? "border-primary" : "border-transparent",
        className,
      )}
      {...touchableProps}
    >
      {leading ?? (icon && <IconTile icon={icon} tone={disabled ? "neutral" : tone} />)}
      <View className="flex-1">
        <Text variant="label" className="font-bold">
          {title}
        </Text>
        {description ? (
          <Text variant="caption" className="text-muted">
            {description}
          </Text>
        ) : null}
      </View>
      {isLoading && <ActivityIndicator color={colors.primary} aria-hidden />}
      {!isLoading && !disabled && (
        <Icon name={isRadio ? radioIcon : trailingIcon} color={isSelected ? colors.primary : colors.outline} />
      )}
    </Touchable>
  );
}
