import { useEffect } from "react";

/** Lets the calling screen finish its first frames before the library is evaluated. */
const PRELOAD_DELAY_MS = 300;

/** Returns ChartPlot. The first call evaluates the chart library, which is too slow to be part of the launch. */
export function loadChartPlot() {
  return require("./ChartPlot.js").ChartPlot;
}

/** Loads the chart library shortly after `isNeeded` becomes true, so that Analytics opens without waiting for it. */
export function useChartPreload(isNeeded) {
  useEffect(() => {
    if (!isNeeded) return undefined;
    const timerId = setTimeout(loadChartPlot, PRELOAD_DELAY_MS);
    return () => clearTimeout(timerId);
  }, [isNeeded]);
}
