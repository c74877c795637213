import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { colors } from "./theme.js";

const CONTOURS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11].map(
  (index) =>
    `M-300 ${index * 62 - 190}c120-70 190 60 330 ${10 + index * 2}s150-${110 - index * 7} 300-50 190 70 370-20`,
);
const CORNERS = [
  [60, 50],
  [340, 50],
  [340, 200],
  [290, 250],
  [60, 250],
];
const FLOWN_ROUTE = "M76 70H324v32H76v32H324v32H210";
const PLANNED_ROUTE = "M210 166H76v32H320l-30 32H76";
const PHOTO_POINTS = [70, 102, 134, 166].flatMap((y) =>
  Array.from({ length: 11 }, (_, index) => [76 + index * 24.8, y]).filter(([x]) => y < 166 || x > 230),
);

/** A drawing of a survey in progress that fills its parent. `isOnDark` selects the colours for a dark ground. */
export function SurveyIllustration({ isOnDark = false }) {
  const lineColor = isOnDark ? colors.white : colors.primary;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 400 300" aria-hidden>
      {isOnDark &&
        CONTOURS.map((contour) => (
          <Path key={contour} d={contour} fill="none" stroke={colors.white} strokeOpacity={0.08} />
        ))}
      <G transform="rotate(-8 200 150)" strokeLinecap="round" strokeLinejoin="round">
        <Path d={`M${CORNERS.join("L")}Z`} fill="none" stroke={colors.boundary} strokeOpacity={0.22} strokeWidth={12} />
        <Path
          d={`M${CORNERS.join("L")}Z`}
          fill={colors.boundary}
          fillOpacity={0.16}
          stroke={colors.boundary}
          strokeWidth={3}
        />
        <Path d={PLANNED_ROUTE} fill="none" stroke={lineColor} strokeWidth={2} strokeDasharray="5 7" />
        <Path d={FLOWN_ROUTE} fill="none" stroke={colors.routeFlown} strokeWidth={3} />
        {PHOTO_POINTS.map(([x, y]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={2.2} fill={colors.white} />
        ))}
        <Rect
          x={184}
          y={128}
          width={52}
          height={76}
          rx={4}
          fill={colors.footprint}
          fillOpacity={0.2}
          stroke={colors.footprint}
          strokeWidth={1.5}
        />
        {CORNERS.map(([x, y]) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={7} fill={colors.primary} stroke={colors.white} strokeWidth={2.5} />
        ))}
        <Circle cx={210} cy={166} r={15} fill={colors.primary} stroke={colors.white} strokeWidth={2.5} />
        <Path d="M201 166l15-7-3.5 7 3.5 7z" fill={colors.white} />
      </G>
    </Svg>
  );
}
