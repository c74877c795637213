import {
  bigint,
  foreignKey,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

// Payloads are `json`, not `jsonb`: no query looks inside them, and `jsonb` refuses U+0000 and unpaired surrogates.

const createBigintColumn = () => bigint({ mode: "number" });
const createTimestampColumn = () => timestamp({ withTimezone: true });
const createOwnerColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });

/** The key of a synced row includes its owner, so an id in a request cannot address another account's row. */
const createKeyColumns = () => ({ userId: createOwnerColumn(), id: uuid().notNull() });
const createPrimaryKey = (table) => primaryKey({ columns: [table.userId, table.id] });
const createParentKey = (name, table, column, parent) =>
  foreignKey({ name, columns: [table.userId, column], foreignColumns: [parent.userId, parent.id] }).onDelete("cascade");

/** `version` is the account's counter at the row's last change. Pulls read rows in its order. */
const createVersionedColumns = () => ({ ...createKeyColumns(), version: createBigintColumn().notNull() });
const createVersionedKeys = (table) => [createPrimaryKey(table), index().on(table.userId, table.version)];

export const users = pgTable("users", {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  syncVersion: createBigintColumn().notNull(),
  createdAt: createTimestampColumn().notNull().defaultNow(),
});

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), userId: createOwnerColumn(), expiresAt: createTimestampColumn().notNull() },
  (table) => [index().on(table.userId)],
);

export const loginAttempts = pgTable("login_attempts", {
  keyHash: text().primaryKey(),
  attemptCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

/** One row per account; `id` is the user id. */
export const settings = pgTable(
  "settings",
  { ...createVersionedColumns(), data: json().notNull() },
  createVersionedKeys,
);

export const projects = pgTable(
  "projects",
  {
    ...createVersionedColumns(),
    data: json().notNull(),
    deletedAt: createBigintColumn(),
    editVersionByDevice: json().notNull(),
  },
  createVersionedKeys,
);

/** Waypoints, stored once per distinct content; `id` is the hash of the waypoints and the drone model. */
export const routes = pgTable(
  "routes",
  { userId: createOwnerColumn(), id: text().notNull(), waypoints: json().notNull() },
  (table) => [createPrimaryKey(table)],
);

export const missions = pgTable(
  "missions",
  {
    ...createVersionedColumns(),
    projectId: uuid().notNull(),
    planVersion: uuid().notNull(),
    routeId: text().notNull(),
    sizeBytes: integer().notNull(),
    copyOfMissionId: uuid(),
    nameSuffix: text().notNull(),
    editVersionByDevice: json().notNull(),
  },
  (table) => [
    ...createVersionedKeys(table),
    createParentKey("missions_project_fk", table, table.projectId, projects),
    createParentKey("missions_route_fk", table, table.routeId, routes),
  ],
);

/** Every saved version of a plan, since an offline device may have flown any of them; `id` is the plan version. */
export const plans = pgTable(
  "plans",
  {
    ...createKeyColumns(),
    missionId: uuid().notNull(),
    deviceId: uuid().notNull(),
    replacedPlanVersion: uuid(),
    routeId: text().notNull(),
    sizeBytes: integer().notNull(),
    data: json().notNull(),
  },
  (table) => [
    createPrimaryKey(table),
    index().on(table.userId, table.missionId),
    createParentKey("plans_mission_fk", table, table.missionId, missions),
    createParentKey("plans_route_fk", table, table.routeId, routes),
  ],
);

/** `id` is the mission id. The mission's deletion is stored here so that it does not resend the waypoints. */
export const missionProgress = pgTable(
  "mission_progress",
  { ...createVersionedColumns(), data: json().notNull(), deletedAt: createBigintColumn() },
  (table) => [...createVersionedKeys(table), createParentKey("mission_progress_mission_fk", table, table.id, missions)],
);

/** `id` is the mission id. */
export const safetyProfiles = pgTable("safety_profiles", { ...createVersionedColumns(), data: json() }, (table) => [
  ...createVersionedKeys(table),
  createParentKey("safety_profiles_mission_fk", table, table.id, missions),
]);

/** `data` includes the checklist results, and is null once the flight has been purged. */
export const flights = pgTable(
  "flights",
  {
    ...createVersionedColumns(),
    projectId: uuid().notNull(),
    missionId: uuid().notNull(),
    planVersion: uuid().notNull(),
    data: json(),
  },
  (table) => [
    ...createVersionedKeys(table),
    index().on(table.userId, table.missionId),
    createParentKey("flights_mission_fk", table, table.missionId, missions),
  ],
);

export const photos = pgTable(
  "photos",
  {
    userId: uuid().notNull(),
    flightId: uuid().notNull(),
    index: integer().notNull(),
    version: createBigintColumn().notNull(),
    data: json().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.flightId, table.index] }),
    index().on(table.userId, table.version),
    createParentKey("photos_flight_fk", table, table.flightId, flights),
  ],
);

/**
 * The result of each accepted change, returned again on a retry; `id` is the change id.
 * A rejected plan has no `result`, only the `basePlanVersion` that its successors inherit.
 */
export const receipts = pgTable(
  "receipts",
  { ...createKeyColumns(), result: json(), basePlanVersion: uuid() },
  (table) => [createPrimaryKey(table)],
);
