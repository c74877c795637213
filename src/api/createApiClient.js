import axios from "axios";
import { ApiError } from "./ApiError.js";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const REQUEST_TIMEOUT_MS = 15_000;
/** A page or a push can hold several megabytes, on a weak mobile connection. */
const SYNC_TIMEOUT_MS = 180_000;

/** The axios error is not kept as a cause, because it holds the token and the request body. */
function toApiError({ response }) {
  // A failure with a successful status is a connection that broke during the body.
  if (!response || response.status < 300) return new ApiError({ code: "unreachable" });
  // A reverse proxy answers an oversized body with its own page.
  const defaultCode = response.status === 413 ? "payloadTooLarge" : "unexpectedResponse";
  const { code = defaultCode, message } = response.data?.error ?? {};
  return new ApiError({ code, status: response.status, message });
}

/** Creates the client of the server at `baseUrl`. Each call rejects with an ApiError. */
export function createApiClient({ baseUrl }) {
  const http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  async function sendRequest({ token, ...request }) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const { status, data } = await http.request({ ...request, headers }).catch((error) => {
      throw toApiError(error);
    });
    if (status !== 204 && typeof data !== "object") throw new ApiError({ code: "unexpectedResponse", status });
    return data;
  }

  return {
    /**
     * @param {Schemas["LoginRequest"]} credentials
     * @returns {Promise<Schemas["LoginResponse"]>}
     */
    login: ({ email, password }) => sendRequest({ method: "post", url: "/auth/login", data: { email, password } }),

    async logout(token) {
      await sendRequest({ method: "post", url: "/auth/logout", token });
    },

    /** @returns {Promise<Schemas["PullResponse"]>} */
    pullChanges: (token, since) => sendRequest({ url: "/sync", params: { since }, token, timeout: SYNC_TIMEOUT_MS }),

    /**
     * @param {string} token
     * @param {Schemas["Change"][]} changes
     * @returns {Promise<Schemas["PushResponse"]>}
     */
    pushChanges: (token, changes) =>
      sendRequest({ method: "post", url: "/sync", data: { changes }, token, timeout: SYNC_TIMEOUT_MS }),

    /** @returns {Promise<Schemas["Place"][]>} */
    geocode: (token, query) => sendRequest({ url: "/geocode", params: { q: query }, token }),
  };
}
