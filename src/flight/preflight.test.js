import { ORIGIN, PHANTOM } from "../../test/planningFixtures.js";
import { evaluatePreflight } from "./preflight.js";

function evaluate({ connection, health, telemetry, ...overrides } = {}) {
  const items = evaluatePreflight({
    connection: { status: "connected", droneModelId: PHANTOM.id, ...connection },
    health: { compass: "ok", imu: "ok", storageFreeMb: 10_000, home: ORIGIN, ...health },
    telemetry: { satellites: 18, batteryPct: 100, ...telemetry },
    isTelemetryStale: false,
    droneModel: PHANTOM,
    photoCount: 100,
    isFirstFlight: true,
    lowBatteryPct: 30,
    ...overrides,
  });
  return Object.fromEntries(items.map((item) => [item.key, item]));
}

test("a healthy drone passes every item", () => {
  expect(Object.values(evaluate()).map((item) => item.status)).toEqual(Array(8).fill("ok"));
});

test.each([
  ["gps", { telemetry: { satellites: 10 } }, "ok", "ok"],
  ["gps", { telemetry: { satellites: 9 } }, "fail", "tooFewSatellites"],
  ["battery", { telemetry: { batteryPct: 90 } }, "ok", "ok"],
  ["battery", { telemetry: { batteryPct: 89 } }, "fail", "batteryLow"],
  ["battery", { telemetry: { batteryPct: 89 }, isFirstFlight: false }, "warn", "batteryPartial"],
  ["battery", { telemetry: { batteryPct: 45 }, isFirstFlight: false }, "warn", "batteryPartial"],
  ["battery", { telemetry: { batteryPct: 44 }, isFirstFlight: false }, "fail", "batteryLow"],
  ["storage", { health: { storageFreeMb: 800 } }, "ok", "ok"],
  ["storage", { health: { storageFreeMb: 799 } }, "warn", "storageLow"],
  ["storage", { health: { storageFreeMb: 0 } }, "fail", "storageFull"],
  ["storage", { health: { storageFreeMb: null } }, "fail", "noCard"],
  ["compass", { health: { compass: "error" } }, "fail", "compassError"],
  ["imu", { health: { imu: "warning" } }, "warn", "imuWarning"],
  ["imu", { health: { imu: "error" } }, "fail", "imuError"],
  ["homePoint", { health: { home: null } }, "fail", "homeNotSet"],
  ["model", { connection: { droneModelId: "mini4Pro" } }, "fail", "modelMismatch"],
  ["controller", { connection: { status: "usbDenied" } }, "fail", "usbDenied"],
  ["controller", { connection: { status: "unsupportedModel" } }, "ok", "ok"],
  ["model", { connection: { status: "unsupportedModel" } }, "fail", "unsupportedModel"],
  ["model", { connection: { status: "noAircraft" } }, "fail", "noAircraft"],
  ["gps", { connection: { status: "noAircraft" } }, "fail", "noData"],
  ["controller", { isTelemetryStale: true }, "fail", "stale"],
])("%s with %j is %s (%s)", (key, input, status, code) => {
  expect(evaluate(input)[key]).toMatchObject({ status, code });
});

test("readings from before a disconnection do not pass", () => {
  expect(evaluate({ connection: { status: "noAircraft" } }).gps).toMatchObject({ status: "fail", code: "noData" });
});
