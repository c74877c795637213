const VALUES_PER_WAYPOINT = 7;
const NO_LINE_INDEX = -1;

/** Copies `bytes`, because a view into the driver's buffer may not be aligned to 8 bytes. */
const readValues = (bytes) => new Float64Array(new Uint8Array(bytes).buffer);

/** Packs `waypoints` into one BLOB of float64 values. A waypoint's `index` is its position. */
export function encodeWaypoints(waypoints) {
  const values = new Float64Array(waypoints.length * VALUES_PER_WAYPOINT);
  let offset = 0;
  for (const waypoint of waypoints) {
    values[offset++] = waypoint.lat;
    values[offset++] = waypoint.lon;
    values[offset++] = waypoint.altM;
    values[offset++] = waypoint.headingDeg;
    values[offset++] = waypoint.gimbalPitchDeg;
    values[offset++] = waypoint.takePhoto ? 1 : 0;
    values[offset++] = waypoint.lineIndex ?? NO_LINE_INDEX;
  }
  return new Uint8Array(values.buffer);
}

/** Returns the waypoints that `encodeWaypoints` packed into `bytes`. */
export function decodeWaypoints(bytes) {
  const values = readValues(bytes);
  const waypoints = [];
  for (let offset = 0; offset < values.length; offset += VALUES_PER_WAYPOINT) {
    waypoints.push({
      index: waypoints.length,
      lat: values[offset],
      lon: values[offset + 1],
      altM: values[offset + 2],
      headingDeg: values[offset + 3],
      gimbalPitchDeg: values[offset + 4],
      takePhoto: values[offset + 5] === 1,
      lineIndex: values[offset + 6] === NO_LINE_INDEX ? null : values[offset + 6],
    });
  }
  return waypoints;
}

/** About 1 cm of latitude. JavaScript engines differ in the last digits of their trigonometric functions. */
const POSITION_TOLERANCE_DEG = 1e-7;
const OTHER_VALUE_TOLERANCE = 0.01;

/** Returns whether two results of `encodeWaypoints` describe the same route. */
export function isSameRoute(leftBytes, rightBytes) {
  if (leftBytes.length !== rightBytes.length) return false;
  const rightValues = readValues(rightBytes);
  return readValues(leftBytes).every((value, offset) => {
    const isPosition = offset % VALUES_PER_WAYPOINT < 2;
    return Math.abs(value - rightValues[offset]) < (isPosition ? POSITION_TOLERANCE_DEG : OTHER_VALUE_TOLERANCE);
  });
}
