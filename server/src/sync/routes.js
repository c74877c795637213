import { createRoute } from "@hono/zod-openapi";
import { limitBody } from "../http/middleware.js";
import { BEARER_SECURITY, describeJson, describeJsonBody, ERROR_RESPONSES } from "../http/openApi.js";
import { applyChanges } from "./applyChanges.js";
import { withAccountStore } from "./postgresStore.js";
import { pullChanges } from "./pullChanges.js";
import {
  MAX_PUSH_BODY_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from "./schemas.js";

const pullRoute = createRoute({
  method: "get",
  path: "/sync",
  operationId: "pullChanges",
  summary: "Read the rows that changed after a cursor",
  security: BEARER_SECURITY,
  request: { query: pullQuerySchema },
  responses: {
    200: describeJson(pullResponseSchema, "One page. Pass `cursor` as the next `since`."),
    ...ERROR_RESPONSES,
  },
});

const pushRoute = createRoute({
  method: "post",
  path: "/sync",
  operationId: "pushChanges",
  summary: "Apply a device's queued changes in order",
  security: BEARER_SECURITY,
  middleware: [limitBody(MAX_PUSH_BODY_BYTES)],
  request: { body: describeJsonBody(pushRequestSchema) },
  responses: { 200: describeJson(pushResponseSchema, "One result for each change, in order."), ...ERROR_RESPONSES },
});

export function addSyncRoutes(app, { database }) {
  app.openapi(pullRoute, async (context) => {
    const { id: userId, syncVersion: latestVersion } = context.var.user;
    const { since } = context.req.valid("query");
    return context.json(await pullChanges(database, { userId, since, latestVersion }));
  });

  app.openapi(pushRoute, async (context) => {
    const { changes } = context.req.valid("json");
    const results = await withAccountStore(database, context.var.user.id, (store) => applyChanges(store, changes));
    return context.json({ results });
  });
}
