import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { applyCommand, createDefaultState } from '../model';
import { decodeColorFrame, encodeColorFrame } from './colorFrame';

const BLANK_FRAME = {
  mode: 1,
  entries: Array(4).fill({ isOn: false, brightness: 0, hue: 0, sat: 0 }),
};
const BLANK_STATE = decodeColorFrame(BLANK_FRAME, createDefaultState());

test.each(range(1, 11))('speed %i survives the wire’s eight values', (speed) => {
  const state = applyCommand({ ...BLANK_STATE, speed }, { property: 'effect', value: 'rainbow' });
  expect(decodeColorFrame({ ...encodeColorFrame(state), level: undefined }, state).speed).toBe(
    speed,
  );
});

test('a speed that another client set replaces the remembered one', () => {
  const state = applyCommand(BLANK_STATE, { property: 'effect', value: 'rainbow' });
  expect(decodeColorFrame({ ...encodeColorFrame(state), speed: 7 }, state).speed).toBe(10);
});

test('with nothing remembered and nothing in the frame, on is a dim warm white', () => {
  const frame = encodeColorFrame(applyCommand(BLANK_STATE, { property: 'nightOn', value: true }));
  expect(frame).toMatchObject({
    mode: 2,
    entries: Array(4).fill({ isOn: true, brightness: 10, kelvin: 2700 }),
  });
});
