import { getDistanceM } from "../../planning/geodesy.js";
import { failCalibration, trackCalibration } from "./calibration.js";
import { applyFlightRules } from "./flightCommands.js";
import { trackLinkLoss, trackPhoto, trackSample } from "./flightTracker.js";

const WATCHDOG_INTERVAL_MS = 1000;
const STALE_INTERVAL_COUNT = 2;
const LINK_LOST_INTERVAL_COUNT = 5;
/** Ten seconds at 10 Hz, which is longer than a camera takes to report a photo. */
const RECENT_SAMPLE_COUNT = 100;
const TRAIL_POINT_COUNT = 300;
const TRAIL_SPACING_M = 5;

function extendTrail(trail, { lat, lon }) {
  const isTooClose = trail.length > 0 && getDistanceM(trail[trail.length - 1], { lat, lon }) < TRAIL_SPACING_M;
  return lat === null || isTooClose ? trail : [...trail.slice(1 - TRAIL_POINT_COUNT), { lat, lon }];
}

/** Feeds the link's events to the session and the store, and detects a telemetry timeout. Returns a function that stops it. */
export function monitorLink(context) {
  const { droneLink, store, clock, recentSamples, publish } = context;
  let silentIntervalCount = 0;
  let watchdogId;

  function handleConnection(connection) {
    const isLost = connection.status !== "connected" && store.getState().connection.status === "connected";
    if (isLost && context.session) trackLinkLoss(context);
    publish(isLost ? { connection, isTelemetryStale: true } : { connection });
    if (isLost) failCalibration(context, { code: "notConnected", params: { command: "startCalibration" } });
  }

  function handleSample(sample) {
    const { session } = context;
    silentIntervalCount = 0;
    recentSamples.push(sample);
    if (recentSamples.length > RECENT_SAMPLE_COUNT) recentSamples.shift();
    if (session) trackSample(context, sample);
    const { trail } = store.getState();
    publish({
      telemetry: sample,
      isTelemetryStale: false,
      trail: session?.flight ? extendTrail(trail, sample) : trail,
    });
    if (session) applyFlightRules(context, sample);
  }

  function handlePhoto(event) {
    if (context.session === null) return;
    trackPhoto(context, event);
    publish();
  }

  function checkTelemetryTimeout() {
    watchdogId = clock.setTimeout(checkTelemetryTimeout, WATCHDOG_INTERVAL_MS);
    silentIntervalCount++;
    if (silentIntervalCount <= STALE_INTERVAL_COUNT) return;
    if (silentIntervalCount > LINK_LOST_INTERVAL_COUNT && context.session) trackLinkLoss(context);
    publish({ isTelemetryStale: true });
  }

  const unsubscribeFunctions = [
    droneLink.subscribe("connection", handleConnection),
    droneLink.subscribe("health", (health) => publish({ health })),
    droneLink.subscribe("telemetry", handleSample),
    droneLink.subscribe("photo", handlePhoto),
    droneLink.subscribe("calibration", (event) => trackCalibration(context, event)),
  ];
  watchdogId = clock.setTimeout(checkTelemetryTimeout, WATCHDOG_INTERVAL_MS);

  return function stopMonitoring() {
    clock.clearTimeout(watchdogId);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
