import { ApiError } from '@sconce/core/api';
import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { attempts } from '../database/schema';
import { hashSecret } from './secrets';

const WINDOW_MINUTES = 15;
const MAX_ATTEMPTS = { password: 10, resetRequest: 5, resetCode: 10, inviteCode: 10 };
type AttemptKind = keyof typeof MAX_ATTEMPTS;

/**
 * Counts one attempt against `subject` (an email or a user id), whatever address it comes from.
 * Call it before the check, so that concurrent guesses are counted too. Throws 429 over the limit.
 */
export async function countAttempt(
  database: Queryable,
  kind: AttemptKind,
  subject: string,
): Promise<void> {
  const isExpired = sql`${attempts.expiresAt} < now()`;
  const [row] = await database
    .insert(attempts)
    .values({
      keyHash: hashSecret(`${kind}/${subject}`),
      count: 1,
      expiresAt: new Date(Date.now() + WINDOW_MINUTES * 60_000),
    })
    .onConflictDoUpdate({
      target: attempts.keyHash,
      set: {
        count: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${attempts.count} + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${attempts.expiresAt} END`,
      },
    })
    .returning();
  if (row && row.count > MAX_ATTEMPTS[kind]) {
    throw new ApiError(
      429,
      'rate_limited',
      `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`,
    );
  }
}

export async function clearAttempts(
  database: Queryable,
  kind: AttemptKind,
  subject: string,
): Promise<void> {
  await database.delete(attempts).where(eq(attempts.keyHash, hashSecret(`${kind}/${subject}`)));
}
