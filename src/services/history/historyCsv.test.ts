import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildHistoryCsv } from './historyCsv';

function exportRows(deviceName, unit = 'celsius') {
  const series = { firstBucket: 0, values: { temp: [-3, null, 19] } };
  const history = {
    dayCount: 1,
    deviceSeries: [{ device: { name: deviceName, tempOffset: 1 }, series }],
  };
  return Papa.parse(buildHistoryCsv(history, 'Hall', 'temp', unit).content).data;
}

test('rows carry the offset and the unit, and gaps have no row', () => {
  expect(exportRows('Lamp', 'fahrenheit')).toEqual([
    ['Time (UTC)', 'Room', 'Device', 'Temperature (°F)'],
    ['1970-01-01 00:00', 'Hall', 'Lamp', '28.4'],
    ['1970-01-01 00:10', 'Hall', 'Lamp', '68'],
  ]);
});

test.each(['=SUM(A1:A9)', '+1', '-lamp', '@home', '007', '1-2', 'TRUE'])(
  'the name %j stays text',
  (name) => {
    expect(exportRows(name)[1][2]).toBe(`'${name}`);
  },
);

test('commas, quotes and emoji in a name survive, and a negative value stays a number', () => {
  expect(exportRows('Lamp, "big" 💡')[1].slice(2)).toEqual(['Lamp, "big" 💡', '-2']);
});
