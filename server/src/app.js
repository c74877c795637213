import { OpenAPIHono } from "@hono/zod-openapi";
import { cors } from "hono/cors";
import { addAuthRoutes } from "./auth/routes.js";
import { requireSession } from "./auth/sessions.js";
import { addGeocodeRoutes } from "./geocode/routes.js";
import { addHealthRoutes } from "./health/routes.js";
import { formatValidationError, RequestError } from "./http/errors.js";
import { handleError } from "./http/handleError.js";
import { logRequests } from "./http/middleware.js";
import { addSyncRoutes } from "./sync/routes.js";

function throwValidationError(result) {
  if (!result.success) throw new RequestError("invalidRequest", formatValidationError(result.error));
}

/** Builds the API from `{ config, database, logger, gazetteer }`. */
export function createApp(dependencies) {
  const { config, database, logger } = dependencies;
  const app = new OpenAPIHono({ defaultHook: throwValidationError });
  app.openAPIRegistry.registerComponent("securitySchemes", "bearerAuth", { type: "http", scheme: "bearer" });

  app.use(logRequests(logger));
  if (config.corsOrigins.length > 0) app.use(cors({ origin: config.corsOrigins, maxAge: 7200 }));
  app.use(async (context, next) => {
    context.header("Cache-Control", "no-store");
    await next();
  });

  addHealthRoutes(app, dependencies);
  const sessionMiddleware = requireSession(database);
  for (const path of ["/auth/logout", "/sync", "/geocode"]) app.use(path, sessionMiddleware);
  addAuthRoutes(app, dependencies);
  addSyncRoutes(app, dependencies);
  addGeocodeRoutes(app, dependencies);

  app.notFound((context) => handleError(new RequestError("notFound", "No such route."), context, logger));
  app.onError((error, context) => handleError(error, context, logger));
  return app;
}
