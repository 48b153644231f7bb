import { isEqual, mapValues } from 'es-toolkit';
import type { SyncedRecord } from '../model';

/** Identity and bookkeeping fields. Every other field merges independently. */
const UNMERGED_FIELDS = ['id', 'homeId', 'ownerId', 'uploadedAt', 'updatedAt', 'fieldStamps'];

export function listMergedFields<Fields extends object>(fields: Fields): (keyof Fields & string)[] {
  const names = Object.keys(fields) as (keyof Fields & string)[];
  return names.filter((name) => !UNMERGED_FIELDS.includes(name));
}

/** Returns `nowMs` as a timestamp, moved forward if needed to be later than `previousStamp`. */
export function createNextStamp(nowMs: number, previousStamp?: string): string {
  const earliestMs = previousStamp ? Date.parse(previousStamp) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/** Applies `changes` and stamps the fields that differ. Returns null if none differs. */
export function stampEdit<Stored extends SyncedRecord>(
  previous: Stored | undefined,
  changes: Partial<Stored>,
  nowMs: number,
): Partial<Stored> | null {
  const changedFields = listMergedFields(changes).filter(
    (field) => !isEqual(changes[field], previous?.[field]),
  );
  if (changedFields.length === 0) return null;
  const updatedAt = createNextStamp(nowMs, previous?.updatedAt);
  const newStamps = Object.fromEntries(changedFields.map((field) => [field, updatedAt]));
  const fieldStamps = { ...previous?.fieldStamps, ...newStamps };
  return { ...previous, ...changes, updatedAt, fieldStamps };
}

export function getLatestStamp(record: SyncedRecord): string {
  return Object.values(record.fieldStamps).reduce(
    (latest, stamp) => (stamp > latest ? stamp : latest),
    record.updatedAt,
  );
}

/** Replaces every stamp later than `latestStamp` with it. */
export function clampStamps<Stored extends SyncedRecord>(
  record: Stored,
  latestStamp: string,
): Stored {
  const clampStamp = (stamp: string): string => (stamp > latestStamp ? latestStamp : stamp);
  return {
    ...record,
    updatedAt: clampStamp(record.updatedAt),
    fieldStamps: mapValues(record.fieldStamps, clampStamp),
  };
}
