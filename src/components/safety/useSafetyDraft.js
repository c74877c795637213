import { useMemo, useState } from "react";
import { evaluateSafety, getDefaultSafetyProfile } from "../../flight/safety.js";
import { useSettings } from "../../state/useSettings.js";

/**
 * Returns the safety profile being edited for a flight of `mission` from `home`, and its evaluation. A value that the
 * pilot has not edited is that of `storedProfile`, or else the plan's default. The RTH altitude is the higher of the two.
 */
export function useSafetyDraft({ mission, waypoints, home, storedProfile }) {
  const { altitudeLimitM } = useSettings();
  const [initialProfile] = useState(storedProfile);
  const [edits, setEdits] = useState({});

  const { obstacleHeightM = null } = { ...initialProfile, ...edits };
  const plan = useMemo(
    () => ({ mission, waypoints, home, altitudeLimitM }),
    [mission, waypoints, home, altitudeLimitM],
  );
  const defaultProfile = useMemo(() => getDefaultSafetyProfile({ ...plan, obstacleHeightM }), [plan, obstacleHeightM]);
  const profile = useMemo(
    () => ({
      ...defaultProfile,
      ...initialProfile,
      rthAltM: Math.max(defaultProfile.rthAltM, initialProfile?.rthAltM ?? 0),
      ...edits,
    }),
    [defaultProfile, initialProfile, edits],
  );
  const evaluation = useMemo(() => evaluateSafety({ ...plan, profile }), [plan, profile]);
  const updateProfile = (patch) => setEdits((previousEdits) => ({ ...previousEdits, ...patch }));

  return { profile, defaultProfile, evaluation, updateProfile };
}
