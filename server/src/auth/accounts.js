import { randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { withTransaction } from "../database/connection.js";
import { sessions, settings, users } from "../database/schema.js";
import { emailSchema, settingsSchema } from "./schemas.js";

const credentialsSchema = z.object({ email: emailSchema, password: z.string().min(12).max(1024) });

/** Verified in place of an account's hash for an unknown email, so that both failures take the same time. */
const DECOY_PASSWORD_HASH = await hash(randomUUID());

/** Creates an account and returns its id, or null if `email` already has one. Passwords are hashed with Argon2id. */
export async function createAccount(database, { language = "en", units = "metric", ...credentials }) {
  const { email, password } = credentialsSchema.parse(credentials);
  const data = settingsSchema.parse({ language, units });
  const passwordHash = await hash(password);
  return withTransaction(database, async (transaction) => {
    const [user] = await transaction
      .insert(users)
      .values({ email, passwordHash, syncVersion: 1 })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) return null;
    await transaction.insert(settings).values({ userId: user.id, id: user.id, version: 1, data });
    return user.id;
  });
}

/** Sets a new password and ends the account's sessions. Returns false if `email` has no account. */
export async function resetPassword(database, credentials) {
  const { email, password } = credentialsSchema.parse(credentials);
  const passwordHash = await hash(password);
  return withTransaction(database, async (transaction) => {
    const [user] = await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.email, email))
      .returning({ id: users.id });
    if (!user) return false;
    await transaction.delete(sessions).where(eq(sessions.userId, user.id));
    return true;
  });
}

/** Returns `{ id, email, passwordHash, settings }` if `password` is that of the account `email`, otherwise null. */
export async function verifyCredentials(database, { email, password }) {
  const [account] = await database
    .select({ id: users.id, email: users.email, passwordHash: users.passwordHash, settings: settings.data })
    .from(users)
    .innerJoin(settings, eq(settings.userId, users.id))
    .where(eq(users.email, email));
  const isMatch = await verify(account?.passwordHash ?? DECOY_PASSWORD_HASH, password);
  return isMatch ? account : null;
}
