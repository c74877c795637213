import { useTranslation } from "react-i18next";
import { playOutcomeHaptic } from "../../components/haptics.js";
import { useLocalMutation } from "../../state/useLocalQuery.js";
import { useSettings, useUpdateSettings } from "../../state/useSettings.js";
import { appendNameSuffix } from "../../utils/missionNames.js";
import { resetUnusedFields, revertOutOfRangeFields } from "./editor/missionDraft.js";
import { selectHasSavedRoute } from "./editor/selectors.js";
import { usePlannerStore } from "./PlannerContext.js";

/** The repository compares `planVersion` and `state` with the stored ones, to detect changes from another device. */
const getIdentity = ({ id, projectId, planVersion, state }) => ({ id, projectId, planVersion, state });

/**
 * Returns `{ saveMission(onSaved), saveUnfinishedMission(onSaved), isSaving, saveError }`. `saveMission` stores a valid
 * plan with its waypoints and returns the planner to review mode. `saveUnfinishedMission` stores any plan without
 * waypoints, which gives it the state "draft". Both call `onSaved(mission)`. After a failure the edits are unchanged.
 */
export function useSaveMission() {
  const { t } = useTranslation();
  const store = usePlannerStore();
  const { lastDroneModelId } = useSettings();
  const updateSettings = useUpdateSettings();
  const mutation = useLocalMutation(
    async ({ missions }, { mission, waypoints }) => {
      if (mission.droneModelId !== lastDroneModelId) await updateSettings({ lastDroneModelId: mission.droneModelId });
      return missions.save(mission, waypoints);
    },
    {
      onSuccess(storedMission, { waypoints, onSaved }) {
        playOutcomeHaptic("success");
        store.showSavedMission(storedMission, waypoints);
        onSaved(storedMission);
      },
      onError: () => playOutcomeHaptic("error"),
    },
  );

  function saveMission(onSaved) {
    const route = store.resolveRoute();
    if (!route) return;
    const { savedMission, editor } = store.getState();
    const mission = { ...resetUnusedFields(editor.draft), ...getIdentity(savedMission), projection: route.projection };
    mutation.mutate({ mission, waypoints: route.waypoints, onSaved });
  }

  function saveUnfinishedMission(onSaved) {
    const state = store.getState();
    const { savedMission, savedDraft, editor, errors } = state;
    const plan = resetUnusedFields(revertOutOfRangeFields(editor.draft, savedDraft, errors));
    // A mission that has a route keeps it, so its unfinished edit becomes a copy.
    const identity = selectHasSavedRoute(state)
      ? { projectId: savedMission.projectId, name: appendNameSuffix(plan.name, t("projects.detail.copySuffix")) }
      : getIdentity(savedMission);
    mutation.mutate({ mission: { ...plan, ...identity, projection: null }, waypoints: [], onSaved });
  }

  const saveError = mutation.isError ? t("common.saveFailed") : null;
  return { saveMission, saveUnfinishedMission, isSaving: mutation.isPending, saveError };
}
