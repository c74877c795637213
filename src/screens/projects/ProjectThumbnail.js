import { useMemo } from "react";
import { findDroneModel } from "../../drone/droneModels.js";
import { buildBoundaryLayer, buildLinesLayer, getMissionPoints } from "../../map/layers.js";
import { MapThumbnail } from "../../map/MapThumbnail.js";
import { previewMission } from "../../planning/previewMission.js";
import { getSitePoints } from "../projectForm/projectFields.js";

/** More lines than this would merge into a solid fill at a card's size. */
const MAX_LINE_COUNT = 30;

function buildThumbnail(project) {
  const mission = project.latestMission;
  const points = mission ? getMissionPoints(mission) : [];
  if (points.length === 0) return { points: getSitePoints(project), layers: [] };

  const isDrawable = mission.projection?.lineCount <= MAX_LINE_COUNT;
  const preview = isDrawable && previewMission(mission, findDroneModel(mission.droneModelId));
  return { points, layers: [buildBoundaryLayer(mission), preview && buildLinesLayer("lines", preview.lines, "route")] };
}

/** The latest mission's area and lines on the imagery, or the site's pin when there is no mission. */
export function ProjectThumbnail({ project }) {
  const thumbnail = useMemo(() => buildThumbnail(project), [project]);
  return <MapThumbnail {...thumbnail} className="h-48 w-full" />;
}
