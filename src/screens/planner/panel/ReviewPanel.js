import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "../../../components/Card.js";
import { IconTile } from "../../../components/IconTile.js";
import { joinClassNames } from "../../../components/joinClassNames.js";
import { MISSION_STATE_APPEARANCES } from "../../../components/missionStateAppearances.js";
import { ProgressBar } from "../../../components/ProgressBar.js";
import { SyncBadge } from "../../../components/sync/SyncBadge.js";
import { Text } from "../../../components/Text.js";
import { canFlyMission } from "../../../flight/missionState.js";
import { getExclusionRings } from "../../../planning/polygons.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { selectDroneModel } from "../editor/selectors.js";
import { usePlannerState } from "../PlannerContext.js";
import { DRAFT_FIELDS } from "./draftFields.js";
import { PanelColumns, useColumnCount } from "./PanelColumns.js";
import { HighestGroundPrompt, PlanWarnings } from "./PlanWarnings.js";

const COMMON_FIELDS = ["altitudeM", "frontOverlapPct", "sideOverlapPct", "gimbalPitchDeg", "speedMs"];
const GRID_FIELDS = [...COMMON_FIELDS, "lineDirectionDeg", "marginM", "highestGroundM"];
const ORBIT_FIELDS = ["objectHeightM", "radiusM", ...COMMON_FIELDS, "orbitRingCount"];

function StateCard({ mission }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { state, capturedPhotoCount, projection } = mission;
  const progressText = t("planner.review.progress", {
    captured: formatQuantity("count", capturedPhotoCount),
    planned: formatQuantity("count", projection.photoCount),
  });
  return (
    <Card testID="mission-state" className="gap-2.5 p-3">
      <View className="flex-row items-center gap-3">
        <IconTile {...MISSION_STATE_APPEARANCES[state]} />
        <Text variant="heading" role="heading" className="flex-1">
          {t(`common.missionStates.${state}`)}
        </Text>
        <SyncBadge mission={mission} />
      </View>
      {state !== "ready" && (
        <View className="gap-1.5">
          <Text variant="label" isNumeric>
            {progressText}
          </Text>
          <ProgressBar
            label={progressText}
            fraction={capturedPhotoCount / projection.photoCount}
            tone={MISSION_STATE_APPEARANCES[state].tone}
          />
        </View>
      )}
      <Text variant="caption" className="text-muted">
        {t(`planner.review.states.${state}`)}
      </Text>
    </Card>
  );
}

function SettingsCard({ mission }) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const columnCount = useColumnCount();
  const droneModel = usePlannerState(selectDroneModel);
  const projectHighestGroundM = usePlannerState((state) => state.context.projectHighestGroundM);
  const values = {
    ...mission,
    speedMs: mission.projection.speedMs,
    marginM: mission.marginM || null,
    highestGroundM: mission.highestGroundM ?? projectHighestGroundM,
  };
  const zoneCount = getExclusionRings(mission).length;
  const rows = [
    ["mode", t(`common.modes.${mission.mode}`)],
    ["droneModelId", droneModel?.name ?? mission.droneModelId],
    ...(mission.mode === "orbit" ? ORBIT_FIELDS : GRID_FIELDS)
      .filter((field) => Number.isFinite(values[field]))
      .map((field) => [field, formatQuantity(DRAFT_FIELDS[field].quantity, values[field])]),
    ...(zoneCount > 0 ? [["exclusionZones", formatQuantity("count", zoneCount)]] : []),
  ];
  return (
    <Card testID="mission-settings" className="py-1">
      <PanelColumns>
        {rows.map(([field, text], index) => (
          <View
            key={field}
            accessible
            className={joinClassNames(
              "min-h-11 flex-row items-center gap-3",
              index >= columnCount && "border-t border-fill",
            )}
          >
            <Text className="flex-1 text-muted">{t(`planner.fields.${field}`)}</Text>
            <Text variant="label" className="shrink text-right font-bold">
              {text}
            </Text>
          </View>
        ))}
      </PanelColumns>
    </Card>
  );
}

/** The saved mission's state and settings, read-only. */
export function ReviewPanel({ onOpenDialog }) {
  const mission = usePlannerState((state) => state.savedMission);
  return (
    <>
      <StateCard mission={mission} />
      <SettingsCard mission={mission} />
      {canFlyMission(mission) && (
        <>
          <PlanWarnings />
          <HighestGroundPrompt onPress={() => onOpenDialog("highestGround")} />
        </>
      )}
    </>
  );
}
