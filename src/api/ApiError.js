/**
 * A failed API call. `code` is the server's error code, "unreachable" (`status` is null)
 * or "unexpectedResponse" (something other than the server answered, such as a captive portal).
 */
export class ApiError extends Error {
  constructor({ code, status = null, message = code }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
  }
}
