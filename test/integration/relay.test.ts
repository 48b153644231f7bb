import { getBucket } from '@sconce/core/readings';
import { describe, expect, test } from 'vitest';
import { deleteExpiredRows } from '../../server/database/expiry';
import { readings } from '../../server/database/schema';
import { ApiClient } from '../support/apiClient';
import { startHeadlessPhone } from '../support/headlessPhone';
import { startFleet } from '../support/hubs';
import { createBridgedHome, provideStack } from '../support/stacks';
import { startTcpProxy } from '../support/tcpProxy';

const stack = provideStack();

test('a command reaches the outlet through the bridge', async () => {
  const { owner, outlet } = await createBridgedHome(stack.serverUrl);
  expect((await owner.sendCommand('S1', 'brightness', 12)).body).toEqual({ result: 'ok' });
  expect(outlet.faceplate.nightlight).toEqual({ on: true, brightness: 12 });
});

test.each([
  ['factoryReset', true, 'property'],
  ['brightness', 101, 'value'],
  ['outletOn', 'toggle', 'value'],
  ['adaptive', { enabled: true, min: 60, max: 40 }, 'value.max'],
])(
  '%s with value %j is refused, naming %s, and reaches no outlet',
  async (property, value, field) => {
    const { owner, outlet } = await createBridgedHome(stack.serverUrl);
    expect(await owner.sendCommand('S1', property, value)).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(`${field}: `) },
    });
    expect(outlet.writes).toEqual([]);
  },
);

test('a request that arrives after its deadline reaches no outlet', async () => {
  const { owner, outlet } = await createBridgedHome(stack.serverUrl);
  expect(
    (await owner.sendCommand('S1', 'outletOn', true, { deadline: Date.now() - 1 })).body.result,
  ).toBe('failed');
  expect(outlet.writes).toEqual([]);
});

test('a serial in two homes needs a homeId', async () => {
  const { owner, homeId } = await createBridgedHome(stack.serverUrl);
  await owner.createHome(['S1']);
  expect((await owner.sendCommand('S1', 'outletOn', true)).status).toBe(409);
  expect((await owner.sendCommand('S1', 'outletOn', true, { homeId })).body.result).toBe('ok');
});

test('a command takes no database connection once its session and home are known', async () => {
  const { owner } = await createBridgedHome(stack.serverUrl);
  await owner.sendCommand('S1', 'outletOn', true);
  const pool = stack.database.$client;
  const clients = await Promise.all(Array.from({ length: pool.options.max }, () => pool.connect()));
  const reply = await owner.sendCommand('S1', 'outletOn', false);
  clients.forEach((client) => client.release());
  expect(reply.body).toEqual({ result: 'ok' });
});

test('Keep on holds on the relay from the moment it is saved', async () => {
  const { owner, homeId, outlet } = await createBridgedHome(stack.serverUrl);
  await owner.sendCommand('S1', 'outletOn', true);
  await owner.putRecord('devices', {
    id: 'S1',
    homeId,
    name: 'S1',
    model: 'P',
    socket1KeepOn: true,
  });
  expect((await owner.sendCommand('S1', 'outletOn', false)).body).toEqual({
    result: 'ok',
    reason: 'kept_on',
  });
  expect(outlet.sockets).toEqual([true, false]);
});

test('a watcher gets a snapshot first, and then each kind of event', async () => {
  const { owner, homeId } = await createBridgedHome(stack.serverUrl, {
    spec: { availableFirmware: { mcu: '1.3.0' }, updateStepMs: 10 },
  });
  const connection = await owner.watchHome(homeId);
  await expect
    .poll(() => connection.messages[1])
    .toMatchObject({
      type: 'snapshot',
      bridge: { state: 'online' },
      events: [{ type: 'state' }, { status: 'online' }, { type: 'reading' }],
    });
  await owner.sendCommand('S1', 'installFirmware', 'mcu');
  await expect
    .poll(() => connection.messages.map(({ type }) => type))
    .toEqual(expect.arrayContaining(['status', 'state', 'reading', 'firmwareJob']));
});

test('a bridge is asked to stream only while a phone watches', async () => {
  const owner = await ApiClient.signUp(stack.serverUrl);
  const homeId = await owner.createHome();
  const bridgeConnection = await owner.openSocket(
    '/bridge/socket',
    await owner.createBridgeToken(homeId),
  );
  const listFlags = () =>
    bridgeConnection.listMessages('watched').map(({ isWatched }) => isWatched);
  const phoneConnection = await owner.watchHome(homeId);
  await expect.poll(listFlags).toEqual([true]);
  phoneConnection.socket.close();
  await expect.poll(listFlags).toEqual([true, false]);
});

test('a lost bridge is reported with the time of last contact', async () => {
  const { owner, homeId, bridge } = await createBridgedHome(stack.serverUrl);
  const connection = await owner.watchHome(homeId);
  await bridge.stop();
  await expect
    .poll(() => connection.listMessages('snapshot').at(-1)?.bridge)
    .toEqual({ state: 'offline', lastSeen: expect.any(String) });
});

test('linking another bridge revokes the first', async () => {
  const owner = await ApiClient.signUp(stack.serverUrl);
  const homeId = await owner.createHome();
  const firstConnection = await owner.openSocket(
    '/bridge/socket',
    await owner.createBridgeToken(homeId),
  );
  await owner.createBridgeToken(homeId);
  await expect.poll(() => firstConnection.closeCode).toBe(4401);
});

test('readings older than 35 days are deleted', async () => {
  const homeId = await (await ApiClient.signUp(stack.serverUrl)).createHome();
  const rows = [34, 36].map((ageDays) => ({
    homeId,
    deviceId: `aged-${ageDays}`,
    firstBucket: getBucket(Date.now() - ageDays * 86_400_000),
    temp: [20],
  }));
  await stack.database.insert(readings).values(rows);
  await deleteExpiredRows(stack.database);
  expect(
    (
      await stack.database.$client.query('SELECT device_id FROM readings WHERE home_id = $1', [
        homeId,
      ])
    ).rows,
  ).toEqual([{ device_id: 'aged-34' }]);
});

describe('a phone that is the bridge', () => {
  async function startBridgePhone(serverUrl = stack.serverUrl) {
    const {
      outlets: [outlet],
    } = await startFleet([{ serial: 'S1', model: 'P' }]);
    const owner = await ApiClient.signUp(stack.serverUrl);
    const phone = await startHeadlessPhone({ serverUrl });
    const homeId = phone.editor.createHome('Flat');
    await phone.signIn(owner);
    await phone.phoneBridge.linkHome(homeId);
    const addOutlet = () => phone.addDevice(homeId, { id: 'S1', lanHost: outlet.lanHost });
    return { phone, owner, homeId, outlet, addOutlet };
  }

  test('reports an unplugged outlet as offline without relaying to itself', async () => {
    const { phone, outlet, addOutlet } = await startBridgePhone();
    await outlet.setConditions({ power: 'unplugged' });
    addOutlet();
    await expect.poll(() => phone.storage.getItem('bridge-devices')).toContain('S1');
    expect(
      (await phone.control.sendCommand('S1', { property: 'outletOn', value: true })).result,
    ).toBe('offline');
  });

  test('tells watchers of an outlet that it linked during setup', async () => {
    const { phone, owner, homeId, outlet, addOutlet } = await startBridgePhone();
    const connection = await owner.watchHome(homeId);
    await expect
      .poll(() => connection.listMessages('snapshot').at(-1)?.bridge.state)
      .toBe('online');
    phone.hub.setDevices('setup', [{ id: 'S1', lanHost: outlet.lanHost, keepOnSockets: [] }]);
    await expect.poll(() => phone.stores.live.getState().devices.S1?.localStatus).toBe('online');
    addOutlet();
    await expect
      .poll(() => connection.listMessages('status'))
      .toMatchObject([{ status: 'online' }]);
  });

  test('links the bridged home’s outlets after a restart without the server', async () => {
    const proxy = await startTcpProxy(stack.serverUrl);
    const { phone, addOutlet } = await startBridgePhone(proxy.url);
    addOutlet();
    await expect.poll(() => phone.storage.getItem('bridge-devices')).toContain('S1');
    phone.editor.createHome('Another open home');
    proxy.cut();
    const { stores } = await phone.restart();
    await expect.poll(() => stores.readings.getState().S1?.temp.value).toBe(21.5);
  });
});
