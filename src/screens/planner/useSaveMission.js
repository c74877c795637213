import { useTranslation } from "react-i18next";
import { playOutcomeHaptic } from "../../components/haptics.js";
import { useLocalMutation } from "../../state/useLocalQuery.js";
import { useSettings, useUpdateSettings } from "../../state/useSettings.js";
import { resetUnusedFields } from "./editor/missionDraft.js";
import { usePlannerStore } from "./PlannerContext.js";

/**
 * Returns `{ saveMission(onSaved), isSaving, saveError }`. `saveMission` stores the draft with its waypoints, returns
 * the planner to review mode and calls `onSaved(mission)`. After a failure the draft is unchanged.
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
    // The repository compares `planVersion` and `state` with the stored ones, to detect changes from another device.
    const { id, projectId, planVersion, state } = savedMission;
    const mission = {
      ...resetUnusedFields(editor.draft),
      id,
      projectId,
      planVersion,
      state,
      projection: route.projection,
    };
    mutation.mutate({ mission, waypoints: route.waypoints, onSaved });
  }

  return { saveMission, isSaving: mutation.isPending, saveError: mutation.isError ? t("common.saveFailed") : null };
}
