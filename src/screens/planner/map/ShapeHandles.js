import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MapHandle } from "../../../map/overlay/MapHandle.js";
import { usePlannerState, usePlannerStore } from "../PlannerContext.js";
import { useHandleLayout } from "./useHandleLayout.js";

/**
 * The vertex and midpoint handles of the active shape. They are placed from the draft before the drag: the dragged
 * handle follows the finger by itself, so no handle renders during a drag.
 */
export function ShapeHandles({ tone }) {
  const { t } = useTranslation();
  const { dispatch } = usePlannerStore();
  const { vertices, vertexIndexes, midpoints, midpointIndexes } = useHandleLayout();
  const selectedIndex = usePlannerState((state) => state.editor.selectedVertexIndex);
  const [draggedKey, setDraggedKey] = useState(null);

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
