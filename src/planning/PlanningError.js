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

/** Returns the error for a route that exclusion zones block at `point`, in the plane of `site`. */
export function createRouteBlockedError(site, point) {
  const position = site.projection.toGeographic(point);
  return new PlanningError({ code: "routeBlocked", field: "exclusionZones", position });
}
