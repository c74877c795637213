import { useTranslation } from "react-i18next";
import { InlineAlert } from "../../../components/InlineAlert.js";
import { useLayout } from "../../../components/useLayout.js";
import { MIN_VERTEX_COUNT } from "../../../planning/limits.js";
import { selectIsAreaUndrawn, selectIsOrbit, selectIsZoneActive } from "../editor/selectors.js";
import { getShapeVertices } from "../editor/shapes.js";
import { usePlannerState, usePlannerStore } from "../PlannerContext.js";

function selectHintName(state) {
  const { draft, activeShape, isDrawing, selectedVertexIndex } = state.editor;
  if (!state.isEditing || selectedVertexIndex !== null) return null;
  // The zone's panel has its instructions.
  if (selectIsZoneActive(state)) return null;
  if (selectIsOrbit(state)) return selectIsAreaUndrawn(state) ? "orbitEmpty" : null;
  if (!isDrawing) return null;
  const vertexCount = getShapeVertices(draft, activeShape).length;
  if (vertexCount === 0) return "empty";
  return vertexCount < MIN_VERTEX_COUNT ? "drawing" : "drawn";
}

/** Says over the map what the next tap does. `hasSite` is false when the map opened on the whole world. */
export function EditingHint({ hasSite, onImport }) {
  const { t } = useTranslation();
  const { dispatch } = usePlannerStore();
  const hintName = usePlannerState(selectHintName);
  const { isPhone } = useLayout();
  // On a phone this hint would cover the corners that it describes.
  if (!hintName || (hintName === "drawn" && isPhone)) return null;

  const hints = {
    empty: {
      title: t("planner.hints.emptyTitle"),
      message: t(hasSite ? "planner.hints.empty" : "planner.hints.noSite"),
      action: { label: t("planner.hints.import"), onPress: onImport },
    },
    orbitEmpty: {
      title: t("planner.hints.orbitEmptyTitle"),
      message: t(hasSite ? "planner.hints.orbitEmpty" : "planner.hints.noSite"),
    },
    drawing: { message: t("planner.hints.drawing") },
    drawn: {
      message: t("planner.hints.drawn"),
      action: { label: t("common.done"), onPress: () => dispatch({ type: "finishShape" }) },
    },
  };
  return <InlineAlert testID="editing-hint" icon="finger-print-outline" {...hints[hintName]} />;
}
