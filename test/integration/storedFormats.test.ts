import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DEVICES_FORMAT, DEVICES_KEY } from '@sconce/core/bridge';
import { getRecentRange, HistoryStore } from '@sconce/core/readings';
import { DocumentStore } from '@sconce/core/storage';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openFileStorage } from '../../bridge/fileStorage';
import { LINK_FORMAT, LINK_KEY } from '../../bridge/link';
import { CURSOR_FORMAT, CURSOR_KEY } from '../../core/bridge/historyUploader';
import { OUTLET_MEMORY_FORMAT } from '../../core/outlet/memory';
import { createTemporaryDatabase } from '../../dev/stack/databases';
import { startStack } from '../../dev/stack/startStack';
import { createPool } from '../../server/database/connection';
import { readHistory } from '../../server/history/historyQueries';
import { createServices } from '../../src/services';
import { getOpenHome } from '../../src/services/homes';
import phoneFixture from '../fixtures/phone-v1.json';
import { createMemoryStorage } from '../stand-ins/memoryStorage';
import { ApiClient } from '../support/apiClient';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, '../fixtures');
const FIXTURE_DAY = getRecentRange(1, Date.parse('2027-01-08T23:59:00Z'));

async function copyToTemporaryDirectory(sourceDirectory) {
  const directory = await mkdtemp(path.join(tmpdir(), 'sconce-fixture-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(sourceDirectory, directory, { recursive: true });
  return directory;
}

/** Applies only the first `migrationCount` migrations, then the fixture's rows. */
async function restoreDatabase(databaseUrl, fixtureName, migrationCount) {
  const migrationsFolder = await copyToTemporaryDirectory('server/database/migrations');
  const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(
    journalPath,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );
  const pool = createPool(databaseUrl);
  await migrate(drizzle(pool), { migrationsFolder });
  await pool.query(await readFile(path.join(FIXTURE_DIRECTORY, fixtureName), 'utf8'));
  await pool.end();
}

test('a phone’s version 1 data opens whole', async () => {
  const storage = createMemoryStorage(
    new Map(Object.entries(phoneFixture).map(([key, value]) => [key, JSON.stringify(value)])),
  );
  const { stores, documents, history, writer } = await createServices({
    storage,
    secrets: storage,
    outlets: {},
  });
  const contents = getOpenHome(stores);

  expect(contents).toMatchObject({
    home: { name: 'Flat' },
    rooms: [{ name: 'Bedroom' }, { name: 'Hall' }],
    devices: [
      { name: 'Bedside', socket2Name: 'Freezer', socket2KeepOn: true, tempOffset: -1.5 },
      { name: 'Shelf' },
    ],
    groups: [{ memberIds: ['P1', 'A1'] }],
    routineActions: { returning: [{ value: 'rainbow' }, { value: 30 }] },
  });
  expect(Object.keys(writer.getReplica(contents.home.id).unsent)).toEqual([
    `rooms/${contents.rooms[1].id}`,
  ]);
  expect(stores.preferences.getState().appearance).toBe('dark');
  expect(stores.runs.getState().lastRunByHome[contents.home.id].state).toBe('done');
  expect(stores.account.getState()).toMatchObject({
    email: 'owner@example.com',
    session: { userId: contents.accountId },
  });
  expect(stores.phoneBridge.getState().homeId).toBe(contents.home.id);
  expect(stores.live.getState().devices.A1.state.effect).toBe('rainbow');
  expect((await documents.load('outlet/P1', OUTLET_MEMORY_FORMAT)).job.stage).toBe('failed');
  expect((await history.store.readSeries('P1', FIXTURE_DAY)).values.temp).toContain(21.5);
  expect(stores.notices.getState().hasUnreadableData).toBe(false);
});

test('a bridge’s version 1 directory opens whole', async () => {
  const directory = await copyToTemporaryDirectory(path.join(FIXTURE_DIRECTORY, 'bridge-v1'));
  const documents = new DocumentStore(await openFileStorage(directory), vi.fn());
  const { homeId } = await documents.load(LINK_KEY, LINK_FORMAT);

  expect(await documents.load(CURSOR_KEY, CURSOR_FORMAT)).toMatchObject({ homeId });
  expect((await documents.load(DEVICES_KEY, DEVICES_FORMAT)).devices).toContainEqual(
    expect.objectContaining({ id: 'P1', keepOnSockets: [2] }),
  );
  expect((await documents.load('outlet/A1', OUTLET_MEMORY_FORMAT)).light).toMatchObject({
    effect: 'rainbow',
    brightness: 30,
  });
  expect((await new HistoryStore(documents).readSeries('P1', FIXTURE_DAY)).values.temp).toContain(
    21.5,
  );
});

test('a database at migration 0000 opens whole', async () => {
  const database = await createTemporaryDatabase();
  await restoreDatabase(database.url, 'database-0000.sql', 1);
  const stack = await startStack({ databaseUrl: database.url });
  onTestFinished(() => stack.stop().then(database.drop));
  const member = await new ApiClient(stack.serverUrl, {
    email: 'member@example.com',
  }).signInAgain();
  const { data: link } = JSON.parse(
    await readFile(path.join(FIXTURE_DIRECTORY, 'bridge-v1/link.json'), 'utf8'),
  );

  expect(await member.pullRecords()).toMatchObject({
    homes: [{ name: 'Flat' }],
    rooms: [{ name: 'Bedroom' }],
    devices: [{}, {}],
    groups: [{ name: 'Lights' }],
    routines: [{ kind: 'returning' }],
  });
  expect((await member.openSocket('/bridge/socket', link.token)).messages[0].type).toBe('pong');
  expect((await readHistory(stack.database, link.homeId, 'P1', FIXTURE_DAY)).values.temp).toContain(
    21.5,
  );
});
