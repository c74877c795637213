import { and, eq, gt, lt, sql } from "drizzle-orm";
import { loginAttempts } from "../database/schema.js";
import { hashText } from "../hashText.js";

export const ATTEMPT_WINDOW_S = 15 * 60;
export const MAX_FAILURES_PER_EMAIL = 10;
export const MAX_FAILURES_PER_ADDRESS = 100;

const hashEmailKey = (email) => hashText(`email:${email}`);
const hashAddressKey = (address) => hashText(`address:${address}`);

async function incrementAttemptCount(database, keyHash) {
  const [{ attemptCount }] = await database
    .insert(loginAttempts)
    .values({ keyHash, attemptCount: 1, expiresAt: sql`now() + make_interval(secs => ${ATTEMPT_WINDOW_S})` })
    .onConflictDoUpdate({
      target: loginAttempts.keyHash,
      set: { attemptCount: sql`${loginAttempts.attemptCount} + 1` },
    })
    .returning({ attemptCount: loginAttempts.attemptCount });
  return attemptCount;
}

/**
 * Counts a login attempt and returns whether it is within the limits.
 * It is counted before the password is verified, so that parallel attempts cannot exceed them.
 */
export async function reserveLoginAttempt(database, { email, address }) {
  await database.delete(loginAttempts).where(lt(loginAttempts.expiresAt, sql`now()`));
  return (
    (await incrementAttemptCount(database, hashAddressKey(address))) <= MAX_FAILURES_PER_ADDRESS &&
    (await incrementAttemptCount(database, hashEmailKey(email))) <= MAX_FAILURES_PER_EMAIL
  );
}

/** Decrements the attempt count after a successful login: only failures count. */
export async function releaseLoginAttempt(database, { email, address }) {
  await database.delete(loginAttempts).where(eq(loginAttempts.keyHash, hashEmailKey(email)));
  await database
    .update(loginAttempts)
    .set({ attemptCount: sql`${loginAttempts.attemptCount} - 1` })
    .where(and(eq(loginAttempts.keyHash, hashAddressKey(address)), gt(loginAttempts.attemptCount, 0)));
}
