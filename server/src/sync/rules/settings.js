import { APPLIED } from "./results.js";

/** For each setting, the change that arrives last wins. */
export async function applySettings(store, change) {
  const settings = await store.get("settings", store.userId);
  store.publish("settings", { ...settings, data: { ...settings.data, ...change.data } });
  return APPLIED;
}
