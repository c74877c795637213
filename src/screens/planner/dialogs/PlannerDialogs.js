import { useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../../components/Dialog.js";
import { MissionExportDialog } from "../../../components/missionExport/MissionExportDialog.js";
import { getMissionPoints } from "../../../map/layers.js";
import { OfflineMapDialog } from "../../../map/offline/OfflineMapDialog.js";
import { getModePatch } from "../../../planning/presets.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { appendNameSuffix } from "../../../utils/missionNames.js";
import { resetUnusedFields } from "../editor/missionDraft.js";
import { selectBlockingError, selectDroneModel, selectIsRoutable } from "../editor/selectors.js";
import { BoundaryImportDialog } from "../import/BoundaryImportDialog.js";
import { describePlanError } from "../panel/BlockingErrorAlert.js";
import { usePlannerState, usePlannerStore } from "../PlannerContext.js";
import { CaptureStandardDialog } from "./CaptureStandardDialog.js";
import { DroneModelDialog } from "./DroneModelDialog.js";
import { HighestGroundDialog } from "./HighestGroundDialog.js";
import { MissionNameDialog } from "./MissionNameDialog.js";

function ImportDialog({ visible, project, onDismiss, onImported }) {
  const store = usePlannerStore();
  const sitePoint = project.siteLat === null ? undefined : { lat: project.siteLat, lon: project.siteLon };

  function applyBoundary({ name, polygon }) {
    const state = store.getState();
    const { draft } = state.editor;
    const hasDefaultName = !state.savedMission.id && draft.name === state.savedDraft.name;
    const boundaryDraft = { ...draft, mode: "grid", polygon, centerLat: null, centerLon: null };
    const patch = {
      ...(draft.mode === "orbit" && getModePatch(boundaryDraft, "orbit", selectDroneModel(state), state.context)),
      ...(hasDefaultName && name && { name: appendNameSuffix(name, "") }),
      polygon,
    };
    store.dispatch({ type: "replaceArea", patch });
    onDismiss();
    onImported();
  }

  return (
    <BoundaryImportDialog visible={visible} sitePoint={sitePoint} onDismiss={onDismiss} onImport={applyBoundary} />
  );
}

function MapDownloadDialog({ project, onDismiss }) {
  const draft = usePlannerState((state) => state.editor.draft);
  const points = useMemo(() => getMissionPoints(draft), [draft]);
  return <OfflineMapDialog visible onDismiss={onDismiss} name={`${project.name} · ${draft.name}`} points={points} />;
}

/** Exports the saved mission or, once its route is edited, the draft as a mission that has not been flown. */
function ExportDialog({ onDismiss }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const store = usePlannerStore();
  const state = usePlannerState((currentState) => currentState);
  const { savedMission, savedRoute, route } = state;
  const { draft } = state.editor;
  const mission = useMemo(() => {
    const progress = route === savedRoute ? {} : { state: "ready", resumeWaypointIndex: 0 };
    return { ...savedMission, ...resetUnusedFields(draft), ...progress, projection: route?.projection };
  }, [savedMission, savedRoute, draft, route]);

  useEffect(() => {
    store.resolveRoute();
  }, [store]);

  if (route) return <MissionExportDialog visible onDismiss={onDismiss} mission={mission} waypoints={route.waypoints} />;
  if (selectIsRoutable(state)) return null;
  return (
    <Dialog
      visible
      onDismiss={onDismiss}
      icon="share-outline"
      title={t("planner.nothingToExport")}
      message={describePlanError(selectBlockingError(state), t, formatter)}
      actions={[{ label: t("common.close"), variant: "secondary", onPress: onDismiss }]}
    />
  );
}

const DIALOGS = {
  offlineMap: MapDownloadDialog,
  export: ExportDialog,
  name: MissionNameDialog,
  droneModel: DroneModelDialog,
  standard: CaptureStandardDialog,
  highestGround: HighestGroundDialog,
};

/** Shows the dialog called `name`, "import" or a key of DIALOGS, or none. `onChange` sets that name. */
export function PlannerDialogs({ name, project, onChange, onImported }) {
  const OpenDialog = DIALOGS[name];
  const dismiss = () => onChange(null);
  return (
    <>
      <ImportDialog visible={name === "import"} project={project} onDismiss={dismiss} onImported={onImported} />
      {OpenDialog && <OpenDialog project={project} onDismiss={dismiss} onOpenDialog={onChange} />}
    </>
  );
}
