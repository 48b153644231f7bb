import { expect, test } from 'vitest';
import { parseServerUrl } from './link';

test.each(['https://sconce.example', ' HTTPS://Sconce.example/ ', 'sconce.example'])(
  '%j is the same server',
  (text) => {
    expect(parseServerUrl(text)).toBe('https://sconce.example');
  },
);

test('plain HTTP to another host is refused', () => {
  expect(() => parseServerUrl('http://sconce.example')).toThrow('https://');
});
