import { expect, test, vi } from 'vitest';
import { dialOutlet } from './connection';
import { DEFAULT_TIMINGS } from './timings';

test.each(['203.0.113.5', 'example.com:80', '0x7f.1'])('%s is never dialled', async (lanHost) => {
  const transport = vi.fn();
  expect(
    await dialOutlet(lanHost, { transports: [transport], timings: DEFAULT_TIMINGS }),
  ).toBeUndefined();
  expect(transport).not.toHaveBeenCalled();
});

test('a transport that throws counts as a failed dial', async () => {
  const transport = () => new URL('ws://');
  expect(
    await dialOutlet('outlet.local', { transports: [transport], timings: DEFAULT_TIMINGS }),
  ).toBeUndefined();
});
