import { randomUUID } from "node:crypto";

/** Creates a device that speaks the sync protocol and has no local database. */
export function createProtocolDevice(apiClient, token) {
  const deviceId = randomUUID();
  let cursor = 0;

  return {
    /** Pushes `changes` and returns their results. */
    async push(...changes) {
      const { results } = await apiClient.pushChanges(
        token,
        changes.map((change) => ({ deviceId, baseVersion: cursor, ...change })),
      );
      return results;
    },

    /** Pulls every page since the last pull and returns the records. */
    async pull() {
      const records = [];
      let page;
      do {
        page = await apiClient.pullChanges(token, cursor);
        records.push(...page.records);
        cursor = page.cursor;
      } while (page.hasMore);
      return records;
    },
  };
}

export const filterRecords = (records, type) => records.filter((record) => record.type === type);
