import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { ApiClient } from '../support/apiClient';
import { createBridgedHome, provideStack, waitForPong } from '../support/stacks';

const stack = provideStack();

function listMemberCalls(homeId) {
  const record = { id: randomUUID(), homeId, name: 'Changed', updatedAt: new Date().toISOString() };
  return [
    ['PUT', '/sync/homes', { ...record, id: homeId }],
    ['PUT', '/sync/rooms', record],
    ['PUT', '/sync/devices', { ...record, id: 'S1', model: 'P' }],
    ['PUT', '/sync/groups', { ...record, type: 'light', memberIds: ['S1'] }],
    ['PUT', '/sync/routines', { ...record, kind: 'leaving', actions: [] }],
    ['POST', '/relay/devices/S1/command', { property: 'outletOn', value: true }],
    ['POST', '/relay/devices/S1/command', { property: 'outletOn', value: true, homeId }],
    ['GET', `/homes/${homeId}/members`],
    ['GET', `/homes/${homeId}/bridge`],
    ['GET', `/homes/${homeId}/devices/S1/history`],
  ];
}

function listOwnerCalls(homeId, owner) {
  const now = new Date(Date.now() + 1000).toISOString();
  return [
    ['POST', `/homes/${homeId}/invites`],
    ['DELETE', `/homes/${homeId}/members/${owner.userId}`],
    ['POST', `/homes/${homeId}/bridge/codes`],
    ['DELETE', `/homes/${homeId}/bridge`],
    ['PUT', '/sync/homes', { id: homeId, name: 'Flat', updatedAt: now, deletedAt: now }],
  ];
}

async function expectStatus(client, calls, expectedStatus) {
  for (const call of calls)
    expect((await client.request(...call)).status, `${call[0]} ${call[1]}`).toBe(expectedStatus);
}

const OUTSIDER_FACTORIES = {
  'another account': () => ApiClient.signUp(stack.serverUrl),
  async 'a removed member'(owner, homeId) {
    const member = await owner.addMember(homeId);
    // Fills the server's caches before the removal.
    await member.sendCommand('S1', 'checkFirmware', true);
    await owner.request('DELETE', `/homes/${homeId}/members/${member.userId}`);
    return member;
  },
};

describe.each(Object.entries(OUTSIDER_FACTORIES))('%s', (_name, createOutsider) => {
  test('gets 404 on every route of the home and changes nothing', async () => {
    const { owner, homeId, outlet } = await createBridgedHome(stack.serverUrl);
    const outsider = await createOutsider(owner, homeId);
    const recordsBefore = omit(await owner.pullRecords(), ['serverTime']);
    await expectStatus(
      outsider,
      [...listMemberCalls(homeId), ...listOwnerCalls(homeId, owner)],
      404,
    );
    expect(await owner.pullRecords()).toMatchObject(recordsBefore);
    expect(outlet.writes).toEqual([]);
  });

  test('pulls nothing, even with the home in its cursor', async () => {
    const { owner, homeId } = await createBridgedHome(stack.serverUrl);
    const outsider = await createOutsider(owner, homeId);
    expect(await outsider.pullRecords(`${homeId}:0`)).toMatchObject({ homes: [], devices: [] });
  });

  test('hears nothing on its socket', async () => {
    const { owner, homeId } = await createBridgedHome(stack.serverUrl);
    const connection = await (await createOutsider(owner, homeId)).watchHome(homeId);
    const ownerConnection = await owner.watchHome(homeId);
    await expect.poll(() => ownerConnection.listMessages('snapshot')).toHaveLength(1);
    await owner.sendCommand('S1', 'outletOn', true);
    await owner.putRecord('homes', { id: homeId, name: 'Renamed' });
    await expect.poll(() => ownerConnection.listMessages('state')).not.toEqual([]);
    await waitForPong(connection);
    expect(connection.messages.filter(({ type }) => type !== 'pong')).toEqual([
      { type: 'snapshot', homeId, bridge: { state: 'unlinked', lastSeen: null }, events: [] },
    ]);
  });

  test('cannot reach the outlet by adding its serial to a home of its own', async () => {
    const { owner, homeId, outlet } = await createBridgedHome(stack.serverUrl);
    const outsider = await createOutsider(owner, homeId);
    await outsider.createHome(['S1']);
    expect((await outsider.sendCommand('S1', 'outletOn', true)).body).toEqual({
      result: 'offline',
      reason: 'no_bridge',
    });
    expect(outlet.writes).toEqual([]);
  });
});

describe('a member', () => {
  test('controls and edits', async () => {
    const { owner, homeId, outlet } = await createBridgedHome(stack.serverUrl);
    await expectStatus(await owner.addMember(homeId), listMemberCalls(homeId), 200);
    expect(outlet.sockets).toEqual([true, true]);
  });

  test('cannot invite, remove others, manage the bridge or delete the home', async () => {
    const { owner, homeId } = await createBridgedHome(stack.serverUrl);
    await expectStatus(await owner.addMember(homeId), listOwnerCalls(homeId, owner), 403);
  });

  test('cannot make itself the owner', async () => {
    const { owner, homeId } = await createBridgedHome(stack.serverUrl);
    const member = await owner.addMember(homeId);
    const { body } = await member.putRecord('homes', {
      id: homeId,
      name: 'Mine',
      ownerId: member.userId,
    });
    expect(body.ownerId).toBe(owner.userId);
  });

  test('stops hearing events on an open socket when it is removed', async () => {
    const { owner, homeId } = await createBridgedHome(stack.serverUrl);
    const member = await owner.addMember(homeId);
    const connection = await member.watchHome(homeId);
    await owner.watchHome(homeId);
    await expect.poll(() => connection.listMessages('snapshot')).toHaveLength(1);
    await owner.request('DELETE', `/homes/${homeId}/members/${member.userId}`);
    await owner.sendCommand('S1', 'outletOn', true);
    await waitForPong(connection);
    expect(connection.listMessages('state')).toEqual([]);
  });
});

test('another home’s bridge can neither take commands nor report for a known serial', async () => {
  const { owner, homeId } = await createBridgedHome(stack.serverUrl, { spec: { sensors: {} } });
  const ownerConnection = await owner.watchHome(homeId);
  const outsider = await ApiClient.signUp(stack.serverUrl);
  const otherBridge = await outsider.openSocket(
    '/bridge/socket',
    await outsider.createBridgeToken(await outsider.createHome(['S1'])),
  );
  await expect.poll(() => otherBridge.listMessages('devices')).toHaveLength(1);

  const series = { firstBucket: Math.floor(Date.now() / 300_000), values: { temp: [55] } };
  otherBridge.send({
    type: 'event',
    homeId,
    event: { type: 'status', deviceId: 'S1', status: 'offline', lastSeen: null },
  });
  otherBridge.send({
    type: 'history',
    homeId,
    uploadId: 1,
    histories: [{ deviceId: 'S1', series }],
  });
  await expect.poll(() => otherBridge.listMessages('historyStored')).toHaveLength(1);
  await owner.sendCommand('S1', 'outletOn', true);
  await waitForPong(ownerConnection);

  expect(otherBridge.listMessages('command')).toEqual([]);
  expect(ownerConnection.listMessages('status')).toEqual([]);
  expect((await owner.request('GET', `/homes/${homeId}/devices/S1/history`)).body.values).toEqual(
    {},
  );
});

test('a session token and a bridge token are not interchangeable', async () => {
  const owner = await ApiClient.signUp(stack.serverUrl);
  const bridgeToken = await owner.createBridgeToken(await owner.createHome());
  expect((await owner.openSocket('/bridge/socket', owner.token)).closeCode).toBe(4401);
  expect((await owner.openSocket('/realtime', bridgeToken)).closeCode).toBe(4401);
  expect(
    (await new ApiClient(stack.serverUrl, { token: bridgeToken }).request('GET', '/sync')).status,
  ).toBe(401);
});

test('every route in the OpenAPI description needs a token, except the public ones', async () => {
  const anonymous = new ApiClient(stack.serverUrl);
  const { paths } = (await anonymous.request('GET', '/openapi.json')).body;
  const openPaths = [];
  for (const [path, operations] of Object.entries(paths)) {
    for (const method of Object.keys(operations)) {
      const { status } = await anonymous.request(
        method.toUpperCase(),
        path.replace(/\{\w+\}/g, randomUUID()),
      );
      if (status !== 401) openPaths.push(path);
    }
  }
  expect(openPaths.sort()).toEqual([
    '/auth/options',
    '/auth/request-reset',
    '/auth/reset-password',
    '/auth/sign-in',
    '/auth/sign-up',
    '/bridge/link',
    '/health',
  ]);
});
