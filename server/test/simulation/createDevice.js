import { ApiError } from "../../../src/api/ApiError.js";
import { syncOnce } from "../../../src/sync/syncOnce.js";
import { createTestRepositories } from "../../../test/database.js";

const SYNCED_TABLE_QUERIES = {
  projects: "SELECT * FROM projects ORDER BY id",
  missions: "SELECT * FROM missions JOIN missionPlans ON missionId = id ORDER BY id",
  safetyProfiles: "SELECT * FROM safetyProfiles ORDER BY missionId",
  flights: "SELECT * FROM flights ORDER BY id",
  photos: 'SELECT * FROM photos ORDER BY flightId, "index"',
};

/** Sends each request to a random instance, and loses `lossRate` of the requests and of the responses. */
function createLossyClient({ instances, random, lossRate }) {
  async function sendRequest(methodName, parameters) {
    const { apiClient } = random.pick(instances);
    if (random.next() < lossRate) throw new ApiError({ code: "unreachable" });
    const response = await apiClient[methodName](...parameters);
    if (random.next() < lossRate) throw new ApiError({ code: "unreachable" });
    return response;
  }
  return {
    pushChanges: (...parameters) => sendRequest("pushChanges", parameters),
    pullChanges: (...parameters) => sendRequest("pullChanges", parameters),
  };
}

/** Creates a device with the app's own repositories and sync client, and a clock that is wrong by `clockErrorMs`. */
export async function createDevice({ instances, token, random, clockErrorMs = 0 }) {
  const clock = { now: () => Date.now() + clockErrorMs };
  const repositories = await createTestRepositories({ clock });

  return {
    ...repositories,
    clock,

    async sync({ lossRate = 0 } = {}) {
      const apiClient = createLossyClient({ instances, random, lossRate });
      await syncOnce({ repositories, apiClient, token }).catch((error) => {
        if (lossRate === 0 || error.code !== "unreachable") throw error;
      });
    },

    /** Returns every synced row by table, deleted ones included, without the device-only columns. */
    async readRows() {
      const rowsByTable = {};
      for (const [tableName, query] of Object.entries(SYNCED_TABLE_QUERIES)) {
        const rows = await repositories.database.getAll(query);
        rowsByTable[tableName] = rows.map(({ isFromThisDevice, lastSavedPlanVersion, planJson, ...row }) => ({
          ...row,
          ...JSON.parse(planJson ?? "{}"),
        }));
      }
      return rowsByTable;
    },
  };
}
