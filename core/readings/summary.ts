import { clamp, maxBy } from 'es-toolkit';
import type { ReadingKind, SensorCalibration } from '../model';
import { aggregateValues } from './series';

const STALE_AFTER_MS = 15 * 60_000;

export interface TimedValue {
  value: number;
  timeMs: number;
}

export interface ReadingSummary extends TimedValue {
  kind: ReadingKind;
  isStale: boolean;
}

export type AirQualityLevel = 'good' | 'moderate' | 'poor';

export function getAirQualityLevel(index: number): AirQualityLevel {
  if (Math.round(index) <= 50) return 'good';
  return Math.round(index) <= 100 ? 'moderate' : 'poor';
}

/** Offsets apply for display only. Stored readings stay raw. */
export function applyCalibration(
  kind: ReadingKind,
  rawValue: number,
  calibration: SensorCalibration,
): number {
  if (kind === 'temp') return rawValue + calibration.tempOffset;
  if (kind === 'humidity') return clamp(rawValue + calibration.humidityOffset, 0, 100);
  return rawValue;
}

/** Aggregates the fresh values of one kind. If none is fresh, returns the newest, marked stale. */
export function summarizeValues(
  kind: ReadingKind,
  values: TimedValue[],
  nowMs: number,
): ReadingSummary | undefined {
  const newest = maxBy(values, ({ timeMs }) => timeMs);
  if (!newest) return undefined;
  const freshValues = values
    .filter(({ timeMs }) => nowMs - timeMs <= STALE_AFTER_MS)
    .map(({ value }) => value);
  return freshValues.length > 0
    ? { kind, value: aggregateValues(kind, freshValues), timeMs: newest.timeMs, isStale: false }
    : { kind, ...newest, isStale: true };
}
