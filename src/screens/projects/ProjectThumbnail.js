import { useMemo } from "react";
import { View } from "react-native";
import { joinClassNames } from "../../components/joinClassNames.js";
import { SurveyIllustration } from "../../components/SurveyIllustration.js";
import { buildRoutePreviewLayer } from "../../map/buildRoutePreviewLayer.js";
import { buildBoundaryLayer, getMissionPoints } from "../../map/layers.js";
import { MapThumbnail } from "../../map/MapThumbnail.js";
import { getSitePoints } from "../projectForm/projectFields.js";

const SIZE_CLASS_NAME = "h-48 w-full";

function buildThumbnail(project) {
  const mission = project.latestMission;
  const points = mission ? getMissionPoints(mission) : [];
  if (points.length === 0) return { points: getSitePoints(project), layers: [] };
  return { points, layers: [buildBoundaryLayer(mission), buildRoutePreviewLayer(mission)] };
}

/** The latest mission's area and lines on the imagery, the site's pin without a mission, or a drawing without a site. */
export function ProjectThumbnail({ project }) {
  const thumbnail = useMemo(() => buildThumbnail(project), [project]);
  if (thumbnail.points.length > 0) return <MapThumbnail {...thumbnail} className={SIZE_CLASS_NAME} />;
  return (
    <View className={joinClassNames(SIZE_CLASS_NAME, "bg-primary-tint pb-3 pt-9")}>
      <SurveyIllustration />
    </View>
  );
}
