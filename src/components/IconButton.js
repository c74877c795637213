import { Icon } from "./Icon.js";
import { joinClassNames } from "./joinClassNames.js";
import { Text } from "./Text.js";
import { colors } from "./theme.js";
import { Touchable } from "./Touchable.js";

/**
 * A 48 dp icon button. `label` is its accessibility label, and `isActive` marks a toggle that is on. A `caption` under
 * the icon makes it 72 dp wide.
 */
export function IconButton({
  icon,
  label,
  caption,
  color = colors.ink,
  isActive,
  disabled = false,
  className,
  ...touchableProps
}) {
  return (
    <Touchable
      aria-label={label}
      role={isActive === undefined ? "button" : "switch"}
      aria-checked={isActive}
      disabled={disabled}
      className={joinClassNames(
        "h-12 w-12 items-center justify-center rounded-button",
        caption && "h-[54px] w-[72px]",
        className,
        isActive && "bg-primary",
        disabled && "opacity-30",
      )}
      {...touchableProps}
    >
      <Icon name={icon} color={isActive ? colors.white : color} />
      {caption ? (
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          className="text-[11px] font-semibold"
          style={{ color: isActive ? colors.white : color }}
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}
