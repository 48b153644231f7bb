import { expect, test } from 'vitest';
import { createMemoryStorage } from '../../test/stand-ins/memoryStorage';
import { DocumentStore } from '../storage';
import { HistoryStore } from './historyStore';
import { BUCKET_MS, BUCKETS_PER_DAY } from './series';

const FIRST_BUCKET = 20_000 * BUCKETS_PER_DAY;
const RANGE = { firstBucket: FIRST_BUCKET, endBucket: FIRST_BUCKET + 10 };

function createHistory(
  storage = createMemoryStorage(),
  limits = { maxDayCount: 2, maxTotalBytes: 1e6 },
) {
  return new HistoryStore(new DocumentStore(storage, () => {}), limits);
}

function createReading(kind, value, minute) {
  return {
    deviceId: 'S1',
    kind,
    value,
    at: new Date(FIRST_BUCKET * BUCKET_MS + minute * 60_000).toISOString(),
  };
}

test('a bucket keeps the mean temperature, any presence and the worst air', async () => {
  const history = createHistory();
  history.addReadings([
    createReading('temp', 20, 0),
    createReading('presence', 1, 0),
    createReading('aq', 130, 0),
  ]);
  history.addReadings([
    createReading('temp', 21, 4),
    createReading('presence', 0, 4),
    createReading('aq', 20, 4),
  ]);
  expect((await history.readSeries('S1', RANGE)).values).toEqual({
    temp: [20.5],
    presence: [1],
    aq: [130],
  });
});

test('gaps stay gaps across a restart', async () => {
  const storage = createMemoryStorage();
  const history = createHistory(storage);
  history.addReadings([createReading('temp', 0, 0), createReading('temp', 2, 15)]);
  await history.flush();
  expect((await createHistory(storage).readSeries('S1', RANGE)).values).toEqual({
    temp: [0, null, null, 2],
  });
});

test.each([
  ['days', { maxDayCount: 2, maxTotalBytes: 1e6 }],
  ['bytes', { maxDayCount: 35, maxTotalBytes: 2000 }],
])('past the limit in %s, the oldest day goes first', async (_name, limits) => {
  const storage = createMemoryStorage();
  const history = createHistory(storage, limits);
  await history.addSeries('S1', {
    firstBucket: FIRST_BUCKET,
    values: { temp: Array(3 * BUCKETS_PER_DAY).fill(20) },
  });
  await history.flush();
  expect(await storage.getAllKeys()).toEqual(['history/020001/S1', 'history/020002/S1']);
});
