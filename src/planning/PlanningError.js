/** A mission or transit that cannot be planned. Screens translate `code` with `params`, and mark `position`. */
export class PlanningError extends Error {
  constructor({ code, field, params = {}, position }) {
    super(`Planning failed: ${code} ${JSON.stringify({ field, ...params })}`);
    this.name = "PlanningError";
    this.code = code;
    this.field = field;
    this.params = params;
    this.position = position;
  }
}
