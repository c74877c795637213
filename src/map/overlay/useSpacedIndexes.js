import { useMemo } from "react";
import { OVERSCAN_DP, useMap } from "../MapContext.js";
import { selectSpacedIndexes } from "./overlayLayout.js";

/** Returns the indexes of the `points` that deserve a marker on the enclosing SiteMap. See `selectSpacedIndexes`. */
export function useSpacedIndexes(points, spacingDp = 28) {
  const { viewport } = useMap();
  return useMemo(() => selectSpacedIndexes(points, viewport, spacingDp, OVERSCAN_DP), [points, viewport, spacingDp]);
}
