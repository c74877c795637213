import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useMetersPerDp } from "../../../map/MapContext.js";
import { MapHandle } from "../../../map/overlay/MapHandle.js";
import { useSpacedIndexes } from "../../../map/overlay/useSpacedIndexes.js";
import { getCenter, getDistanceM } from "../../../planning/geodesy.js";
import { MIN_VERTEX_COUNT } from "../../../planning/limits.js";
import { selectSettledDraft } from "../editor/selectors.js";
import { getShapeVertices } from "../editor/shapes.js";
import { usePlannerState, usePlannerStore } from "../PlannerContext.js";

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
 * The vertex and midpoint handles of the active shape. They are placed from the draft before the drag: the dragged
 * handle follows the finger by itself, so no handle renders during a drag.
 */
export function ShapeHandles({ tone }) {
  const { t } = useTranslation();
  const { dispatch } = usePlannerStore();
  const polygon = usePlannerState((state) => selectSettledDraft(state).polygon);
  const exclusionZones = usePlannerState((state) => selectSettledDraft(state).exclusionZones);
  const activeShape = usePlannerState((state) => state.editor.activeShape);
  const selectedIndex = usePlannerState((state) => state.editor.selectedVertexIndex);
  const minEdgeLengthM = useMetersPerDp() * MIDPOINT_MIN_EDGE_DP;
  const [draggedKey, setDraggedKey] = useState(null);

  const vertices = useMemo(
    () => getShapeVertices({ polygon, exclusionZones }, activeShape),
    [polygon, exclusionZones, activeShape],
  );
  const midpoints = useMemo(() => getMidpoints(vertices, minEdgeLengthM), [vertices, minEdgeLengthM]);
  const vertexIndexes = useSpacedIndexes(vertices);
  const midpointIndexes = useSpacedIndexes(midpoints);

  function getDragProps(key, index, onStart) {
    return {
      onDragStart() {
        setDraggedKey(key);
        dispatch({ type: "startDrag" });
        onStart?.();
      },
      onDrag: (point) => dispatch({ type: "moveVertex", index, point }),
      onDragEnd(point) {
        dispatch({ type: "moveVertex", index, point });
        dispatch({ type: "endGesture" });
        setDraggedKey(null);
      },
    };
  }

  function renderMidpoint({ insertionIndex, ...point }) {
    const key = `midpoint-${insertionIndex}`;
    if (draggedKey !== null && draggedKey !== key) return null;
    const insertVertex = () => dispatch({ type: "insertVertex", index: insertionIndex, point });
    return (
      <MapHandle
        key={key}
        testID={key}
        variant="midpoint"
        tone={tone}
        point={point}
        label={t("planner.map.addCorner", { number: insertionIndex })}
        onPress={insertVertex}
        {...getDragProps(key, insertionIndex, insertVertex)}
      />
    );
  }

  function renderVertex(index) {
    const key = `vertex-${index}`;
    return (
      <MapHandle
        key={key}
        testID={key}
        tone={tone}
        point={vertices[index]}
        label={t("planner.map.corner", { number: index + 1 })}
        isSelected={index === selectedIndex}
        onPress={() => dispatch({ type: "toggleVertex", index })}
        {...getDragProps(key, index)}
      />
    );
  }

  return (
    <>
      {midpointIndexes.map((index) => renderMidpoint(midpoints[index]))}
      {vertexIndexes.map(renderVertex)}
    </>
  );
}
