import { z } from "zod";
import { settingsSchema } from "../auth/schemas.js";

// These schemas check shape and size. Planning limits stay in the app: a draft may be invalid and must still sync.
// Entities keep unknown fields, so that a newer app loses nothing through an older server.

export const MAX_PUSH_BODY_BYTES = 16 * 1024 * 1024;
export const MAX_CHANGES_PER_PUSH = 500;
const MAX_PHOTOS_PER_CHANGE = 1000;
const MAX_WAYPOINTS_PER_PLAN = 100_000;

export const idSchema = z.guid().lowercase();
const latSchema = z.number().min(-90).max(90);
// A site that crosses 180° may continue past it.
const lonSchema = z.number().min(-360).max(360);
const timeSchema = z.number().min(0).max(8.64e15);
const deletedAtSchema = z.int().min(0).nullable();
const countSchema = z.int32().min(0);
const optionalNumberSchema = z.number().nullish();
/** `nullable()` on a named schema would make its OpenAPI component nullable everywhere. */
const allowNull = (schema) => z.union([schema, z.null()]);

const polygonSchema = z
  .looseObject({ type: z.literal("Polygon"), coordinates: z.array(z.array(z.array(z.number()))) })
  .meta({ id: "Polygon" });

const projectSchema = z
  .looseObject({
    name: z.string().min(1).max(80),
    jobType: z.enum(["topographic", "objectModel", "volume", "constructionProgress"]),
    siteLabel: z.string().max(300).nullish(),
    siteLat: latSchema.nullish(),
    siteLon: lonSchema.nullish(),
    notes: z.string().max(100_000).nullish(),
    highestGroundM: optionalNumberSchema,
    createdAt: timeSchema,
    updatedAt: timeSchema,
  })
  .meta({ id: "Project" });

const projectionSchema = z
  .looseObject({
    areaM2: z.number(),
    gsdCm: z.number(),
    photoCount: countSchema,
    lineCount: countSchema,
    distanceM: z.number(),
    durationS: z.number(),
    batteries: countSchema,
    speedMs: z.number(),
  })
  .partial()
  .meta({ id: "Projection" });

const planSchema = z
  .looseObject({
    name: z.string().max(200),
    mode: z.enum(["grid", "doubleGrid", "orbit"]),
    polygon: allowNull(polygonSchema).optional(),
    centerLat: latSchema.nullish(),
    centerLon: lonSchema.nullish(),
    radiusM: optionalNumberSchema,
    altitudeM: z.number(),
    frontOverlapPct: z.number(),
    sideOverlapPct: z.number(),
    gimbalPitchDeg: optionalNumberSchema,
    speedMs: z.number(),
    droneModelId: z.string().max(100),
    marginM: optionalNumberSchema,
    lineDirectionDeg: optionalNumberSchema,
    exclusionZones: z.array(polygonSchema).nullish(),
    highestGroundM: optionalNumberSchema,
    objectHeightM: optionalNumberSchema,
    orbitRingCount: countSchema.nullish(),
    projection: allowNull(projectionSchema).optional(),
    createdAt: timeSchema,
    updatedAt: timeSchema,
  })
  .meta({ id: "Plan" });

const waypointsSchema = z
  .array(z.tuple([latSchema, lonSchema, z.number(), z.number(), z.number(), z.literal([0, 1]), countSchema.nullable()]))
  .max(MAX_WAYPOINTS_PER_PLAN)
  .meta({
    id: "Waypoints",
    description: "[lat, lon, altM, headingDeg, gimbalPitchDeg, takePhoto, lineIndex] by index.",
  });

const progressSchema = z
  .looseObject({
    state: z.enum(["draft", "ready", "inProgress", "paused", "completed", "aborted"]),
    resumeWaypointIndex: countSchema,
    homeLat: latSchema.nullish(),
    homeLon: lonSchema.nullish(),
  })
  .meta({ id: "Progress" });

const safetyProfileSchema = z
  .looseObject({
    rthAltM: z.number(),
    lowBatteryPct: z.number(),
    maxDistanceM: z.number(),
    signalLossAction: z.enum(["rth", "hover", "land"]),
    obstacleHeightM: optionalNumberSchema,
  })
  .meta({ id: "SafetyProfile" });

const checklistResultSchema = z.looseObject({
  itemKey: z.string().max(100),
  status: z.enum(["ok", "warn", "fail", "manualOk"]),
  value: z.string().max(1000).nullish(),
});

const flightSchema = z
  .looseObject({
    batteryIndex: countSchema,
    startedAt: timeSchema,
    endedAt: timeSchema.nullish(),
    startWaypoint: countSchema,
    endWaypoint: z.int32().nullish(),
    photosTaken: countSchema,
    endReason: z.enum(["completed", "lowBattery", "userPause", "rth", "emergency", "linkLost"]).nullish(),
    areaM2: optionalNumberSchema,
    gsdCm: optionalNumberSchema,
    plannedDurationS: optionalNumberSchema,
    isGapReflight: z.boolean().nullish(),
    checklistResults: z.array(checklistResultSchema).max(100).optional(),
  })
  .meta({ id: "Flight" });

const photoSchema = z
  .looseObject({
    index: countSchema,
    lat: latSchema.nullable(),
    lon: lonSchema.nullable(),
    altM: optionalNumberSchema,
    pitchDeg: optionalNumberSchema,
    headingDeg: optionalNumberSchema,
    takenAt: timeSchema,
    waypointIndex: countSchema.nullish(),
    fileName: z.string().max(255).nullish(),
    fileNumber: optionalNumberSchema,
  })
  .meta({ id: "Photo" });

const defineRecord = (type, fields) => z.object({ type: z.literal(type), ...fields });
const defineChange = (type, fields) =>
  defineRecord(type, { id: idSchema, deviceId: idSchema, baseVersion: z.int().min(0), ...fields });

export const changeSchema = z
  .discriminatedUnion("type", [
    defineChange("user", { data: settingsSchema.partial() }),
    defineChange("project", { projectId: idSchema, data: projectSchema, baseData: z.looseObject({}).nullable() }),
    defineChange("plan", {
      missionId: idSchema,
      projectId: idSchema,
      basePlanVersion: idSchema.nullable(),
      data: planSchema,
      waypoints: waypointsSchema,
    }),
    defineChange("progress", { missionId: idSchema, planVersion: idSchema, data: progressSchema }),
    defineChange("safetyProfile", { missionId: idSchema, planVersion: idSchema, data: safetyProfileSchema }),
    defineChange("flight", { flightId: idSchema, planVersion: idSchema, data: flightSchema }),
    defineChange("photos", { flightId: idSchema, photos: z.array(photoSchema).max(MAX_PHOTOS_PER_CHANGE) }),
    defineChange("projectDeletion", { projectId: idSchema, deletedAt: deletedAtSchema }),
    defineChange("missionDeletion", { missionId: idSchema, deletedAt: deletedAtSchema }),
    defineChange("purge", { projectId: idSchema }),
  ])
  .meta({ id: "Change" });

const changeResultSchema = z
  .discriminatedUnion("status", [
    z.object({ id: z.string(), status: z.literal("applied") }),
    z.object({
      id: z.string(),
      status: z.literal("conflict"),
      code: z.enum(["missionCopied", "projectMerged", "deletionCancelled", "restored"]),
      projectId: idSchema,
      missionId: idSchema.optional(),
      copyMissionId: idSchema.optional(),
    }),
    z.object({
      id: z.string(),
      status: z.literal("rejected"),
      code: z.enum(["invalidChange", "missingParent"]),
      message: z.string(),
    }),
  ])
  .meta({ id: "ChangeResult" });

const recordSchema = z
  .discriminatedUnion("type", [
    defineRecord("user", { data: settingsSchema }),
    defineRecord("project", { projectId: idSchema, deletedAt: deletedAtSchema, data: projectSchema }),
    defineRecord("plan", {
      missionId: idSchema,
      projectId: idSchema,
      planVersion: idSchema,
      copyOfMissionId: idSchema.nullable(),
      data: planSchema,
      waypoints: waypointsSchema,
    }),
    defineRecord("progress", { missionId: idSchema, deletedAt: deletedAtSchema, data: progressSchema }),
    defineRecord("safetyProfile", { missionId: idSchema, data: allowNull(safetyProfileSchema) }),
    defineRecord("flight", {
      flightId: idSchema,
      missionId: idSchema,
      projectId: idSchema,
      planVersion: idSchema,
      data: allowNull(flightSchema),
    }),
    defineRecord("photos", { flightId: idSchema, photos: z.array(photoSchema) }),
  ])
  .meta({ id: "SyncRecord" });

/**
 * The request accepts any object with an id, so that an invalid change is rejected alone and blocks no other.
 * `lazy` keeps Change a named OpenAPI component, where a nested union would be flattened.
 */
const pushedChangeSchema = z.union([z.looseObject({ id: idSchema }), z.lazy(() => changeSchema)]);

export const pushRequestSchema = z
  .object({ changes: z.array(pushedChangeSchema).max(MAX_CHANGES_PER_PUSH) })
  .meta({ id: "PushRequest" });

export const pushResponseSchema = z.object({ results: z.array(changeResultSchema) }).meta({ id: "PushResponse" });

export const pullQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const pullResponseSchema = z
  .object({ records: z.array(recordSchema), cursor: z.int(), hasMore: z.boolean(), latestVersion: z.int() })
  .meta({ id: "PullResponse" });
