import {
  flights,
  missionProgress,
  missions,
  photos,
  plans,
  projects,
  receipts,
  routes,
  safetyProfiles,
  settings,
} from "../database/schema.js";

/** The tables keyed by `(userId, id)`. */
export const KEYED_TABLES = {
  settings,
  projects,
  routes,
  missions,
  plans,
  missionProgress,
  safetyProfiles,
  flights,
  receipts,
};

/** The keyed tables that nearly every push reads. */
export const PRELOADED_TABLES = { receipts, projects, missions, plans, missionProgress, flights };

/** The tables that devices pull. */
export const PULLED_TABLES = { settings, projects, missions, missionProgress, safetyProfiles, flights, photos };
