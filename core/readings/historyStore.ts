import { Mutex, sum } from 'es-toolkit';
import { READING_KINDS } from '../model';
import type { Reading, ReadingKind } from '../model';
import type { DocumentFormat, DocumentStore } from '../storage';
import {
  aggregateValues,
  BUCKETS_PER_DAY,
  combineSeries,
  getBucket,
  getSeriesRange,
  historySeriesSchema,
  listPeriods,
  roundReading,
} from './series';
import type { BucketRange, HistorySeries } from './series';

const KEY_PREFIX = 'history/';
const HISTORY_FORMAT: DocumentFormat<HistorySeries> = {
  schema: historySeriesSchema,
  migrations: [],
};

export interface HistoryLimits {
  maxDayCount: number;
  maxTotalBytes: number;
}

interface OpenBucket {
  bucket: number;
  samples: Partial<Record<ReadingKind, number[]>>;
}

// The day comes first, so that sorting the keys puts the oldest first.
function formatKey(bucket: number, deviceId: string): string {
  const day = String(Math.floor(bucket / BUCKETS_PER_DAY)).padStart(6, '0');
  return `${KEY_PREFIX}${day}/${deviceId}`;
}

function parseDeviceId(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

function convertToSeries({ bucket, samples }: OpenBucket): HistorySeries {
  const values: HistorySeries['values'] = {};
  for (const kind of READING_KINDS) {
    if (samples[kind]) values[kind] = [roundReading(kind, aggregateValues(kind, samples[kind]))];
  }
  return { firstBucket: bucket, values };
}

/** Keeps readings in 5-minute buckets, one document per device and UTC day, oldest out first. */
export class HistoryStore {
  private readonly openBuckets = new Map<string, OpenBucket>();
  /** Serialises read-modify-write cycles, and orders reads after them. */
  private readonly mutex = new Mutex();
  private byteCountByKey?: Map<string, number>;

  constructor(
    private readonly documents: DocumentStore,
    private readonly limits: HistoryLimits,
  ) {}

  addReadings(readings: Reading[]): void {
    for (const { deviceId, kind, value, at } of readings) {
      const bucket = getBucket(Date.parse(at));
      let openBucket = this.openBuckets.get(deviceId);
      if (openBucket?.bucket !== bucket) {
        if (openBucket) void this.addSeries(deviceId, convertToSeries(openBucket));
        openBucket = { bucket, samples: {} };
        this.openBuckets.set(deviceId, openBucket);
      }
      (openBucket.samples[kind] ??= []).push(value);
    }
  }

  readSeries(deviceId: string, range: BucketRange): Promise<HistorySeries> {
    const openBucket = this.openBuckets.get(deviceId);
    return this.runExclusively(async () => {
      const parts = openBucket ? [convertToSeries(openBucket)] : [];
      for (const day of listPeriods(range, BUCKETS_PER_DAY)) {
        const key = formatKey(day.firstBucket, deviceId);
        const storedSeries = await this.documents.load(key, HISTORY_FORMAT);
        if (storedSeries) parts.push(storedSeries);
      }
      return combineSeries(range, parts);
    });
  }

  /** Stores the open buckets. Call before the process is suspended or exits. */
  async flush(): Promise<void> {
    const openBuckets = [...this.openBuckets];
    this.openBuckets.clear();
    await Promise.all(
      openBuckets.map(([deviceId, bucket]) => this.addSeries(deviceId, convertToSeries(bucket))),
    );
    await this.documents.flush();
  }

  addSeries(deviceId: string, addition: HistorySeries): Promise<void> {
    return this.runExclusively(async () => {
      this.byteCountByKey ??= await this.measureStoredKeys();
      for (const day of listPeriods(getSeriesRange(addition), BUCKETS_PER_DAY)) {
        const key = formatKey(day.firstBucket, deviceId);
        const storedSeries = await this.documents.load(key, HISTORY_FORMAT);
        const parts = storedSeries ? [storedSeries, addition] : [addition];
        const firstBucket = Math.max(
          day.firstBucket,
          Math.min(...parts.map((part) => part.firstBucket)),
        );
        const series = combineSeries({ ...day, firstBucket }, parts);
        this.documents.save(key, HISTORY_FORMAT, series);
        this.byteCountByKey.set(key, JSON.stringify(series).length);
        this.evictOldest(this.byteCountByKey, day.firstBucket);
      }
    });
  }

  /** Deletes the history of every device that is not in `keptIds`. */
  pruneDevices(keptIds: Set<string>): Promise<void> {
    for (const deviceId of this.openBuckets.keys()) {
      if (!keptIds.has(deviceId)) this.openBuckets.delete(deviceId);
    }
    return this.runExclusively(async () => {
      for (const key of await this.documents.listKeys(KEY_PREFIX)) {
        if (keptIds.has(parseDeviceId(key))) continue;
        this.byteCountByKey?.delete(key);
        this.documents.remove(key);
      }
    });
  }

  private async measureStoredKeys(): Promise<Map<string, number>> {
    const byteCountByKey = new Map<string, number>();
    for (const key of await this.documents.listKeys(KEY_PREFIX)) {
      byteCountByKey.set(key, await this.documents.getStoredLength(key));
    }
    return byteCountByKey;
  }

  private evictOldest(byteCountByKey: Map<string, number>, currentBucket: number): void {
    const { maxDayCount, maxTotalBytes } = this.limits;
    const oldestKeptKey = formatKey(currentBucket - (maxDayCount - 1) * BUCKETS_PER_DAY, '');
    let totalBytes = sum([...byteCountByKey.values()]);
    const keys = [...byteCountByKey.keys()];
    if (totalBytes <= maxTotalBytes && keys.every((key) => key >= oldestKeptKey)) return;
    for (const key of keys.sort()) {
      if (key >= oldestKeptKey && totalBytes <= maxTotalBytes) return;
      totalBytes -= byteCountByKey.get(key) ?? 0;
      byteCountByKey.delete(key);
      this.documents.remove(key);
    }
  }

  private async runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    await this.mutex.acquire();
    return task().finally(() => this.mutex.release());
  }
}
