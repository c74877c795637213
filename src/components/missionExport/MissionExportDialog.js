import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { findDroneModel } from "../../drone/droneModels.js";
import { getNextPhotoNumber } from "../../flight/photoNumbers.js";
import { getRemainingWaypoints } from "../../formats/mission/missionExport.js";
import { buildFileName } from "../../formats/text.js";
import { useSafetyProfile } from "../../state/missionQueries.js";
import { useProject } from "../../state/projectQueries.js";
import { Dialog } from "../Dialog.js";
import { LoadingState } from "../LoadingState.js";
import { FlightFileStep } from "./FlightFileStep.js";
import { FormatStep } from "./FormatStep.js";

/**
 * Shares `mission`, or the remainder of a paused one, as a DJI KMZ, a Litchi CSV or a KML. The mission may be unsaved,
 * and `waypoints` is undefined while it loads.
 */
export function MissionExportDialog({ visible, ...props }) {
  return visible ? <MissionExportLoader {...props} /> : null;
}

function MissionExportLoader({ mission, waypoints, onDismiss }) {
  const { t } = useTranslation();
  const profileQuery = useSafetyProfile(mission.id);
  const projectQuery = useProject(mission.projectId);
  const failedQuery = [profileQuery, projectQuery].find((query) => query.isError);
  const highestGroundM = mission.highestGroundM ?? projectQuery.data?.highestGroundM;
  const resolvedMission = useMemo(() => ({ ...mission, highestGroundM }), [mission, highestGroundM]);

  const dialogProps = { visible: true, onDismiss, icon: "share-outline", title: t("missionExport.title") };
  const closeAction = { label: t("common.close"), variant: "secondary", onPress: onDismiss };
  if (failedQuery) {
    const retryAction = { label: t("common.retry"), onPress: () => failedQuery.refetch() };
    return (
      <Dialog {...dialogProps} tone="error" message={t("common.loadFailedHelp")} actions={[retryAction, closeAction]} />
    );
  }
  if (!waypoints || profileQuery.isLoading || projectQuery.isLoading) {
    return (
      <Dialog {...dialogProps} isWide actions={[closeAction]}>
        <LoadingState />
      </Dialog>
    );
  }
  if (waypoints.length === 0)
    return <Dialog {...dialogProps} message={t("missionExport.noRoute")} actions={[closeAction]} />;
  return (
    <MissionExportSteps
      mission={resolvedMission}
      waypoints={waypoints}
      storedProfile={profileQuery.data}
      onDismiss={onDismiss}
    />
  );
}

function MissionExportSteps({ mission, waypoints, storedProfile, onDismiss }) {
  const { t } = useTranslation();
  const [format, setFormat] = useState(null);
  const [scope, setScope] = useState("remainder");
  const remainingWaypoints = useMemo(() => getRemainingWaypoints(mission, waypoints), [mission, waypoints]);
  const nextPhotoNumber =
    remainingWaypoints.length > 0 ? getNextPhotoNumber(waypoints, mission.resumeWaypointIndex) : null;
  const isRemainder = nextPhotoNumber !== null && scope === "remainder";

  const request = {
    mission,
    waypoints: isRemainder ? remainingWaypoints : waypoints,
    droneModel: findDroneModel(mission.droneModelId),
    baseName: buildFileName(
      mission.name ?? "",
      isRemainder ? t("missionExport.remainderSuffix", { photoNumber: nextPhotoNumber }) : "",
    ),
  };

  if (format) {
    return (
      <FlightFileStep
        request={{ ...request, format }}
        storedProfile={storedProfile}
        isRemainder={isRemainder}
        onBack={() => setFormat(null)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <FormatStep
      request={request}
      nextPhotoNumber={nextPhotoNumber}
      scope={scope}
      onScopeChange={setScope}
      onSelectFormat={setFormat}
      onDismiss={onDismiss}
    />
  );
}
