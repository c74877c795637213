/** A reason why a flight operation cannot proceed. Screens translate `code` with `params`. */
export class FlightError extends Error {
  constructor(code, params = {}) {
    super(`Flight operation failed: ${code}`);
    this.name = "FlightError";
    this.code = code;
    this.params = params;
  }
}
