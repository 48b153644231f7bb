import { describe, expect, test } from 'vitest';
import { listHomeOverlaps, mergeHomes } from '../../src/services/records';
import { selectAllHomes } from '../../src/stores/recordsStore';
import { ApiClient, PASSWORD } from '../support/apiClient';
import { startHeadlessPhone } from '../support/headlessPhone';
import { provideStack } from '../support/stacks';
import { startTcpProxy } from '../support/tcpProxy';

const stack = provideStack();

async function startFurnishedPhone() {
  const phone = await startHeadlessPhone({ serverUrl: stack.serverUrl });
  const homeId = phone.editor.createHome('Flat');
  const roomId = phone.editor.createRoom(homeId, 'Bedroom');
  phone.addDevice(homeId, { id: 'S1', name: 'Lamp', roomId });
  return { phone, homeId, roomId, user: await ApiClient.signUp(stack.serverUrl) };
}

/** Two phones on one account. The second has lost its connection until `reconnect` is called. */
async function startWithOfflinePhone() {
  const furnished = await startFurnishedPhone();
  await furnished.phone.signIn(furnished.user);
  const proxy = await startTcpProxy(stack.serverUrl);
  const offlinePhone = await startHeadlessPhone({ serverUrl: proxy.url });
  await offlinePhone.signIn(furnished.user);
  proxy.cut();
  async function reconnect(returningPhone = offlinePhone) {
    await furnished.phone.sync.syncNow();
    proxy.restore();
    await returningPhone.sync.syncNow();
    await furnished.phone.sync.syncNow();
  }
  return { ...furnished, offlinePhone, reconnect };
}

test('a stale phone’s rename does not undo Keep on', async () => {
  const { phone, offlinePhone, homeId, reconnect } = await startWithOfflinePhone();
  phone.writer.writeRecord(homeId, 'devices', 'S1', { socket1KeepOn: true });
  offlinePhone.writer.writeRecord(homeId, 'devices', 'S1', { name: 'Freezer' });
  await reconnect();
  for (const { getOpenHome } of [phone, offlinePhone])
    expect(getOpenHome().devices).toMatchObject([{ name: 'Freezer', socket1KeepOn: true }]);
});

test('a stale phone’s rename does not revive a deleted room', async () => {
  const { phone, offlinePhone, homeId, roomId, reconnect } = await startWithOfflinePhone();
  phone.writer.deleteRecord(homeId, 'rooms', roomId);
  offlinePhone.writer.writeRecord(homeId, 'rooms', roomId, { name: 'Study' });
  await reconnect();
  for (const { getOpenHome } of [phone, offlinePhone])
    expect(getOpenHome().sections).toMatchObject([{ name: 'Unassigned' }]);
});

test('a stale phone’s edits do not revive a deleted home', async () => {
  const { phone, offlinePhone, homeId, reconnect } = await startWithOfflinePhone();
  phone.editor.deleteHome(homeId);
  offlinePhone.writer.writeRecord(homeId, 'homes', homeId, { name: 'Loft' });
  offlinePhone.editor.createRoom(homeId, 'Hall');
  await reconnect();
  for (const { stores } of [phone, offlinePhone])
    expect(stores.records.getState().replicas).toEqual({});
});

test('an unsent edit survives a restart', async () => {
  const { phone, offlinePhone, homeId, reconnect } = await startWithOfflinePhone();
  offlinePhone.writer.writeRecord(homeId, 'homes', homeId, { name: 'Loft' });
  await offlinePhone.sync.syncNow();
  await reconnect(await offlinePhone.restart());
  expect(phone.listHomeNames()).toEqual(['Loft']);
});

test('two phones that each create Leaving end up with one routine', async () => {
  const { phone, offlinePhone, homeId, user, reconnect } = await startWithOfflinePhone();
  const step = { targetType: 'device', targetId: 'S1', property: 'outletOn', value: false };
  phone.editor.saveRoutine(homeId, 'leaving', [step]);
  offlinePhone.editor.saveRoutine(homeId, 'leaving', [step, step]);
  await reconnect();
  expect((await user.pullRecords()).routines).toHaveLength(1);
});

test('a rename made while signed out wins over the older name after signing in', async () => {
  const { phone, homeId, user } = await startFurnishedPhone();
  await phone.signIn(user);
  await phone.account.signOut();
  phone.writer.writeRecord(homeId, 'devices', 'S1', { name: 'Reading lamp' });
  await phone.signIn(user);
  expect((await user.pullRecords()).devices).toMatchObject([{ name: 'Reading lamp' }]);
});

test('signing out keeps the records and removes the token', async () => {
  const { phone, user } = await startFurnishedPhone();
  await phone.signIn(user);
  expect(await phone.storage.getItem('session')).toContain(user.userId);
  await phone.account.signOut();
  expect(await phone.storage.getItem('session')).toBeNull();
  expect((await phone.restart()).getOpenHome().devices).toHaveLength(1);
});

test('a home never goes to another account', async () => {
  const { phone, user } = await startFurnishedPhone();
  await phone.signIn(user);
  await phone.account.signOut();
  const otherUser = await ApiClient.signUp(stack.serverUrl);
  await phone.signIn(otherUser);
  expect((await otherUser.pullRecords()).homes).toEqual([]);
  expect(phone.listHomeNames()).toEqual(['Flat']);
});

test('deleting the account makes its homes ownerless, so that a new account takes them', async () => {
  const { phone, user } = await startFurnishedPhone();
  await phone.signIn(user);
  await phone.account.deleteAccount(PASSWORD);
  const newUser = await ApiClient.signUp(stack.serverUrl);
  await phone.signIn(newUser);
  expect(await newUser.pullRecords()).toMatchObject({
    homes: [{ name: 'Flat' }],
    devices: [{ name: 'Lamp' }],
  });
});

test('after an account is deleted, a second phone syncs its copy with the new account', async () => {
  const { phone, offlinePhone, homeId, reconnect } = await startWithOfflinePhone();
  await phone.account.deleteAccount(PASSWORD);
  const newUser = await ApiClient.signUp(stack.serverUrl);
  await phone.signIn(newUser);
  phone.writer.writeRecord(homeId, 'devices', 'S1', { socket1KeepOn: true });
  await reconnect();
  await offlinePhone.signIn(newUser);
  expect(offlinePhone.getOpenHome()).toMatchObject({
    isShared: false,
    devices: [{ socket1KeepOn: true }],
  });
});

test('a refused record is reported and does not block the rest', async () => {
  const { phone, user } = await startFurnishedPhone();
  const serverHomeIds = await Promise.all(Array.from({ length: 20 }, () => user.createHome()));
  await phone.signIn(user);
  phone.editor.createRoom(serverHomeIds[0], 'Hall');
  await phone.sync.syncNow();
  expect(phone.stores.sync.getState().refusals).toEqual([
    { recordName: 'Flat', message: 'An account can have up to 20 homes.' },
  ]);
  expect((await user.pullRecords()).rooms).toMatchObject([{ name: 'Hall' }]);
});

test('a home that the server has lost is uploaded again', async () => {
  const { phone, homeId, user } = await startFurnishedPhone();
  await phone.signIn(user);
  await stack.database.$client.query('DELETE FROM homes WHERE id = $1', [homeId]);
  await phone.sync.syncNow();
  expect((await user.pullRecords()).devices).toMatchObject([{ name: 'Lamp' }]);
});

test('merging two homes with the same outlet keeps the rooms, groups, steps and Keep on of both', async () => {
  const { phone, homeId, user } = await startFurnishedPhone();
  phone.editor.saveRoutine(homeId, 'leaving', [
    { targetType: 'device', targetId: 'S1', property: 'outletOn', value: false },
  ]);
  const otherPhone = await startHeadlessPhone({ serverUrl: stack.serverUrl });
  const otherHomeId = otherPhone.editor.createHome('Our flat');
  otherPhone.addDevice(otherHomeId, {
    id: 'S1',
    roomId: otherPhone.editor.createRoom(otherHomeId, 'Bedroom'),
    socket2KeepOn: true,
  });
  otherPhone.addDevice(otherHomeId, {
    id: 'S2',
    roomId: otherPhone.editor.createRoom(otherHomeId, 'Kitchen'),
  });
  const groupId = otherPhone.editor.saveGroup(otherHomeId, {
    name: 'All',
    type: 'light',
    memberIds: ['S1', 'S2'],
  });
  otherPhone.editor.saveRoutine(otherHomeId, 'leaving', [
    { targetType: 'group', targetId: groupId, property: 'nightOn', value: false },
  ]);
  await otherPhone.signIn(user);
  await phone.signIn(user);

  const [overlap] = listHomeOverlaps(
    phone.getOpenHome(),
    selectAllHomes(phone.stores.records.getState()),
  );
  mergeHomes(overlap, phone.editor, phone.writer);
  await phone.sync.syncNow();
  await otherPhone.sync.syncNow();

  // The home that was uploaded first survives, and with it any bridge and members.
  expect(otherPhone.listHomeNames()).toEqual(['Our flat']);
  expect(otherPhone.getOpenHome()).toMatchObject({
    sections: [
      { name: 'Bedroom', devices: [{ id: 'S1', socket2KeepOn: true }] },
      { name: 'Kitchen', devices: [{ id: 'S2' }] },
    ],
    groups: [{ name: 'All', memberIds: ['S1', 'S2'] }],
    routineActions: { leaving: [{}, {}] },
  });
});

describe('a shared home', () => {
  async function startMemberPhone() {
    const owner = await ApiClient.signUp(stack.serverUrl);
    const homeId = await owner.createHome(['S1']);
    const phone = await startHeadlessPhone({ serverUrl: stack.serverUrl });
    await phone.signIn(await owner.addMember(homeId));
    expect(phone.listHomeNames()).toEqual(['Flat']);
    return { owner, homeId, phone };
  }

  test('comes off the phone and its storage at sign-out', async () => {
    const { phone, homeId } = await startMemberPhone();
    await phone.account.signOut();
    await phone.documents.flush();
    expect(await phone.storage.getItem(`home/${homeId}`)).toBeNull();
  });

  test('can be left', async () => {
    const { owner, homeId, phone } = await startMemberPhone();
    await phone.homeAccess.leaveHome(homeId);
    expect(phone.listHomeNames()).toEqual([]);
    expect((await owner.request('GET', `/homes/${homeId}/members`)).body).toMatchObject([
      { role: 'owner' },
    ]);
  });
});
