import { memo } from "react";
import { Text as NativeText } from "react-native";
import { joinUnitsToNumbers } from "../utils/joinUnitsToNumbers.js";
import { joinClassNames } from "./joinClassNames.js";
import { FONT_FAMILY } from "./theme.js";

const VARIANT_CLASS_NAMES = {
  display: "text-display font-extrabold tracking-[-1px]",
  title: "text-title font-extrabold tracking-[-0.8px]",
  metric: "text-metric font-extrabold tracking-[-0.4px]",
  heading: "text-heading font-extrabold tracking-[-0.3px]",
  subheading: "text-subheading font-bold",
  label: "text-label font-semibold",
  body: "text-body font-medium",
  caption: "text-caption font-medium",
};

export const MAX_FONT_SCALE = 1.6;

const TEXT_STYLE = { fontFamily: FONT_FAMILY };
const NUMBER_STYLE = { fontFamily: FONT_FAMILY, fontVariant: ["tabular-nums"] };

/** Text in the app's typeface. `isNumeric` selects tabular figures. */
export const Text = memo(function Text({
  variant = "body",
  isNumeric = false,
  className,
  style,
  children,
  ...textProps
}) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={joinClassNames("text-ink", VARIANT_CLASS_NAMES[variant], className)}
      style={[isNumeric ? NUMBER_STYLE : TEXT_STYLE, style]}
      {...textProps}
    >
      {typeof children === "string" ? joinUnitsToNumbers(children) : children}
    </NativeText>
  );
});
