import { Icon } from "./Icon.js";
import { joinClassNames } from "./joinClassNames.js";
import { colors } from "./theme.js";
import { Touchable } from "./Touchable.js";

/** A 48 dp icon-only button. `label` is its accessibility label; `isActive` marks a toggle that is on. */
export function IconButton({
  icon,
  label,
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
        className,
        isActive && "bg-primary",
        disabled && "opacity-30",
      )}
      {...touchableProps}
    >
      <Icon name={icon} color={isActive ? colors.white : color} />
    </Touchable>
  );
}
