import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createPool } from '../../server/database/connection';

const ADMIN_URL = process.env.DATABASE_URL || 'postgres://127.0.0.1:5432/postgres';
const DUPLICATE_DATABASE_CODE = '42P04';

export async function runAdminQuery(text: string, values?: unknown[]): Promise<void> {
  const pool = createPool(ADMIN_URL);
  try {
    await pool.query(text, values);
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    if (code === DUPLICATE_DATABASE_CODE) return;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}); start it, or set DATABASE_URL to a role that can create databases.`,
      { cause },
    );
  } finally {
    await pool.end();
  }
}

/** Creates the database if it is missing, beside the one in DATABASE_URL, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  await runAdminQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
  );
  const url = new URL(ADMIN_URL);
  url.pathname = name;
  return url.href;
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `sconce_test_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
