import { createRoute } from "@hono/zod-openapi";
import { z } from "zod";
import { BEARER_SECURITY, describeJson, ERROR_RESPONSES } from "../http/openApi.js";

const placeSchema = z.object({ label: z.string(), lat: z.number(), lon: z.number() }).meta({ id: "Place" });

const geocodeRoute = createRoute({
  method: "get",
  path: "/geocode",
  operationId: "geocode",
  summary: "Find populated places by the start of their name",
  description: "Data from GeoNames (CC BY 4.0), in WGS 84. Text after a comma narrows the search by state or country.",
  security: BEARER_SECURITY,
  request: { query: z.object({ q: z.string().trim().min(1).max(100) }) },
  responses: {
    200: describeJson(z.array(placeSchema), "Exact matches first, then by population."),
    ...ERROR_RESPONSES,
  },
});

export function addGeocodeRoutes(app, { gazetteer }) {
  app.openapi(geocodeRoute, (context) => {
    return context.json(gazetteer.findPlaces(context.req.valid("query").q));
  });
}
