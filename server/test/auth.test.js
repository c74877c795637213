import { eq, sql } from "drizzle-orm";
import { beforeEach, describe, expect, test } from "vitest";
import { createAccount, resetPassword, verifyCredentials } from "../src/auth/accounts.js";
import { MAX_FAILURES_PER_ADDRESS, MAX_FAILURES_PER_EMAIL } from "../src/auth/loginAttempts.js";
import { createSession } from "../src/auth/sessions.js";
import { loginAttempts, sessions, users } from "../src/database/schema.js";
import { createCredentials, setUpServer, signInToNewAccount } from "./testServer.js";

const server = setUpServer({ instanceCount: 2, environment: { TRUSTED_PROXY_COUNT: "1" } });
const NEW_PASSWORD = "another long password";

beforeEach(() => server.database.delete(loginAttempts));

describe("stored secrets", () => {
  test("a password is stored as an Argon2id hash", async () => {
    const { email } = await signInToNewAccount(server);
    const [user] = await server.database.select().from(users).where(eq(users.email, email));
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  test("the stored form of a token does not authenticate", async () => {
    const { user } = await signInToNewAccount(server);
    const [session] = await server.database.select().from(sessions).where(eq(sessions.userId, user.id));
    await expect(server.apiClient.pullChanges(session.tokenHash, 0)).rejects.toMatchObject({ status: 401 });
  });

  test("a password under 12 characters is refused", async () => {
    await expect(createAccount(server.database, { ...createCredentials(), password: "short" })).rejects.toThrow(
      /password/,
    );
  });
});

describe("session lifetime", () => {
  function setExpiry(user, interval) {
    return server.database
      .update(sessions)
      .set({ expiresAt: sql`now() + ${interval}::interval` })
      .where(eq(sessions.userId, user.id));
  }

  test("a session that has expired is refused", async () => {
    const { token, user } = await signInToNewAccount(server);
    await setExpiry(user, "-1 second");
    await expect(server.apiClient.pullChanges(token, 0)).rejects.toMatchObject({ code: "unauthorized" });
  });

  test("use renews a session for 90 days", async () => {
    const { token, user } = await signInToNewAccount(server);
    await setExpiry(user, "1 hour");
    await server.apiClient.pullChanges(token, 0);
    const [{ expiresAt }] = await server.database.select().from(sessions).where(eq(sessions.userId, user.id));
    expect((expiresAt - Date.now()) / 86_400_000).toBeCloseTo(90, 0);
  });

  test("a password reset ends the sessions", async () => {
    const { email, token } = await signInToNewAccount(server);
    await resetPassword(server.database, { email, password: NEW_PASSWORD });
    await expect(server.apiClient.pullChanges(token, 0)).rejects.toMatchObject({ code: "unauthorized" });
  });

  test("a login that a password reset overtakes gets no session", async () => {
    const credentials = await signInToNewAccount(server);
    const account = await verifyCredentials(server.database, credentials);
    await resetPassword(server.database, { email: credentials.email, password: NEW_PASSWORD });
    expect(await createSession(server.database, account)).toBeNull();
  });
});

describe("login rate limit", () => {
  /** Sends parallel wrong passwords, alternating between the instances, and returns the error codes. */
  function failLogins(email, attemptCount) {
    const attempts = Array.from({ length: attemptCount }, (_, index) =>
      server.instances[index % 2].apiClient.login({ email, password: "wrong" }),
    );
    return Promise.all(attempts.map((attempt) => attempt.catch((error) => error.code)));
  }

  async function getLoginStatus(credentials, forwardedFor) {
    const headers = { "Content-Type": "application/json", "X-Forwarded-For": forwardedFor };
    const response = await fetch(`${server.baseUrl}/auth/login`, {
      method: "POST",
      headers,
      body: JSON.stringify(credentials),
    });
    return response.status;
  }

  test("parallel failures on two instances share one limit, also for an unknown email", async () => {
    const codes = await failLogins(createCredentials().email, MAX_FAILURES_PER_EMAIL + 4);
    expect(codes.filter((code) => code === "tooManyAttempts")).toHaveLength(4);
  });

  test("the right password is refused at the limit", async () => {
    const account = await signInToNewAccount(server);
    await failLogins(account.email, MAX_FAILURES_PER_EMAIL);
    await expect(server.apiClient.login(account)).rejects.toMatchObject({ code: "tooManyAttempts", status: 429 });
  });

  test("the limit ends with its window", async () => {
    const account = await signInToNewAccount(server);
    await failLogins(account.email, MAX_FAILURES_PER_EMAIL);
    await server.database.update(loginAttempts).set({ expiresAt: sql`now() - interval '1 second'` });
    await expect(server.apiClient.login(account)).resolves.toHaveProperty("token");
  });

  test("successful logins do not count", async () => {
    const account = await signInToNewAccount(server);
    await server.apiClient.login(account);
    expect(await server.database.select().from(loginAttempts)).toMatchObject([{ attemptCount: 0 }]);
  });

  test("an address is limited across emails, by the entry that the trusted proxy added", async () => {
    const account = await signInToNewAccount(server);
    for (let index = 0; index < MAX_FAILURES_PER_ADDRESS; index++)
      await getLoginStatus(createCredentials(), "192.0.2.1");
    expect(await getLoginStatus(account, "192.0.2.2, 192.0.2.1")).toBe(429);
    expect(await getLoginStatus(account, "192.0.2.2")).toBe(200);
  });
});
