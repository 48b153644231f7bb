import { HISTORY_RETENTION_DAYS } from '@sconce/core/api';
import { BUCKETS_PER_HOUR, getRecentRange } from '@sconce/core/readings';
import { lt } from 'drizzle-orm';
import type { Database } from './connection';
import { attempts, codes, readings } from './schema';

/** An expired code is kept this long, so that it is reported as expired instead of wrong. */
const EXPIRED_CODE_RETENTION_MS = 30 * 24 * 3_600_000;

export async function deleteExpiredRows(database: Database): Promise<void> {
  const nowMs = Date.now();
  const { firstBucket } = getRecentRange(HISTORY_RETENTION_DAYS, nowMs);
  await database.delete(readings).where(lt(readings.firstBucket, firstBucket - BUCKETS_PER_HOUR));
  await database.delete(attempts).where(lt(attempts.expiresAt, new Date(nowMs)));
  await database
    .delete(codes)
    .where(lt(codes.expiresAt, new Date(nowMs - EXPIRED_CODE_RETENTION_MS)));
}
