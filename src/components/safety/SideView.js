import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { Card } from "../Card.js";
import { Icon } from "../Icon.js";
import { Text } from "../Text.js";
import { colors, tones } from "../theme.js";
import { MIN_OBSTACLE_CLEARANCE_M } from "../../planning/limits.js";
import { useFormatter } from "../../state/useFormatter.js";

const HEIGHT = 96;
/** Room above the highest line for its label, in dp. */
const HEADROOM = 24;
const LABEL_HEIGHT = 20;
const TOWER_LEFT = 28;
const TOWER_WIDTH = 18;

/** Returns the path of a lattice tower from the ground up to `topY`. */
function buildTowerPath(topY) {
  const bayCount = Math.max(1, Math.round((HEIGHT - topY) / TOWER_WIDTH));
  const braces = Array.from(
    { length: bayCount },
    (_, index) => `l${index % 2 ? -TOWER_WIDTH : TOWER_WIDTH} ${(HEIGHT - topY) / bayCount}`,
  );
  return `M${TOWER_LEFT} ${HEIGHT}V${topY}h${TOWER_WIDTH}V${HEIGHT}M${TOWER_LEFT - 14} ${topY}h74M${TOWER_LEFT} ${topY}${braces.join("")}`;
}

function ChartLabel({ text, color, top, className }) {
  return (
    <Text
      variant="caption"
      maxFontSizeMultiplier={1.1}
      className={`absolute font-bold ${className}`}
      style={{ top, color }}
    >
      {text}
    </Text>
  );
}

/** `clearanceM` is null while the obstacle is unknown. */
function Clearance({ label, clearanceM, isAvoided }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const isClear = clearanceM >= MIN_OBSTACLE_CLEARANCE_M;
  const isKnown = clearanceM !== null;
  const knownTone = tones[isClear ? "success" : isAvoided ? "warning" : "error"];
  const tone = isKnown ? knownTone : tones.neutral;
  return (
    <View accessible className="flex-1">
      <Text variant="caption" className="text-muted">
        {label}
      </Text>
      <View className="flex-row items-center gap-1">
        {isKnown && <Icon name={tone.icon} size={18} color={tone.text} />}
        <Text variant="subheading" style={{ color: tone.text }}>
          {isKnown && !isClear && isAvoided ? t("safety.sideView.avoided") : formatQuantity("length", clearanceM)}
        </Text>
      </View>
    </View>
  );
}

/** The tallest obstacle against the mission and RTH altitudes, to scale, with both clearances. All in metres. */
export function SideView({
  obstacleHeightM,
  missionAltM,
  rthAltM,
  missionClearanceM,
  rthClearanceM,
  isObstacleKnown,
  isObstacleAvoided,
  isReturnBlocked,
}) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const shownRthAltM = rthAltM > 0 ? rthAltM : missionAltM;
  const topM = Math.max(obstacleHeightM, missionAltM, shownRthAltM);
  const [obstacleY, missionY, rthY] = [obstacleHeightM, missionAltM, shownRthAltM].map(
    (heightM) => HEIGHT - (heightM / topM) * (HEIGHT - HEADROOM),
  );
  // The higher line is labelled above and the lower one below, so the labels never collide.
  const getLabelTop = (y, isHigher) => (isHigher ? y - LABEL_HEIGHT : Math.min(y + 2, HEIGHT - LABEL_HEIGHT));
  const isRthHigher = rthY <= missionY;

  return (
    <Card testID="side-view" className="gap-2 p-3">
      <View className="overflow-hidden rounded-alert border-b-[6px] border-success-bar bg-primary-tint">
        <Svg width="100%" height={HEIGHT} aria-hidden>
          {obstacleHeightM > 0 && (
            <Path
              d={buildTowerPath(obstacleY)}
              stroke={colors.muted}
              strokeWidth={2}
              strokeLinejoin="round"
              fill="none"
            />
          )}
          <Line x1={0} x2="100%" y1={missionY} y2={missionY} stroke={colors.primary} strokeWidth={3} />
          <Line x1={0} x2="100%" y1={rthY} y2={rthY} stroke={colors.warningBar} strokeWidth={3} strokeDasharray="8 8" />
        </Svg>
        {obstacleHeightM > 0 && (
          <ChartLabel
            text={formatQuantity("length", obstacleHeightM)}
            color={colors.ink}
            top={Math.min(obstacleY + 3, HEIGHT - LABEL_HEIGHT)}
            className="left-14"
          />
        )}
        <ChartLabel
          text={t("safety.sideView.rth", { altitude: formatQuantity("length", rthAltM) })}
          color={colors.warning}
          top={getLabelTop(rthY, isRthHigher)}
          className="right-3"
        />
        <ChartLabel
          text={t("safety.sideView.mission", { altitude: formatQuantity("length", missionAltM) })}
          color={colors.primaryText}
          top={getLabelTop(missionY, !isRthHigher)}
          className="right-3"
        />
      </View>
      <View className="flex-row gap-2 px-1">
        <Clearance
          label={t("safety.sideView.missionClearance")}
          clearanceM={isObstacleKnown ? missionClearanceM : null}
          isAvoided={isObstacleAvoided}
        />
        <Clearance
          label={t("safety.sideView.rthClearance")}
          clearanceM={isObstacleKnown ? rthClearanceM : null}
          isAvoided={!isReturnBlocked}
        />
      </View>
    </Card>
  );
}
