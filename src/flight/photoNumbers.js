/** Returns the number of photos before each waypoint index. The extra last entry is the planned photo count. */
export function countPhotosBefore(waypoints) {
  const photoCounts = new Uint32Array(waypoints.length + 1);
  waypoints.forEach((waypoint, index) => (photoCounts[index + 1] = photoCounts[index] + (waypoint.takePhoto ? 1 : 0)));
  return photoCounts;
}

/** Returns the number, from 1, of the first photo at or after `resumeWaypointIndex`, or null when none is left. */
export function getNextPhotoNumber(waypoints, resumeWaypointIndex) {
  const photoCounts = countPhotosBefore(waypoints);
  const photoCount = photoCounts[resumeWaypointIndex];
  return photoCount < photoCounts[waypoints.length] ? photoCount + 1 : null;
}
