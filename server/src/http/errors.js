import { z } from "zod";

export const ERROR_STATUS_BY_CODE = {
  invalidRequest: 400,
  invalidCredentials: 401,
  unauthorized: 401,
  notFound: 404,
  payloadTooLarge: 413,
  tooManyAttempts: 429,
  internalError: 500,
  unavailable: 503,
};

export const errorResponseSchema = z
  .object({ error: z.object({ code: z.enum(Object.keys(ERROR_STATUS_BY_CODE)), message: z.string() }) })
  .meta({ id: "ErrorResponse" });

/** A failure whose `code` and `message` are sent to the client. */
export class RequestError extends Error {
  constructor(code, message) {
    super(message);
    this.code = code;
    this.status = ERROR_STATUS_BY_CODE[code];
  }
}

/** Formats the first issue of a zod error as "path: message". */
export function formatValidationError({ issues: [issue] }) {
  return `${issue.path.join(".") || "body"}: ${issue.message}`;
}
