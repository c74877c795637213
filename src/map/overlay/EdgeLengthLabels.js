import { memo, useMemo } from "react";
import { useMapInsets } from "../../components/MapInsetsContext.js";
import { getDistanceM } from "../../planning/geodesy.js";
import { useFormatter } from "../../state/useFormatter.js";
import { useMap } from "../MapContext.js";
import { MapLabel } from "./MapLabel.js";
import { layOutEdgeLabels } from "./overlayLayout.js";
import { useEdgeLabelSize } from "./useEdgeLabelSize.js";
import { useSpacedIndexes } from "./useSpacedIndexes.js";

const LABEL_SPACING_DP = 64;
/** A longer edge is labelled in kilometres or miles. */
const MAX_EXACT_LENGTH_M = 10_000;

/** Its props are primitive, so that a drag renders only the labels of the two edges that move. */
const EdgeLabel = memo(function EdgeLabel({ lat, lon, x, y, ...labelProps }) {
  return <MapLabel point={{ lat, lon }} offset={{ x, y }} {...labelProps} />;
});

/** Labels each edge of `points` that is long enough on the screen with its length, outside the shape. */
export function EdgeLengthLabels({ points, isClosed = true, tone }) {
  const { formatQuantity } = useFormatter();
  const { viewport } = useMap();
  const insets = useMapInsets();
  const labelSize = useEdgeLabelSize();
  const labels = useMemo(
    () => layOutEdgeLabels(points, isClosed, viewport, insets, labelSize),
    [points, isClosed, viewport, insets, labelSize],
  );
  const labelPoints = useMemo(() => labels.map(({ point }) => point), [labels]);
  return useSpacedIndexes(labelPoints, LABEL_SPACING_DP).map((labelIndex) => {
    const { index, point, offset } = labels[labelIndex];
    const lengthM = getDistanceM(points[index], points[(index + 1) % points.length]);
    const quantity = lengthM < MAX_EXACT_LENGTH_M ? "length" : "distance";
    return <EdgeLabel key={index} {...point} {...offset} tone={tone} text={formatQuantity(quantity, lengthM)} />;
  });
}
