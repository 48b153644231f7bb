import { ServerUnreachableError } from '@sconce/core/api';
import { expect, test } from 'vitest';
import { listHomeOverlaps } from '../../src/services/records';
import { selectAllHomes } from '../../src/stores/recordsStore';
import { ApiClient } from '../support/apiClient';
import { startHeadlessPhone } from '../support/headlessPhone';
import { provideStack } from '../support/stacks';
import { startTcpProxy } from '../support/tcpProxy';

const stack = provideStack();

/** The server has "Flat" first. The phone brings "Our flat", which has the same outlet. */
async function startWithOverlap({ isShared = false } = {}) {
  const owner = await ApiClient.signUp(stack.serverUrl);
  const firstHomeId = await owner.createHome(['S1']);
  const user = isShared ? await owner.addMember(firstHomeId) : owner;
  const proxy = await startTcpProxy(stack.serverUrl);
  const phone = await startHeadlessPhone({ serverUrl: proxy.url });
  const secondHomeId = phone.editor.createHome('Our flat');
  for (const [id, roomName] of Object.entries({ S1: 'Bedroom', S2: 'Kitchen' }))
    phone.addDevice(secondHomeId, { id, roomId: phone.editor.createRoom(secondHomeId, roomName) });
  await phone.signIn(user);

  const allHomes = selectAllHomes(phone.stores.records.getState());
  const [overlap] = listHomeOverlaps(phone.getOpenHome(), allHomes);
  async function listServerHomes() {
    await phone.sync.syncNow();
    return (await user.pullRecords()).homes.filter(({ deletedAt }) => !deletedAt);
  }
  const mergeHomes = () => phone.homeMerger.mergeHomes(overlap);
  return { owner, user, phone, proxy, firstHomeId, secondHomeId, mergeHomes, listServerHomes };
}

test('a merge keeps the rooms, groups, steps and Keep on of both homes', async () => {
  const { phone, firstHomeId, secondHomeId, mergeHomes } = await startWithOverlap();
  const { editor, writer } = phone;
  editor.createRoom(firstHomeId, 'Bedroom');
  editor.saveRoutine(firstHomeId, 'leaving', [
    { targetType: 'device', targetId: 'S1', property: 'outletOn', value: false },
  ]);
  writer.writeRecord(secondHomeId, 'devices', 'S1', { socket2KeepOn: true });
  const groupId = editor.saveGroup(secondHomeId, {
    name: 'All',
    type: 'light',
    memberIds: ['S1', 'S2'],
  });
  editor.saveRoutine(secondHomeId, 'leaving', [
    { targetType: 'group', targetId: groupId, property: 'nightOn', value: false },
  ]);

  await mergeHomes();
  expect(phone.listHomeNames()).toEqual(['Flat']);
  expect(phone.getOpenHome()).toMatchObject({
    sections: [
      { name: 'Bedroom', devices: [{ id: 'S1', socket2KeepOn: true }] },
      { name: 'Kitchen', devices: [{ id: 'S2' }] },
    ],
    groups: [{ name: 'All', memberIds: ['S1', 'S2'] }],
    routineActions: { leaving: [{}, {}] },
  });
});

test.each([
  ['a bridge', (owner, homeId) => owner.createBridgeToken(homeId)],
  ['a member', (owner, homeId) => owner.addMember(homeId)],
])('the home that has %s survives a merge', async (_title, addDependent) => {
  const { owner, secondHomeId, mergeHomes, listServerHomes } = await startWithOverlap();
  await addDependent(owner, secondHomeId);
  await mergeHomes();
  expect(await listServerHomes()).toMatchObject([{ id: secondHomeId, name: 'Flat' }]);
});

test('a merge is refused if both homes have a bridge or members', async () => {
  const { owner, firstHomeId, secondHomeId, mergeHomes, listServerHomes } =
    await startWithOverlap();
  await owner.addMember(firstHomeId);
  await owner.createBridgeToken(secondHomeId);
  await expect(mergeHomes()).rejects.toThrow('Both homes have a bridge or members');
  expect(await listServerHomes()).toHaveLength(2);
});

test('a merge without a connection deletes nothing', async () => {
  const { proxy, mergeHomes, listServerHomes } = await startWithOverlap();
  proxy.cut();
  await expect(mergeHomes()).rejects.toThrow(ServerUnreachableError);
  proxy.restore();
  expect(await listServerHomes()).toHaveLength(2);
});

test('a member who is removed during a merge keeps their own home', async () => {
  const { owner, user, phone, firstHomeId, mergeHomes, listServerHomes } = await startWithOverlap({
    isShared: true,
  });
  const syncApi = phone.platform.backend.sync;
  const { putRecord } = syncApi;
  syncApi.putRecord = async (...args) => {
    await owner.request('DELETE', `/homes/${firstHomeId}/members/${user.userId}`);
    return putRecord(...args);
  };
  await expect(mergeHomes()).rejects.toThrow('The merge couldn’t be saved');
  expect(await listServerHomes()).toMatchObject([{ name: 'Our flat' }]);
});
