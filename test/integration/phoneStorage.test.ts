import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createMemoryStorage } from '../stand-ins/memoryStorage';
import { startHeadlessPhone } from '../support/headlessPhone';

test('an app killed after any write restarts with a consistent home', async () => {
  const items = new Map();
  const snapshots = [];
  const storage = createMemoryStorage(items);
  const setItem = async (key, value) => void snapshots.push(new Map(items.set(key, value)));
  const phone = await startHeadlessPhone({ storage: { ...storage, setItem } });
  const homeId = phone.editor.createHome('Flat');
  for (const index of range(4)) {
    phone.addDevice(homeId, {
      id: `S${index}`,
      roomId: phone.editor.createRoom(homeId, `Room ${index}`),
    });
    await phone.documents.flush();
  }

  const deviceCounts = new Set();
  for (const snapshot of snapshots) {
    const restartedPhone = await startHeadlessPhone({ storage: createMemoryStorage(snapshot) });
    const { rooms, devices } = restartedPhone.getOpenHome();
    expect(devices.map((device) => device.roomId)).toEqual(rooms.map((room) => room.id));
    deviceCounts.add(devices.length);
  }
  expect([...deviceCounts]).toEqual([1, 2, 3, 4]);
});

test('full storage is reported, and the edit is saved once there is space', async () => {
  const storage = createMemoryStorage();
  let isFull = true;
  const setItem = (key, value) =>
    isFull ? Promise.reject(new Error('database or disk is full')) : storage.setItem(key, value);
  const phone = await startHeadlessPhone({ storage: { ...storage, setItem } });
  phone.editor.createHome('Flat');
  await expect.poll(() => phone.stores.notices.getState().hasWriteFailure).toBe(true);
  isFull = false;
  await expect.poll(() => phone.stores.notices.getState().hasWriteFailure).toBe(false);
  expect((await startHeadlessPhone({ storage })).listHomeNames()).toEqual(['Flat']);
});

test('a corrupt home is set aside and reported, and the other homes open', async () => {
  const items = new Map();
  const phone = await startHeadlessPhone({ storage: createMemoryStorage(items) });
  phone.editor.createHome('Flat');
  const corruptKey = `home/${phone.editor.createHome('Cabin')}`;
  await phone.documents.flush();
  const corruptText = items.get(corruptKey).slice(0, 80);
  items.set(corruptKey, corruptText);

  const restartedPhone = await phone.restart();
  expect(restartedPhone.listHomeNames()).toEqual(['Flat']);
  expect(restartedPhone.stores.notices.getState().hasUnreadableData).toBe(true);
  expect([...items.values()]).toContain(corruptText);
});

test('a device that is removed and added again is in no group or routine', async () => {
  const phone = await startHeadlessPhone();
  const homeId = phone.editor.createHome('Flat');
  for (const id of ['S1', 'S2']) phone.addDevice(homeId, { id });
  phone.editor.saveGroup(homeId, { name: 'All', type: 'outlet', memberIds: ['S1#2', 'S2'] });
  phone.editor.saveGroup(homeId, { name: 'One', type: 'outlet', memberIds: ['S1'] });
  phone.editor.saveRoutine(homeId, 'leaving', [
    { targetType: 'device', targetId: 'S1', property: 'outletOn', value: false },
  ]);
  phone.writer.deleteRecord(homeId, 'devices', 'S1');
  phone.addDevice(homeId, { id: 'S1' });
  expect(phone.getOpenHome()).toMatchObject({
    groups: [{ memberIds: ['S2'] }, { memberIds: [] }],
    routineActions: { leaving: [] },
  });
});

test('the 101st room is refused with the limit', async () => {
  const phone = await startHeadlessPhone();
  const homeId = phone.editor.createHome('Flat');
  for (const index of range(100)) phone.editor.createRoom(homeId, `Room ${index}`);
  expect(() => phone.editor.createRoom(homeId, 'One more')).toThrow(
    'A home can have up to 100 rooms.',
  );
});
