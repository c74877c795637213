import { getDestination, getDistanceM, normalizeLongitude } from "../../src/planning/geodesy.js";
import { applySignalLossAction, FULL_BATTERY_PCT, isAirborne, loadRoute } from "./aircraft.js";
import {
  clearFault,
  createSimulatorState,
  hasFault,
  LASTING_FAULTS,
  MAX_SPEED_FACTOR,
  ONE_TIME_FAULTS,
  POWER_ON_CAMERA,
} from "./simulatorState.js";

const BATTERY_SWAP_DURATION_MS = 1000;
const DISTANCE_FROM_SITE_M = 55;
const SAME_SITE_DISTANCE_M = 1;
const CONTROLLER_FAULT_MODES = { controllerRth: "returning", takeOver: "manual" };

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

function setAircraftPosition(aircraft, position) {
  Object.assign(aircraft, { position, home: position });
}

/** Adopts the model of the ConnectionTarget `target` and, at a new site, stands the aircraft west of the route. */
export function prepareForMission(state, target) {
  if (isAirborne(state.aircraft)) return;
  state.missionModelId = target.droneModelId;
  const anchor = target.waypoints.reduce((west, next) => (normalizeLongitude(next.lon - west.lon) < 0 ? next : west));
  if (state.siteAnchor !== null && getDistanceM(state.siteAnchor, anchor) < SAME_SITE_DISTANCE_M) return;
  if (state.siteAnchor !== null && state.isAutoSwapEnabled) state.aircraft.batteryPct = FULL_BATTERY_PCT;
  state.siteAnchor = { lat: anchor.lat, lon: anchor.lon };
  setAircraftPosition(state.aircraft, getDestination(anchor, 270, DISTANCE_FROM_SITE_M));
}

/** Powers the aircraft off, which erases its route and camera settings, and on again with a full battery. */
export function swapBattery(state, nowMs) {
  if (isAirborne(state.aircraft)) return;
  loadRoute(state.aircraft, null);
  setAircraftPosition(state.aircraft, state.aircraft.position);
  state.aircraft.batteryPct = FULL_BATTERY_PCT;
  state.batteryNumber++;
  Object.assign(state, { camera: POWER_ON_CAMERA, calibration: null, autoSwapAt: null });
  state.powerOnAt = nowMs + BATTERY_SWAP_DURATION_MS;
}

function injectFault(state, faultName) {
  if (![...ONE_TIME_FAULTS, ...LASTING_FAULTS].includes(faultName)) throw new Error(`Unknown faultName: ${faultName}`);
  if (faultName in CONTROLLER_FAULT_MODES) {
    if (isAirborne(state.aircraft)) state.aircraft.flightMode = CONTROLLER_FAULT_MODES[faultName];
    return;
  }
  if (hasFault(state, faultName)) return;
  state.faults = [...state.faults, faultName];
  if (faultName === "linkLoss") applySignalLossAction(state.aircraft);
}

/** Returns what a person beside the drone can do to it. `onChange` runs after each action. */
export function createSimulatorActions({ state, clock, onChange }) {
  const actions = {
    setSpeed: (speedFactor) => (state.speedFactor = clamp(Math.round(speedFactor), 1, MAX_SPEED_FACTOR)),
    setSatellites: (satelliteCount) => (state.satellites = Math.max(0, satelliteCount)),
    setBattery: (batteryPct) => (state.aircraft.batteryPct = clamp(batteryPct, 0, FULL_BATTERY_PCT)),
    setModel: (droneModelId) => (state.selectedModelId = droneModelId),
    setConnection: (status) => (state.connectionStatus = status),
    setAutoSwap: (isEnabled) => Object.assign(state, { isAutoSwapEnabled: isEnabled, autoSwapAt: null }),
    swapBattery: () => swapBattery(state, clock.now()),
    moveHome(eastM, northM) {
      if (isAirborne(state.aircraft)) return;
      setAircraftPosition(state.aircraft, getDestination(getDestination(state.aircraft.home, 90, eastM), 0, northM));
    },
    injectFault: (faultName) => injectFault(state, faultName),
    clearFault: (faultName) => clearFault(state, faultName),
    reset() {
      const { speedFactor, isAutoSwapEnabled, timeOffsetMs, siteAnchor, missionModelId, photoCount, aircraft } = state;
      const healthyState = createSimulatorState({ speedFactor, isAutoSwapEnabled, home: aircraft.home });
      Object.assign(state, healthyState, { timeOffsetMs, siteAnchor, missionModelId, photoCount });
    },
  };

  function addChangeCallback([actionName, action]) {
    function runAction(...parameters) {
      action(...parameters);
      onChange();
    }
    return [actionName, runAction];
  }

  return Object.fromEntries(Object.entries(actions).map(addChangeCallback));
}
