import { syncOnce } from "../src/sync/syncOnce.js";
import { createMemoryBackend } from "./backend/createMemoryBackend.js";
import { createTestRepositories } from "./database.js";

export const PILOT_LOGIN = { email: "pilot@example.com", password: "pilot password" };

/** Returns an in-memory backend with the account PILOT_LOGIN. */
export function createPilotBackend() {
  const backend = createMemoryBackend();
  backend.addAccount(PILOT_LOGIN);
  return backend;
}

/** Returns a new device's repositories, with its `token` and `sync(options)`, which calls `syncOnce`. */
export async function createSyncedDevice({ apiClient }) {
  const { token } = await apiClient.login(PILOT_LOGIN);
  const repositories = await createTestRepositories();
  return { ...repositories, token, sync: (options) => syncOnce({ repositories, apiClient, token, ...options }) };
}

/** Returns a `services.connectivity` that a test drives with `setOnline` and `enterForeground`. */
export function createTestConnectivity() {
  const onlineListeners = new Set();
  const foregroundListeners = new Set();
  let isOnline = true;

  const createSubscriber = (listeners) => (listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };

  return {
    isOnline: () => isOnline,
    subscribe: createSubscriber(onlineListeners),
    subscribeToForeground: createSubscriber(foregroundListeners),
    setOnline(value) {
      isOnline = value;
      onlineListeners.forEach((listener) => listener(value));
    },
    enterForeground: () => foregroundListeners.forEach((listener) => listener()),
  };
}
