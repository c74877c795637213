import { randomUUID } from "node:crypto";
import { loginRequestSchema } from "../../server/src/auth/schemas.js";
import { ERROR_STATUS_BY_CODE } from "../../server/src/http/errors.js";
import { applyChanges } from "../../server/src/sync/applyChanges.js";
import { MAX_PUSH_BODY_BYTES, pushRequestSchema } from "../../server/src/sync/schemas.js";
import { ApiError } from "../../src/api/ApiError.js";
import { createMemoryStore } from "./createMemoryStore.js";

const PLACES = [
  { label: "Reading, United Kingdom", lat: 51.4563, lon: -0.9711 },
  { label: "Reading, PA, United States", lat: 40.3357, lon: -75.9269 },
  { label: "深圳（Shenzhen），中国", lat: 22.5455, lon: 114.0683 },
];

const createError = (code) => new ApiError({ code, status: ERROR_STATUS_BY_CODE[code] });
const copyAsJson = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

function parseRequest(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (error) throw createError("invalidRequest");
  return data;
}

/** Creates an in-memory stand-in for the server. It runs the server's own sync rules over rows in memory. */
export function createMemoryBackend() {
  const accountsByEmail = new Map();
  const storesByToken = new Map();
  let isReachable = true;
  let shouldDropResponse = false;
  let lastRequest = Promise.resolve();

  function getStore(token) {
    if (!storesByToken.has(token)) throw createError("unauthorized");
    return storesByToken.get(token);
  }

  const handlers = {
    async login(credentials) {
      const { email, password } = parseRequest(loginRequestSchema, credentials);
      const account = accountsByEmail.get(email);
      if (account?.password !== password) throw createError("invalidCredentials");
      const { store } = account;
      const token = randomUUID();
      storesByToken.set(token, store);
      return { token, user: { id: store.userId, email, ...(await store.get("settings", store.userId)).data } };
    },

    logout(token) {
      getStore(token);
      storesByToken.delete(token);
    },

    pullChanges: (token, since) => getStore(token).pullChanges(since),

    async pushChanges(token, changes) {
      const store = getStore(token);
      if (Buffer.byteLength(JSON.stringify({ changes })) > MAX_PUSH_BODY_BYTES) throw createError("payloadTooLarge");
      const results = await applyChanges(store, parseRequest(pushRequestSchema, { changes }).changes);
      if (!shouldDropResponse) return { results };
      shouldDropResponse = false;
      throw new ApiError({ code: "unreachable" });
    },

    geocode(token, query) {
      getStore(token);
      return PLACES.filter(({ label }) => label.toLowerCase().startsWith(query.trim().toLowerCase()));
    },
  };

  /** Requests run one at a time, as transactions on one account do, and share no objects with the caller. */
  async function sendRequest(handler, parameters) {
    if (!isReachable) throw new ApiError({ code: "unreachable" });
    const sentParameters = parameters.map(copyAsJson);
    const request = lastRequest.then(() => handler(...sentParameters));
    lastRequest = request.catch(() => {});
    return copyAsJson(await request);
  }

  return {
    apiClient: Object.fromEntries(
      Object.entries(handlers).map(([name, handler]) => [name, (...parameters) => sendRequest(handler, parameters)]),
    ),

    /** Creates an account and returns its user. */
    addAccount({ email, password, language = "en", units = "metric" }) {
      const store = createMemoryStore({ userId: randomUUID(), settings: { language, units } });
      accountsByEmail.set(email, { password, store });
      return { id: store.userId, email, language, units };
    },

    setReachable(value) {
      isReachable = value;
    },

    /** Makes the next push fail after it has been applied. */
    dropNextResponse() {
      shouldDropResponse = true;
    },

    expireSessions: () => storesByToken.clear(),
  };
}
