import { normalizeLongitude } from "../../planning/geodesy.js";
import { formatCoordinate, formatDecimal, formatSpeed } from "./numbers.js";

const STOP_TURN_MODE = "toPointAndStopWithDiscontinuityCurvature";
export const PASS_TURN_MODE = "toPointAndPassWithContinuityCurvature";

const RC_LOST_ACTIONS = { rth: "goBack", hover: "hover", land: "landing" };
const MIN_TAKE_OFF_HEIGHT_M = 1.2;

/** Returns one `wpml:` element for each entry of `elements`, in order. Undefined values are left out. */
export function buildElements(elements) {
  let xml = "";
  for (const name in elements) {
    if (elements[name] !== undefined) xml += `<wpml:${name}>${elements[name]}</wpml:${name}>`;
  }
  return xml;
}

/** Returns the `missionConfig` element, which is identical in both files of a KMZ. */
export function buildMissionConfig({ waylines, aircraft, safetyProfile, speedMs, finishAction }) {
  const rcLostAction = RC_LOST_ACTIONS[safetyProfile.signalLossAction];
  if (!rcLostAction) throw new RangeError(`Unknown signalLossAction "${safetyProfile.signalLossAction}".`);
  return buildElements({
    missionConfig: buildElements({
      flyToWaylineMode: "safely",
      finishAction,
      exitOnRCLost: "executeLostAction",
      executeRCLostAction: rcLostAction,
      takeOffSecurityHeight: formatDecimal(Math.max(MIN_TAKE_OFF_HEIGHT_M, waylines[0][0].altM)),
      globalTransitionalSpeed: formatSpeed(speedMs),
      globalRTHHeight: formatDecimal(safetyProfile.rthAltM),
      droneInfo: buildElements({ droneEnumValue: aircraft.drone, droneSubEnumValue: aircraft.droneSubtype }),
      waylineAvoidLimitAreaMode: 0,
      payloadInfo:
        aircraft.payload &&
        buildElements({
          payloadEnumValue: aircraft.payload,
          payloadSubEnumValue: aircraft.payloadSubtype,
          payloadPositionIndex: 0,
        }),
    }),
  });
}

/** Returns a `Placemark` at `waypoint` that contains `content`. */
export function buildPlacemark(waypoint, content) {
  const coordinates = `${formatCoordinate(waypoint.lon)},${formatCoordinate(waypoint.lat)}`;
  return `<Placemark><Point><coordinates>${coordinates}</coordinates></Point>${content}</Placemark>\n`;
}

/** Returns the content of a heading parameter. Only waylines.wpml has `waypointHeadingAngleEnable`. */
export function buildHeadingParam(headingDeg, { waypointHeadingAngleEnable } = {}) {
  return buildElements({
    waypointHeadingMode: "smoothTransition",
    waypointHeadingAngle: formatDecimal(normalizeLongitude(headingDeg)),
    waypointPoiPoint: "0.000000,0.000000,0.000000",
    waypointHeadingAngleEnable,
    waypointHeadingPathMode: "followBadArc",
    waypointHeadingPoiIndex: 0,
  });
}

/** Returns the content of a turn parameter. A `dampingM` of 0 stops the aircraft. */
export function buildTurnParam(dampingM) {
  return buildElements({
    waypointTurnMode: dampingM === 0 ? STOP_TURN_MODE : PASS_TURN_MODE,
    waypointTurnDampingDist: formatDecimal(dampingM),
  });
}

function buildAction(actionId, actionActuatorFunc, parameters) {
  return buildElements({
    action: buildElements({ actionId, actionActuatorFunc, actionActuatorFuncParam: buildElements(parameters) }),
  });
}

/** Returns the action that tilts the gimbal to `pitchDeg`. It is always the first of its group. */
export function buildGimbalAction(pitchDeg) {
  return buildAction(0, "gimbalRotate", {
    gimbalHeadingYawBase: "aircraft",
    gimbalRotateMode: "absoluteAngle",
    gimbalPitchRotateEnable: 1,
    gimbalPitchRotateAngle: formatDecimal(pitchDeg),
    gimbalRollRotateEnable: 0,
    gimbalRollRotateAngle: 0,
    gimbalYawRotateEnable: 0,
    gimbalYawRotateAngle: 0,
    gimbalRotateTimeEnable: 0,
    gimbalRotateTime: 0,
    payloadPositionIndex: 0,
  });
}

/**
 * Returns the content of a waypoint's action group, or undefined when it has no action. The gimbal is set at every
 * stop, so a flight that the controller resumes from a breakpoint has the right pitch by its next line.
 */
export function buildActionGroup({ waypoint, index, actionGroupId, dampingM }, aircraft) {
  const actions = dampingM === 0 ? [buildGimbalAction(waypoint.gimbalPitchDeg)] : [];
  if (waypoint.takePhoto) {
    const parameters = { payloadPositionIndex: 0, useGlobalPayloadLensIndex: 0, payloadLensIndex: aircraft.lens };
    actions.push(buildAction(actions.length, "takePhoto", parameters));
  }
  if (actions.length === 0) return undefined;
  const header = buildElements({
    actionGroupId,
    actionGroupStartIndex: index,
    actionGroupEndIndex: index,
    actionGroupMode: "sequence",
    actionTrigger: buildElements({ actionTriggerType: "reachPoint" }),
  });
  return header + actions.join("");
}
