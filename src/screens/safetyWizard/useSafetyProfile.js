import { useEffect, useMemo, useState } from "react";
import { evaluateSafety, getDefaultSafetyProfile } from "../../flight/safety.js";
import { useFlightStore, useMissionExecutor } from "../../state/FlightContext.js";
import { useSettings } from "../../state/useSettings.js";

/**
 * Returns the safety profile being edited for the open mission and `home`, and its evaluation. A value that the
 * pilot has not edited is the mission's stored one, or else the plan's default. The RTH altitude is the higher of the two.
 */
export function useSafetyProfile(home) {
  const executor = useMissionExecutor();
  const { altitudeLimitM } = useSettings();
  const mission = useFlightStore((state) => state.mission);
  const waypoints = useFlightStore((state) => state.waypoints);
  const [storedProfile] = useState(() => executor.store.getState().safetyProfile);
  const [edits, setEdits] = useState({});

  const { obstacleHeightM = null } = { ...storedProfile, ...edits };
  const plan = useMemo(
    () => ({ mission, waypoints, home, altitudeLimitM }),
    [mission, waypoints, home, altitudeLimitM],
  );
  const defaultProfile = useMemo(() => getDefaultSafetyProfile({ ...plan, obstacleHeightM }), [plan, obstacleHeightM]);
  const profile = useMemo(
    () => ({
      ...defaultProfile,
      ...storedProfile,
      rthAltM: Math.max(defaultProfile.rthAltM, storedProfile?.rthAltM ?? 0),
      ...edits,
    }),
    [defaultProfile, storedProfile, edits],
  );
  const evaluation = useMemo(() => evaluateSafety({ ...plan, profile }), [plan, profile]);

  function updateProfile(patch) {
    executor.resetSafetyCheck();
    setEdits((previousEdits) => ({ ...previousEdits, ...patch }));
  }

  // A confirmation from an earlier visit to this screen was for values that are no longer shown.
  useEffect(() => executor.resetSafetyCheck(), [executor]);

  return { profile, defaultProfile, evaluation, updateProfile };
}
