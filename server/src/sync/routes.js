import { createRoute } from "@hono/zod-openapi";
import { compress } from "hono/compress";
import { limitBody } from "../http/middleware.js";
import { BEARER_SECURITY, describeJson, describeJsonBody, ERROR_RESPONSES } from "../http/openApi.js";
import { applyChanges } from "./applyChanges.js";
import { withAccountStore } from "./postgresStore.js";
import { preparePullChanges } from "./pullChanges.js";
import {
  MAX_PUSH_BODY_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from "./schemas.js";

/** A smaller page is not worth the time that compressing it takes. */
const MIN_COMPRESSED_BYTES = 16 * 1024;

const pullRoute = createRoute({
  method: "get",
  path: "/sync",
  operationId: "pullChanges",
  summary: "Read the rows that changed after a cursor",
  security: BEARER_SECURITY,
  middleware: [compress({ threshold: MIN_COMPRESSED_BYTES })],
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
  const pullChanges = preparePullChanges(database);

  app.openapi(pullRoute, async (context) => {
    const { id: userId, syncVersion: latestVersion } = context.var.user;
    const { since } = context.req.valid("query");
    const body = JSON.stringify(await pullChanges({ userId, since, latestVersion }));
    // `compress` applies its threshold only to a response that states its length.
    return context.body(body, 200, {
      "Content-Type": "application/json",
      "Content-Length": String(Buffer.byteLength(body)),
    });
  });

  app.openapi(pushRoute, async (context) => {
    const { changes } = context.req.valid("json");
    const results = await withAccountStore(database, context.var.user.id, (store) => applyChanges(store, changes));
    return context.json({ results });
  });
}
