import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { colors, tones } from "../../../components/theme.js";
import { createPlanView } from "../../../formats/planView.js";
import { getRingPoints } from "../../../planning/polygons.js";

const SIZE = 64;
const MAX_DRAWN_VERTEX_COUNT = 400;

/** A small north-up drawing of a GeoJSON Polygon, grey when `isMuted`. */
export const BoundaryShape = memo(function BoundaryShape({ polygon, isMuted = false }) {
  const thinnedPolygon = { coordinates: polygon.coordinates.map(thinRing) };
  const view = createPlanView(getRingPoints(thinnedPolygon.coordinates[0]), { width: SIZE, height: SIZE, padding: 9 });
  const color = isMuted ? colors.outline : colors.primary;
  return (
    <View aria-hidden className="rounded-button" style={{ backgroundColor: tones[isMuted ? "neutral" : "info"].tint }}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={view.buildPolygonPath(thinnedPolygon)}
          fill={color}
          fillOpacity={0.22}
          fillRule="evenodd"
          stroke={color}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

function thinRing(ring) {
  const step = Math.ceil(ring.length / MAX_DRAWN_VERTEX_COUNT);
  return ring.filter((_, index) => index % step === 0);
}
