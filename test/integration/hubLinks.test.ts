import { setTimeout as delay } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { NODE_TRANSPORTS } from '../../bridge/transports';
import { connectOutlet, NO_DISCOVERY, startFleet, startHub } from '../support/hubs';

describe.each(['tcp', 'ws'])('over %s', (transport) => {
  test('the outlet toggle switches both sockets', async () => {
    const { outlet, sendCommand, getState } = await connectOutlet({ transport });
    expect(await sendCommand('outletOn', true)).toEqual({ result: 'ok' });
    expect(outlet.sockets).toEqual([true, true]);
    expect(getState()).toMatchObject({ outletOn: true, socket1On: true, socket2On: true });
  });

  test('a push updates the state and sends no write', async () => {
    const { outlet, getState } = await connectOutlet({ transport });
    outlet.pressButton();
    await expect.poll(() => getState().outletOn).toBe(true);
    expect(outlet.writes).toEqual([]);
  });

  test('capabilities follow what the outlet reports', async () => {
    const { getProfile } = await connectOutlet({
      transport,
      sensors: { temp: 20, lux: 5 },
      missingPreferences: ['adaptiveNightlightFeature'],
    });
    expect(getProfile().capabilities).toEqual([
      'outlet',
      'light',
      'presenceLight',
      'childLock',
      'temp',
      'ambient',
    ]);
  });

  test('a refused write fails and leaves the state', async () => {
    const { sendCommand, getState } = await connectOutlet({ transport, isRefusingWrites: true });
    expect(await sendCommand('socket1On', true)).toEqual({ result: 'failed', reason: 'refused' });
    expect(getState().socket1On).toBe(false);
  });

  test('a silent outlet goes offline, and is read again when it returns', async () => {
    const { outlet, waitForStatus, getState } = await connectOutlet(
      { transport },
      { timings: { probeAfterSilenceMs: 100 } },
    );
    await outlet.setConditions({ power: 'silent' });
    await waitForStatus('offline');
    outlet.pressButton();
    await outlet.setConditions({ power: 'on' });
    await waitForStatus('online');
    expect(getState().outletOn).toBe(true);
  });

  test('an outlet that restarts at a new address is found by its serial', async () => {
    const { outlet, getProfile, sendCommand } = await connectOutlet({ transport });
    await outlet.restart(50, 0);
    await expect.poll(() => getProfile().lanHost).toBe(outlet.lanHost);
    expect(await sendCommand('socket2On', true)).toEqual({ result: 'ok' });
  });

  test('after two outlets swap addresses, a command never reaches the wrong one', async () => {
    const fleet = await startFleet(['A', 'B'].map((serial) => ({ serial, model: 'P', transport })));
    const { sendCommand, waitForStatus } = startHub(fleet, { discovery: NO_DISCOVERY });
    const [outletA, outletB] = fleet.outlets;
    await waitForStatus('online', 'A');
    await Promise.all([
      outletA.restart(20, outletB.server.port),
      outletB.restart(20, outletA.server.port),
    ]);
    await delay(300);
    expect((await sendCommand('outletOn', true)).result).toBe('offline');
    expect(outletB.writes).toEqual([]);
  });

  test.each(['silent', 'unplugged'])(
    'commands to a %s outlet never run after it returns',
    async (power) => {
      const { outlet, sendCommand, waitForStatus } = await connectOutlet({ transport });
      await outlet.setConditions({ power });
      const results = await Promise.all(
        [true, false, true, true].map((value) => sendCommand('outletOn', value)),
      );
      expect(results.map(({ result }) => result)).toEqual(Array(4).fill('offline'));
      await outlet.setConditions({ power: 'on' });
      await waitForStatus('online');
      await delay(200);
      expect(outlet.writes).toEqual([]);
    },
  );

  test.each([
    ['text that is not JSON', '}{ not json'],
    ['a value out of range', '{"payload":{"callbackName":15,"callbackArgs":[1,900]}}'],
    [
      'an oversized frame',
      JSON.stringify({
        padding: 'x'.repeat(70_000),
        payload: { callbackName: 15, callbackArgs: [1, 77] },
      }),
    ],
    [
      'a frame with another serial',
      '{"sn":"OTHER","payload":{"callbackName":15,"callbackArgs":[1,77]}}',
    ],
  ])('%s never shows as a value, and the hub carries on', async (_name, text) => {
    const { outlet, events, getState } = await connectOutlet({ transport });
    outlet.server.broadcast(text);
    outlet.pressButton();
    await expect.poll(() => getState().outletOn).toBe(true);
    expect(events.filter((event) => event.state?.nightOn)).toEqual([]);
  });

  test('readSerial identifies the outlet at an address', async () => {
    const { hub, outlet } = await connectOutlet({ transport });
    expect(await hub.readSerial(outlet.lanHost)).toBe('S1');
  });
});

test('a command sent while the link is still connecting waits for it', async () => {
  const { sendCommand } = startHub(await startFleet([{ serial: 'S1', model: 'P', delayMs: 50 }]));
  expect(await sendCommand('socket1On', true)).toEqual({ result: 'ok' });
});

test('a command past its deadline is not written', async () => {
  const { outlet, sendCommand } = await connectOutlet();
  expect(await sendCommand('outletOn', true, { deadlineMs: Date.now() - 1 })).toEqual({
    result: 'failed',
    reason: 'timeout',
  });
  expect(outlet.writes).toEqual([]);
});

test('a command goes to the relay when the link gives no answer', async () => {
  const { outlet, sendCommand } = await connectOutlet();
  await outlet.setConditions({ power: 'silent' });
  const relayedCommands = [];
  const sendRemotely = async (_deviceId, command) => {
    relayedCommands.push(command);
    return { result: 'ok' };
  };
  expect(await sendCommand('outletOn', true, { sendRemotely })).toEqual({ result: 'ok' });
  expect(relayedCommands).toEqual([{ property: 'outletOn', value: true }]);
});

test('a swapped faceplate changes the model and the capabilities', async () => {
  const { outlet, getProfile } = await connectOutlet();
  outlet.swapFaceplate('A');
  await expect
    .poll(() => getProfile())
    .toMatchObject({
      model: 'A',
      lightCount: 9,
      capabilities: ['outlet', 'light', 'color', 'childLock', 'ambient'],
    });
});

test('a rebooting faceplate keeps its capabilities', async () => {
  const { outlet, getProfile, sendCommand } = await connectOutlet();
  const { capabilities } = getProfile();
  outlet.setFaceplateAttached(false);
  await sendCommand('socket1On', true);
  expect(await sendCommand('nightOn', true)).toEqual({
    result: 'failed',
    reason: 'faceplate_offline',
  });
  expect(getProfile().capabilities).toEqual(capabilities);
});

test('a faceplate that stays absent leaves only the sockets', async () => {
  const { outlet, getProfile, sendCommand } = await connectOutlet(
    {},
    { timings: { faceplateRemovalMs: 100, pollIntervalMs: 50 } },
  );
  outlet.setFaceplateAttached(false);
  await expect.poll(() => getProfile().capabilities).toEqual(['outlet']);
  expect(await sendCommand('nightOn', true)).toEqual({ result: 'failed', reason: 'unsupported' });
});

test('a command for a device that the hub does not hold says that it was removed', async () => {
  const { hub, sendCommand } = await connectOutlet();
  hub.setDevices('home', []);
  expect(await sendCommand('outletOn', true)).toEqual({ result: 'failed', reason: 'removed' });
});

test('the MQTT password in the config reaches neither events nor storage', async () => {
  const { events, storage, stop } = await connectOutlet();
  await stop();
  expect(await storage.getItem('outlet/S1')).toContain('faceplate');
  expect(JSON.stringify(events) + (await storage.getItem('outlet/S1'))).not.toContain('secret');
});

test('invalid sensor values are dropped and a true zero is kept', async () => {
  const { outlet, events } = await connectOutlet({ sensorIntervalMs: 600_000 });
  events.length = 0;
  for (const fields of [
    { temp_celsius: null },
    { temp_celsius: 'NaN' },
    { humidity: 6553 },
    { temp_valid: 0, temp_celsius: 21 },
    { temp_valid: 1, temp_celsius: 0 },
  ]) {
    outlet.pushFrame(11, [0, fields]);
  }
  await expect
    .poll(() => events.flatMap((event) => event.readings ?? []))
    .toMatchObject([{ kind: 'temp', value: 0 }]);
});

describe('Keep on', () => {
  async function connectWithKeptSocket() {
    const client = await connectOutlet({}, { keepOnSockets: [2] });
    await client.sendCommand('socket1On', true);
    await client.sendCommand('socket2On', true);
    return client;
  }

  test('the outlet toggle switches and reads only the other socket', async () => {
    const { outlet, sendCommand, getState } = await connectWithKeptSocket();
    expect(await sendCommand('outletOn', false)).toEqual({ result: 'ok', reason: 'kept_on' });
    expect(outlet.sockets).toEqual([false, true]);
    expect(getState().outletOn).toBe(false);
  });

  test('a plain socket command leaves the socket on', async () => {
    const { outlet, sendCommand } = await connectWithKeptSocket();
    expect(await sendCommand('socket2On', false)).toEqual({ result: 'ok', reason: 'kept_on' });
    expect(outlet.sockets).toEqual([true, true]);
  });

  test('forceSocketOff switches the socket off', async () => {
    const { outlet, sendCommand } = await connectWithKeptSocket();
    await sendCommand('forceSocketOff', 2);
    expect(outlet.sockets).toEqual([true, false]);
  });
});

test('no write is put on a link that has died silently, where it could arrive later', async () => {
  const sentCallbacks = [];
  const recordingTransport = (address, handlers) => {
    const socket = NODE_TRANSPORTS[0](address, handlers);
    const send = (text) => {
      sentCallbacks.push(JSON.parse(text).payload.callbackName);
      socket.send(text);
    };
    return { ...socket, send };
  };
  const { outlet, sendCommand } = await connectOutlet(
    { transport: 'tcp' },
    { transports: [recordingTransport] },
  );
  await outlet.setConditions({ power: 'silent' });
  await delay(300);
  expect((await sendCommand('socket1On', true)).result).toBe('offline');
  expect(sentCallbacks).not.toContain(10);
});

test('a new link reports the state even if it has not changed', async () => {
  const { hub, events, getState } = await connectOutlet();
  hub.stop();
  events.length = 0;
  hub.start();
  await expect.poll(getState).toMatchObject({ outletOn: false });
});
