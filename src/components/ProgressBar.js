import { View } from "react-native";
import { tones } from "./theme.js";

const toPercent = (fraction) => Math.min(100, Math.max(0, fraction * 100));

/** A bar filled to `fraction` (0 to 1), with an optional tick at `markerFraction`. `label` is for screen readers. */
export function ProgressBar({ label, fraction, tone = "info", markerFraction }) {
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(toPercent(fraction))}
      className="h-2 justify-center rounded-full bg-line"
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${toPercent(fraction)}%`, backgroundColor: tones[tone].bar }}
      />
      {markerFraction !== undefined && (
        <View
          className="absolute h-4 w-1 rounded-full bg-warning-bar"
          style={{ left: `${toPercent(markerFraction)}%` }}
        />
      )}
    </View>
  );
}
