import { expect, test } from 'vitest';
import { homeNameSchema } from './names';

test('surrounding spaces and line ends are dropped', () => {
  expect(homeNameSchema.parse('  Beach\r\nhouse\t')).toBe('Beach house');
});

test('the limit counts what a person sees as one character', () => {
  expect(homeNameSchema.safeParse('👨‍👩‍👧'.repeat(40)).success).toBe(true);
  expect(() => homeNameSchema.parse('👨‍👩‍👧'.repeat(41))).toThrow('40 characters');
});

test('a blank name is refused', () => {
  expect(() => homeNameSchema.parse(' \n ')).toThrow('Enter a name.');
});
