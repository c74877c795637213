const CONFLICT_LABELS_BY_LANGUAGE = {
  en: { copySuffix: " (copy)", otherName: "Name on another device: ", otherSite: "Site on another device: " },
  zh: { copySuffix: "（副本）", otherName: "另一台设备上的名称：", otherSite: "另一台设备上的地点：" },
};

/** Returns the text that conflict resolution adds to the user's data, in the account's language. */
export async function getConflictLabels(store) {
  const settings = await store.get("settings", store.userId);
  return CONFLICT_LABELS_BY_LANGUAGE[settings.data.language];
}
