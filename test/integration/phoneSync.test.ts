import { ServerUnreachableError } from '@sconce/core/api';
import { describe, expect, test, vi } from 'vitest';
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

test('a home that is deleted under another account only leaves that phone', async () => {
  const { phone, homeId, user } = await startFurnishedPhone();
  await phone.signIn(user);
  await phone.account.signOut();
  await phone.signIn(await ApiClient.signUp(stack.serverUrl));
  phone.editor.deleteHome(homeId);
  await phone.account.signOut();
  await phone.signIn(user);
  expect(phone.getOpenHome().devices).toMatchObject([{ name: 'Lamp' }]);
});

test('a member gets the home on a phone that holds its owner’s unsent deletion', async () => {
  const { offlinePhone, homeId, user, reconnect } = await startWithOfflinePhone();
  offlinePhone.editor.deleteHome(homeId);
  await offlinePhone.account.signOut();
  await reconnect();
  await offlinePhone.signIn(await user.addMember(homeId));
  expect(offlinePhone.getOpenHome().devices).toMatchObject([{ name: 'Lamp' }]);
});

test('deleting the account makes its homes ownerless on its other phones too', async () => {
  const { phone, user } = await startFurnishedPhone();
  await phone.signIn(user);
  await user.request('POST', '/auth/delete-account', { password: PASSWORD });
  await expect.poll(() => phone.getOpenHome().accountId).toBeNull();
});

test('a session that is revoked for another reason leaves the homes with their account', async () => {
  const { phone, user } = await startFurnishedPhone();
  await phone.signIn(user);
  // With its socket closed, the phone learns of the revocation in the awaited round.
  phone.lifecycle.setInForeground(false);
  await user.changePassword();
  await phone.sync.syncNow();
  expect(phone.stores.account.getState().session).toBeNull();
  expect(phone.getOpenHome().accountId).toBe(user.userId);
});

test('saving a group keeps a member that another phone added meanwhile', async () => {
  const { phone, homeId } = await startFurnishedPhone();
  for (const id of ['S2', 'S3']) phone.addDevice(homeId, { id });
  const fields = { name: 'All', type: 'light', memberIds: ['S1'] };
  phone.editor.saveGroup(homeId, fields);
  const [original] = phone.getOpenHome().groups;
  phone.editor.editGroup(original, { ...fields, memberIds: ['S1', 'S2'] });
  phone.editor.editGroup(original, { ...fields, memberIds: ['S3'] });
  expect(phone.getOpenHome().groups[0].memberIds).toEqual(['S2', 'S3']);
});

test('a join whose pull failed can be retried with the same code', async () => {
  const owner = await ApiClient.signUp(stack.serverUrl);
  const code = await owner.createInviteCode(await owner.createHome());
  const phone = await startHeadlessPhone({ serverUrl: stack.serverUrl });
  await phone.signIn(await ApiClient.signUp(stack.serverUrl));
  const pullSpy = vi.spyOn(phone.platform.backend.sync, 'pullChanges');
  pullSpy.mockRejectedValue(new ServerUnreachableError());
  await expect(phone.homeAccess.joinHome(code)).rejects.toThrow(ServerUnreachableError);
  pullSpy.mockRestore();
  await phone.homeAccess.joinHome(code);
  expect(phone.listHomeNames()).toEqual(['Flat']);
});

describe('a phone that is the bridge', () => {
  async function startBridgePhone() {
    const furnished = await startFurnishedPhone();
    await furnished.phone.signIn(furnished.user);
    await furnished.phone.phoneBridge.linkHome(furnished.homeId);
    return furnished;
  }
  const getBridgedHomeId = ({ stores }) => stores.phoneBridge.getState().homeId;

  test('stays the bridge after a password change elsewhere, and a restart', async () => {
    const { phone, homeId, user } = await startBridgePhone();
    await user.changePassword();
    await expect.poll(() => phone.stores.account.getState().session).toBeNull();
    await phone.account.dismissRevocationNotice();
    expect(getBridgedHomeId(await phone.restart())).toBe(homeId);
  });

  test('stops being the bridge at sign-out', async () => {
    const { phone } = await startBridgePhone();
    await phone.account.signOut();
    expect(getBridgedHomeId(await phone.restart())).toBeNull();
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

  test('takes its recorded history off the phone', async () => {
    const { phone, homeId } = await startMemberPhone();
    phone.addDevice(phone.editor.createHome('Cabin'), { id: 'S2' });
    for (const serial of ['S1', 'S2'])
      await phone.history.store.addSeries(serial, { firstBucket: 0, values: { presence: [1] } });
    await phone.homeAccess.leaveHome(homeId);
    await expect.poll(() => phone.documents.listKeys('history/')).toEqual(['history/000000/S2']);
  });

  test('takes its last run off the phone', async () => {
    const { phone, homeId } = await startMemberPhone();
    await phone.routines.runRoutine('leaving');
    await phone.homeAccess.leaveHome(homeId);
    expect(phone.stores.runs.getState().lastRunByHome).toEqual({});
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
