import { randomBytes } from "node:crypto";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { withTransaction } from "../database/connection.js";
import { sessions, users } from "../database/schema.js";
import { hashText } from "../hashText.js";
import { RequestError } from "../http/errors.js";

const NOW = sql`now()`;
const NEW_EXPIRY = sql`now() + interval '90 days'`;
/** A session is renewed at most once a day, so that most requests write nothing. */
const IS_RENEWAL_DUE = sql`${sessions.expiresAt} < ${NEW_EXPIRY} - interval '1 day'`;

/** Starts a session and returns its token, or null if the password was reset after `passwordHash` was verified. */
export async function createSession(database, { id: userId, passwordHash }) {
  await database.delete(sessions).where(and(eq(sessions.userId, userId), lt(sessions.expiresAt, NOW)));
  return withTransaction(database, async (transaction) => {
    const [user] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), eq(users.passwordHash, passwordHash)))
      .for("share");
    if (!user) return null;
    const token = randomBytes(32).toString("base64url");
    await transaction.insert(sessions).values({ tokenHash: hashText(token), userId, expiresAt: NEW_EXPIRY });
    return token;
  });
}

export async function deleteSession(database, tokenHash) {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

/** Middleware that answers 401 without a live bearer token, and sets `user` to `{ id, syncVersion, tokenHash }`. */
export function requireSession(database) {
  const findSession = database
    .select({ id: users.id, syncVersion: users.syncVersion, isRenewalDue: IS_RENEWAL_DUE })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, sql.placeholder("tokenHash")), gt(sessions.expiresAt, NOW)))
    .prepare("find_session");

  return async (context, next) => {
    const token = context.req.header("Authorization")?.match(/^Bearer (\S+)$/i)?.[1];
    const tokenHash = token && hashText(token);
    const [session] = tokenHash ? await findSession.execute({ tokenHash }) : [];
    if (!session) throw new RequestError("unauthorized", "The bearer token is missing, unknown or expired.");
    if (session.isRenewalDue) {
      await database.update(sessions).set({ expiresAt: NEW_EXPIRY }).where(eq(sessions.tokenHash, tokenHash));
    }
    context.set("user", { id: session.id, syncVersion: session.syncVersion, tokenHash });
    await next();
  };
}
