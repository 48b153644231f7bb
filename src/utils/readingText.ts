import { READING_UNITS } from '@sconce/core/model';
import type { ReadingKind } from '@sconce/core/model';
import { getAirQualityLevel, roundReading } from '@sconce/core/readings';
import type { ReadingSummary } from '@sconce/core/readings';
import { capitalize } from 'es-toolkit';

export type TemperatureUnit = 'celsius' | 'fahrenheit';

export const READING_LABELS: Record<ReadingKind, string> = {
  temp: 'Temperature',
  humidity: 'Humidity',
  presence: 'Presence',
  aq: 'Air quality',
  ambient: 'Ambient light',
};

/** The size of one degree Celsius in `unit`. */
export function getDegreeScale(unit: TemperatureUnit): number {
  return unit === 'fahrenheit' ? 1.8 : 1;
}

export function getUnitLabel(kind: ReadingKind, unit: TemperatureUnit): string {
  return kind === 'temp' && unit === 'fahrenheit' ? '°F' : READING_UNITS[kind];
}

export function convertToUnit(kind: ReadingKind, value: number, unit: TemperatureUnit): number {
  return kind === 'temp' && unit === 'fahrenheit' ? value * getDegreeScale(unit) + 32 : value;
}

export function convertForDisplay(kind: ReadingKind, value: number, unit: TemperatureUnit): number {
  return roundReading(kind, convertToUnit(kind, value, unit));
}

/** `value` is in the stored unit. */
export function formatReadingValue(
  kind: ReadingKind,
  value: number,
  unit: TemperatureUnit,
): string {
  const displayValue = convertForDisplay(kind, value, unit);
  if (kind === 'presence') return value > 0 ? 'Occupied' : 'Empty';
  if (kind === 'humidity') return `${displayValue}%`;
  return `${kind === 'temp' ? displayValue.toFixed(1) : displayValue} ${getUnitLabel(kind, unit)}`;
}

export function formatSummary(
  { kind, value, isStale }: ReadingSummary,
  unit: TemperatureUnit,
): string {
  // Someone may have come in since, so old presence never reads as an empty room.
  if (kind === 'presence' && isStale) return 'Unknown';
  return kind === 'aq'
    ? capitalize(getAirQualityLevel(value))
    : formatReadingValue(kind, value, unit);
}
