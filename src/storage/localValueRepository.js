import { upsertRow } from "./rows.js";

/** Stores `value` as JSON under `key`. A null `value` deletes the key. */
export function writeLocalValue(transaction, key, value) {
  transaction.markChanged(`localValues:${key}`);
  return value === null
    ? transaction.run("DELETE FROM localValues WHERE key = ?", [key])
    : upsertRow(transaction, "localValues", { key, valueJson: JSON.stringify(value) });
}

/** JSON values that stay on this device and never sync. */
export function createLocalValueRepository({ database }) {
  async function setValue(key, value) {
    await database.transact((transaction) => writeLocalValue(transaction, key, value));
  }

  return {
    async get(key) {
      const row = await database.getFirst("SELECT valueJson FROM localValues WHERE key = ?", [key]);
      return row && JSON.parse(row.valueJson);
    },
    set: setValue,
    remove: (key) => setValue(key, null),
  };
}
