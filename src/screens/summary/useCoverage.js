import { generateCoverage } from "../../planning/coverage.js";
import { useServices } from "../../state/ServicesContext.js";
import { useLocalQuery } from "../../state/useLocalQuery.js";
import { runStepsInSlices } from "../../utils/runSteps.js";
import { waitForPaint } from "../../utils/waitForPaint.js";

/** Queries the coverage of the photos taken, once the screen is drawn. The data is null for an orbit. */
export function useCoverage({ mission, photos, droneModel }) {
  const { clock } = useServices();
  async function readCoverage() {
    if (mission.mode === "orbit") return null;
    await waitForPaint();
    return runStepsInSlices(generateCoverage({ mission, photos, droneModel }), { clock });
  }
  // Photos are only ever added, so their count identifies them.
  return useLocalQuery(["coverage", mission.id, mission.planVersion, photos.length], readCoverage, {
    structuralSharing: false,
    placeholderData: (previousCoverage) => previousCoverage,
  });
}
