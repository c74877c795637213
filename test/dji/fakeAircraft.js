/** A DJI aircraft as the SDK presents it, flown by the simulator's flight model. It has the SDK's documented refusals. */
import {
  applySignalLossAction,
  createAircraft,
  flyRoute,
  isAirborne,
  isFlyingRoute,
  loadRoute,
  stepAircraft,
} from "../../dev/simulator/aircraft.js";
import { DJI_AIRCRAFT } from "../../src/drone/dji/djiAircraft.js";
import { findDroneModel } from "../../src/drone/droneModels.js";
import { parseKmz } from "../parseMissionFiles.js";

const LANDING_CONFIRMATION_ALT_M = 0.7;
const SIGNAL_LOSS_ACTIONS = { GOHOME: "rth", HOVER: "hover", LANDING: "land" };
const SDK_FLIGHT_MODES = {
  takingOff: "AUTO_TAKE_OFF",
  mission: "WAYPOINT",
  returning: "GO_HOME",
  landing: "AUTO_LANDING",
};
const IMU_ORIENTATIONS = ["BOTTOM_DOWN", "RIGHT_DOWN", "LEFT_DOWN", "NOSE_DOWN", "TAIL_DOWN", "TOP_DOWN"];
const CALIBRATION_STEP_S = 1;

/** Throws as the bridge rejects: with the SDK's error code as `code`. */
export function refuseUnless(isAllowed, code) {
  if (!isAllowed) throw Object.assign(new Error("The aircraft refused the call."), { code });
}

function createSettings() {
  return {
    goHomeHeightM: 100,
    lowBatteryWarningPct: 20,
    isLowBatteryRthEnabled: false,
    isDistanceLimitEnabled: false,
    distanceLimitM: 5000,
    failsafeAction: "GOHOME",
    cameraMode: "VIDEO_NORMAL",
    streamSource: "ZOOM_CAMERA",
    storedSource: null,
    photoRatio: "RATIO_16COLON9",
    photoFormat: "RAW",
    exposureMode: "PROGRAM",
    exposureModeRange: ["PROGRAM", "SHUTTER_PRIORITY", "MANUAL"],
    meteredExposure: { shutterSpeed: "SHUTTER_SPEED1_500", iso: 100 },
    iso: "ISO_100",
    shutterSpeed: "SHUTTER_SPEED1_60",
    shutterSpeedRange: [60, 125, 250, 320, 400, 500, 640, 800, 1000, 1250, 1600, 2000].map(
      (value) => `SHUTTER_SPEED1_${value}`,
    ),
  };
}

/** Returns the aircraft. Tests may change its `body` (the flight model), `settings` and `overrides` (reported values). */
export function createFakeAircraft({ home, droneModelId }) {
  const { productType, cameraType, isLimitedToOneWayline } = DJI_AIRCRAFT.find(
    (entry) => entry.droneModelId === droneModelId,
  );
  const body = createAircraft(home);
  const settings = createSettings();
  const overrides = {};
  const uploadedFiles = [];
  let storedFile = null;
  let flownFile = null;
  let missionState = "READY";
  let isLandingConfirmed = false;
  let calibration = null;

  const isAwaitingConfirmation = () =>
    body.flightMode === "landing" && body.altM <= LANDING_CONFIRMATION_ALT_M && !isLandingConfirmed;

  function leaveRoute(flightMode, nextMissionState) {
    if (isFlyingRoute(body)) missionState = nextMissionState;
    body.flightMode = flightMode;
  }

  function stopFlightMode(flightMode) {
    refuseUnless(body.flightMode === flightMode, "COMMAND_NOT_SUPPORT_NOW");
    body.flightMode = "hovering";
  }

  const actions = {
    startGoHome() {
      refuseUnless(isAirborne(body) && body.flightMode !== "takingOff", "COMMAND_NOT_SUPPORT_NOW");
      leaveRoute("returning", "INTERRUPTED");
    },
    // During a return or a route, the action is acknowledged and ignored.
    startAutoLanding() {
      refuseUnless(isAirborne(body), "COMMAND_NOT_SUPPORT_NOW");
      if (body.flightMode === "hovering") body.flightMode = "landing";
    },
    stopGoHome: () => stopFlightMode("returning"),
    stopAutoLanding: () => stopFlightMode("landing"),
    confirmGoHome: () => void delete overrides.goHomeConfirmation,
    confirmLanding: () => void (isLandingConfirmed = true),
    startCompassCalibration: () => void (calibration = { sensor: "compass", elapsedS: 0 }),
    startImuCalibration: () => void (calibration = { sensor: "imu", elapsedS: 0 }),
    stopCompassCalibration: () => void (calibration = null),
  };

  function readProgress() {
    let waypointIndex = Math.max(0, body.nextRouteIndex - 1);
    let waylineId = 0;
    while (waypointIndex >= flownFile.waylines[waylineId].length)
      waypointIndex -= flownFile.waylines[waylineId++].length;
    return { waylineId, waypointIndex };
  }

  function readCalibration() {
    const stepCount = Math.floor(calibration?.elapsedS / CALIBRATION_STEP_S);
    const imuCalibration = {
      state: stepCount < IMU_ORIENTATIONS.length ? "CALIBRATING" : "SUCCESSFUL",
      completedOrientations: IMU_ORIENTATIONS.slice(0, stepCount),
      remainingOrientations: IMU_ORIENTATIONS.slice(stepCount),
    };
    return {
      compassCalibration:
        calibration?.sensor === "compass" ? (["HORIZONTAL", "VERTICAL"][stepCount] ?? "SUCCEEDED") : "IDLE",
      imuCalibration: calibration?.sensor === "imu" ? imuCalibration : null,
    };
  }

  return {
    body,
    settings,
    overrides,
    actions,
    uploadedFiles,
    leaveRoute,

    uploadMission(kmz) {
      refuseUnless(!isFlyingRoute(body) && missionState !== "INTERRUPTED", "MISSION_IS_RUNNING");
      const file = parseKmz(kmz);
      refuseUnless(
        file.waylines.every((wayline) => wayline.length >= 2),
        "WPMZ_FILE_LOAD_ERROR",
      );
      uploadedFiles.push((storedFile = file));
    },
    startMission(waylineIds) {
      refuseUnless(storedFile, "WPMZ_FILE_LOAD_ERROR");
      refuseUnless(!isLimitedToOneWayline || waylineIds.length === 1, "WPMZ_FILE_LOAD_ERROR");
      refuseUnless(["onGround", "hovering"].includes(body.flightMode), "COMMAND_NOT_SUPPORT_NOW");
      flownFile = storedFile;
      const waypoints = waylineIds.flatMap((waylineId) => flownFile.waylines[waylineId]);
      loadRoute(body, { waypoints, speedMs: waypoints[0].speedMs });
      flyRoute(body, 0);
      [missionState, isLandingConfirmed] = ["ENTER_WAYLINE", false];
    },
    stopMission() {
      refuseUnless(isFlyingRoute(body) || missionState === "INTERRUPTED", "MISSION_NOT_RUNNING");
      if (isFlyingRoute(body)) body.flightMode = body.altM > 0 ? "hovering" : "onGround";
      missionState = "FINISHED";
    },
    loseLink() {
      if (isFlyingRoute(body)) missionState = "INTERRUPTED";
      applySignalLossAction(body);
    },
    powerOff() {
      [storedFile, flownFile, missionState] = [null, null, "READY"];
    },

    /** Advances by `stepS` seconds. Returns true when a JPEG photo was taken. */
    step(stepS) {
      if (calibration) calibration.elapsedS += stepS;
      Object.assign(body.safety, {
        rthAltM: settings.goHomeHeightM,
        signalLossAction: SIGNAL_LOSS_ACTIONS[settings.failsafeAction],
      });
      if (isAwaitingConfirmation()) return false;
      const wasFlyingRoute = isFlyingRoute(body);
      const waypoint = stepAircraft(body, findDroneModel(droneModelId), stepS);
      if (waypoint) missionState = "EXECUTING";
      if (wasFlyingRoute && !isFlyingRoute(body)) {
        missionState = "FINISHED";
        const isComplete = body.nextRouteIndex === body.route.waypoints.length;
        if (isComplete && flownFile.config.finishAction === "noAction") body.flightMode = "hovering";
      }
      return Boolean(waypoint?.takePhoto) && settings.cameraMode === "PHOTO_NORMAL" && settings.photoFormat === "JPEG";
    },

    /** Returns the value of each key that the bridge listens to. */
    readValues: () => ({
      productType,
      cameraType,
      signalPct: 90,
      location: body.position,
      altitudeM: body.altM,
      velocity: { northMs: 0, eastMs: body.speedMs },
      headingDeg: body.headingDeg > 180 ? body.headingDeg - 360 : body.headingDeg,
      isFlying: isAirborne(body) && body.altM > 0,
      areMotorsOn: isAirborne(body),
      flightMode: SDK_FLIGHT_MODES[body.flightMode] ?? "GPS_NORMAL",
      isLandingConfirmationNeeded: isAwaitingConfirmation(),
      goHomeConfirmation: "NONE",
      isHomeSet: true,
      homeLocation: body.home,
      batteryPct: Math.ceil(body.batteryPct),
      combinedBatteryPct: null,
      batterySerial: "FAKE-1",
      returnBatteryPct: 5,
      satelliteCount: 18,
      hasCompassError: false,
      imuCount: 1,
      imuSensorStates: ["NORMAL_BIAS", "NORMAL_BIAS"],
      gimbalPitchDeg: body.gimbalPitchDeg,
      storage: { currentType: "SDCARD", devices: [{ type: "SDCARD", state: "INSERTED", freeMb: 60_000 }] },
      missionState,
      missionProgress: isFlyingRoute(body) ? readProgress() : null,
      ...readCalibration(),
      ...overrides,
    }),
  };
}
