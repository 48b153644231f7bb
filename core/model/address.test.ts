import { expect, test } from 'vitest';
import { typedAddressSchema } from './address';

test.each([' 192.168.1.40\n', '192,168,1,40', 'http://192.168.1.40/', '192.168.001.040'])(
  '%j is 192.168.1.40',
  (text) => {
    expect(typedAddressSchema.parse(text)).toBe('192.168.1.40');
  },
);

test.each([
  ['192.168.1', 'Enter an address like'],
  ['192.168.1.400', 'Enter an address like'],
  ['192.168.1.40:70000', 'Enter an address like'],
  ['203.0.113.5', 'isn’t on a home network'],
])('%j is refused', (text, message) => {
  expect(() => typedAddressSchema.parse(text)).toThrow(message);
});
