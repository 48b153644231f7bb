import { formatCursor, parseCursor } from '@sconce/core/api';
import type { PullReply } from '@sconce/core/api';
import { createEmptyRecordLists } from '@sconce/core/model';
import type { SyncedRecord } from '@sconce/core/model';
import { and, eq, gt, or } from 'drizzle-orm';
import type { Database } from '../database/connection';
import { homes, memberships, records } from '../database/schema';

export async function readChanges(
  database: Database,
  userId: string,
  cursor: string,
): Promise<PullReply> {
  // Revisions are read before records, so a concurrent write is sent twice instead of missed.
  const homeRows = await database
    .select({ id: homes.id, revision: homes.revision })
    .from(memberships)
    .innerJoin(homes, eq(homes.id, memberships.homeId))
    .where(eq(memberships.userId, userId));

  const seenRevisions = parseCursor(cursor);
  const conditions = homeRows.map(({ id, revision }) => {
    const seenRevision = seenRevisions.get(id) ?? 0;
    // A cursor is ahead of the home only after the database was restored from a backup.
    const sinceRevision = seenRevision > revision ? 0 : seenRevision;
    return and(
      eq(records.homeId, id),
      or(eq(records.kind, 'homes'), gt(records.revision, sinceRevision)),
    );
  });
  const rows =
    conditions.length > 0
      ? await database
          .select()
          .from(records)
          .where(or(...conditions))
      : [];

  const lists = createEmptyRecordLists();
  for (const { kind, body } of rows) (lists[kind] as SyncedRecord[]).push(body);
  return {
    ...lists,
    cursor: formatCursor(new Map(homeRows.map(({ id, revision }) => [id, revision]))),
    serverTime: new Date().toISOString(),
  };
}
