/** Returns whether a device took off with `mission` and has not reported the landing. */
export function hasUnreportedLanding(mission, flights) {
  return mission.state === "inProgress" || flights.some((flight) => flight.endedAt === null);
}

/**
 * Records the flight of a device that was lost in the air as a link loss: each open flight ends at its last photo, and
 * a mission in progress becomes paused, so that another device can resume or abort it.
 */
export async function endInterruptedFlights(repositories, { mission, flights, photos }) {
  for (const flight of flights.filter(({ endedAt }) => endedAt === null)) {
    const endedAt = photos
      .filter((photo) => photo.flightId === flight.id)
      .reduce((latestMs, photo) => Math.max(latestMs, photo.takenAt), flight.startedAt);
    await repositories.flights.update(flight.id, { endedAt, endReason: "linkLost" });
  }
  if (mission.state === "inProgress") await repositories.missions.updateProgress(mission.id, { state: "paused" });
}
