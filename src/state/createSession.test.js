import { randomUUID } from "node:crypto";
import { createVirtualClock } from "../../dev/simulator/virtualClock.js";
import { createDatabaseOpener } from "../../test/database.js";
import { createSampleProject } from "../../test/storageFixtures.js";
import {
  createPilotBackend,
  createSyncedDevice,
  createTestConnectivity,
  PILOT_LOGIN,
} from "../../test/syncFixtures.js";
import { POLL_INTERVAL_MS } from "../sync/createSyncEngine.js";
import { createSession, SESSION_KEY } from "./createSession.js";

const MANAGER_LOGIN = { email: "manager@example.com", password: "manager password" };

let backend;
let clock;
let services;
let session;

const getState = () => session.store.getState();
const getRepositories = () => getState().account.repositories;

async function launchApp() {
  await session?.close();
  session = createSession(services);
  await session.restore();
}

async function signIn(login = PILOT_LOGIN) {
  await session.signIn(login);
  await clock.advance(0);
}

async function listProjectsOnServer() {
  const otherDevice = await createSyncedDevice(backend);
  await otherDevice.sync();
  return otherDevice.projects.list();
}

beforeEach(async () => {
  backend = createPilotBackend();
  backend.addAccount({ ...MANAGER_LOGIN, language: "zh", units: "imperial" });
  clock = createVirtualClock();
  const secureItems = new Map();
  services = {
    apiClient: backend.apiClient,
    clock,
    createId: randomUUID,
    openDatabase: createDatabaseOpener(),
    connectivity: createTestConnectivity(),
    crashReporter: { addBreadcrumb: jest.fn(), captureException: jest.fn() },
    config: { deviceLanguage: "en" },
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => secureItems.set(key, value),
      deleteItem: async (key) => secureItems.delete(key),
    },
  };
  session = null;
  await launchApp();
});

test("a wrong password leaves the session signed out", async () => {
  await expect(signIn({ ...PILOT_LOGIN, password: "wrong" })).rejects.toMatchObject({ code: "invalidCredentials" });

  expect(getState().status).toBe("signedOut");
});

test("a launch without the server opens the stored account", async () => {
  await signIn();
  await createSampleProject(getRepositories());
  backend.setReachable(false);

  await launchApp();

  expect(await getRepositories().projects.list()).toHaveLength(1);
});

test("a database that does not open is reported, and can be retried", async () => {
  await signIn();
  services.openDatabase = jest.fn(services.openDatabase).mockRejectedValueOnce(new Error("database is locked"));
  await launchApp();
  expect(getState().status).toBe("failed");

  await session.restore();

  expect(getState().status).toBe("signedIn");
});

describe("signing out", () => {
  beforeEach(() => signIn());

  test("ends the session on the server", async () => {
    const { token } = JSON.parse(await services.secureStorage.getItem(SESSION_KEY));

    await session.signOut();

    await expect(backend.apiClient.pullChanges(token, 0)).rejects.toMatchObject({ code: "unauthorized" });
  });

  test("works without the server and lasts across a launch", async () => {
    backend.setReachable(false);

    await session.signOut();
    await launchApp();

    expect(getState().status).toBe("signedOut");
  });

  test("keeps unsent changes for the account's next sign-in", async () => {
    await createSampleProject(getRepositories());
    await session.signOut();

    await signIn();

    expect(await listProjectsOnServer()).toHaveLength(1);
  });

  test("leaves nothing for another account to see", async () => {
    await createSampleProject(getRepositories());
    session.queryClient.setQueryDefaults(["projects"], { gcTime: Infinity });
    session.queryClient.setQueryData(["projects"], await getRepositories().projects.list());
    await session.signOut();

    await signIn(MANAGER_LOGIN);

    expect(await getRepositories().projects.list()).toEqual([]);
    expect(session.queryClient.getQueryData(["projects"])).toBeUndefined();
  });
});

describe("an expired session", () => {
  beforeEach(async () => {
    await signIn();
    backend.expireSessions();
    await createSampleProject(getRepositories());
    await clock.advance(POLL_INTERVAL_MS);
  });

  test("signs out and names the account", () => {
    expect(getState()).toMatchObject({ status: "signedOut", expiredEmail: PILOT_LOGIN.email });
  });

  test("sends its queue after the next sign-in", async () => {
    await signIn();

    expect(await listProjectsOnServer()).toHaveLength(1);
  });
});

describe("the language", () => {
  test("chosen on Sign-in is kept across a launch", async () => {
    await session.updateSettings({ language: "zh" });

    await launchApp();

    expect(getState().settings.language).toBe("zh");
  });

  test("chosen on Sign-in becomes the account's", async () => {
    await session.updateSettings({ language: "zh" });

    await signIn();

    expect((await backend.apiClient.login(PILOT_LOGIN)).user.language).toBe("zh");
  });

  test("and units are the account's when none was chosen", async () => {
    await signIn(MANAGER_LOGIN);

    expect(getState().settings).toMatchObject({ language: "zh", units: "imperial" });
  });

  test("of the previous account does not become the next one's", async () => {
    await signIn(MANAGER_LOGIN);
    await session.signOut();

    await signIn();

    expect(getState().settings.language).toBe("en");
  });

  test("follows a change on another device", async () => {
    await signIn();
    const otherDevice = await createSyncedDevice(backend);
    await otherDevice.settings.update({ language: "zh" });
    await otherDevice.sync();

    await clock.advance(POLL_INTERVAL_MS);

    expect(getState().settings.language).toBe("zh");
  });
});
