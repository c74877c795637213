import { randomUUID } from "node:crypto";
import { createStore, useStore } from "zustand";
import { createSimulatedDrone } from "../dev/simulator/createSimulatedDrone.js";
import { createMemoryBackend } from "./backend/createMemoryBackend.js";
import { createDatabaseOpener } from "./database.js";
import { createMemoryTileStorage } from "./memoryTileStorage.js";

export const TEST_LOGIN = { email: "pilot@example.com", password: "correct horse battery" };

/**
 * Resolves to `{ services, simulator, reportedErrors, crashCameraView }`: the in-memory `services` of App, with one
 * account for TEST_LOGIN and a simulated drone on Jest's fake timers.
 */
export async function createAppServices() {
  const openDatabase = createDatabaseOpener();
  // sql.js loads from disk, which advancing the fake timers would not wait for.
  await openDatabase("preload");
  jest.useFakeTimers();

  const backend = createMemoryBackend();
  backend.addAccount(TEST_LOGIN);
  const { droneLink, clock, simulator } = createSimulatedDrone({ clock: { now: Date.now, setTimeout, clearTimeout } });
  const secureItems = new Map();
  const reportedErrors = [];
  const cameraErrorStore = createStore(() => null);
  const subscribe = () => () => {};

  function CameraView() {
    const cameraError = useStore(cameraErrorStore);
    if (cameraError) throw cameraError;
    return null;
  }

  const services = {
    config: {
      appVersion: "1.0.0",
      deviceLanguage: "en",
      tileUrlTemplate: "https://tiles.example.com/{z}/{x}/{y}.jpg",
      tileAttribution: "Example imagery",
    },
    apiClient: backend.apiClient,
    openDatabase,
    droneLink,
    clock,
    CameraView,
    GoogleMap: null,
    tileStorage: createMemoryTileStorage(),
    secureStorage: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    location: { getCurrentPosition: async () => ({ status: "denied" }) },
    connectivity: { isOnline: () => true, subscribe, subscribeToForeground: subscribe },
    crashReporter: { captureException: (error) => reportedErrors.push(error), addBreadcrumb() {} },
    createId: randomUUID,
  };
  const crashCameraView = () => cameraErrorStore.setState(new Error("CameraView failed to render."), true);
  return { services, simulator, reportedErrors, crashCameraView };
}
