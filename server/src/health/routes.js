import { createRoute } from "@hono/zod-openapi";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { describeJson, ERROR_RESPONSES } from "../http/openApi.js";

const healthRoute = createRoute({
  method: "get",
  path: "/health",
  operationId: "getHealth",
  summary: "Check that this instance can reach the database",
  responses: { 200: describeJson(z.object({ status: z.literal("ok") }), "It can."), ...ERROR_RESPONSES },
});

export function addHealthRoutes(app, { database }) {
  app.openapi(healthRoute, async (context) => {
    await database.execute(sql`select 1`);
    return context.json({ status: "ok" });
  });
}
