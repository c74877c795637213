import { getConnInfo } from "@hono/node-server/conninfo";
import { bodyLimit } from "hono/body-limit";
import { RequestError } from "./errors.js";

/** Logs one line per request, without its query string, headers or body. */
export function logRequests(logger) {
  return async (context, next) => {
    const startMs = performance.now();
    await next();
    const { method, path } = context.req;
    const durationMs = Math.round(performance.now() - startMs);
    logger.info({ method, path, status: context.res.status, durationMs, userId: context.var.user?.id }, "Request");
  };
}

/** Refuses a body of more than `maxSizeBytes` with 413. */
export function limitBody(maxSizeBytes) {
  return bodyLimit({
    maxSize: maxSizeBytes,
    onError: () => {
      throw new RequestError("payloadTooLarge", `The request body exceeds ${maxSizeBytes} bytes.`);
    },
  });
}

/** Returns the client's IP address. Only the last `trustedProxyCount` entries of X-Forwarded-For are trusted. */
export function getClientAddress(context, trustedProxyCount) {
  const forwardedAddresses = context.req.header("X-Forwarded-For")?.split(",") ?? [];
  const addresses = [...forwardedAddresses, getConnInfo(context).remote.address ?? ""];
  return addresses[Math.max(0, addresses.length - 1 - trustedProxyCount)].trim();
}
