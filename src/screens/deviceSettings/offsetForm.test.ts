import { expect, test } from 'vitest';
import { createOffsetFormSchema } from './offsetForm';

function parseTempOffset(text, unit = 'celsius') {
  return createOffsetFormSchema(unit).parse({ tempOffset: text, humidityOffset: '0' }).tempOffset;
}

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['-2.5', -2.5],
  [' − 2,5 °C ', -2.5],
  ['+.5', 0.5],
])('%j is %d', (text, expectedOffset) => {
  expect(parseTempOffset(text)).toBe(expectedOffset);
});

test.each([
  ['1,5,0', 'one decimal mark'],
  ['-5.1', 'from -5 to 5 °C'],
  ['', 'Enter a number'],
  ['1 5', 'Enter a number'],
])('%j is refused with its cause', (text, message) => {
  expect(() => parseTempOffset(text)).toThrow(message);
});

test('an offset in °F is stored as a difference in °C', () => {
  expect(parseTempOffset('9', 'fahrenheit')).toBe(5);
});
