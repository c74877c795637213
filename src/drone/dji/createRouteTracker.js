import { getDistanceM } from "../../planning/geodesy.js";
import { getFlightMode, isExecutingRoute } from "./flightMode.js";
import { getPassedRouteIndex } from "./missionFiles.js";

/** How long an aircraft may take to report a route that it accepted, or to receive the next file. */
const PHASE_TIMEOUTS_MS = { starting: 10_000, changingFile: 30_000 };
const ALTITUDE_TOLERANCE_M = 1;
const ARRIVAL_RADIUS_M = 5;

/** Follows the aircraft through the MissionFile that it flies, from the listened `values` and the link's own commands. */
export function createRouteTracker({ values, clock }) {
  let file = null;
  let phase = "idle";
  let phaseStartMs = 0;
  let isClimbing = false;
  let routeIndex = null;
  let hasLinkDropped = false;
  let wasExecutingRoute = false;

  function setPhase(nextPhase) {
    phase = nextPhase;
    phaseStartMs = clock.now();
  }

  /** Returns true when the aircraft has just flown all of a file that has a successor. */
  function hasFinishedFile() {
    const hasLeftRoute = wasExecutingRoute && !isExecutingRoute(values);
    if (phase !== "idle" || !file?.nextFile || !hasLeftRoute || !values.location) return false;
    const lastWaypoint = file.waylines.at(-1).at(-1);
    return values.missionState !== "INTERRUPTED" && getDistanceM(values.location, lastWaypoint) <= ARRIVAL_RADIUS_M;
  }

  return {
    getPhase: () => phase,
    getRouteIndex: () => routeIndex,
    getFlightMode: () => getFlightMode(values, phase, isClimbing),

    /** Call just before `startedFile` is started. */
    beginFile(startedFile) {
      file = startedFile;
      isClimbing = !values.isFlying;
      hasLinkDropped = false;
      // Both still describe the previous file.
      values.missionProgress = null;
      values.missionState = null;
      setPhase("starting");
    },
    /** Call when the link interrupts the route. No further file follows. */
    hold() {
      setPhase("holding");
    },
    clearProgress() {
      file = null;
      routeIndex = null;
    },
    handleLinkLoss() {
      hasLinkDropped = true;
      setPhase("holding");
    },

    /** Applies the latest `values`. Returns the next MissionFile when it is due, and otherwise null. */
    update() {
      if (file && values.missionProgress && values.location) {
        routeIndex = getPassedRouteIndex(file, values.missionProgress, values.location) ?? routeIndex;
      }
      // After a reconnection `isFlying` is null until the SDK reports it again.
      const isOnGround = values.isFlying === false;
      if (hasLinkDropped && isOnGround) this.clearProgress();
      if (phase === "holding" && isOnGround && !values.areMotorsOn) setPhase("idle");
      if (hasLinkDropped && isExecutingRoute(values)) {
        hasLinkDropped = false;
        setPhase("idle");
      }
      if (phase === "starting" && isExecutingRoute(values)) setPhase("idle");
      if (clock.now() - phaseStartMs > PHASE_TIMEOUTS_MS[phase]) setPhase("holding");

      const hasClimbed = !file || values.altitudeM >= file.waylines[0][0].altM - ALTITUDE_TOLERANCE_M;
      if (hasClimbed || (phase !== "starting" && !isExecutingRoute(values))) isClimbing = false;

      const isNextFileDue = hasFinishedFile();
      wasExecutingRoute = isExecutingRoute(values);
      if (!isNextFileDue) return null;
      setPhase("changingFile");
      return file.nextFile;
    },
  };
}
