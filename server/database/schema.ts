import type { RecordKind, SyncedRecord } from '@sconce/core/model';
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  real,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

const WITH_TIME_ZONE = { withTimezone: true } as const;
const CASCADE = { onDelete: 'cascade' } as const;

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text().notNull(),
  createdAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    createdAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

/** The sessions of deleted accounts, so that their other phones can learn of the deletion. */
export const deletedAccountSessions = pgTable('deleted_account_sessions', {
  tokenHash: text().primaryKey(),
});

export const homes = pgTable(
  'homes',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    /** Incremented by every write to the home's records. Sync cursors count in it. */
    revision: integer().notNull().default(0),
    isDeleted: boolean().notNull().default(false),
  },
  (table) => [index().on(table.ownerId)],
);

/** The owner has a row here too. */
export const memberships = pgTable(
  'memberships',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    homeId: uuid()
      .notNull()
      .references(() => homes.id, CASCADE),
  },
  (table) => [primaryKey({ columns: [table.userId, table.homeId] }), index().on(table.homeId)],
);

/** Ids and serials can be guessed, so the home is part of every key. */
export const records = pgTable(
  'records',
  {
    homeId: uuid()
      .notNull()
      .references(() => homes.id, CASCADE),
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    revision: integer().notNull(),
    isDeleted: boolean().notNull(),
    body: json().$type<SyncedRecord>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.homeId, table.kind, table.id] })],
);

/** Single-use codes. `userId` is the account that requested the code. */
export const codes = pgTable(
  'codes',
  {
    codeHash: text().primaryKey(),
    purpose: text({ enum: ['reset', 'invite', 'bridge'] }).notNull(),
    expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, CASCADE),
    isUsed: boolean().notNull().default(false),
    homeId: uuid().references(() => homes.id, CASCADE),
  },
  (table) => [index().on(table.userId), index().on(table.homeId)],
);

/** Counts guesses per account. It is in the database so that the limit holds across instances. */
export const attempts = pgTable('attempts', {
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: timestamp(WITH_TIME_ZONE).notNull(),
});

export const bridges = pgTable('bridges', {
  homeId: uuid()
    .primaryKey()
    .references(() => homes.id, CASCADE),
  tokenHash: text().notNull().unique('bridges_token_hash_unique'),
  lastSeenAt: timestamp(WITH_TIME_ZONE),
});

/** One row per device and hour. Each array holds up to twelve 5-minute buckets. */
export const readings = pgTable(
  'readings',
  {
    homeId: uuid()
      .notNull()
      .references(() => homes.id, CASCADE),
    deviceId: text().notNull(),
    firstBucket: integer().notNull(),
    temp: real().array().$type<(number | null)[]>(),
    humidity: real().array().$type<(number | null)[]>(),
    presence: real().array().$type<(number | null)[]>(),
    aq: real().array().$type<(number | null)[]>(),
    ambient: real().array().$type<(number | null)[]>(),
  },
  (table) => [
    primaryKey({ columns: [table.homeId, table.deviceId, table.firstBucket] }),
    index().on(table.firstBucket),
  ],
);
