import { ApiError } from '@sconce/core/api';
import { describeHomeLimit, LIMITS, RECORD_KIND_TABLE } from '@sconce/core/model';
import type { RecordKind } from '@sconce/core/model';
import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../database/connection';
import { homes, memberships, records, users } from '../database/schema';

function createLimitError(message: string): ApiError {
  return new ApiError(422, 'limit_reached', message);
}

/** Throws if `userId` cannot own or join another home. Locks the user, to serialise the count. */
export async function assertHomeCapacity(transaction: Queryable, userId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  const homeIds = transaction
    .select({ id: memberships.homeId })
    .from(memberships)
    .where(eq(memberships.userId, userId));
  const homeCount = await transaction.$count(
    homes,
    and(inArray(homes.id, homeIds), eq(homes.isDeleted, false)),
  );
  if (homeCount >= LIMITS.homesPerAccount) {
    throw createLimitError(`An account can have up to ${LIMITS.homesPerAccount} homes.`);
  }
}

/** Throws if `home` cannot take another live record of `kind`. */
export async function assertRecordCapacity(
  transaction: Queryable,
  home: { id: string; ownerId: string },
  kind: RecordKind,
): Promise<void> {
  const isLiveOfKind = and(eq(records.kind, kind), eq(records.isDeleted, false));
  const recordCount = await transaction.$count(
    records,
    and(eq(records.homeId, home.id), isLiveOfKind),
  );
  if (recordCount >= RECORD_KIND_TABLE[kind].limitPerHome)
    throw createLimitError(describeHomeLimit(kind));
  if (kind !== 'devices') return;

  const ownedHomeIds = transaction
    .select({ id: homes.id })
    .from(homes)
    .where(eq(homes.ownerId, home.ownerId));
  const deviceCount = await transaction.$count(
    records,
    and(inArray(records.homeId, ownedHomeIds), isLiveOfKind),
  );
  if (deviceCount >= LIMITS.devicesPerAccount) {
    throw createLimitError(`An account can have up to ${LIMITS.devicesPerAccount} devices.`);
  }
}
