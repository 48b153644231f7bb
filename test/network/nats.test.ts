import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/stack/databases';
import { ApiClient } from '../support/apiClient';
import { spawnServer } from '../support/processes';
import { createBridgedHome } from '../support/stacks';
import { PATH_WITH_SBIN } from './systemPath';

let nats, database, phoneServer, bridgeServer;

beforeAll(async () => {
  nats = spawn('nats-server', ['--addr', '127.0.0.1', '--port', '-1'], {
    env: { PATH: PATH_WITH_SBIN },
  });
  await once(nats, 'spawn');
  let log = '';
  nats.stderr.on('data', (chunk) => (log += chunk));
  const addressPattern = /client connections on (\S+)\n/;
  while (!addressPattern.test(log)) await once(nats.stderr, 'data');

  database = await createTemporaryDatabase();
  const env = { DATABASE_URL: database.url, NATS_URL: `nats://${addressPattern.exec(log)[1]}` };
  [phoneServer, bridgeServer] = await Promise.all([spawnServer(env), spawnServer(env)]);
});

afterAll(async () => {
  await Promise.all([phoneServer?.stop(), bridgeServer?.stop()]);
  nats.kill();
  await database?.drop();
});

function createSplitHome() {
  return createBridgedHome(phoneServer.url, { bridgeServerUrl: bridgeServer.url });
}

test('a phone on one instance controls an outlet whose bridge is on another', async () => {
  const { owner, outlet } = await createSplitHome();
  expect((await owner.sendCommand('S1', 'outletOn', true)).body).toEqual({ result: 'ok' });
  expect(outlet.sockets).toEqual([true, true]);
});

test('the snapshot and device events cross instances', async () => {
  const { owner, homeId, outlet } = await createSplitHome();
  const connection = await owner.watchHome(homeId);
  await expect.poll(() => connection.listMessages('snapshot').at(-1)?.bridge.state).toBe('online');
  outlet.pressButton();
  await expect.poll(() => connection.listMessages('state').at(-1)?.state.outletOn).toBe(true);
});

test('syncChanged crosses instances', async () => {
  const { owner, homeId } = await createSplitHome();
  const connection = await (await owner.signInAgain(bridgeServer.url)).openSocket();
  await owner.putRecord('homes', { id: homeId, name: 'Loft' });
  await expect
    .poll(() => connection.listMessages('syncChanged'))
    .toEqual([{ type: 'syncChanged', homeId }]);
});

test('a sign-out on one instance closes the socket on another', async () => {
  const user = await ApiClient.signUp(phoneServer.url);
  const connection = await new ApiClient(bridgeServer.url, { token: user.token }).openSocket();
  await user.request('POST', '/auth/sign-out');
  await expect.poll(() => connection.closeCode).toBe(4401);
});

test('removing a member on one instance ends its cached access on another', async () => {
  const { owner, homeId } = await createSplitHome();
  const member = await (await owner.addMember(homeId)).signInAgain(bridgeServer.url);
  expect((await member.sendCommand('S1', 'outletOn', true)).status).toBe(200);
  await owner.request('DELETE', `/homes/${homeId}/members/${member.userId}`);
  await expect
    .poll(async () => (await member.sendCommand('S1', 'outletOn', true)).status)
    .toBe(404);
});

test('unlinking on one instance disconnects the bridge on another', async () => {
  const { owner, homeId } = await createSplitHome();
  await owner.request('DELETE', `/homes/${homeId}/bridge`);
  await expect
    .poll(async () => (await owner.sendCommand('S1', 'outletOn', true)).body)
    .toEqual({ result: 'offline', reason: 'no_bridge' });
});
