/**
 * Append only: `PRAGMA user_version` counts the migrations that a database has applied.
 * There are no foreign keys, because a pull can deliver a row before its parent.
 */
const MIGRATIONS = [
  `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    jobType TEXT NOT NULL,
    siteLabel TEXT,
    siteLat REAL,
    siteLon REAL,
    notes TEXT,
    highestGroundM REAL,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    deletedAt INTEGER
  );

  -- The plan's columns are null while only the mission's progress has been pulled.
  CREATE TABLE missions (
    id TEXT PRIMARY KEY,
    projectId TEXT,
    planVersion TEXT,
    lastSavedPlanVersion TEXT, -- The last plan saved on this device.
    name TEXT,
    createdAt INTEGER,
    updatedAt INTEGER,
    state TEXT NOT NULL DEFAULT 'ready',
    resumeWaypointIndex INTEGER NOT NULL DEFAULT 0,
    homeLat REAL,
    homeLon REAL,
    deletedAt INTEGER
  );
  CREATE INDEX missionsByProject ON missions (projectId, createdAt);

  -- Apart from missions, so that a progress update does not rewrite the geometry.
  CREATE TABLE missionPlans (
    missionId TEXT PRIMARY KEY,
    planJson TEXT NOT NULL,
    waypointBytes BLOB NOT NULL
  );

  CREATE TABLE safetyProfiles (
    missionId TEXT PRIMARY KEY,
    rthAltM REAL,
    lowBatteryPct INTEGER,
    maxDistanceM REAL,
    signalLossAction TEXT,
    obstacleHeightM REAL
  );

  CREATE TABLE flights (
    id TEXT PRIMARY KEY,
    missionId TEXT NOT NULL,
    projectId TEXT NOT NULL,
    planVersion TEXT,
    batteryIndex INTEGER NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    startWaypoint INTEGER NOT NULL,
    endWaypoint INTEGER,
    photosTaken INTEGER NOT NULL,
    endReason TEXT,
    areaM2 REAL,
    gsdCm REAL,
    plannedDurationS REAL,
    isGapReflight INTEGER NOT NULL,
    isFromThisDevice INTEGER NOT NULL DEFAULT 0,
    checklistJson TEXT NOT NULL DEFAULT '[]'
  );
  CREATE INDEX flightsByMission ON flights (missionId, startedAt);
  CREATE INDEX flightsByProject ON flights (projectId, startedAt);
  CREATE INDEX openFlights ON flights (isFromThisDevice) WHERE endedAt IS NULL;

  CREATE TABLE photos (
    flightId TEXT NOT NULL,
    "index" INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    altM REAL,
    pitchDeg REAL,
    headingDeg REAL,
    takenAt INTEGER,
    waypointIndex INTEGER,
    fileName TEXT,
    fileNumber INTEGER,
    PRIMARY KEY (flightId, "index")
  ) WITHOUT ROWID;

  CREATE TABLE settings (key TEXT PRIMARY KEY, valueJson TEXT NOT NULL);
  CREATE TABLE localValues (key TEXT PRIMARY KEY, valueJson TEXT NOT NULL);

  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    type TEXT NOT NULL,
    targetId TEXT NOT NULL,
    projectId TEXT,
    missionId TEXT,
    planVersion TEXT,
    baseVersion INTEGER NOT NULL,
    rejectionCode TEXT,
    payloadJson TEXT NOT NULL,
    waypointBytes BLOB
  );
  CREATE INDEX outboxByTarget ON outbox (type, targetId);
  CREATE INDEX outboxByProject ON outbox (projectId, rejectionCode);
  CREATE INDEX outboxByMission ON outbox (missionId, rejectionCode);
  CREATE INDEX rejectedChanges ON outbox (rejectionCode) WHERE rejectionCode IS NOT NULL;

  CREATE TABLE conflicts (
    id TEXT PRIMARY KEY,
    code TEXT NOT NULL,
    projectId TEXT,
    missionId TEXT,
    copyMissionId TEXT
  );

  -- One row. completedCursor is the cursor of the last pull that reached the end, null before the first.
  CREATE TABLE syncState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    deviceId TEXT NOT NULL,
    cursor INTEGER NOT NULL DEFAULT 0,
    completedCursor INTEGER
  );
  `,
];

/** Applies the migrations that `database` lacks, in one transaction. */
export function migrateDatabase(database) {
  return database.transact(async (transaction) => {
    const { user_version: appliedCount } = await transaction.getFirst("PRAGMA user_version");
    if (appliedCount > MIGRATIONS.length) {
      throw new Error(`Database version ${appliedCount} is newer than this app's version ${MIGRATIONS.length}.`);
    }
    for (const migration of MIGRATIONS.slice(appliedCount)) await transaction.runScript(migration);
    await transaction.runScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
