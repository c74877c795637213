import Svg, { Path, Rect } from "react-native-svg";
import { colors } from "./theme.js";

/** The Swathline mark, a survey route in the shape of an S, `size` dp square. */
export function Logo({ size = 44 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={13} fill={colors.primary} />
      <Path
        d="M34 14H19a5 5 0 0 0 0 10h10a5 5 0 0 1 0 10H14"
        fill="none"
        stroke={colors.white}
        strokeWidth={3.4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
