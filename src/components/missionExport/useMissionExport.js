import { useEffect, useRef, useState } from "react";
import { generateMissionExport } from "../../formats/mission/missionExport.js";
import { PlanningError } from "../../planning/PlanningError.js";
import { useServices } from "../../state/ServicesContext.js";
import { runStepsInSlices } from "../../utils/runSteps.js";
import { waitForPaint } from "../../utils/waitForPaint.js";

/** Rendering every slice's progress would take longer than the export. */
const PROGRESS_INTERVAL_MS = 250;

/**
 * Returns `shareExport(request)`, which builds a file and opens the share sheet, and its state: `status` (idle,
 * building, shared or failed) with the `fraction` built, the shared `file` or the `errorCode`. Unmounting cancels it.
 */
export function useMissionExport() {
  const { clock, sharing, crashReporter } = useServices();
  const [state, setState] = useState({ status: "idle" });
  const cancellationRef = useRef(null);
  useEffect(() => () => cancellationRef.current?.abort(), []);

  async function shareExport(request) {
    cancellationRef.current?.abort();
    cancellationRef.current = new AbortController();
    const { signal } = cancellationRef.current;
    let reportedAtMs = clock.now();

    function reportProgress(fraction) {
      if (signal.aborted) throw new Error("The mission export was cancelled.");
      if (clock.now() - reportedAtMs < PROGRESS_INTERVAL_MS) return;
      reportedAtMs = clock.now();
      setState({ status: "building", fraction });
    }

    setState({ status: "building", fraction: 0 });
    try {
      await waitForPaint();
      const { content, mimeType, ...file } = await runStepsInSlices(generateMissionExport(request), {
        clock,
        onProgress: reportProgress,
      });
      await sharing.shareFile({ fileName: file.fileName, content, mimeType });
      setState({ status: "shared", file });
    } catch (error) {
      if (signal.aborted) return;
      const isPlanningError = error instanceof PlanningError;
      if (!isPlanningError) crashReporter.captureException(error);
      setState({ status: "failed", errorCode: isPlanningError ? error.code : "shareFailed" });
    }
  }

  return { ...state, shareExport };
}
