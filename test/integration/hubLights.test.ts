import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { effectIdSchema, paletteIdSchema } from '@sconce/core/model';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { connectOutlet, startHub } from '../support/hubs';

const MODEL_A = { model: 'A', lightCount: 4 };

function getLeds(outlet) {
  return outlet.faceplate.colorLight.state.leds;
}

test.each([
  [0, 20],
  [100, 50],
  [200, 80],
  [900, 80],
])('adaptive brightness from 20 to 80 at %i lux is %i', async (lux, expectedBrightness) => {
  const { outlet, sendCommand, getState } = await connectOutlet();
  await sendCommand('adaptive', { enabled: true, min: 20, max: 80 });
  outlet.setSensors({ lux });
  expect(outlet.faceplate.nightlight.brightness).toBe(expectedBrightness);
  await expect.poll(() => getState().brightness).toBe(expectedBrightness);
});

test('setting a brightness switches adaptive off', async () => {
  const { outlet, sendCommand, getState } = await connectOutlet();
  await sendCommand('adaptive', { enabled: true, min: 20, max: 80 });
  await sendCommand('brightness', 7);
  expect(outlet.faceplate.nightlight).toEqual({ on: true, brightness: 7 });
  expect(getState().adaptive.enabled).toBe(false);
});

test('late echoes of a drag do not move the brightness, and a later real change does', async () => {
  const { outlet, sendCommand, events, getState } = await connectOutlet();
  for (const brightness of [20, 50, 80]) await sendCommand('brightness', brightness);
  events.length = 0;
  outlet.pushFrame(15, [1, 20]);
  outlet.pushFrame(15, [1, 50]);
  await delay(300);
  outlet.faceplate.nightlight.brightness = 50;
  expect(events.filter((event) => event.type === 'state')).toEqual([]);
  outlet.pushState(15);
  await expect.poll(() => getState().brightness).toBe(50);
});

test('120 values to an outlet that takes 200 ms each merge into one write per reply', async () => {
  const { outlet, sendCommand } = await connectOutlet({ delayMs: 200 });
  const results = [];
  // Twelve values arrive during each write, as in a drag of 2 s at 60 frames a second.
  for (let index = 0; index < 120; index++) {
    results.push(sendCommand('brightness', (index % 100) + 1));
    if (index % 12 === 11 && index < 119) await once(outlet, 'write');
  }
  const writeCountAtRelease = outlet.writes.length;
  expect(await Promise.all(results)).toEqual(Array(120).fill({ result: 'ok' }));
  expect(outlet.faceplate.nightlight.brightness).toBe(20);
  expect(outlet.writes.length).toBeLessThanOrEqual(12);
  // Two writes take 400 ms, so the last value lands within 500 ms of the release.
  expect(outlet.writes.length - writeCountAtRelease).toBeLessThanOrEqual(2);
});

test('edits to two lights that merge into one write both arrive', async () => {
  const { outlet, sendCommand } = await connectOutlet({ model: 'A', delayMs: 30 });
  await Promise.all([
    sendCommand('nightOn', true),
    sendCommand('perLight', { index: 3, hue: 120 }),
    sendCommand('perLight', { index: 5, hue: 240 }),
  ]);
  expect(getLeds(outlet).map((led) => led.hue)).toEqual([30, 30, 120, 30, 240, 30, 30, 30, 30]);
  expect(outlet.writes).toHaveLength(2);
});

test('a light index past the light count is unsupported', async () => {
  const { sendCommand } = await connectOutlet(MODEL_A);
  expect(await sendCommand('perLight', { index: 5, hue: 1 })).toEqual({
    result: 'failed',
    reason: 'unsupported',
  });
});

function describeLight(outlet) {
  const { mode, leds, speed } = outlet.faceplate.colorLight.state;
  const entries = leds.map(({ on, brightness, hue, sat, kelvin }) => [
    on,
    brightness,
    mode === 2 ? kelvin : [hue, sat],
  ]);
  return { mode, entries, speed: mode > 2 && speed };
}

test.each([
  ['palette', 'sunset'],
  ['kelvin', 4100],
])('another hub switches a Model A back on with the same %s', async (property, value) => {
  const { fleet, outlet, sendCommand } = await connectOutlet(MODEL_A);
  await sendCommand('perLight', { index: 2, brightness: 30 });
  await sendCommand(property, value);
  const litLook = describeLight(outlet);
  await sendCommand('nightOn', false);
  expect(getLeds(outlet).some((led) => led.on)).toBe(false);

  await startHub(fleet).sendCommand('nightOn', true);
  expect(describeLight(outlet)).toEqual(litLook);
});

test('an effect that was switched off resumes after a restart', async () => {
  const { fleet, outlet, sendCommand, storage, stop } = await connectOutlet(MODEL_A);
  await sendCommand('effectPalette', 'ocean');
  await sendCommand('effect', 'rainbow');
  const litLook = describeLight(outlet);
  await sendCommand('nightOn', false);
  await stop();

  await startHub(fleet, { storage }).sendCommand('nightOn', true);
  expect(describeLight(outlet)).toEqual(litLook);
});

test('dimming to 0 and back keeps each light’s colour and level', async () => {
  const { outlet, sendCommand } = await connectOutlet(MODEL_A);
  await sendCommand('palette', 'aurora');
  await sendCommand('perLight', { index: 4, brightness: 35 });
  const litLook = describeLight(outlet);
  for (const brightness of [2, 1, 0, 1, 60]) await sendCommand('brightness', brightness);
  expect(describeLight(outlet)).toEqual(litLook);
});

test('switching on at a low level takes one write, so nothing brighter shows first', async () => {
  const { outlet, sendCommand } = await connectOutlet(MODEL_A);
  await sendCommand('brightness', 3);
  expect(outlet.writes).toHaveLength(1);
  expect(getLeds(outlet).map((led) => led.brightness)).toEqual([3, 3, 3, 3]);
});

test.each([{ model: 'P' }, MODEL_A])(
  'Identify blinks the light of Model $model, restores it and touches no socket',
  async (spec) => {
    const { outlet, sendCommand } = await connectOutlet(spec);
    await sendCommand('brightness', 8);
    const [originalWrite] = outlet.writes;
    expect(await sendCommand('identify', true)).toEqual({ result: 'ok' });
    expect(outlet.writes.length).toBeGreaterThan(4);
    expect(outlet.writes.every((write) => write.callbackName === originalWrite.callbackName)).toBe(
      true,
    );
    expect(outlet.writes.at(-1)).toEqual(originalWrite);
  },
);

function generateCommand(property, valueArbitrary) {
  return fc.tuple(fc.constant(property), valueArbitrary);
}

const percent = fc.integer({ min: 0, max: 100 });
const hue = fc.integer({ min: 0, max: 359 });
const COMMON_COMMANDS = [
  ...['outletOn', 'socket1On', 'socket2On', 'nightOn', 'childLock'].map((property) =>
    generateCommand(property, fc.boolean()),
  ),
  generateCommand('brightness', fc.oneof(fc.constant(0), percent)),
];
const COMMANDS_BY_MODEL = {
  P: [
    generateCommand('presenceLight', fc.boolean()),
    generateCommand(
      'adaptive',
      fc.record(
        {
          enabled: fc.boolean(),
          min: fc.integer({ min: 0, max: 49 }),
          max: fc.integer({ min: 50, max: 100 }),
        },
        { noNullPrototype: true },
      ),
    ),
  ],
  A: [
    generateCommand('color', fc.record({ hue, sat: percent })),
    generateCommand(
      'perLight',
      fc.record(
        { index: fc.integer({ min: 1, max: 4 }), hue, brightness: percent },
        { requiredKeys: ['index'] },
      ),
    ),
    generateCommand('palette', fc.constantFrom(...paletteIdSchema.options)),
    generateCommand('effectPalette', fc.constantFrom(...paletteIdSchema.options)),
    generateCommand('effect', fc.constantFrom(...effectIdSchema.options)),
    generateCommand('kelvin', fc.integer({ min: 2700, max: 6500 })),
    generateCommand('speed', fc.integer({ min: 1, max: 10 })),
  ],
};

function describeOutlet(outlet) {
  const { preferences, nightlight, colorLight } = outlet.faceplate;
  return {
    sockets: outlet.sockets,
    preferences,
    light: colorLight ? describeLight(outlet) : nightlight,
  };
}

test.each(['P', 'A'])(
  'any burst leaves a Model %s as sending its commands one by one would',
  async (model) => {
    const burstClient = await connectOutlet({ model, lightCount: 4 });
    const serialClient = await connectOutlet({ model, lightCount: 4 });
    const bursts = fc.array(fc.oneof(...COMMON_COMMANDS, ...COMMANDS_BY_MODEL[model]), {
      minLength: 2,
      maxLength: 15,
    });
    await fc.assert(
      fc.asyncProperty(bursts, async (commands) => {
        const results = await Promise.all(
          commands.map((command) => burstClient.sendCommand(...command)),
        );
        for (const command of commands) await serialClient.sendCommand(...command);
        expect(results).toEqual(commands.map(() => ({ result: 'ok' })));
        expect(describeOutlet(burstClient.outlet)).toEqual(describeOutlet(serialClient.outlet));
      }),
      { seed: 2027, numRuns: 150, endOnFailure: true },
    );
  },
);
