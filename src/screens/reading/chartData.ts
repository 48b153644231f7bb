import type { ReadingKind } from '@sconce/core/model';
import { aggregateValues, applyCalibration, BUCKET_MS } from '@sconce/core/readings';
import { chunk, isNotNil, range } from 'es-toolkit';
import type { RoomHistory } from '../../services/history';

export interface ChartPoint {
  timeMs: number;
  /** Calibrated, in the stored unit. Null is a gap. */
  value: number | null;
}

export interface ChartData {
  /** As many as a day has buckets, whatever the period. */
  points: ChartPoint[];
  startMs: number;
  endMs: number;
  /** These four come from the 5-minute buckets, before they are merged into points. */
  low: number;
  high: number;
  lastPositiveMs: number | undefined;
  hasGaps: boolean;
}

/** Returns undefined if the history has no value of `kind`. */
export function buildChartData(history: RoomHistory, kind: ReadingKind): ChartData | undefined {
  const { firstBucket, endBucket } = history.range;
  const getTimeMs = (bucketIndex: number): number => (firstBucket + bucketIndex) * BUCKET_MS;
  const aggregateKnown = (values: (number | null)[]): number | null => {
    const knownValues = values.filter(isNotNil);
    return knownValues.length > 0 ? aggregateValues(kind, knownValues) : null;
  };

  const bucketValues = range(endBucket - firstBucket).map((index) =>
    aggregateKnown(
      history.deviceSeries.map(({ device, series }) => {
        const rawValue = series.values[kind]?.[index];
        return isNotNil(rawValue) ? applyCalibration(kind, rawValue, device) : null;
      }),
    ),
  );
  const recordedValues = bucketValues.filter(isNotNil);
  if (recordedValues.length === 0) return undefined;

  const lastPositiveIndex = bucketValues.findLastIndex((value) => value !== null && value > 0);
  return {
    points: chunk(bucketValues, history.dayCount).map((values, index) => ({
      timeMs: getTimeMs(index * history.dayCount),
      value: aggregateKnown(values),
    })),
    startMs: getTimeMs(0),
    endMs: getTimeMs(bucketValues.length),
    low: Math.min(...recordedValues),
    high: Math.max(...recordedValues),
    lastPositiveMs: lastPositiveIndex >= 0 ? getTimeMs(lastPositiveIndex) : undefined,
    // The last bucket may simply not have been uploaded yet.
    hasGaps: bucketValues.slice(0, -1).includes(null),
  };
}
