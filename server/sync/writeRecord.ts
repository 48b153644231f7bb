import { createNotFoundError } from '@sconce/core/api';
import { getHomeId } from '@sconce/core/model';
import type { RecordKind, SyncedRecord } from '@sconce/core/model';
import { mergeRecords } from '@sconce/core/sync';
import { and, eq, ne } from 'drizzle-orm';
import { createOwnerOnlyError } from '../access/accessControl';
import type { Queryable } from '../database/connection';
import { bridges, codes, homes, memberships, readings, records } from '../database/schema';
import { assertHomeCapacity, assertRecordCapacity } from './limits';

type HomeRow = typeof homes.$inferSelect;

export interface WriteOutcome {
  winner: SyncedRecord;
  /** `existence` means that the record was created, deleted or restored. */
  change: 'none' | 'content' | 'existence';
}

/** The row lock serialises a home's writes, so that its revisions commit in order. */
async function lockHome(
  transaction: Queryable,
  userId: string,
  homeId: string,
): Promise<HomeRow | undefined> {
  const [row] = await transaction
    .select()
    .from(homes)
    .innerJoin(memberships, eq(memberships.homeId, homes.id))
    .where(and(eq(homes.id, homeId), eq(memberships.userId, userId)))
    .for('no key update', { of: homes });
  return row?.homes;
}

/** Returns undefined if another account has the id. */
async function createHome(
  transaction: Queryable,
  userId: string,
  homeId: string,
): Promise<HomeRow | undefined> {
  const [home] = await transaction
    .insert(homes)
    .values({ id: homeId, ownerId: userId })
    .onConflictDoNothing()
    .returning();
  if (home) await transaction.insert(memberships).values({ userId, homeId });
  return home ?? lockHome(transaction, userId, homeId);
}

/** Leaves only the home's own deletion mark, which tells the members' phones to drop the rest. */
async function deleteHomeContents(transaction: Queryable, homeId: string): Promise<void> {
  await transaction
    .delete(records)
    .where(and(eq(records.homeId, homeId), ne(records.kind, 'homes')));
  for (const table of [readings, bridges, codes])
    await transaction.delete(table).where(eq(table.homeId, homeId));
}

export async function writeRecord(
  transaction: Queryable,
  userId: string,
  kind: RecordKind,
  incoming: SyncedRecord,
): Promise<WriteOutcome> {
  const homeId = getHomeId(incoming);
  const isHome = kind === 'homes';
  let home = await lockHome(transaction, userId, homeId);
  if (!home && isHome) {
    if (!incoming.deletedAt) await assertHomeCapacity(transaction, userId);
    home = await createHome(transaction, userId, homeId);
  }
  if (!home || (home.isDeleted && !isHome)) throw createNotFoundError();

  const [stored] = await transaction
    .select()
    .from(records)
    .where(and(eq(records.homeId, homeId), eq(records.kind, kind), eq(records.id, incoming.id)));
  // A merge never changes these fields, so they are set once.
  const serverFields = isHome && { ownerId: home.ownerId, uploadedAt: new Date().toISOString() };
  const winner = stored ? mergeRecords(stored.body, incoming) : { ...incoming, ...serverFields };
  if (winner === stored?.body) return { winner, change: 'none' };

  const isDeleted = winner.deletedAt !== null;
  const hasExistenceChanged = isDeleted !== (stored?.isDeleted ?? true);
  if (hasExistenceChanged && isHome) {
    if (home.ownerId !== userId) throw createOwnerOnlyError();
    if (isDeleted) await deleteHomeContents(transaction, homeId);
    else if (stored) await assertHomeCapacity(transaction, userId);
  } else if (hasExistenceChanged && !isDeleted) {
    await assertRecordCapacity(transaction, home, kind);
  }

  const version = { revision: home.revision + 1, isDeleted, body: winner };
  await transaction
    .insert(records)
    .values({ homeId, kind, id: winner.id, ...version })
    .onConflictDoUpdate({ target: [records.homeId, records.kind, records.id], set: version });
  await transaction
    .update(homes)
    .set({ revision: version.revision, isDeleted: isHome && isDeleted })
    .where(eq(homes.id, homeId));
  return { winner, change: hasExistenceChanged ? 'existence' : 'content' };
}
