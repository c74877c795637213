import { useMemo } from "react";
import { buildPolygonsLayer } from "../layers.js";
import { MapThumbnail } from "../MapThumbnail.js";
import { getAreaCorners } from "./offlineArea.js";

/** A thumbnail of an offline area's `bounds`, with the mission's `points` inside them when given. */
export function AreaPreview({ bounds, points, className }) {
  const corners = useMemo(() => getAreaCorners(bounds), [bounds]);
  const layers = useMemo(
    () =>
      points && [buildPolygonsLayer("area", [corners], "muted"), buildPolygonsLayer("mission", [points], "boundary")],
    [corners, points],
  );
  return <MapThumbnail points={corners} layers={layers} className={className} />;
}
