import { DrizzleQueryError } from "drizzle-orm";

/** SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and socket errors. */
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
/** Connection failures that the pg driver reports without a code. */
const UNAVAILABLE_MESSAGE_PATTERN = /Connection terminated|not queryable|timeout exceeded when trying to connect/;

/** Returns the driver's error for a failed query. Drizzle's wrapper quotes the query parameters in its message. */
export function unwrapQueryError(error) {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns true if `error` means that PostgreSQL could not be reached, so that a retry may succeed. */
export function isDatabaseUnavailable(error) {
  const { code = "", message } = unwrapQueryError(error);
  return UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message);
}

/** Returns the parts of `error` that are safe to log. Messages are left out because they can quote request data. */
export function describeError(error) {
  const { name, code, stack = "" } = unwrapQueryError(error);
  return { name, code, frames: stack.match(/(?<=^ {4}at ).*/gm) };
}
