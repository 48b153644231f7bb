import { userInfo } from 'node:os';
import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgDatabase, NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** Transactions go through `runTransaction`. */
export type Database = Omit<NodePgDatabase, 'transaction'> & { $client: pg.Pool };

/** The database or a transaction on it. */
export type Queryable = Omit<PgDatabase<NodePgQueryResultHKT>, 'transaction'>;

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url).href);
const MIGRATION_LOCK_ID = 7200;
const CONNECTION_TIMEOUT_MS = 5000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export function createPool(databaseUrl: string): pg.Pool {
  // pg takes its default user from $USER, which service managers and containers may leave unset.
  pg.defaults.user ??= userInfo().username;
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A cut connection fails its query and is replaced. Without listeners it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/** Connects and applies pending migrations. Instances that start together take turns. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const pool = createPool(databaseUrl);
  const client = await pool.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${cause.message || cause.code}.`,
      { cause },
    );
  });
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
  return drizzle(pool, DRIZZLE_OPTIONS);
}

/** Checks the connection out itself, because drizzle never releases one on which BEGIN failed. */
export async function runTransaction<Result>(
  database: Database,
  runQueries: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, DRIZZLE_OPTIONS).transaction(runQueries);
  } finally {
    client.release();
  }
}
