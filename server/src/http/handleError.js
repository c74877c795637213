import { HTTPException } from "hono/http-exception";
import { describeError, isDatabaseUnavailable } from "../database/errors.js";
import { RequestError } from "./errors.js";

function toRequestError(error) {
  if (error instanceof RequestError) return error;
  if (error instanceof HTTPException && error.status < 500) return new RequestError("invalidRequest", error.message);
  if (isDatabaseUnavailable(error)) return new RequestError("unavailable", "The database is unavailable. Retry later.");
  return new RequestError("internalError", "The request failed on the server.");
}

/** Answers any error with the API's one error shape, and logs server-side failures. */
export function handleError(error, context, logger) {
  const { code, message, status } = toRequestError(error);
  if (status >= 500) logger.error({ path: context.req.path, error: describeError(error) }, "Request failed");
  return context.json({ error: { code, message } }, status);
}
