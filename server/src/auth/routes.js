import { createRoute } from "@hono/zod-openapi";
import { RequestError } from "../http/errors.js";
import { getClientAddress, limitBody } from "../http/middleware.js";
import { BEARER_SECURITY, describeJson, describeJsonBody, ERROR_RESPONSES } from "../http/openApi.js";
import { verifyCredentials } from "./accounts.js";
import { ATTEMPT_WINDOW_S, releaseLoginAttempt, reserveLoginAttempt } from "./loginAttempts.js";
import { loginRequestSchema, loginResponseSchema } from "./schemas.js";
import { createSession, deleteSession } from "./sessions.js";

const MAX_LOGIN_BODY_BYTES = 8 * 1024;

const loginRoute = createRoute({
  method: "post",
  path: "/auth/login",
  operationId: "login",
  summary: "Start a session",
  middleware: [limitBody(MAX_LOGIN_BODY_BYTES)],
  request: { body: describeJsonBody(loginRequestSchema) },
  responses: { 200: describeJson(loginResponseSchema, "The session token and its account."), ...ERROR_RESPONSES },
});

const logoutRoute = createRoute({
  method: "post",
  path: "/auth/logout",
  operationId: "logout",
  summary: "End the session of the bearer token",
  security: BEARER_SECURITY,
  responses: { 204: { description: "The session has ended." }, ...ERROR_RESPONSES },
});

export function addAuthRoutes(app, { database, config }) {
  app.openapi(loginRoute, async (context) => {
    const credentials = context.req.valid("json");
    const attempt = { email: credentials.email, address: getClientAddress(context, config.trustedProxyCount) };
    if (!(await reserveLoginAttempt(database, attempt))) {
      context.header("Retry-After", String(ATTEMPT_WINDOW_S));
      throw new RequestError("tooManyAttempts", `Too many failed logins. Retry in ${ATTEMPT_WINDOW_S} s.`);
    }

    const account = await verifyCredentials(database, credentials);
    const token = account && (await createSession(database, account));
    if (!token) throw new RequestError("invalidCredentials", "The email or password is incorrect.");

    await releaseLoginAttempt(database, attempt);
    return context.json({ token, user: { id: account.id, email: account.email, ...account.settings } });
  });

  app.openapi(logoutRoute, async (context) => {
    await deleteSession(database, context.var.user.tokenHash);
    return context.body(null, 204);
  });
}
