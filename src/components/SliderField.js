import Slider from "@react-native-community/slider";
import { Platform, View } from "react-native";
import { clampToLimits } from "../planning/limits.js";
import { useFormatter } from "../state/useFormatter.js";
import { playTapHaptic } from "./haptics.js";
import { NumberField } from "./NumberField.js";
import { SliderTrack, THUMB_SIZE_DP } from "./SliderTrack.js";

/** In a row, Android's slider stretches to the height of the touch target. The slider of iOS has a fixed height. */
const SLIDER_STYLE = { height: 48, flexDirection: "row", alignItems: Platform.OS === "ios" ? "center" : "stretch" };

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
  const valueText = formatQuantity(quantity, sliderValue);
  return (
    <NumberField {...fieldProps}>
      <View className="-my-2">
        {/* The native track has a fixed thickness, so the slider is transparent and only takes the input. */}
        <SliderTrack fraction={max > min ? (sliderValue - min) / (max - min) : 0} disabled={disabled} />
        <Slider
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          aria-valuemin={Math.round(min)}
          aria-valuemax={Math.round(max)}
          aria-valuenow={Math.round(sliderValue)}
          aria-valuetext={valueText}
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
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor="transparent"
          thumbSize={THUMB_SIZE_DP}
          tapToSeek
          style={SLIDER_STYLE}
        />
      </View>
    </NumberField>
  );
}
