import { useMapInsets } from "../../../components/MapInsetsContext.js";
import { useMap } from "../../../map/MapContext.js";
import { getZoomButtonsBox } from "../../../map/MapControls.js";
import { layOutEdgeLabels } from "../../../map/overlay/overlayLayout.js";
import { useEdgeLabelSize } from "../../../map/overlay/useEdgeLabelSize.js";
import { getOrbitCenter } from "../../../planning/polygons.js";
import { selectSettledDraft } from "../editor/selectors.js";
import { usePlannerState } from "../PlannerContext.js";
import { useHandleLayout } from "./useHandleLayout.js";

const VERTEX_SIZE_DP = 24;
const MIDPOINT_SIZE_DP = 18;
const MARKER_SIZE_DP = 30;

const createBox = (point, sizeDp) => ({ point, width: sizeDp, height: sizeDp });

/** Returns the boxes of the handles, edge lengths, markers and zoom buttons that labels avoid. See `placeLabels`. */
export function useLabelObstacles({ hasHandles, hasEdgeLabels, errorPosition }) {
  const { viewport } = useMap();
  const insets = useMapInsets();
  const { vertices, vertexIndexes, midpoints, midpointIndexes } = useHandleLayout();
  const edgeLabelSize = useEdgeLabelSize();
  const home = usePlannerState((state) => state.context.home);
  const draft = usePlannerState(selectSettledDraft);
  const orbitCenter = draft.mode === "orbit" ? getOrbitCenter(draft) : null;

  const handleBoxes = [
    ...vertexIndexes.map((index) => createBox(vertices[index], VERTEX_SIZE_DP)),
    ...midpointIndexes.map((index) => createBox(midpoints[index], MIDPOINT_SIZE_DP)),
  ];
  const edgeLabels = hasEdgeLabels ? layOutEdgeLabels(vertices, true, viewport, insets, edgeLabelSize) : [];
  return [
    ...(hasHandles ? handleBoxes : []),
    ...edgeLabels.map((label) => ({ ...label, ...edgeLabelSize })),
    ...[home, orbitCenter, errorPosition].filter(Boolean).map((point) => createBox(point, MARKER_SIZE_DP)),
    getZoomButtonsBox(viewport, insets),
  ];
}
