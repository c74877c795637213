/**
 * The DroneLink contract, and the parts that every implementation shares. test/droneLinkContract.js checks it.
 *
 * A command resolves when the aircraft accepts it and rejects with a DroneLinkError otherwise. After a "timeout" the
 * aircraft may still have executed it, so telemetry is the only record of what the aircraft is doing.
 *
 * @typedef {object} DroneLink
 * @property {(target?: ConnectionTarget) => Promise<void>} connect Starts connecting, and reconnects by itself from then
 *   on. Idempotent; a later call retries a denied permission or a failed registration. The "connection" event has the outcome.
 * @property {(eventName: string, listener: Function) => () => void} subscribe Returns the unsubscribe function. Events:
 *   "connection" (Connection) and "health" (Health), on change and replayed to a new listener; "telemetry"
 *   (TelemetrySample, 10 Hz while connected); "photo" (PhotoEvent); "calibration" (CalibrationEvent).
 * @property {(route: Route, options?: UploadOptions) => Promise<void>} uploadWaypoints Replaces the aircraft's route, in
 *   the chunks of `splitIntoChunks`. Allowed on the ground and in the air, unless a route is being flown.
 * @property {() => Promise<void>} start Flies the uploaded route from the ground or from a hover: climbs to the first
 *   waypoint's altitude, flies every chunk, then returns home and lands. Refused without a complete upload.
 * @property {() => Promise<void>} pause Interrupts the route or a return, and hovers.
 * @property {(routeIndex: number) => Promise<void>} resume In the air only: flies straight to `route.waypoints[routeIndex]`
 *   and continues the route from there, that waypoint's photo included.
 * @property {() => Promise<void>} returnToHome Works in every airborne mode, take-off included.
 * @property {() => Promise<void>} land Lands at the present position. Works in every airborne mode.
 * @property {(settings: SafetySettings) => Promise<void>} setSafety
 * @property {() => Promise<SafetySettings>} readSafety Reads from the aircraft, never from a cache.
 * @property {(settings: CameraSettings) => Promise<void>} setCamera
 * @property {() => Promise<CameraSettings>} readCamera Reads from the aircraft, never from a cache.
 * @property {(sensor: "compass" | "imu") => Promise<void>} startCalibration Refused in the air.
 * @property {(sensor: "compass" | "imu") => Promise<void>} cancelCalibration
 *
 * @typedef {object} ConnectionTarget The mission that is about to be flown. A link may ignore it.
 * @property {string} droneModelId
 * @property {{ lat: number, lon: number }[]} waypoints
 *
 * @typedef {object} Connection
 * @property {string} status One of CONNECTION_STATUSES.
 * @property {string | null} droneModelId An id of DRONE_MODELS when `status` is "connected".
 * @property {string | null} productName The aircraft's own name, when it is known.
 *
 * @typedef {object} Health
 * @property {"ok" | "error"} compass
 * @property {"ok" | "warning" | "error"} imu
 * @property {number | null} storageFreeMb Null without a card.
 * @property {{ lat: number, lon: number } | null} home
 * @property {string | null} batterySerial
 *
 * @typedef {object} TelemetrySample
 * @property {number} t Epoch ms on the app's clock.
 * @property {number | null} lat Null without a position fix, as is `lon`.
 * @property {number | null} lon
 * @property {number} altM Relative to the take-off point.
 * @property {number} speedMs Ground speed.
 * @property {number} headingDeg 0 to 360.
 * @property {number} gimbalPitchDeg
 * @property {number} batteryPct
 * @property {number | null} returnBatteryPct The aircraft's estimate of the charge that it needs to get home.
 * @property {number} satellites
 * @property {number} signalPct
 * @property {"onGround" | "takingOff" | "mission" | "hovering" | "manual" | "returning" | "landing"} flightMode
 *   "takingOff" and "mission" mean that the uploaded route is being flown, also between two chunks. "hovering" is an
 *   interrupted route; "manual" is flight on the controller's sticks.
 * @property {number | null} routeIndex Index in `route.waypoints` of the last waypoint passed. It may lag but never
 *   leads. Null when unknown, and from an upload or a power cycle until the first waypoint.
 *
 * @typedef {object} PhotoEvent Has no position or waypoint. May be repeated, and is lost while the link is down.
 * @property {number} fileNumber
 * @property {string | null} fileName
 * @property {number} takenAt Best estimate of the shutter time, in epoch ms on the app's clock.
 *
 * @typedef {object} CalibrationEvent
 * @property {"compass" | "imu"} sensor
 * @property {"running" | "succeeded" | "failed"} status
 * @property {string | null} step The entry of CALIBRATION_STEPS to perform now, while running.
 * @property {string[]} completedSteps
 *
 * @typedef {object} Route
 * @property {object[]} waypoints `{ index, lat, lon, altM, headingDeg, gimbalPitchDeg, takePhoto, lineIndex }`, where
 *   `index` is the mission's waypoint index, or null in transit.
 * @property {number} speedMs
 * @property {SafetySettings} safetyProfile
 *
 * @typedef {object} UploadOptions
 * @property {(fraction: number) => void} [onProgress] 0 to 1. Each call restarts the timeout.
 * @property {AbortSignal} [signal] Aborting rejects the upload with "cancelled" at once.
 *
 * @typedef {{ rthAltM: number, lowBatteryPct: number, maxDistanceM: number, signalLossAction: "rth" | "hover" | "land" }} SafetySettings
 * @typedef {{ mode: "photo", lens: "wide", aspectRatio: "4:3" | "3:2", shutterSpeedDenominator: number }} CameraSettings
 */
import { getDestination } from "../planning/geodesy.js";

export const CONNECTION_STATUSES = [
  "disconnected", // connect() has not been called.
  "connecting",
  "connected",
  "noController",
  "usbDenied",
  "noAircraft", // The controller is attached, but the aircraft is off or out of range.
  "unsupportedModel",
  "unsupportedPlatform", // The manufacturer has no SDK for this operating system.
  "missingAppKey",
  "registrationNeeded", // The SDK's first registration needs the internet.
  "registrationFailed", // The manufacturer rejected the app key.
];

export const CALIBRATION_STEPS = {
  compass: ["horizontal", "vertical"],
  imu: ["bottomDown", "rightDown", "leftDown", "noseDown", "tailDown", "topDown"],
};

export const MAX_CHUNK_WAYPOINT_COUNT = 99;
const LEAD_IN_DISTANCE_M = 3;

export const COMMAND_TIMEOUTS_MS = {
  uploadWaypoints: 30_000,
  start: 10_000,
  pause: 3_000,
  resume: 30_000,
  returnToHome: 5_000,
  land: 5_000,
  setSafety: 5_000,
  readSafety: 5_000,
  setCamera: 10_000,
  readCamera: 5_000,
  startCalibration: 5_000,
  cancelCalibration: 5_000,
};

/** A failed command. `code` is "refused", "timeout", "notConnected" or "cancelled"; `message` is for logs only. */
export class DroneLinkError extends Error {
  constructor(code, message) {
    super(message);
    this.name = "DroneLinkError";
    this.code = code;
  }
}

/** Returns `waypoints`, preceded by a waypoint without a photo if there is only one: an aircraft needs two. */
export function addLeadIn(waypoints) {
  if (waypoints.length !== 1) return waypoints;
  const [waypoint] = waypoints;
  const position = getDestination(waypoint, waypoint.headingDeg + 180, LEAD_IN_DISTANCE_M);
  return [{ ...waypoint, ...position, index: null, lineIndex: null, takePhoto: false }, waypoint];
}

/** Splits `waypoints` into consecutive chunks of 2 to 99. A single waypoint gets the lead-in of `addLeadIn`. */
export function splitIntoChunks(waypoints) {
  const flyableWaypoints = addLeadIn(waypoints);
  const chunks = [];
  let startIndex = 0;
  while (startIndex < flyableWaypoints.length) {
    const leavesSingleWaypoint = flyableWaypoints.length - startIndex === MAX_CHUNK_WAYPOINT_COUNT + 1;
    const endIndex = startIndex + MAX_CHUNK_WAYPOINT_COUNT - (leavesSingleWaypoint ? 1 : 0);
    chunks.push(flyableWaypoints.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

/** Creates a link's event emitter. Until the first `emit("connection", …)` the status is "disconnected". */
export function createDroneEvents() {
  const listeners = { connection: [], health: [], telemetry: [], photo: [], calibration: [] };
  const replayedEvents = {
    connection: { status: "disconnected", droneModelId: null, productName: null },
    health: null,
  };

  return {
    subscribe(eventName, listener) {
      listeners[eventName] = [...listeners[eventName], listener];
      if (replayedEvents[eventName]) listener(replayedEvents[eventName]);
      return () => {
        listeners[eventName] = listeners[eventName].filter((other) => other !== listener);
      };
    },
    /** An unchanged "connection" or "health" event is dropped. */
    emit(eventName, event) {
      if (eventName in replayedEvents) {
        if (JSON.stringify(event) === JSON.stringify(replayedEvents[eventName])) return;
        replayedEvents[eventName] = event;
      }
      for (const listener of listeners[eventName]) listener(event);
    },
  };
}

/**
 * Builds a DroneLink from `driver`, which has `connect` and every command of COMMAND_TIMEOUTS_MS. Each command gains
 * its timeout, and rejects with "notConnected" when the link is down or goes down; an upload also gains cancellation.
 * `driver.uploadWaypoints(route, { onProgress, signal })` must stop sending chunks once `signal.aborted` is true.
 *
 * @returns {DroneLink}
 */
export function createDroneLink({ driver, events, clock }) {
  const pendingRejections = new Set();
  let connectionStatus;

  events.subscribe("connection", ({ status }) => {
    connectionStatus = status;
    if (status !== "connected") for (const rejectPending of pendingRejections) rejectPending("notConnected");
  });

  async function runCommand(commandName, send, signal) {
    const createError = (code) => new DroneLinkError(code, `${commandName}: ${code} (connection: ${connectionStatus})`);
    if (connectionStatus !== "connected") throw createError("notConnected");
    if (signal?.aborted) throw createError("cancelled");

    const settlement = new AbortController();
    let timeoutId, rejectPending;
    const failure = new Promise((_resolve, reject) => (rejectPending = (code) => reject(createError(code))));
    const cancel = () => rejectPending("cancelled");
    function restartTimeout() {
      clock.clearTimeout(timeoutId);
      timeoutId = clock.setTimeout(() => rejectPending("timeout"), COMMAND_TIMEOUTS_MS[commandName]);
    }

    pendingRejections.add(rejectPending);
    signal?.addEventListener("abort", cancel);
    restartTimeout();
    try {
      return await Promise.race([failure, send({ restartTimeout, signal: settlement.signal })]);
    } finally {
      clock.clearTimeout(timeoutId);
      pendingRejections.delete(rejectPending);
      signal?.removeEventListener("abort", cancel);
      settlement.abort();
    }
  }

  function uploadWaypoints(route, options = {}) {
    function send({ restartTimeout, signal }) {
      function onProgress(fraction) {
        if (signal.aborted) return;
        restartTimeout();
        options.onProgress?.(fraction);
      }
      return driver.uploadWaypoints(route, { onProgress, signal });
    }
    return runCommand("uploadWaypoints", send, options.signal);
  }

  const commands = Object.keys(COMMAND_TIMEOUTS_MS).map((commandName) => [
    commandName,
    (argument) => runCommand(commandName, () => driver[commandName](argument)),
  ]);
  return { ...Object.fromEntries(commands), uploadWaypoints, connect: driver.connect, subscribe: events.subscribe };
}
