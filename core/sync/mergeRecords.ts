import { isEqual } from 'es-toolkit';
import { ApiError } from '../api';
import type { SyncedRecord } from '../model';
import { createNextStamp, getLatestStamp, listMergedFields } from './stamps';

/** Ordinary clock drift that the server accepts. */
const MAX_CLOCK_LEAD_MS = 5000;

/** A future stamp would win over every correctly stamped edit until that time. */
export function assertNoFutureStamp(record: SyncedRecord, nowMs: number): void {
  if (Date.parse(getLatestStamp(record)) <= nowMs + MAX_CLOCK_LEAD_MS) return;
  const serverTime = new Date(nowMs).toISOString();
  const message = `updatedAt: later than the server's time, ${serverTime}.`;
  throw new ApiError(400, 'future_timestamp', message, serverTime);
}

/**
 * Resolves two versions of a record: for each field, the last write wins. A version without field
 * stamps is compared as a whole, by `updatedAt`. Returns `stored` itself if `incoming` adds nothing.
 */
export function mergeRecords<Stored extends SyncedRecord>(
  stored: Stored,
  incoming: Stored,
): Stored {
  const hasFieldStamps = Object.keys(incoming.fieldStamps).length > 0;
  const isIncomingLater = incoming.updatedAt > stored.updatedAt;
  const merged: Stored = { ...stored, fieldStamps: { ...stored.fieldStamps } };

  for (const field of listMergedFields(incoming)) {
    const storedStamp = stored.fieldStamps[field] ?? '';
    const incomingStamp = hasFieldStamps ? (incoming.fieldStamps[field] ?? '') : storedStamp;
    const isUnstampedEdit =
      incomingStamp === storedStamp && isIncomingLater && !isEqual(incoming[field], stored[field]);
    if (incomingStamp > storedStamp || isUnstampedEdit) {
      merged[field] = incoming[field];
      merged.fieldStamps[field] = isUnstampedEdit ? incoming.updatedAt : incomingStamp;
    }
  }

  if (!isIncomingLater && isEqual(merged, stored)) return stored;
  return {
    ...merged,
    updatedAt: createNextStamp(Date.parse(incoming.updatedAt), stored.updatedAt),
  };
}
