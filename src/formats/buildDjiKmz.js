import { addLeadIn } from "../drone/droneLink.js";
import { getEffectiveSpeed } from "../planning/camera.js";
import { runSteps } from "../utils/runSteps.js";
import { generateKmz } from "./mission/kmz.js";

/** Like `buildDjiKmz`, as a generator that yields the progress from 0 to 1. */
export function generateDjiKmz({ mission, waypoints, droneModel, safetyProfile }) {
  return generateKmz({
    waylines: [addLeadIn(waypoints)],
    droneModel,
    safetyProfile,
    speedMs: getEffectiveSpeed(mission, droneModel).speedMs,
    finishAction: "goHome",
    createdAt: mission.updatedAt ?? Date.now(),
  });
}

/**
 * Returns a WPML archive for DJI Pilot 2 as a Uint8Array: one wayline through `waypoints`, then a return home.
 * Throws a RangeError for a drone model that does not fly WPML, and for no waypoints.
 */
export function buildDjiKmz({ mission, waypoints, droneModel, safetyProfile }) {
  return runSteps(generateDjiKmz({ mission, waypoints, droneModel, safetyProfile }));
}
