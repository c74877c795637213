import { createDroneEvents, createDroneLink } from "../droneLink.js";
import { createCalibration } from "./calibration.js";
import { createCameraCommands } from "./cameraCommands.js";
import { createConnectionMonitor } from "./connection.js";
import { createRouteTracker } from "./createRouteTracker.js";
import { createFlightCommands } from "./flightCommands.js";
import { createSdkCommands, ignoreRefusal } from "./nativeModule.js";
import { readHealth, readTelemetry } from "./readings.js";
import { createSafetyCommands } from "./safetyCommands.js";

const SAMPLE_INTERVAL_MS = 100;
/** The SDK reports only changes, but the position of a flying aircraft always changes. */
const MAX_POSITION_AGE_MS = 2000;
const CONFIRMATION_INTERVAL_MS = 1000;
/** Estimated time from the exposure to the SDK's report of the file. */
const PHOTO_REPORT_DELAY_MS = 500;
const MOTION_VALUE_NAMES = ["location", "altitudeM", "velocity", "headingDeg"];

/** Returns a DroneLink that reports `status`, such as "missingAppKey", and rejects every command with "notConnected". */
export function createUnavailableLink({ status, clock }) {
  const events = createDroneEvents();
  const connect = async () => events.emit("connection", { status, droneModelId: null, productName: null });
  return createDroneLink({ driver: { connect }, events, clock });
}

/** Returns the DroneLink over `nativeModule`, the bridge to DJI Mobile SDK v5 that nativeModule.js describes. */
export function createDjiLink({ nativeModule, clock }) {
  /** The latest value of each key that the bridge listens to. */
  const values = {};
  const events = createDroneEvents();
  const sdk = createSdkCommands(nativeModule);
  const { connect, updateConnection, getAircraft } = createConnectionMonitor({ nativeModule, values, clock });
  const tracker = createRouteTracker({ values, clock });
  const calibration = createCalibration({ sdk, values, events });
  const flight = createFlightCommands({ nativeModule, sdk, values, tracker, getAircraft, clock });
  let isSampling = false;
  let isConnected = false;
  let movedAtMs = -Infinity;
  let confirmedAtMs = -Infinity;

  function publishConnection() {
    const connection = updateConnection();
    if (isConnected && connection.status !== "connected") {
      flight.cancelSequence();
      tracker.handleLinkLoss();
    }
    isConnected = connection.status === "connected";
    events.emit("connection", connection);
  }

  /** An aircraft waits just above the ground, and a Matrice 4 before a return, until the app confirms. */
  function sendConfirmation(flightMode) {
    if (clock.now() - confirmedAtMs < CONFIRMATION_INTERVAL_MS) return;
    const isLandingWaiting = values.isLandingConfirmationNeeded && ["landing", "returning"].includes(flightMode);
    if (!isLandingWaiting && values.goHomeConfirmation !== "NORMAL") return;
    confirmedAtMs = clock.now();
    sdk.performAction(isLandingWaiting ? "confirmLanding" : "confirmGoHome").catch(ignoreRefusal);
  }

  function publishSample() {
    clock.setTimeout(publishSample, SAMPLE_INTERVAL_MS);
    publishConnection();
    if (!isConnected) return;
    flight.stopCancelledStart();
    const nextFile = tracker.update();
    if (nextFile) flight.flyNextFile(nextFile);
    const flightMode = tracker.getFlightMode();
    sendConfirmation(flightMode);
    calibration.reportProgress();
    events.emit("health", readHealth(values));

    const sample = readTelemetry(values, { t: clock.now(), flightMode, routeIndex: tracker.getRouteIndex() });
    const isFrozen = values.isFlying && clock.now() - movedAtMs > MAX_POSITION_AGE_MS;
    if (sample && !isFrozen) events.emit("telemetry", sample);
  }

  nativeModule.addListener("onValue", ({ name, value }) => {
    values[name] = value;
    if (MOTION_VALUE_NAMES.includes(name)) movedAtMs = clock.now();
    if (!value && (name === "isAircraftConnected" || name === "isControllerConnected")) publishConnection();
    if (name === "newMediaFile" && value?.type === "JPEG") {
      events.emit("photo", { fileNumber: value.index, fileName: null, takenAt: clock.now() - PHOTO_REPORT_DELAY_MS });
    }
  });

  const driver = {
    ...flight.commands,
    ...calibration.commands,
    ...createSafetyCommands(sdk),
    ...createCameraCommands({ sdk, getAircraft, clock }),
    async connect() {
      await connect();
      if (isSampling) return publishConnection();
      isSampling = true;
      publishSample();
    },
  };
  return createDroneLink({ driver, events, clock });
}
