import { View } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { colors } from "../../components/theme.js";
import { useLayout } from "../../components/useLayout.js";

/** For each step: the side of the drone that faces the viewer, its clockwise turn, and the height of its centre. */
const POSES = {
  horizontal: { view: "side", rotationDeg: 0, centerY: 74, isTurning: true },
  vertical: { view: "side", rotationDeg: 90, centerY: 80, isTurning: true },
  bottomDown: { view: "front", rotationDeg: 0, centerY: 116 },
  rightDown: { view: "front", rotationDeg: -90, centerY: 80 },
  leftDown: { view: "front", rotationDeg: 90, centerY: 80 },
  noseDown: { view: "side", rotationDeg: 90, centerY: 80 },
  tailDown: { view: "side", rotationDeg: -90, centerY: 80 },
  topDown: { view: "front", rotationDeg: 180, centerY: 124 },
};

function Drone({ view }) {
  const cameraX = view === "side" ? 24 : 0;
  return (
    <G strokeLinecap="round">
      <Path d="M-56-6L0 0 56-6M-56-6v30M56-6v30" stroke={colors.muted} strokeWidth={5} fill="none" />
      <Path d="M-56-14v10M56-14v10" stroke={colors.ink} strokeWidth={11} />
      <Path
        d={
          view === "side"
            ? "M-34-14h48q24 2 26 14-2 8-12 8h-62q-8-11 0-22z"
            : "M-16-15h32q10 2 10 14t-10 10h-32q-10 2-10-10t10-14z"
        }
        fill={colors.ink}
      />
      <Rect x={cameraX - 11} y={6} width={22} height={17} rx={5} fill={colors.primary} />
      {view === "front" ? (
        <Circle cy={14.5} r={4.5} fill={colors.white} />
      ) : (
        <Rect x={34} y={9} width={5} height={11} rx={2} fill={colors.ink} />
      )}
    </G>
  );
}

/** Shows how to hold or rest the drone in a calibration `step`. */
export function CalibrationIllustration({ step }) {
  const { isShort } = useLayout();
  const { view, rotationDeg, centerY, isTurning } = POSES[step];
  return (
    <View className={`rounded-card bg-primary-tint ${isShort ? "h-28" : "h-44"}`}>
      <Svg width="100%" height="100%" viewBox="0 0 300 164" aria-hidden>
        {isTurning ? (
          <G stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round" fill="none">
            <Path d="M150 10v144" strokeWidth={1.5} strokeDasharray="3 6" />
            <Path d="M78 70C20 96 70 122 150 122s132-26 72-52m6 14l-6-14 15-3" strokeWidth={3.5} />
          </G>
        ) : (
          <Rect x={50} y={143} width={200} height={6} rx={3} fill={colors.outline} />
        )}
        <G transform={`translate(150 ${centerY}) rotate(${rotationDeg})`}>
          <Drone view={view} />
        </G>
      </Svg>
    </View>
  );
}
