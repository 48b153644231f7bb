import { randomInt } from 'node:crypto';
import { ApiError, CODE_ALPHABET, CODE_LENGTH } from '@sconce/core/api';
import type { IssuedCode } from '@sconce/core/api';
import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { codes } from '../database/schema';
import { hashSecret } from './secrets';

type CodeRow = typeof codes.$inferSelect;

export const CODE_LIFETIME_MINUTES: Record<CodeRow['purpose'], number> = {
  reset: 15,
  bridge: 15,
  invite: 48 * 60,
};

export function createWrongCodeError(): ApiError {
  return new ApiError(400, 'wrong_code', 'That code isn’t right. Check it and try again.');
}

export async function issueCode(
  database: Queryable,
  grant: Pick<CodeRow, 'purpose' | 'userId' | 'homeId'>,
): Promise<IssuedCode> {
  const code = Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
  const expiresAt = new Date(Date.now() + CODE_LIFETIME_MINUTES[grant.purpose] * 60_000);
  await database.insert(codes).values({ ...grant, codeHash: hashSecret(code), expiresAt });
  const middle = CODE_LENGTH / 2;
  return {
    code: `${code.slice(0, middle)}-${code.slice(middle)}`,
    expiresAt: expiresAt.toISOString(),
  };
}

/** Marks the code used. Call it in a transaction, so that a later failure leaves the code valid. */
export async function redeemCode(
  transaction: Queryable,
  purpose: CodeRow['purpose'],
  code: string,
): Promise<CodeRow> {
  const isThisCode = and(eq(codes.codeHash, hashSecret(code)), eq(codes.purpose, purpose));
  const [row] = await transaction.select().from(codes).where(isThisCode).for('update');
  if (!row) throw createWrongCodeError();
  if (row.isUsed)
    throw new ApiError(410, 'used_code', 'That code has already been used. Get a new one.');
  if (row.expiresAt < new Date())
    throw new ApiError(410, 'expired_code', 'That code has expired. Get a new one.');
  await transaction.update(codes).set({ isUsed: true }).where(isThisCode);
  return row;
}

/** Redeems an invite or bridge code and returns the id of its home. */
export async function redeemHomeCode(
  transaction: Queryable,
  purpose: 'invite' | 'bridge',
  code: string,
): Promise<string> {
  const { homeId } = await redeemCode(transaction, purpose, code);
  if (!homeId) throw createWrongCodeError();
  return homeId;
}
