/** Saves the simulated drone outside the app, so that it outlives a reload as a real drone outlives an app restart. */
const STATE_KEY = "simulator.state.v1";
const ROUTE_KEY = "simulator.route.v1";

/** Arrays of rounded numbers keep a 50,000-waypoint route within the 5 MB of a browser's storage. */
function packWaypoint({ lat, lon, altM, headingDeg, gimbalPitchDeg, takePhoto, lineIndex }) {
  return [
    +lat.toFixed(7),
    +lon.toFixed(7),
    +altM.toFixed(1),
    Math.round(headingDeg),
    gimbalPitchDeg,
    +takePhoto,
    lineIndex,
  ];
}

function unpackWaypoint([lat, lon, altM, headingDeg, gimbalPitchDeg, takePhoto, lineIndex]) {
  return { lat, lon, altM, headingDeg, gimbalPitchDeg, takePhoto: takePhoto === 1, lineIndex };
}

/** Returns `{ state, savedAt }` from `storage` (synchronous `getItem` and `setItem`), or null if nothing is saved. */
export function loadSimulatorState(storage) {
  const saved = JSON.parse(storage.getItem(STATE_KEY));
  if (saved === null) return null;
  const route = JSON.parse(storage.getItem(ROUTE_KEY));
  saved.state.aircraft.route = route && { ...route, waypoints: route.waypoints.map(unpackWaypoint) };
  return saved;
}

/** Returns a function that saves `state` if it changed. The route is written only when it is replaced. */
export function createStateSaver({ storage, state, clock }) {
  let savedRoute = state.aircraft.route;
  let savedJson = null;

  return function saveState() {
    const { route } = state.aircraft;
    if (route !== savedRoute) {
      storage.setItem(ROUTE_KEY, JSON.stringify(route && { ...route, waypoints: route.waypoints.map(packWaypoint) }));
      savedRoute = route;
    }
    const stateWithoutRoute = { ...state, aircraft: { ...state.aircraft, route: null } };
    const json = JSON.stringify(stateWithoutRoute);
    if (json !== savedJson)
      storage.setItem(STATE_KEY, JSON.stringify({ state: stateWithoutRoute, savedAt: clock.now() }));
    savedJson = json;
  };
}
