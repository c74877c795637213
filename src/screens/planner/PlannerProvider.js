import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { DEFAULT_DRONE_MODEL_ID, findDroneModel } from "../../drone/droneModels.js";
import { DEFAULT_LOW_BATTERY_PCT } from "../../planning/limits.js";
import { createMissionDefaults } from "../../planning/presets.js";
import { useMission, useSafetyProfile, useWaypoints } from "../../state/missionQueries.js";
import { useServices } from "../../state/ServicesContext.js";
import { useSettings } from "../../state/useSettings.js";
import { createPlannerStore } from "./editor/createPlannerStore.js";
import { getDefaultMissionName } from "./editor/missionDraft.js";
import { PlannerContext } from "./PlannerContext.js";

function createNewMission({ project, projectMissions, settings, t }) {
  const droneModel = findDroneModel(settings.lastDroneModelId) ?? findDroneModel(DEFAULT_DRONE_MODEL_ID);
  return {
    ...createMissionDefaults({ jobType: project.jobType, droneModel, settings }),
    projectId: project.id,
    name: getDefaultMissionName(projectMissions, (number) => t("planner.defaultName", { number })),
  };
}

/**
 * Provides the planner's store for `mission`, or for a new mission when it is undefined. In review mode the store
 * follows the database; in edit mode nothing replaces the draft.
 */
export function PlannerProvider({ project, projectMissions, mission, waypoints = [], children }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const settings = useSettings();
  const { jobType, highestGroundM: projectHighestGroundM } = project;
  const { altitudeLimitM } = settings;
  const [store] = useState(() =>
    createPlannerStore({
      mission: mission ?? createNewMission({ project, projectMissions, settings, t }),
      waypoints,
      context: { jobType, projectHighestGroundM, altitudeLimitM },
      clock,
    }),
  );

  const { id: missionId, homeLat = null, homeLon } = useStore(store, (state) => state.savedMission);
  const { data: storedMission, isFetching: isMissionLoading } = useMission(missionId);
  const { data: storedWaypoints, isFetching: areWaypointsLoading } = useWaypoints(missionId);
  // Until both have reloaded, the mission and the waypoints may be of different versions.
  const isReloading = isMissionLoading || areWaypointsLoading;
  const lowBatteryPct = useSafetyProfile(missionId).data?.lowBatteryPct ?? DEFAULT_LOW_BATTERY_PCT;

  useEffect(() => {
    store.scheduleAnalysis();
    return store.cancelAnalysis;
  }, [store]);

  useEffect(() => {
    const home = homeLat === null ? null : { lat: homeLat, lon: homeLon };
    store.setContext({ jobType, projectHighestGroundM, altitudeLimitM, lowBatteryPct, home });
  }, [store, jobType, projectHighestGroundM, altitudeLimitM, lowBatteryPct, homeLat, homeLon]);

  useEffect(() => {
    if (isReloading || !storedMission || !storedWaypoints?.length || store.getState().isEditing) return;
    store.showSavedMission(storedMission, storedWaypoints);
  }, [store, isReloading, storedMission, storedWaypoints]);

  return <PlannerContext value={store}>{children}</PlannerContext>;
}
