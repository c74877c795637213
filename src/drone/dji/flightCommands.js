import { generateKmz } from "../../formats/mission/kmz.js";
import { runStepsInSlices } from "../../utils/runSteps.js";
import { COMMAND_TIMEOUTS_MS, DroneLinkError } from "../droneLink.js";
import { findDroneModel } from "../droneModels.js";
import { isExecutingRoute, isMissionUnfinished } from "./flightMode.js";
import { planMissionFiles } from "./missionFiles.js";
import { ignoreRefusal } from "./nativeModule.js";

/** Always the same, so that a restarted app can stop the mission that it started. */
const MISSION_NAME = "swathline";
const MODE_POLL_INTERVAL_MS = 100;
const MODE_CHANGE_TIMEOUT_MS = 1200;
const MAX_ATTEMPT_COUNT = 3;
const STOPPED_MODES = ["hovering", "manual", "onGround"];

function refuseUnless(isAllowed, reason) {
  if (!isAllowed) throw new DroneLinkError("refused", reason);
}

/** Returns the commands that upload a route and move the aircraft, and the steps that the link runs between commands. */
export function createFlightCommands({ nativeModule, sdk, values, tracker, getAircraft, clock }) {
  let upload = null;
  let loadedFile = null;
  let latestSequence = null;
  let isStartCancelled = false;

  const isFlyingRoute = () => ["takingOff", "mission"].includes(tracker.getFlightMode());

  function refuseOnGround() {
    refuseUnless(
      values.isFlying || isFlyingRoute() || tracker.getPhase() === "starting",
      "The aircraft is on the ground.",
    );
  }

  /**
   * Begins a sequence of SDK calls and supersedes the previous one. The returned function throws once this one is
   * superseded or has ended, so that a late answer from the SDK can never start a route after a pause or a timeout.
   */
  function beginSequence(hasEnded) {
    const sequence = (latestSequence = {});
    return function assertActive() {
      if (latestSequence !== sequence || hasEnded())
        throw new DroneLinkError("cancelled", "The command is no longer active.");
    };
  }

  function beginCommand(commandName) {
    const deadlineMs = clock.now() + COMMAND_TIMEOUTS_MS[commandName];
    return beginSequence(() => clock.now() >= deadlineMs);
  }

  function planFiles(route, startIndex) {
    const { droneModelId, isLimitedToOneWayline } = getAircraft();
    return planMissionFiles({ route, startIndex, droneModel: findDroneModel(droneModelId), isLimitedToOneWayline });
  }

  /** Builds and sends `file`. Building is the first half of the progress and the transfer is the second. */
  async function loadFile(file, { speedMs, safetyProfile }, assertActive, onProgress) {
    const droneModel = findDroneModel(getAircraft().droneModelId);
    const kmzSteps = generateKmz({ ...file, droneModel, safetyProfile, speedMs, createdAt: clock.now() });
    const kmz = await runStepsInSlices(kmzSteps, {
      clock,
      onProgress(fraction) {
        assertActive();
        onProgress?.(fraction / 2);
      },
    });
    assertActive();
    // An interrupted mission still occupies the aircraft, and the SDK does not report every interruption.
    if (isMissionUnfinished(values)) await sdk.stopMission(MISSION_NAME).catch(ignoreRefusal);
    assertActive();

    loadedFile = null;
    const subscription = nativeModule.addListener("onUploadProgress", ({ percent }) =>
      onProgress?.(0.5 + percent / 200),
    );
    await sdk.uploadMission(MISSION_NAME, kmz).finally(() => subscription.remove());
    assertActive();
    loadedFile = file;
  }

  async function startFile(file) {
    isStartCancelled = false;
    tracker.beginFile(file);
    try {
      await sdk.startMission(MISSION_NAME, [...file.waylines.keys()]);
    } catch (error) {
      tracker.hold();
      throw error;
    }
  }

  /** Stops the route, the return or the landing that is under way. */
  async function stopAutomaticFlight() {
    const flightMode = tracker.getFlightMode();
    const isStarting = tracker.getPhase() === "starting";
    if (isStarting) isStartCancelled = true;
    tracker.hold();
    if (flightMode === "returning") await sdk.performAction("stopGoHome");
    else if (flightMode === "landing") await sdk.performAction("stopAutoLanding");
    else if (isStarting || isExecutingRoute(values)) await sdk.stopMission(MISSION_NAME);
    else if (isMissionUnfinished(values)) await sdk.stopMission(MISSION_NAME).catch(ignoreRefusal);
  }

  /** Stops a route that begins after its start was cancelled: an aircraft refuses to stop what it has not yet begun. */
  function stopCancelledStart() {
    if (!isStartCancelled || !isExecutingRoute(values)) return;
    isStartCancelled = false;
    tracker.hold();
    sdk.stopMission(MISSION_NAME).catch(ignoreRefusal);
  }

  /** Flies `file` from the ground or from the air. Resuming also comes here: not every aircraft has breakpoints. */
  async function flyFile(file, assertActive) {
    await stopAutomaticFlight();
    if (loadedFile !== file) await loadFile(file, upload.route, assertActive);
    assertActive();
    await startFile(file);
  }

  /** Resolves to whether `condition` held within MODE_CHANGE_TIMEOUT_MS. */
  async function waitUntil(condition) {
    const deadlineMs = clock.now() + MODE_CHANGE_TIMEOUT_MS;
    while (!condition()) {
      if (clock.now() >= deadlineMs) return false;
      await new Promise((resolve) => clock.setTimeout(resolve, MODE_POLL_INTERVAL_MS));
    }
    return true;
  }

  const waitForFlightMode = (flightModes) => waitUntil(() => flightModes.includes(tracker.getFlightMode()));

  /**
   * Performs `actionName` until the aircraft is in one of `flightModes`. It waits for the flight mode and never for an
   * answer: an aircraft can leave a call unanswered, refuse it while it changes mode, or acknowledge and ignore it.
   */
  async function changeFlightMode(commandName, { actionName, flightModes, mustStopFirst }) {
    const assertActive = beginCommand(commandName);
    refuseOnGround();
    let refusal = null;
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex++) {
      if (tracker.getFlightMode() === flightModes[0]) return;
      if (attemptIndex > 0 || mustStopFirst()) {
        stopAutomaticFlight().catch(ignoreRefusal);
        await waitForFlightMode(STOPPED_MODES);
      } else {
        tracker.hold();
      }
      assertActive();
      if (values.isFlying) sdk.performAction(actionName).catch((error) => (refusal = error));
      if (await waitForFlightMode([...flightModes, "onGround"])) return;
      assertActive();
    }
    throw refusal ?? new DroneLinkError("refused", `The aircraft stayed in ${values.flightMode} after ${actionName}.`);
  }

  const commands = {
    async uploadWaypoints(route, { onProgress, signal }) {
      refuseUnless(!isFlyingRoute(), "A route is being flown.");
      upload = null;
      tracker.clearProgress();
      const firstFile = planFiles(route, 0);
      await loadFile(
        firstFile,
        route,
        beginSequence(() => signal.aborted),
        onProgress,
      );
      upload = { route, firstFile };
      onProgress(1);
    },
    async start() {
      refuseUnless(upload, "No route is uploaded.");
      refuseUnless(!isFlyingRoute(), "A route is being flown.");
      tracker.clearProgress();
      await flyFile(upload.firstFile, beginCommand("start"));
    },
    async resume(routeIndex) {
      refuseUnless(values.isFlying, "The aircraft is on the ground.");
      refuseUnless(upload?.route.waypoints[routeIndex], `No waypoint is uploaded at routeIndex=${routeIndex}.`);
      tracker.clearProgress();
      await flyFile(planFiles(upload.route, routeIndex), beginCommand("resume"));
    },
    // Stopping works in every phase of a mission, take-off included, and a resume uploads the remainder anyway.
    async pause() {
      const assertActive = beginCommand("pause");
      refuseOnGround();
      await stopAutomaticFlight();
      // The SDK reports the new mode after its answer, and the next command depends on it.
      if (await waitForFlightMode(STOPPED_MODES)) return;
      assertActive();
      // Only the route is stopped again: a return may meanwhile be the pilot's.
      if (isFlyingRoute()) await sdk.stopMission(MISSION_NAME).catch(ignoreRefusal);
      refuseUnless(
        await waitForFlightMode(STOPPED_MODES),
        `The aircraft stayed in ${values.flightMode} after a pause.`,
      );
    },
    returnToHome: () =>
      changeFlightMode("returnToHome", {
        actionName: "startGoHome",
        flightModes: ["returning", "landing"],
        // DJI forbids a return during a mission's take-off phase, which lasts until the state is EXECUTING.
        mustStopFirst: () => values.missionState !== "EXECUTING" || tracker.getFlightMode() === "landing",
      }),
    land: () =>
      changeFlightMode("land", { actionName: "startAutoLanding", flightModes: ["landing"], mustStopFirst: () => true }),
  };

  /** Sends and starts the next file of a chain. After a failure the aircraft hovers, and telemetry says so. */
  async function flyNextFile(file) {
    const assertActive = beginSequence(
      () => tracker.getPhase() !== "changingFile" || !isFlyingRoute() || values.missionState === "INTERRUPTED",
    );
    try {
      // Only the mission state distinguishes the end of a file from the controller's pause button, and it can arrive later.
      await waitUntil(() => values.missionState !== "EXECUTING");
      await loadFile(file, upload.route, assertActive);
      await startFile(file);
    } catch (error) {
      if (!(error instanceof DroneLinkError)) throw error;
      if (tracker.getPhase() === "changingFile") tracker.hold();
    }
  }

  return { commands, flyNextFile, stopCancelledStart, cancelSequence: () => (latestSequence = null) };
}
