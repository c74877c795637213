import Slider from "@react-native-community/slider";
import { clampToLimits } from "../planning/limits.js";
import { useFormatter } from "../state/useFormatter.js";
import { playTapHaptic } from "./haptics.js";
import { NumberField } from "./NumberField.js";
import { colors } from "./theme.js";

/**
 * A NumberField with a slider from `min` to `max`. `step` is in the displayed unit. `onSlideStart` is called when
 * the thumb is grabbed and `onCommit` when it is released. With `sliderMax`, higher values can only be typed.
 */
export function SliderField({ step = 1, sliderMax, onSlideStart, ...fieldProps }) {
  const { label, quantity, value, min, onChange, onCommit, disabled = false } = fieldProps;
  const max = sliderMax ?? fieldProps.max;
  const { getInputUnit, formatQuantity } = useFormatter();
  const { siPerUnit } = getInputUnit(quantity);
  const clampValue = (siValue) => clampToLimits(siValue, { min, max });
  const snapValue = (siValue) => Number((Math.round(siValue / siPerUnit / step) * step * siPerUnit).toFixed(6));
  const sliderValue = Number.isFinite(value) ? clampValue(value) : min;
  const color = disabled ? colors.outline : colors.primary;
  return (
    <NumberField {...fieldProps}>
      <Slider
        accessibilityLabel={label}
        aria-valuemin={Math.round(min)}
        aria-valuemax={Math.round(max)}
        aria-valuenow={Math.round(sliderValue)}
        aria-valuetext={formatQuantity(quantity, sliderValue)}
        value={sliderValue}
        minimumValue={min}
        maximumValue={max}
        disabled={disabled}
        onSlidingStart={() => {
          playTapHaptic();
          onSlideStart?.();
        }}
        onValueChange={(siValue) =>
          onChange(siValue <= min || siValue >= max ? clampValue(siValue) : clampValue(snapValue(siValue)))
        }
        onSlidingComplete={() => onCommit?.()}
        minimumTrackTintColor={color}
        maximumTrackTintColor={colors.line}
        thumbTintColor={color}
        thumbSize={24}
        tapToSeek
        style={{ height: 48, marginTop: -8, marginBottom: -8 }}
      />
    </NumberField>
  );
}
