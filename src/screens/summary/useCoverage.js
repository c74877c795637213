import { computeCoverage } from "../../planning/coverage.js";
import { useLocalQuery } from "../../state/useLocalQuery.js";
import { waitForPaint } from "../../utils/waitForPaint.js";

/** Queries the coverage of the photos taken, once the screen is drawn. The data is null for an orbit. */
export function useCoverage({ mission, photos, droneModel }) {
  async function readCoverage() {
    if (mission.mode === "orbit") return null;
    await waitForPaint();
    return computeCoverage({ mission, photos, droneModel });
  }
  // Photos are only ever added, so their count identifies them.
  return useLocalQuery(["coverage", mission.id, mission.planVersion, photos.length], readCoverage, {
    structuralSharing: false,
    placeholderData: (previousCoverage) => previousCoverage,
  });
}
