import { randomUUID } from "node:crypto";
import { createSimulatedDrone } from "../dev/simulator/createSimulatedDrone.js";
import { flyToEnd, passWizard, requireSuccess } from "../dev/simulator/flyMissionInSimulator.js";
import { createSimulatorState } from "../dev/simulator/simulatorState.js";
import { createVirtualClock } from "../dev/simulator/virtualClock.js";
import { findDroneModel } from "../src/drone/droneModels.js";
import { createMissionExecutor } from "../src/flight/createMissionExecutor.js";
import { summarizeMission } from "../src/flight/summarizeMission.js";
import { planMission } from "../src/planning/planMission.js";
import { createDatabaseOpener, createTestRepositories } from "./database.js";
import { createGridMission, createRectangle, toPolygon } from "./planningFixtures.js";

/** Three lines of 11 photos, 12 m apart. */
export const SMALL_GRID = createGridMission({ polygon: toPolygon(createRectangle(120, 80)) });

/** Saves `plan` as a ready mission of a new project, and returns it with its waypoints. */
export async function saveMission(repositories, plan) {
  const project = await repositories.projects.create({ name: "Site A", jobType: "topographic" });
  const { waypoints, projection } = planMission(plan, findDroneModel(plan.droneModelId));
  const mission = await repositories.missions.save(
    { ...plan, name: "Survey", projectId: project.id, projection },
    waypoints,
  );
  return { mission, waypoints };
}

/**
 * Returns a mission executor, a simulated drone and a database that holds one mission, all on a virtual clock.
 * `wrapRepositories(repositories, clock)` lets a test delay or fail what each app launch sees of the database.
 */
export async function createFlightRig({ plan = SMALL_GRID, speedFactor = 1, wrapRepositories = (same) => same } = {}) {
  const clock = createVirtualClock();
  const openDatabase = createDatabaseOpener();
  const repositories = await createTestRepositories({ openDatabase, clock });
  const { mission, waypoints } = await saveMission(repositories, plan);
  const missionId = mission.id;
  const waypointIndexesByFileNumber = new Map();
  const onShutter = (fileNumber, waypoint) => waypointIndexesByFileNumber.set(fileNumber, waypoint.index);
  const drone = createSimulatedDrone({ clock, state: createSimulatorState({ speedFactor }), onShutter });

  const rig = {
    clock,
    repositories,
    missionId,
    waypoints,
    waypointIndexesByFileNumber,
    simulator: drone.simulator,
    droneLink: drone.droneLink,
    executor: null,
    reportedErrors: [],
    dispose: openDatabase.dispose,

    async launchApp() {
      rig.executor = createMissionExecutor({
        droneLink: drone.droneLink,
        clock: drone.clock,
        repositories: wrapRepositories(repositories, clock),
        createId: randomUUID,
        reportError: (error) => rig.reportedErrors.push(error),
      });
      await requireSuccess(clock, rig.executor.start());
    },
    /** Kills the app, lets `downtimeMs` pass, and launches it again. */
    async restartApp(downtimeMs = 0) {
      rig.executor.stop();
      await clock.advance(downtimeMs);
      await rig.launchApp();
    },

    getState: () => rig.executor.store.getState(),
    /** Runs an executor operation to its end, and resolves to its error code or null. */
    getErrorCode: async (operation) => (await clock.settle(operation)).error?.code ?? null,
    waitForPhase: (phase) => clock.runUntil(() => rig.getState().phase === phase),
    waitForPhotos: (photoCount) => clock.runUntil(() => rig.getState().photoCount >= photoCount),

    passWizard: ({ isGapReflight, ...profileChanges } = {}) =>
      passWizard(rig, { missionId, isGapReflight }, profileChanges),
    async takeOff(options) {
      await rig.passWizard(options);
      await requireSuccess(clock, rig.executor.takeOff());
    },
    resume: () => requireSuccess(clock, rig.executor.resume()),
    async swapBattery() {
      drone.simulator.swapBattery();
      await clock.advance(2000);
    },
    flyToEnd: () => flyToEnd(rig),

    readMission: () => repositories.missions.get(missionId),
    readFlights: () => repositories.flights.listByMission(missionId),
    readPhotos: () => repositories.photos.listByMission(missionId),
    readSummary: async () =>
      summarizeMission({ waypoints, flights: await rig.readFlights(), photos: await rig.readPhotos() }),
  };
  await rig.launchApp();
  return rig;
}

/** Returns a rig whose drone is in the air and has just had its `photoCount`-th photo counted. */
export async function createFlyingRig({ photoCount = 5, profile, ...rigOptions } = {}) {
  const rig = await createFlightRig(rigOptions);
  await rig.takeOff(profile);
  await rig.waitForPhotos(photoCount);
  return rig;
}
