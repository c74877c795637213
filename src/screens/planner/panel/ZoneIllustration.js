import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { colors } from "../../../components/theme.js";

const ZONE_CORNERS = [
  [138, 62],
  [186, 62],
  [186, 108],
  [138, 108],
];
const ZONE = `M${ZONE_CORNERS.join("L")}Z`;
const CLEARANCE = "M138 46h48a16 16 0 0 1 16 16v46a16 16 0 0 1-16 16h-48a16 16 0 0 1-16-16V62a16 16 0 0 1 16-16Z";
const ROUTE = "M28 20H296V60H214L194 38H130L110 60H28V110H110L130 132H194L214 110H296V150H28";
const CRANE = "M156 100V72M149 100h14M147 76h31M156 72l22 4M174 76v10";

/** A drawing of a route that keeps its clearance around an exclusion zone. */
export function ZoneIllustration() {
  return (
    <View className="h-44 rounded-card bg-white p-2">
      <Svg width="100%" height="100%" viewBox="0 0 324 170" aria-hidden>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={CLEARANCE} fill={colors.errorTint} stroke={colors.exclusion} strokeDasharray="3 5" />
          <Path d={ZONE} fill={colors.exclusion} fillOpacity={0.25} stroke={colors.emergency} strokeWidth={2} />
          <Path d={CRANE} stroke={colors.error} strokeWidth={2} />
          <Path d={ROUTE} stroke={colors.primary} strokeWidth={2.5} />
        </G>
        {ZONE_CORNERS.map(([x, y]) => (
          <Circle
            key={`${x},${y}`}
            cx={x}
            cy={y}
            r={5.5}
            fill={colors.emergency}
            stroke={colors.white}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </View>
  );
}
