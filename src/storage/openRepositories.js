import { createAnalyticsRepository } from "./analyticsRepository.js";
import { createDatabase } from "./database.js";
import { createChecklistResultRepository, createFlightRepository } from "./flightRepository.js";
import { createLocalValueRepository } from "./localValueRepository.js";
import { migrateDatabase } from "./migrations.js";
import { createMissionRepository } from "./missionRepository.js";
import { createOutboxRepository } from "./outboxRepository.js";
import { createPhotoRepository } from "./photoRepository.js";
import { createProjectRepository } from "./projectRepository.js";
import { createSafetyProfileRepository } from "./safetyProfileRepository.js";
import { createSettingsRepository } from "./settingsRepository.js";

/** Opens and migrates the database of the account `userId`, and returns its repositories. */
export async function openRepositories({ openDatabase, userId, clock, createId }) {
  const connection = await openDatabase(`swathline-${userId}.db`);
  await connection.execAsync("PRAGMA journal_mode = WAL");
  const database = createDatabase(connection);
  await migrateDatabase(database);
  await database.transact((transaction) =>
    transaction.run("INSERT OR IGNORE INTO syncState (id, deviceId) VALUES (1, ?)", [createId()]),
  );

  const dependencies = { database, clock, createId };
  return {
    database,
    createId,
    projects: createProjectRepository(dependencies),
    missions: createMissionRepository(dependencies),
    flights: createFlightRepository(dependencies),
    photos: createPhotoRepository(dependencies),
    checklistResults: createChecklistResultRepository(dependencies),
    safetyProfiles: createSafetyProfileRepository(dependencies),
    settings: createSettingsRepository(dependencies),
    localValues: createLocalValueRepository(dependencies),
    analytics: createAnalyticsRepository(dependencies),
    outbox: createOutboxRepository(dependencies),
  };
}
