import { evaluateSafety, getDefaultSafetyProfile } from "../../flight/safety.js";

const HAZARD_CODES = ["missionAboveLimit", "missionClearance", "returnClearance", "homeNearObstacle", "homeTooFar"];

/** Returns whether a blocker of `evaluateSafety` needs another route or take-off point, not another setting. */
export const isHazard = ({ code, fix }) => !fix && HAZARD_CODES.includes(code);

/**
 * Returns the safety `profile` to export and the `hazards`, findings of `evaluateSafety`, that it cannot remove.
 * A `storedProfile` can predate an edit of the plan, so its RTH altitude and geofence are raised where they fall short.
 * Without `home`, distances are measured from the first waypoint.
 */
export function getExportSafety({ mission, waypoints, home, altitudeLimitM, storedProfile }) {
  const plan = { mission, waypoints, home: home ?? waypoints[0], altitudeLimitM };
  const baseProfile = storedProfile ?? getDefaultSafetyProfile(plan);
  const { blockers } = evaluateSafety({ ...plan, profile: baseProfile });
  return {
    profile: Object.assign({}, baseProfile, ...blockers.map(({ fix }) => fix)),
    hazards: blockers.filter(isHazard),
  };
}
