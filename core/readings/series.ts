import { mean, round } from 'es-toolkit';
import { z } from 'zod';
import { READING_KINDS, readingKindSchema } from '../model';
import type { ReadingKind } from '../model';

export const BUCKET_MS = 5 * 60_000;
export const BUCKETS_PER_HOUR = 12;
export const BUCKETS_PER_DAY = 24 * BUCKETS_PER_HOUR;

const MAX_SERIES_LENGTH = 36 * BUCKETS_PER_DAY;

/** Raw values in consecutive 5-minute buckets. Null is a bucket without a reading. */
export const historySeriesSchema = z.object({
  /** Buckets are numbered from the Unix epoch. */
  firstBucket: z.int32().min(0),
  values: z.partialRecord(readingKindSchema, z.array(z.number().nullable()).max(MAX_SERIES_LENGTH)),
});
export type HistorySeries = z.infer<typeof historySeriesSchema>;

/** `endBucket` is exclusive. */
export interface BucketRange {
  firstBucket: number;
  endBucket: number;
}

export function getBucket(timeMs: number): number {
  return Math.floor(timeMs / BUCKET_MS);
}

/** The last `dayCount` days, up to and including the bucket of `nowMs`. */
export function getRecentRange(dayCount: number, nowMs: number): BucketRange {
  const endBucket = getBucket(nowMs) + 1;
  return { firstBucket: endBucket - dayCount * BUCKETS_PER_DAY, endBucket };
}

export function getSeriesRange({ firstBucket, values }: HistorySeries): BucketRange {
  const lengths = Object.values(values).map((kindValues) => kindValues.length);
  return { firstBucket, endBucket: firstBucket + Math.max(0, ...lengths) };
}

/** Lists the aligned periods of `periodLength` buckets that overlap `range`. */
export function listPeriods(range: BucketRange, periodLength: number): BucketRange[] {
  const periods: BucketRange[] = [];
  const alignedStart = range.firstBucket - (range.firstBucket % periodLength);
  for (let firstBucket = alignedStart; firstBucket < range.endBucket; firstBucket += periodLength) {
    periods.push({ firstBucket, endBucket: firstBucket + periodLength });
  }
  return periods;
}

/** Keeps any presence and the worst air quality, and averages the other kinds. */
export function aggregateValues(kind: ReadingKind, values: number[]): number {
  return kind === 'presence' || kind === 'aq' ? Math.max(...values) : mean(values);
}

export function roundReading(kind: ReadingKind, value: number): number {
  return round(value, kind === 'temp' ? 1 : 0);
}

export function isSeriesEmpty(series: HistorySeries): boolean {
  return Object.keys(series.values).length === 0;
}

/** Lays `parts` onto `range`. Overlapping values are aggregated and empty kinds are left out. */
export function combineSeries(range: BucketRange, parts: HistorySeries[]): HistorySeries {
  const values: HistorySeries['values'] = {};
  for (const kind of READING_KINDS) {
    const sparseValues: (number | undefined)[] = [];
    for (const part of parts) {
      part.values[kind]?.forEach((value, partIndex) => {
        const bucket = part.firstBucket + partIndex;
        if (value === null || bucket < range.firstBucket || bucket >= range.endBucket) return;
        const index = bucket - range.firstBucket;
        const existingValue = sparseValues[index];
        sparseValues[index] =
          existingValue === undefined
            ? value
            : roundReading(kind, aggregateValues(kind, [existingValue, value]));
      });
    }
    if (sparseValues.length > 0) values[kind] = Array.from(sparseValues, (value) => value ?? null);
  }
  return { firstBucket: range.firstBucket, values };
}
