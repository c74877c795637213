import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { createApiClient } from "../api/createApiClient.js";
import { createConnectivity } from "./connectivity.js";
import { createCrashReporter } from "./crashReporter.js";
import { location } from "./location.js";

/** Returns the services that every entry point shares. */
export function createCoreServices() {
  return {
    config: {
      appVersion: Constants.expoConfig.version,
      deviceLanguage: getLocales()[0].languageCode === "zh" ? "zh" : "en",
      tileUrlTemplate: process.env.EXPO_PUBLIC_TILE_URL_TEMPLATE || null,
      tileAttribution: process.env.EXPO_PUBLIC_TILE_ATTRIBUTION || null,
    },
    apiClient: createApiClient({ baseUrl: process.env.EXPO_PUBLIC_API_URL }),
    crashReporter: createCrashReporter({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
    connectivity: createConnectivity(),
    location,
    openDatabase: (databaseName) => openDatabaseAsync(databaseName),
    createId: () => randomUUID(),
    clock: {
      now: () => Date.now(),
      setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
      clearTimeout: (timerId) => clearTimeout(timerId),
    },
  };
}
