import { useMemo } from "react";
import { useMetersPerDp } from "../../../map/MapContext.js";
import { useSpacedIndexes } from "../../../map/overlay/useSpacedIndexes.js";
import { getCenter, getDistanceM } from "../../../planning/geodesy.js";
import { MIN_VERTEX_COUNT } from "../../../planning/limits.js";
import { selectSettledDraft } from "../editor/selectors.js";
import { getShapeVertices } from "../editor/shapes.js";
import { usePlannerState } from "../PlannerContext.js";

/** A shorter edge has no room for a midpoint's touch target between those of its vertices. */
const MIDPOINT_MIN_EDGE_DP = 88;

/** Returns the midpoint of each edge of `minLengthM` or more, with the index that a vertex inserted there gets. */
function getMidpoints(vertices, minLengthM) {
  if (vertices.length < MIN_VERTEX_COUNT) return [];
  return vertices.flatMap((from, index) => {
    const to = vertices[(index + 1) % vertices.length];
    return getDistanceM(from, to) < minLengthM ? [] : [{ ...getCenter([from, to]), insertionIndex: index + 1 }];
  });
}

/**
 * Returns `{ vertices, vertexIndexes, midpoints, midpointIndexes }` of the active shape before the current drag.
 * The indexes are those of the points that have a handle.
 */
export function useHandleLayout() {
  const polygon = usePlannerState((state) => selectSettledDraft(state).polygon);
  const exclusionZones = usePlannerState((state) => selectSettledDraft(state).exclusionZones);
  const activeShape = usePlannerState((state) => state.editor.activeShape);
  const minEdgeLengthM = useMetersPerDp() * MIDPOINT_MIN_EDGE_DP;
  const vertices = useMemo(
    () => getShapeVertices({ polygon, exclusionZones }, activeShape),
    [polygon, exclusionZones, activeShape],
  );
  const midpoints = useMemo(() => getMidpoints(vertices, minEdgeLengthM), [vertices, minEdgeLengthM]);
  const vertexIndexes = useSpacedIndexes(vertices);
  const midpointIndexes = useSpacedIndexes(midpoints);
  return { vertices, vertexIndexes, midpoints, midpointIndexes };
}
