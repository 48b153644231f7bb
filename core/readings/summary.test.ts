import { expect, test } from 'vitest';
import { getAirQualityLevel, summarizeValues } from './summary';

const NOW_MS = Date.parse('2027-01-08T10:16:00Z');
const STALE_TIME_MS = Date.parse('2027-01-08T10:00:00Z');

test.each([
  [0, 'good'],
  [50, 'good'],
  [51, 'moderate'],
  [100, 'moderate'],
  [101, 'poor'],
])('index %i is %s', (index, level) => {
  expect(getAirQualityLevel(index)).toBe(level);
});

test.each([
  ['temp', [20, 22], 21],
  ['humidity', [40, 50], 45],
  ['presence', [0, 1], 1],
  ['aq', [30, 120], 120],
])('%s of %j is %d', (kind, values, expectedValue) => {
  const timedValues = values.map((value) => ({ value, timeMs: NOW_MS }));
  expect(summarizeValues(kind, timedValues, NOW_MS).value).toBe(expectedValue);
});

test('a stale sensor is left out while another is fresh', () => {
  const values = [
    { value: 5, timeMs: STALE_TIME_MS },
    { value: 21, timeMs: NOW_MS },
  ];
  expect(summarizeValues('temp', values, NOW_MS)).toMatchObject({ value: 21, isStale: false });
});

test('a kind without values has no summary', () => {
  expect(summarizeValues('aq', [], NOW_MS)).toBeUndefined();
});
