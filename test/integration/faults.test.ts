import { once } from 'node:events';
import { BUCKETS_PER_DAY, getBucket } from '@sconce/core/readings';
import { range } from 'es-toolkit';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase, runAdminQuery } from '../../dev/stack/databases';
import { reservePort } from '../../dev/stack/ports';
import { startStack } from '../../dev/stack/startStack';
import { ApiClient } from '../support/apiClient';
import { startHeadlessPhone } from '../support/headlessPhone';
import { spawnServer } from '../support/processes';
import { createBridgedHome, provideStack, waitForPong } from '../support/stacks';
import { startTcpProxy } from '../support/tcpProxy';

const stack = provideStack();

async function startRestartableServer() {
  const database = await createTemporaryDatabase();
  const environment = { DATABASE_URL: database.url, PORT: await reservePort() };
  let server = await spawnServer(environment);
  onTestFinished(async () => {
    await server.stop();
    await database.drop();
  });
  const restart = async () => (server = await spawnServer(environment));
  return { ...server, restart };
}

/** An update check is a read, so waiting on it adds no write to the outlet's log. */
async function waitForRelay(owner) {
  await expect
    .poll(async () => (await owner.sendCommand('S1', 'checkFirmware', true)).body, {
      timeout: 25_000,
      interval: 100,
    })
    .toEqual({ result: 'ok' });
}

test('a command held up on a stalled bridge connection never runs after it was reported offline', async () => {
  const proxy = await startTcpProxy(stack.serverUrl);
  const { owner, outlet } = await createBridgedHome(stack.serverUrl, {
    bridgeServerUrl: proxy.url,
  });
  proxy.stall();
  expect((await owner.sendCommand('S1', 'outletOn', true)).body.result).toBe('offline');
  proxy.restore();
  await waitForRelay(owner);
  expect(outlet.writes).toEqual([]);
});

test('a server killed mid-sync loses no record', async () => {
  const server = await startRestartableServer();
  const user = await ApiClient.signUp(server.url);
  const phone = await startHeadlessPhone({ serverUrl: server.url });
  const homeId = phone.editor.createHome('Flat');
  for (const index of range(150)) phone.addDevice(homeId, { id: `S${index}` });

  const firstSync = phone.signIn(user);
  await server.waitForOutput(/(sync\/devices[^]*?){10}/);
  await server.stop();
  await firstSync;
  expect(Object.keys(phone.writer.getReplica(homeId).unsent)).not.toEqual([]);

  await server.restart();
  await expect
    .poll(async () => (await user.pullRecords()).devices.length, { timeout: 30_000, interval: 200 })
    .toBe(150);
});

test('a server killed mid-command does not run the command again', async () => {
  const server = await startRestartableServer();
  const { owner, outlet } = await createBridgedHome(server.url);
  outlet.once('write', () => server.stop());
  await Promise.allSettled([owner.sendCommand('S1', 'socket1On', true), server.exit]);
  await server.restart();
  await waitForRelay(owner);
  expect(outlet.writes).toEqual([{ callbackName: 10, callbackArgs: [1, 1] }]);
});

test('cut database connections lose no edit', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const phone = await startHeadlessPhone({ serverUrl: stack.serverUrl });
  await phone.signIn(user);
  const homeId = phone.editor.createHome('Flat');
  for (const index of range(60)) phone.editor.createRoom(homeId, `Room ${index}`);
  for (let count = 0; count < 3; count++) {
    await runAdminQuery(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [stack.databaseName],
    );
  }
  await expect
    .poll(async () => (await user.pullRecords()).rooms?.length, { timeout: 30_000, interval: 200 })
    .toBe(60);
});

test('database connections that are cut as a transaction begins do not exhaust the pool', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const homeId = await user.createHome();
  const renameHome = async (name) => (await user.putRecord('homes', { id: homeId, name })).status;
  // This caches the user's grants, so that each later request starts with its transaction.
  await user.pullRecords();

  const pool = stack.database.$client;
  const cutConnection = (client) => client.end();
  pool.on('acquire', cutConnection);
  for (let count = 0; count < pool.options.max; count++) expect(await renameHome('Loft')).toBe(500);
  pool.off('acquire', cutConnection);
  expect(await renameHome('Loft')).toBe(200);
});

test('readings recorded while the bridge was cut off for days arrive afterwards', async () => {
  const proxy = await startTcpProxy(stack.serverUrl);
  const { owner, homeId, bridge } = await createBridgedHome(stack.serverUrl, {
    bridgeServerUrl: proxy.url,
    spec: { sensors: { lux: 1 } },
  });
  const getHistory = async () =>
    (await owner.request('GET', `/homes/${homeId}/devices/S1/history?days=7`)).body.values;
  proxy.cut();
  const temperatures = range(3 * BUCKETS_PER_DAY).map((index) => 15 + (index % 20) / 2);
  await bridge.history.addSeries('S1', {
    firstBucket: getBucket(Date.now()),
    values: { temp: temperatures },
  });
  vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true, now: Date.now() + 3 * 86_400_000 });
  onTestFinished(() => vi.useRealTimers());
  expect((await getHistory()).temp).toBeUndefined();

  proxy.restore();
  await expect
    .poll(async () => (await getHistory()).temp?.filter((value) => value !== null))
    .toEqual(temperatures);
});

test('after every bridge reconnects at once, each command reaches only its own home’s outlet', async () => {
  const proxy = await startTcpProxy(stack.serverUrl);
  const homes = await Promise.all(
    range(25).map(() => createBridgedHome(stack.serverUrl, { bridgeServerUrl: proxy.url })),
  );
  proxy.cut();
  proxy.restore();
  await Promise.all(homes.map(({ owner }) => waitForRelay(owner)));
  await Promise.all(
    homes.map(({ owner }, index) => owner.sendCommand('S1', 'brightness', index + 1)),
  );
  expect(homes.map(({ outlet }) => outlet.writes)).toEqual(
    range(25).map((index) => [{ callbackName: 14, callbackArgs: [1, index + 1] }]),
  );
});

test('a phone that stops reading its socket is dropped, and another phone misses nothing', async () => {
  const owner = await ApiClient.signUp(stack.serverUrl);
  const homeId = await owner.createHome(['S1']);
  const [stalledPhone, healthyPhone] = [
    await owner.watchHome(homeId),
    await owner.watchHome(homeId),
  ];
  const bridgeConnection = await owner.openSocket(
    '/bridge/socket',
    await owner.createBridgeToken(homeId),
  );
  await expect.poll(() => bridgeConnection.listMessages('getSnapshot')).toHaveLength(2);
  for (const { requestId } of bridgeConnection.listMessages('getSnapshot'))
    bridgeConnection.send({ type: 'snapshot', requestId, events: [] });
  stalledPhone.socket.pause();

  // About 20 MB in all, which is more than the server's limit and the kernel's buffers together.
  const reading = {
    deviceId: 'S'.repeat(64),
    kind: 'temp',
    value: 20,
    unit: '°C',
    at: new Date().toISOString(),
  };
  const message = {
    type: 'event',
    event: { type: 'reading', deviceId: 'S1', readings: Array(5).fill(reading) },
  };
  for (let count = 1; count <= 25_000; count++) {
    bridgeConnection.send(message);
    if (count % 500 === 0)
      await expect.poll(() => healthyPhone.listMessages('reading').length).toBe(count);
  }
  stalledPhone.socket.resume();
  await once(stalledPhone.socket, 'close');
  expect(stalledPhone.listMessages('reading').length).toBeLessThan(25_000);
  await waitForPong(healthyPhone);
});

test('a shutdown while a phone waits for a snapshot logs no error', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const write = vi.fn();
  const logger = pino({ level: 'error' }, { write });
  const { serverUrl, stop } = await startStack({ databaseUrl: database.url, logger });
  const owner = await ApiClient.signUp(serverUrl);
  const homeId = await owner.createHome();
  const bridge = await owner.openSocket('/bridge/socket', await owner.createBridgeToken(homeId));
  const phone = await owner.watchHome(homeId);
  await expect.poll(() => bridge.listMessages('getSnapshot')).not.toEqual([]);

  await stop();
  await expect.poll(() => [phone.closeCode, bridge.closeCode]).not.toContain(undefined);
  expect(write).not.toHaveBeenCalled();
});
