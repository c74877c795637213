import { getPathLengthM } from "../../planning/geodesy.js";
import { formatDecimal, formatSpeed } from "./numbers.js";
import { getTurnDampingM } from "./turns.js";
import {
  buildActionGroup,
  buildElements,
  buildGimbalAction,
  buildHeadingParam,
  buildMissionConfig,
  buildPlacemark,
  buildTurnParam,
  PASS_TURN_MODE,
} from "./wpmlElements.js";

const DOCUMENT_START =
  '<?xml version="1.0" encoding="UTF-8"?>\n' +
  '<kml xmlns="http://www.opengis.net/kml/2.2" xmlns:wpml="http://www.dji.com/wpmz/1.0.6">\n<Document>\n';
const DOCUMENT_END = "</Document>\n</kml>\n";
const HEIGHT_MODE = "relativeToStartPoint";

/** Yields the fragments of one file. Both files come from this loop, so they describe the same flight. */
function* generateDocument(flight, { header, buildFolderHeader, buildPlacemarkContent, folderFooter }) {
  yield `${DOCUMENT_START}${header}${buildMissionConfig(flight)}\n`;
  let actionGroupId = 0;
  for (const [waylineId, waypoints] of flight.waylines.entries()) {
    yield `<Folder>${buildFolderHeader(waypoints, waylineId)}\n`;
    for (const [index, waypoint] of waypoints.entries()) {
      const dampingM = flight.stopsAtEveryWaypoint ? 0 : getTurnDampingM(waypoints, index);
      const actionGroup = buildActionGroup({ waypoint, index, actionGroupId, dampingM }, flight.aircraft);
      if (actionGroup) actionGroupId++;
      yield buildPlacemark(waypoint, buildPlacemarkContent({ waypoint, index, dampingM, actionGroup }));
    }
    yield `${folderFooter}</Folder>\n`;
  }
  yield DOCUMENT_END;
}

/** Yields template.kml, which DJI Pilot 2 edits and regenerates the waylines from. */
export function generateTemplate(flight) {
  const speed = formatSpeed(flight.speedMs);
  return generateDocument(flight, {
    header: buildElements({ author: "Swathline", createTime: flight.createdAt, updateTime: flight.createdAt }),
    buildFolderHeader: ([firstWaypoint], templateId) =>
      buildElements({
        templateType: "waypoint",
        templateId,
        waylineCoordinateSysParam: buildElements({ coordinateMode: "WGS84", heightMode: HEIGHT_MODE }),
        autoFlightSpeed: speed,
        globalHeight: formatDecimal(firstWaypoint.altM),
        caliFlightEnable: 0,
        gimbalPitchMode: "usePointSetting",
        globalWaypointHeadingParam: buildHeadingParam(firstWaypoint.headingDeg),
        globalWaypointTurnMode: PASS_TURN_MODE,
        globalUseStraightLine: 1,
      }),
    buildPlacemarkContent: ({ waypoint, index, dampingM, actionGroup }) =>
      buildElements({
        index,
        ellipsoidHeight: formatDecimal(waypoint.altM),
        height: formatDecimal(waypoint.altM),
        waypointSpeed: speed,
        waypointHeadingParam: buildHeadingParam(waypoint.headingDeg),
        waypointTurnParam: buildTurnParam(dampingM),
        useGlobalHeight: 0,
        useGlobalSpeed: 1,
        useGlobalHeadingParam: 0,
        useGlobalTurnParam: 0,
        gimbalPitchAngle: formatDecimal(waypoint.gimbalPitchDeg),
        useStraightLine: 1,
        actionGroup,
        isRisky: 0,
      }),
    folderFooter: buildElements({
      payloadParam: buildElements({ payloadPositionIndex: 0, imageFormat: flight.aircraft.lens }),
    }),
  });
}

/** Yields waylines.wpml, which the aircraft executes. */
export function generateWaylines(flight) {
  const speed = formatSpeed(flight.speedMs);
  return generateDocument(flight, {
    header: "",
    buildFolderHeader(waypoints, waylineId) {
      const distanceM = getPathLengthM(waypoints);
      return buildElements({
        templateId: waylineId,
        executeHeightMode: HEIGHT_MODE,
        waylineId,
        distance: formatDecimal(distanceM),
        duration: formatDecimal(distanceM / flight.speedMs),
        autoFlightSpeed: speed,
        startActionGroup: flight.aircraft.hasStartActions && buildGimbalAction(waypoints[0].gimbalPitchDeg),
      });
    },
    buildPlacemarkContent: ({ waypoint, index, dampingM, actionGroup }) =>
      buildElements({
        index,
        executeHeight: formatDecimal(waypoint.altM),
        waypointSpeed: speed,
        waypointHeadingParam: buildHeadingParam(waypoint.headingDeg, { waypointHeadingAngleEnable: 1 }),
        waypointTurnParam: buildTurnParam(dampingM),
        useStraightLine: 1,
        actionGroup,
        waypointGimbalHeadingParam: buildElements({
          waypointGimbalPitchAngle: formatDecimal(waypoint.gimbalPitchDeg),
          waypointGimbalYawAngle: 0,
        }),
        isRisky: 0,
        waypointWorkType: 0,
      }),
    folderFooter: "",
  });
}
