import { useEffect, useRef, useState } from "react";
import { searchFastestDirectionDeg } from "../../planning/fastestDirection.js";
import { roundDown } from "../../planning/rounding.js";
import { useServices } from "../../state/ServicesContext.js";
import { runStepsInSlices } from "../../utils/runSteps.js";
import { hasSameRouteFields } from "./editor/missionDraft.js";
import { selectDroneModel } from "./editor/selectors.js";
import { usePlannerStore } from "./PlannerContext.js";

/**
 * Returns `startSearch()`, which calls `onFound(lineDirectionDeg)` with the draft's fastest direction, and the search's
 * progress `fraction`, which is null while idle. An edit of the route, or unmounting, cancels the search.
 */
export function useFastestDirection(onFound) {
  const { clock } = useServices();
  const store = usePlannerStore();
  const [fraction, setFraction] = useState(null);
  const cancellationRef = useRef(null);
  useEffect(() => () => cancellationRef.current?.abort(), []);

  async function startSearch() {
    if (!store.resolveRoute()) return;
    const { draft } = store.getState().editor;
    const cancellation = new AbortController();
    cancellationRef.current = cancellation;

    function reportProgress(nextFraction) {
      if (!hasSameRouteFields(store.getState().editor.draft, draft)) cancellation.abort();
      if (cancellation.signal.aborted) throw new Error("The direction search was cancelled.");
      // Rounding limits a search to ten renders.
      setFraction(roundDown(nextFraction, 1));
    }

    setFraction(0);
    try {
      const steps = searchFastestDirectionDeg(draft, selectDroneModel(store.getState()));
      onFound(await runStepsInSlices(steps, { clock, onProgress: reportProgress }));
    } catch (error) {
      if (!cancellation.signal.aborted) throw error;
    } finally {
      setFraction(null);
    }
  }

  return { startSearch, fraction };
}
