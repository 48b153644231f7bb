import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { selectDeviceStatus } from '../../src/stores/liveStore';
import { startHeadlessPhone } from '../support/headlessPhone';
import { startFleet } from '../support/hubs';

const SERIALS = ['S1', 'S2', 'S3'];

async function startPhoneAtHome(platformOverrides) {
  const { outlets } = await startFleet(
    SERIALS.map((serial) => ({ serial, model: 'P', delayMs: 20 })),
  );
  const phone = await startHeadlessPhone(platformOverrides);
  const homeId = phone.editor.createHome('Flat');
  for (const { serial, lanHost } of outlets) phone.addDevice(homeId, { id: serial, lanHost });
  const waitForStatuses = (status) =>
    expect
      .poll(() => SERIALS.map((serial) => selectDeviceStatus(phone.stores.live.getState(), serial)))
      .toEqual(SERIALS.map(() => status));
  await waitForStatuses('online_local');
  const steps = SERIALS.map((targetId) => ({
    targetType: 'device',
    targetId,
    property: 'nightOn',
    value: true,
  }));
  phone.editor.saveRoutine(homeId, 'returning', steps);
  return {
    phone,
    homeId,
    outlets,
    waitForStatuses,
    getLastRun: () => phone.stores.runs.getState().lastRunByHome[homeId],
  };
}

test('when the first of three group members hangs, the other two switch without waiting for it', async () => {
  const { phone, homeId, outlets } = await startPhoneAtHome();
  const groupId = phone.editor.saveGroup(homeId, {
    name: 'All',
    type: 'light',
    memberIds: SERIALS,
  });
  const shownResults = [];
  phone.stores.groupResults.subscribe((resultsByGroup) =>
    shownResults.push(resultsByGroup[groupId]?.members.map(({ result }) => result)),
  );
  await outlets[0].setConditions({ power: 'silent' });

  const contents = phone.getOpenHome();
  await phone.groups.sendGroupCommand(contents.groups[0], contents, {
    property: 'nightOn',
    value: true,
  });
  expect(shownResults).toContainEqual(['pending', 'ok', 'ok']);
  expect(shownResults.at(-1)).toEqual(['offline', 'ok', 'ok']);
});

test('a second routine does not start while one is running', async () => {
  const { phone, outlets } = await startPhoneAtHome();
  await Promise.all([
    phone.routines.runRoutine('returning'),
    phone.routines.runRoutine('returning'),
  ]);
  expect(outlets.map(({ writes }) => writes.length)).toEqual([1, 1, 1]);
});

test('a device that is removed during a run gives a result that says so', async () => {
  const { phone, homeId, getLastRun } = await startPhoneAtHome();
  const run = phone.routines.runRoutine('returning');
  phone.writer.deleteRecord(homeId, 'devices', 'S2');
  await run;
  expect(getLastRun()).toMatchObject({
    state: 'partial',
    steps: [{ result: 'ok' }, { result: 'failed', reason: 'removed' }, { result: 'ok' }],
  });
});

test('a run in which no step works has failed', async () => {
  const { phone, outlets, getLastRun } = await startPhoneAtHome();
  for (const outlet of outlets) await outlet.setConditions({ isRefusingWrites: true });
  await phone.routines.runRoutine('returning');
  expect(getLastRun().state).toBe('failed');
});

test('a routine cannot override Keep on', async () => {
  const { phone, homeId, outlets, getLastRun } = await startPhoneAtHome();
  phone.editor.saveRoutine(homeId, 'leaving', [
    { targetType: 'device', targetId: 'S1', property: 'forceSocketOff', value: 1 },
  ]);
  await phone.routines.runRoutine('leaving');
  expect(getLastRun().steps).toMatchObject([{ result: 'failed', reason: 'unsupported' }]);
  expect(outlets[0].writes).toEqual([]);
});

test('a Power step never switches the sockets of a light group', async () => {
  const { phone, homeId, outlets, getLastRun } = await startPhoneAtHome();
  const targetId = phone.editor.saveGroup(homeId, {
    name: 'Lamps',
    type: 'light',
    memberIds: ['S1'],
  });
  phone.editor.saveRoutine(homeId, 'leaving', [
    { targetType: 'group', targetId, property: 'outletOn', value: false },
  ]);
  await phone.routines.runRoutine('leaving');
  expect(getLastRun().steps).toMatchObject([{ result: 'failed', reason: 'unsupported' }]);
  expect(outlets[0].writes).toEqual([]);
});

test('Keep on also holds in another home that has the same outlet', async () => {
  const { phone, homeId, outlets, waitForStatuses } = await startPhoneAtHome();
  const otherHomeId = phone.editor.createHome('Our flat');
  phone.stores.preferences.setState({ openHomeId: homeId });
  phone.addDevice(otherHomeId, { id: 'S1', socket1KeepOn: true });
  outlets[0].pressButton();
  await waitForStatuses('online_local');
  await phone.control.sendCommand('S1', { property: 'outletOn', value: false });
  expect(outlets[0].sockets).toEqual([true, false]);
});

test('a Keep on socket of an unreachable outlet is reported offline, not ok', async () => {
  const { phone, homeId, outlets, waitForStatuses } = await startPhoneAtHome();
  phone.writer.writeRecord(homeId, 'devices', 'S1', { socket1KeepOn: true });
  for (const outlet of outlets) await outlet.setConditions({ power: 'unplugged' });
  await waitForStatuses('offline');
  const { result } = await phone.control.sendCommand('S1', { property: 'socket1On', value: false });
  expect(result).toBe('offline');
});

test('going to the background during Identify still restores the light', async () => {
  const { phone, outlets } = await startPhoneAtHome();
  await phone.control.sendCommand('S1', { property: 'brightness', value: 3 });
  const originalLight = { ...outlets[0].faceplate.nightlight };
  const identification = phone.control.sendCommand('S1', { property: 'identify', value: true });
  await once(outlets[0], 'write');
  phone.lifecycle.setInForeground(false);
  await identification;
  expect(outlets[0].faceplate.nightlight).toEqual(originalLight);
  await expect.poll(() => outlets[0].server.clientCount).toBe(0);
});

test('going to the background closes the links only after a running routine has ended', async () => {
  const { phone, outlets, getLastRun } = await startPhoneAtHome();
  const run = phone.routines.runRoutine('returning');
  phone.lifecycle.setInForeground(false);
  await run;
  expect(getLastRun().state).toBe('done');
  await expect.poll(() => outlets.map(({ server }) => server.clientCount)).toEqual([0, 0, 0]);
});

test('an outage of every outlet sends one crash report, and the next outage another', async () => {
  const reportTransportFailure = vi.fn();
  const { outlets, waitForStatuses } = await startPhoneAtHome({
    crashReporter: { reportTransportFailure },
  });
  for (const expectedReportCount of [1, 2]) {
    for (const outlet of outlets) await outlet.setConditions({ power: 'unplugged' });
    await waitForStatuses('offline');
    await delay(700);
    expect(reportTransportFailure.mock.calls).toEqual(
      Array(expectedReportCount).fill(['outlet_disconnected']),
    );
    for (const outlet of outlets) await outlet.setConditions({ power: 'on' });
    await waitForStatuses('online_local');
  }
});

test('observing an outlet does not change its record', async () => {
  const { phone, homeId, outlets } = await startPhoneAtHome();
  const replicaBefore = phone.writer.getReplica(homeId);
  outlets[0].swapFaceplate('A');
  await expect.poll(() => phone.stores.live.getState().devices.S1.profile.model).toBe('A');
  expect(phone.writer.getReplica(homeId)).toBe(replicaBefore);
});

test('a reading emitted on the realtime emitter reaches the store', async () => {
  const phone = await startHeadlessPhone();
  const readings = [
    { deviceId: 'S1', kind: 'temp', value: 18, unit: '°C', at: new Date().toISOString() },
  ];
  phone.realtime.events.emit('reading', { type: 'reading', deviceId: 'S1', readings });
  await expect.poll(() => phone.stores.readings.getState().S1?.temp.value).toBe(18);
});
