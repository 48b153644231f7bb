import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import {
  deviceSchema,
  groupSchema,
  homeSchema,
  idSchema,
  RECORD_KINDS,
  roomSchema,
  routineSchema,
} from '../model';
import type { RecordByKind, RecordKind } from '../model';
import { mergeRecords } from './mergeRecords';

type RecordTables = { [Kind in RecordKind]: Record<string, RecordByKind[Kind]> };

/** One home as a phone holds it: its records, deleted ones included, and their sync state. */
export interface HomeReplica {
  homeId: string;
  records: RecordTables;
  /** The account that this copy syncs with, or null if it has never been signed in. */
  accountId: string | null;
  /** The server revision that the last pull reached. 0 means that the server has not listed it. */
  revision: number;
  /** Maps `<kind>/<id>` of each unsent record to the `updatedAt` last seen on the server. */
  unsent: Record<string, string | null>;
}

export const homeReplicaSchema: z.ZodType<HomeReplica> = z.object({
  homeId: idSchema,
  records: z.object({
    homes: z.record(z.string(), homeSchema),
    rooms: z.record(z.string(), roomSchema),
    devices: z.record(z.string(), deviceSchema),
    groups: z.record(z.string(), groupSchema),
    routines: z.record(z.string(), routineSchema),
  }),
  accountId: z.string().nullable(),
  revision: z.int(),
  unsent: z.record(z.string(), z.string().nullable()),
});

export function createReplica(homeId: string, accountId: string | null): HomeReplica {
  const records = { homes: {}, rooms: {}, devices: {}, groups: {}, routines: {} };
  return { homeId, records, accountId, revision: 0, unsent: {} };
}

export function formatRecordKey(kind: RecordKind, id: string): string {
  return `${kind}/${id}`;
}

export function listUnsentIds(replica: HomeReplica, kind: RecordKind): string[] {
  return Object.keys(replica.records[kind]).filter(
    (id) => formatRecordKey(kind, id) in replica.unsent,
  );
}

/** True if the home belongs to another account, which invited this one. */
export function isSharedWithAccount({ records, homeId, accountId }: HomeReplica): boolean {
  return accountId !== null && records.homes[homeId]?.ownerId !== accountId;
}

function putRecord<Kind extends RecordKind>(
  replica: HomeReplica,
  kind: Kind,
  record: RecordByKind[Kind],
): HomeReplica {
  // An upload's reply usually repeats the record. Keeping `records` itself spares the screens a render.
  if (isEqual(record, replica.records[kind][record.id])) return replica;
  const table = { ...replica.records[kind], [record.id]: record };
  return { ...replica, records: { ...replica.records, [kind]: table } };
}

export function putLocalEdit<Kind extends RecordKind>(
  replica: HomeReplica,
  kind: Kind,
  record: RecordByKind[Kind],
): HomeReplica {
  const serverStamp = replica.records[kind][record.id]?.updatedAt ?? null;
  const unsent = { [formatRecordKey(kind, record.id)]: serverStamp, ...replica.unsent };
  return { ...putRecord(replica, kind, record), unsent };
}

/** Takes in the server's version of a record. Unsent edits that are later than it stay unsent. */
export function putServerRecord<Kind extends RecordKind>(
  replica: HomeReplica,
  kind: Kind,
  serverRecord: RecordByKind[Kind],
): HomeReplica {
  const key = formatRecordKey(kind, serverRecord.id);
  const localRecord = replica.records[kind][serverRecord.id];
  if (!localRecord || !(key in replica.unsent)) return putRecord(replica, kind, serverRecord);
  const merged = mergeRecords<RecordByKind[Kind]>(serverRecord, localRecord);
  const unsent: HomeReplica['unsent'] = { ...replica.unsent, [key]: serverRecord.updatedAt };
  if (merged === serverRecord) delete unsent[key];
  return { ...putRecord(replica, kind, merged), unsent };
}

/** Marks every record unsent, for a server that has no copy or an outdated one. */
export function markAllUnsent(replica: HomeReplica): HomeReplica {
  const keys = RECORD_KINDS.flatMap((kind) =>
    Object.keys(replica.records[kind]).map((id) => formatRecordKey(kind, id)),
  );
  return { ...replica, revision: 0, unsent: Object.fromEntries(keys.map((key) => [key, null])) };
}

/** Gives the home to `accountId`, or makes it ownerless if that is null. */
export function assignOwner(replica: HomeReplica, accountId: string | null): HomeReplica {
  const home = replica.records.homes[replica.homeId];
  if (!home) return replica;
  const ownedReplica = putRecord(replica, 'homes', { ...home, ownerId: accountId });
  return markAllUnsent({ ...ownedReplica, accountId });
}
