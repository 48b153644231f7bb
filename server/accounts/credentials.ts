import { hash, verify } from '@node-rs/argon2';
import type { Session } from '@sconce/core/api';
import { eq } from 'drizzle-orm';
import { once } from 'es-toolkit';
import { clearAttempts, countAttempt } from '../access/attempts';
import { createToken, hashSecret } from '../access/secrets';
import type { Queryable } from '../database/connection';
import { sessions, users } from '../database/schema';

export type User = typeof users.$inferSelect;

/** Uses the library's default, argon2id. Normalises because keyboards compose accents differently. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

// Verified in place of a missing account's hash, so that timing does not reveal which emails exist.
const getDecoyHash = once(() => hashPassword(createToken()));

export async function findUserByEmail(
  database: Queryable,
  email: string,
): Promise<User | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

/** Returns undefined for a wrong email or password. Guesses are limited per email. */
export async function verifyCredentials(
  database: Queryable,
  email: string,
  password: string,
): Promise<User | undefined> {
  await countAttempt(database, 'password', email);
  const user = await findUserByEmail(database, email);
  const passwordHash = user?.passwordHash ?? (await getDecoyHash());
  if (!(await verify(passwordHash, password.normalize('NFKC')))) return undefined;
  await clearAttempts(database, 'password', email);
  return user;
}

export async function createSession(database: Queryable, userId: string): Promise<Session> {
  const token = createToken();
  await database.insert(sessions).values({ tokenHash: hashSecret(token), userId });
  return { token, userId };
}
