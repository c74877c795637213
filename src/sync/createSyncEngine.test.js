import { createVirtualClock } from "../../dev/simulator/virtualClock.js";
import {
  confirmSamplePhoto,
  createSampleMission,
  createSampleProject,
  startSampleFlight,
} from "../../test/storageFixtures.js";
import { createPilotBackend, createSyncedDevice, createTestConnectivity } from "../../test/syncFixtures.js";
import { createSyncEngine, MAX_RETRY_DELAY_MS, POLL_INTERVAL_MS, PUSH_DELAY_MS } from "./createSyncEngine.js";

let backend;
let clock;
let tablet;

/** Returns a device whose engine has finished its first sync. */
async function startDevice() {
  const repositories = await createSyncedDevice(backend);
  const options = {
    apiClient: {
      pushChanges: jest.fn(backend.apiClient.pushChanges),
      pullChanges: jest.fn(backend.apiClient.pullChanges),
    },
    connectivity: createTestConnectivity(),
    crashReporter: { addBreadcrumb: jest.fn(), captureException: jest.fn() },
    onUnauthorized: jest.fn(),
  };
  const engine = createSyncEngine({ ...options, repositories, token: repositories.token, clock });
  await engine.start();
  return { ...repositories, ...options, engine };
}

const getUnsentCount = async () => (await tablet.outbox.getSummary()).unsentCount;

beforeEach(async () => {
  backend = createPilotBackend();
  clock = createVirtualClock();
  tablet = await startDevice();
});

afterEach(() => jest.restoreAllMocks());

test("writes in quick succession share one push", async () => {
  await createSampleMission(tablet);

  await clock.advance(PUSH_DELAY_MS);

  expect(tablet.apiClient.pushChanges).toHaveBeenCalledTimes(1);
  expect(await getUnsentCount()).toBe(0);
});

test("a photo reaches another device within 10 s while photos keep arriving", async () => {
  const office = await startDevice();
  const mission = await createSampleMission(tablet);
  tablet.engine.acquireLock();
  const flight = await startSampleFlight(tablet, mission);

  for (let index = 0; index < 40; index++) {
    await confirmSamplePhoto(tablet, flight, index);
    await clock.advance(500);
  }

  expect((await office.missions.get(mission.id)).capturedPhotoCount).toBeGreaterThan(20);
});

test("a photo is stored while a push is waiting for its response", async () => {
  tablet.apiClient.pushChanges.mockReturnValue(new Promise(() => {}));
  const flight = await startSampleFlight(tablet, await createSampleMission(tablet));
  await clock.advance(PUSH_DELAY_MS);

  expect(tablet.engine.statusStore.getState().isPushing).toBe(true);
  expect(await confirmSamplePhoto(tablet, flight, 0)).toBe(true);
});

test("an idle poll notifies no database subscriber", async () => {
  const listener = jest.fn();
  tablet.database.subscribe(listener);

  await clock.advance(3 * POLL_INTERVAL_MS);

  expect(listener).not.toHaveBeenCalled();
});

test("no request is sent while offline", async () => {
  tablet.connectivity.setOnline(false);
  await createSampleProject(tablet);

  await clock.advance(MAX_RETRY_DELAY_MS);

  expect(tablet.apiClient.pushChanges).not.toHaveBeenCalled();
});

test("no request is sent after stop", async () => {
  await createSampleProject(tablet);
  tablet.engine.stop();

  await clock.advance(MAX_RETRY_DELAY_MS);

  expect(tablet.apiClient.pushChanges).not.toHaveBeenCalled();
});

test("a pull waits for the lock to be released", async () => {
  const releaseLock = tablet.engine.acquireLock();
  await createSampleProject(await startDevice());
  await clock.advance(2 * POLL_INTERVAL_MS);
  expect(await tablet.projects.list()).toHaveLength(0);

  releaseLock();
  await clock.advance(0);

  expect(await tablet.projects.list()).toHaveLength(1);
});

describe("when the server is unreachable", () => {
  beforeEach(async () => {
    jest.spyOn(Math, "random").mockReturnValue(1);
    backend.setReachable(false);
    await createSampleProject(tablet);
    await clock.advance(PUSH_DELAY_MS);
  });

  test("the retry delay doubles up to its maximum", async () => {
    const delaysMs = [];
    for (let requestCount = 2; requestCount <= 8; requestCount++) {
      const startMs = clock.now();
      await clock.runUntil(() => tablet.apiClient.pushChanges.mock.calls.length === requestCount);
      delaysMs.push(clock.now() - startMs);
    }

    expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
  });

  test.each([
    ["reconnection", (connectivity) => connectivity.setOnline(true)],
    ["return to the foreground", (connectivity) => connectivity.enterForeground()],
  ])("%s retries at once", async (_eventName, emitEvent) => {
    backend.setReachable(true);

    emitEvent(tablet.connectivity);
    await clock.advance(0);

    expect(await getUnsentCount()).toBe(0);
  });

  test("the breadcrumb has only the error code and status", () => {
    expect(tablet.crashReporter.addBreadcrumb.mock.calls).toEqual([
      [{ category: "sync", message: "Sync failed: code=unreachable status=none" }],
    ]);
  });

  test("the error code is shown until a sync succeeds", async () => {
    expect(tablet.engine.statusStore.getState().errorCode).toBe("unreachable");
    backend.setReachable(true);

    await tablet.engine.syncNow();

    expect(tablet.engine.statusStore.getState().errorCode).toBeNull();
  });
});

test("a repeated error on the device is reported to the crash reporter once", async () => {
  tablet.apiClient.pullChanges.mockRejectedValue(new Error("database or disk is full"));

  await clock.advance(MAX_RETRY_DELAY_MS);

  expect(tablet.crashReporter.captureException).toHaveBeenCalledTimes(1);
});

describe("a 401", () => {
  beforeEach(() => backend.expireSessions());

  test("is reported and leaves the queue intact", async () => {
    await createSampleProject(tablet);

    await clock.advance(PUSH_DELAY_MS);

    expect(tablet.onUnauthorized).toHaveBeenCalled();
    expect(await getUnsentCount()).toBe(1);
  });

  describe("during a flight", () => {
    let releaseLock;

    beforeEach(async () => {
      releaseLock = tablet.engine.acquireLock();
      await createSampleProject(tablet);
      await clock.advance(PUSH_DELAY_MS);
    });

    test("is reported only after the flight", async () => {
      expect(tablet.onUnauthorized).not.toHaveBeenCalled();

      releaseLock();
      await clock.advance(0);

      expect(tablet.onUnauthorized).toHaveBeenCalled();
    });

    test("is not reported if the flight ends offline", async () => {
      tablet.connectivity.setOnline(false);

      releaseLock();
      await clock.advance(MAX_RETRY_DELAY_MS);

      expect(tablet.onUnauthorized).not.toHaveBeenCalled();
    });
  });

  test("is not reported at a launch that has a flight to recover", async () => {
    await startSampleFlight(tablet, await createSampleMission(tablet));

    await clock.advance(PUSH_DELAY_MS);

    expect(tablet.onUnauthorized).not.toHaveBeenCalled();
  });
});
