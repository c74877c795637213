import { randomUUID } from "node:crypto";
import { passWizard, requireSuccess } from "../../../dev/simulator/flyMissionInSimulator.js";
import { createVirtualClock } from "../../../dev/simulator/virtualClock.js";
import { createTestRepositories } from "../../../test/database.js";
import { createFakeNativeModule } from "../../../test/dji/fakeNativeModule.js";
import { saveMission } from "../../../test/flightRig.js";
import { createGridMission, createRectangle, toPoint, toPolygon } from "../../../test/planningFixtures.js";
import { createMissionExecutor } from "../../flight/createMissionExecutor.js";
import { createDjiLink } from "./createDjiLink.js";

/** Each model plans more than one chunk on this site. */
const POLYGON = toPolygon(createRectangle(260, 130));

async function takeOff(droneModelId) {
  const clock = createVirtualClock();
  const repositories = await createTestRepositories({ clock });
  const { mission, waypoints } = await saveMission(
    repositories,
    createGridMission({ droneModelId, polygon: POLYGON, altitudeM: droneModelId === "matrice350RtkP1" ? 90 : 60 }),
  );
  const fake = createFakeNativeModule({ clock, home: toPoint([-30, -30]), droneModelId });
  const droneLink = createDjiLink({ nativeModule: fake.nativeModule, clock });
  const executor = createMissionExecutor({
    droneLink,
    repositories,
    clock,
    createId: randomUUID,
    reportError: console.error,
  });
  const { getState } = executor.store;
  await executor.start();
  await passWizard({ executor, clock }, { missionId: mission.id });
  await requireSuccess(clock, executor.takeOff());

  const waitForPhase = (phase) => clock.runUntil(() => getState().phase === phase, 3_600_000);
  return {
    ...fake,
    clock,
    executor,
    getState,
    waitForPhase,
    waitForPhotos: (photoCount) => clock.runUntil(() => getState().photoCount >= photoCount, 3_600_000),
    async expectEveryPhotoOnce() {
      await clock.runUntil(() => getState().outcome === "completed", 3_600_000);
      await waitForPhase("landed");
      const photos = await repositories.photos.listByMission(mission.id);
      expect(waypoints.length).toBeGreaterThan(99);
      expect(photos.map((photo) => photo.waypointIndex)).toEqual(waypoints.map((waypoint) => waypoint.index));
    },
  };
}

describe.each(["mavic3Enterprise", "matrice350RtkP1"])(
  "the mission executor over the DJI link of a %s",
  (droneModelId) => {
    it("stores every photo of an uninterrupted mission once", async () => {
      const flight = await takeOff(droneModelId);
      await flight.expectEveryPhotoOnce();
    });

    it("stores every photo once across a pause", async () => {
      const flight = await takeOff(droneModelId);
      await flight.waitForPhotos(10);
      await requireSuccess(flight.clock, flight.executor.pause());
      await flight.waitForPhase("hovering");
      await requireSuccess(flight.clock, flight.executor.resume());
      await flight.expectEveryPhotoOnce();
    });

    it("stores every photo once across a low-battery return and a battery swap", async () => {
      const flight = await takeOff(droneModelId);
      await flight.waitForPhotos(10);
      flight.aircraft.body.batteryPct = 30;
      await flight.waitForPhase("landed");
      flight.powerCycle();
      flight.aircraft.body.batteryPct = 100;
      await flight.clock.advance(10_000);
      await requireSuccess(flight.clock, flight.executor.resume());
      await flight.expectEveryPhotoOnce();
    });

    it("stores every photo once across a link loss at a chunk boundary", async () => {
      const flight = await takeOff(droneModelId);
      await flight.waitForPhotos(99);
      flight.loseLink();
      await flight.clock.advance(3000);
      flight.restoreLink();
      await flight.clock.runUntil(() => flight.getState().canResume);
      await requireSuccess(flight.clock, flight.executor.resume());
      await flight.expectEveryPhotoOnce();
    });
  },
);
