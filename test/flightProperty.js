/** The property that random missions keep under random faults, commands, battery swaps and app restarts. */
import fc from "fast-check";
import assert from "node:assert/strict";
import { requireSuccess } from "../dev/simulator/flyMissionInSimulator.js";
import { MAX_SPEED_FACTOR } from "../dev/simulator/simulatorState.js";
import { DRONE_MODELS } from "../src/drone/droneModels.js";
import { createFlightRig } from "./flightRig.js";
import { createGridMission, createOrbitMission, createRectangle, toPolygon } from "./planningFixtures.js";

/** The allowed transitions, written out so that they do not depend on the state machine under test. */
const ALLOWED_STATE_CHANGES = [
  "ready→inProgress",
  "inProgress→paused",
  "paused→inProgress",
  "inProgress→completed",
  "paused→completed",
  "inProgress→aborted",
  "paused→aborted",
];
const MAX_RESUME_ATTEMPT_COUNT = 100;

const injectFault = (faultName) => (rig) => rig.simulator.injectFault(faultName);

/** Returns an event that sets a condition, and clears it after the event's duration. */
function createTemporaryEvent(set, clear) {
  return (rig, durationMs) => {
    set(rig);
    rig.clock.setTimeout(() => clear(rig), durationMs);
  };
}

const injectTemporaryFault = (faultName) =>
  createTemporaryEvent(injectFault(faultName), (rig) => rig.simulator.clearFault(faultName));

/** Commands are not awaited, so the next event can interrupt them. */
const EVENTS = {
  refusedCommand: injectFault("refusedCommand"),
  commandTimeout: injectFault("commandTimeout"),
  lostAcknowledgement: injectFault("lostAcknowledgement"),
  missedPhoto: injectFault("missedPhoto"),
  duplicatedPhoto: injectFault("duplicatedPhoto"),
  controllerRth: injectFault("controllerRth"),
  takeOver: injectFault("takeOver"),
  linkLoss: injectTemporaryFault("linkLoss"),
  staleTelemetry: injectTemporaryFault("staleTelemetry"),
  fullStorage: injectTemporaryFault("fullStorage"),
  compassError: injectTemporaryFault("compassError"),
  wrongReadBack: injectTemporaryFault("wrongReadBack"),
  unpluggedController: createTemporaryEvent(
    (rig) => rig.simulator.setConnection("noController"),
    (rig) => rig.simulator.setConnection("connected"),
  ),
  failingDatabase: createTemporaryEvent(
    (rig) => (rig.database.isFailing = true),
    (rig) => (rig.database.isFailing = false),
  ),
  lowBattery: (rig) => rig.simulator.setBattery(30),
  swapBattery: (rig) => rig.simulator.swapBattery(),
  pause: (rig) => void rig.executor.pause(),
  returnToHome: (rig) => void rig.executor.returnToHome(),
  resume: (rig) => void rig.executor.resume({ isHomeConfirmed: true }),
  emergencyLand: (rig) => void rig.executor.emergencyLand(),
  abort: (rig) => void rig.executor.abort(),
  async restartApp(rig, durationMs) {
    const countedPhotoCount = rig.getState().photoCount;
    rig.database.launchCount++;
    await rig.restartApp(durationMs);
    assert.ok((await rig.readSummary()).capturedPhotoCount >= countedPhotoCount, "a counted photo is not stored");
  },
};

/** After these the drone may have passed a waypoint whose photo the app never confirmed. */
const PHOTO_LOSING_EVENTS = [
  "missedPhoto",
  "fullStorage",
  "staleTelemetry",
  "unpluggedController",
  "linkLoss",
  "restartApp",
];

const settingsArbitrary = fc.record({
  droneModelId: fc.constantFrom(...DRONE_MODELS.map((droneModel) => droneModel.id)),
  altitudeM: fc.integer({ min: 40, max: 80 }),
  frontOverlapPct: fc.integer({ min: 60, max: 85 }),
  sideOverlapPct: fc.integer({ min: 50, max: 70 }),
  speedMs: fc.integer({ min: 6, max: 15 }),
});

function createPlan([shape, widthM, heightM, settings]) {
  if (shape === "orbit") return createOrbitMission({ ...settings, radiusM: widthM / 4, orbitRingCount: 2 });
  if (shape === "zone") {
    const exclusionZones = [toPolygon(createRectangle(10, 10, [widthM / 2 + 20, heightM / 2 + 25]))];
    return createGridMission({
      ...settings,
      polygon: toPolygon(createRectangle(widthM + 50, heightM + 60)),
      exclusionZones,
    });
  }
  const polygon = toPolygon(createRectangle(widthM, heightM));
  return createGridMission({ ...settings, mode: shape, polygon, gimbalPitchDeg: shape === "grid" ? -90 : -60 });
}

const scenarioArbitrary = fc.record({
  plan: fc
    .tuple(
      fc.constantFrom("grid", "doubleGrid", "orbit", "zone"),
      fc.integer({ min: 30, max: 160 }),
      fc.integer({ min: 10, max: 70 }),
      settingsArbitrary,
    )
    .map(createPlan),
  signalLossAction: fc.constantFrom("rth", "hover", "land"),
  speedFactor: fc.constantFrom(1, 3, 10),
  writeDelayMs: fc.constantFrom(0, 30, 400),
  // The events begin after this share of the photos. At 0 they interrupt the upload and the take-off.
  startFraction: fc.constantFrom(0, 0.1, 0.3, 0.6, 0.9),
  events: fc.array(
    fc.record({
      name: fc.oneof(
        { weight: 3, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
        { weight: 2, arbitrary: fc.constantFrom("resume", "pause", "restartApp", "linkLoss") },
        { weight: 1, arbitrary: fc.constant("resume") },
      ),
      delayMs: fc.oneof(fc.integer({ min: 0, max: 600 }), fc.integer({ min: 0, max: 20_000 })),
      durationMs: fc.integer({ min: 100, max: 15_000 }),
    }),
    { maxLength: 14, size: "max" },
  ),
});

/** Delays flight writes, fails them on demand, drops those of a killed app, and records each stored mission state. */
function createUnreliableDatabase(writeDelayMs) {
  const database = { isFailing: false, launchCount: 0, states: ["ready"] };
  database.wrapRepositories = (repositories, clock) => {
    const { launchCount } = database;
    const wrapWrite =
      (write, getProgress = (parameters) => parameters.at(-1)?.missionProgress) =>
      async (...parameters) => {
        if (writeDelayMs > 0) await new Promise((resolve) => clock.setTimeout(resolve, writeDelayMs));
        if (database.isFailing || database.launchCount !== launchCount) throw new Error("Injected write failure");
        await write(...parameters);
        const state = getProgress(parameters)?.state;
        if (state && state !== database.states.at(-1)) database.states.push(state);
      };
    const { flights, missions } = repositories;
    return {
      ...repositories,
      flights: {
        ...flights,
        start: wrapWrite(flights.start),
        update: wrapWrite(flights.update),
        confirmPhotos: wrapWrite(flights.confirmPhotos),
      },
      missions: { ...missions, updateProgress: wrapWrite(missions.updateProgress, (parameters) => parameters[1]) },
    };
  };
  return database;
}

/** Does what a pilot would, with no further faults, until the mission is over and the drone is on the ground. */
async function flyRemainingMission(rig) {
  for (const faultName of rig.simulator.getState().faults) rig.simulator.clearFault(faultName);
  for (let attemptCount = 0; attemptCount < MAX_RESUME_ATTEMPT_COUNT; attemptCount++) {
    await rig.clock.runUntil(() => ["idle", "landed", "hovering", "manual"].includes(rig.getState().phase));
    const { isAirborne, outcome } = rig.getState();
    if (isAirborne) {
      const hasResumed = outcome === null && (await rig.getErrorCode(rig.executor.resume())) === null;
      if (!hasResumed) await rig.clock.settle(rig.executor.returnToHome());
      await rig.clock.advance(200);
      continue;
    }
    await requireSuccess(rig.clock, rig.executor.close());
    if (["completed", "aborted"].includes((await rig.readMission()).state)) return;
    await takeOffFromHome(rig);
  }
  assert.fail(`The mission did not end after ${MAX_RESUME_ATTEMPT_COUNT} resumes`);
}

async function takeOffFromHome(rig, options) {
  rig.simulator.reset();
  await rig.swapBattery();
  await rig.passWizard(options);
  await requireSuccess(rig.clock, rig.executor.takeOff({ isHomeConfirmed: true }));
}

async function checkRecords(rig) {
  const [mission, flights, photos, summary] = await Promise.all([
    rig.readMission(),
    rig.readFlights(),
    rig.readPhotos(),
    rig.readSummary(),
  ]);
  const matchedPhotos = photos.filter((photo) => photo.waypointIndex !== null);
  const storedFileNumbers = new Set(photos.map((photo) => photo.fileNumber));
  const capturedIndexes = matchedPhotos.map((photo) => photo.waypointIndex);

  assert.equal(storedFileNumbers.size, photos.length, "a photo is stored twice");
  assert.ok(
    matchedPhotos.every((photo) => photo.waypointIndex === rig.waypointIndexesByFileNumber.get(photo.fileNumber)),
    "a photo has the wrong waypoint",
  );
  assert.deepEqual(
    [...capturedIndexes, ...summary.gapWaypoints.map((waypoint) => waypoint.index)].sort((left, right) => left - right),
    rig.waypoints.filter((waypoint) => waypoint.takePhoto).map((waypoint) => waypoint.index),
    "each planned photo must be captured once or be a gap",
  );

  rig.database.states.slice(1).forEach((state, index) => {
    const stateChange = `${rig.database.states[index]}→${state}`;
    assert.ok(ALLOWED_STATE_CHANGES.includes(stateChange), `forbidden state change ${stateChange}`);
  });

  const firstPassPhotos = matchedPhotos.filter(
    (photo) => !flights.find(({ id }) => id === photo.flightId).isGapReflight,
  );
  assert.equal(mission.resumeWaypointIndex, Math.max(-1, ...firstPassPhotos.map((photo) => photo.waypointIndex)) + 1);
  flights.forEach((flight, index) => {
    assert.ok(flight.endReason && flight.endedAt >= flight.startedAt, "a flight has not ended");
    assert.ok(index === 0 || flight.startedAt >= flights[index - 1].endedAt, "two flights overlap");
    assert.equal(flight.photosTaken, photos.filter((photo) => photo.flightId === flight.id).length);
  });
  const expectedAreaM2 = (mission.projection.areaM2 * summary.capturedPhotoCount) / summary.plannedPhotoCount;
  assert.ok(Math.abs(summary.areaM2 - expectedAreaM2) < 0.01, "the flights' areas do not add up");
  return { mission, summary, storedFileNumbers };
}

async function flyScenario({ plan, signalLossAction, speedFactor, writeDelayMs, startFraction, events }, totals) {
  const database = createUnreliableDatabase(writeDelayMs);
  const rig = await createFlightRig({
    plan,
    speedFactor: MAX_SPEED_FACTOR,
    wrapRepositories: database.wrapRepositories,
  });
  const hasEvent = (...names) => events.some((event) => names.includes(event.name));
  const reportedFileNumbers = new Set();
  rig.database = database;
  rig.droneLink.subscribe("photo", (event) => reportedFileNumbers.add(event.fileNumber));
  try {
    await rig.passWizard({ signalLossAction });
    rig.executor.takeOff();
    const startPhotoCount = startFraction * rig.getState().plannedPhotoCount;
    await rig.clock.runUntil(() => rig.waypointIndexesByFileNumber.size >= startPhotoCount);
    rig.simulator.setSpeed(speedFactor);
    for (const { name, delayMs, durationMs } of events) {
      await rig.clock.advance(Math.round(delayMs / speedFactor));
      await EVENTS[name](rig, Math.round(durationMs / speedFactor));
    }
    await rig.clock.advance(Math.round(15_000 / speedFactor) + 1500);
    rig.simulator.setSpeed(MAX_SPEED_FACTOR);
    await flyRemainingMission(rig);

    const { mission, summary, storedFileNumbers } = await checkRecords(rig);
    assert.deepEqual(
      rig.reportedErrors.filter((error) => error.message !== "Injected write failure"),
      [],
    );
    if (mission.state === "aborted") assert.ok(hasEvent("abort", "emergencyLand"), "aborted without the pilot");
    if (!hasEvent(...PHOTO_LOSING_EVENTS)) {
      assert.deepEqual(storedFileNumbers, reportedFileNumbers, "a reported photo is not stored");
      assert.ok(mission.state === "aborted" || summary.gapCount === 0, "a gap has no cause");
    }
    totals[mission.state]++;
    totals.flightCount += summary.flightCount;
    totals.photoCount += summary.capturedPhotoCount;
    if (mission.state !== "completed" || summary.gapCount === 0) return;

    await takeOffFromHome(rig, { isGapReflight: true });
    await flyRemainingMission(rig);
    assert.equal((await checkRecords(rig)).summary.gapCount, 0, "a gap remains after the re-flight");
    totals.gapReflightCount++;
  } finally {
    rig.dispose();
  }
}

/** Flies `runCount` seeded scenarios. Throws with the smallest failing one, or resolves to totals of what was flown. */
export async function checkFlightProperty({ runCount, seed }) {
  const totals = { completed: 0, aborted: 0, flightCount: 0, photoCount: 0, gapReflightCount: 0 };
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) => flyScenario(scenario, totals));
  await fc.assert(property, { numRuns: runCount, seed, includeErrorInReport: true, endOnFailure: true });
  return totals;
}
