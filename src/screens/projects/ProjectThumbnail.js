import { useMemo } from "react";
import { View } from "react-native";
import { IconTile } from "../../components/IconTile.js";
import { buildRoutePreviewLayer } from "../../map/buildRoutePreviewLayer.js";
import { buildBoundaryLayer, getMissionPoints } from "../../map/layers.js";
import { MapThumbnail } from "../../map/MapThumbnail.js";
import { getSitePoints } from "../projectForm/projectFields.js";

/** These keep the area and the pin below the card's job type and status. */
const AREA_INSETS = { top: 32, right: 0, bottom: 0, left: 0 };
const PIN_INSETS = { ...AREA_INSETS, top: 48 };

function buildThumbnail(project) {
  const mission = project.latestMission;
  const points = mission ? getMissionPoints(mission) : [];
  if (points.length === 0) return { points: getSitePoints(project), layers: [], insets: PIN_INSETS };
  return { points, layers: [buildRoutePreviewLayer(mission), buildBoundaryLayer(mission)], insets: AREA_INSETS };
}

/** The latest mission's area and lines on the imagery, the site's pin without a mission, or an icon without a site. */
export function ProjectThumbnail({ project }) {
  const thumbnail = useMemo(() => buildThumbnail(project), [project]);
  if (thumbnail.points.length > 0) return <MapThumbnail {...thumbnail} className="flex-1" />;
  return (
    <View className="flex-1 items-center justify-center bg-primary-tint pt-6">
      <IconTile icon="map-outline" size={96} />
    </View>
  );
}
