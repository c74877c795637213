import { enqueueChange } from "./outbox.js";
import { insertNewRows, pickDefinedFields, upsertRow } from "./rows.js";

export const DEFAULT_SETTINGS = {
  language: "en",
  units: "metric",
  defaultFrontOverlapPct: null,
  defaultSideOverlapPct: null,
  altitudeLimitM: 120,
  mapProvider: "google",
  tileUrlTemplate: null,
  tileAttribution: null,
  lastDroneModelId: null,
};

/** The outbox `targetId` of the settings that follow the account. */
export const USER_TARGET_ID = "user";

/** These follow the account. The others stay on this device. */
const ACCOUNT_SETTING_KEYS = ["language", "units"];

function toSettingRows(settings) {
  return Object.entries(pickDefinedFields(settings, Object.keys(DEFAULT_SETTINGS))).map(([key, value]) => ({
    key,
    valueJson: JSON.stringify(value),
  }));
}

/** Writes the given settings without queuing a change. */
export async function writeSettings(transaction, changes) {
  for (const row of toSettingRows(changes)) await upsertRow(transaction, "settings", row);
  transaction.markChanged("settings");
}

export function createSettingsRepository({ database, createId }) {
  return {
    async get() {
      const rows = await database.getAll("SELECT * FROM settings");
      return { ...DEFAULT_SETTINGS, ...Object.fromEntries(rows.map((row) => [row.key, JSON.parse(row.valueJson)])) };
    },

    /** Takes the language and units of `user` unless this database has its own, which may be an unsent change. */
    initialize: (user) =>
      database.transact((transaction) =>
        insertNewRows(transaction, "settings", ["key", "valueJson"], toSettingRows(user)),
      ),

    update: (changes) =>
      database.transact(async (transaction) => {
        await writeSettings(transaction, changes);
        const data = pickDefinedFields(changes, ACCOUNT_SETTING_KEYS);
        if (Object.keys(data).length === 0) return;
        await enqueueChange(transaction, { id: createId(), type: "user", targetId: USER_TARGET_ID, payload: { data } });
      }),
  };
}
