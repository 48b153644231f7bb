import { READING_KINDS } from '../model';
import type { ReadingKind } from '../model';
import { wireFlag, wireNumber } from './wireValues';

interface SensorField {
  key: string;
  validityKey: string;
  min: number;
  max: number;
}

const SENSOR_FIELDS: Record<ReadingKind, SensorField> = {
  temp: { key: 'temp_celsius', validityKey: 'temp_valid', min: -40, max: 85 },
  humidity: { key: 'humidity', validityKey: 'temp_valid', min: 0, max: 100 },
  // States 4 to 6 report calibration, not presence.
  presence: { key: 'occupancy_state', validityKey: 'occupancy_valid', min: 0, max: 3 },
  aq: { key: 'AQI', validityKey: 'aqi_valid', min: 0, max: 500 },
  ambient: { key: 'lux', validityKey: 'lux_valid', min: 0, max: 200_000 },
};

export interface SensorSample {
  kind: ReadingKind;
  /** Null if the outlet has the sensor but sent no valid value. */
  value: number | null;
}

function parseSensorValue(kind: ReadingKind, fields: Record<string, unknown>): number | null {
  const { key, validityKey, min, max } = SENSOR_FIELDS[kind];
  if (validityKey in fields && !wireFlag.safeParse(fields[validityKey]).data) return null;
  const value = wireNumber.safeParse(fields[key]).data;
  if (value === undefined || value < min || value > max) return null;
  return kind === 'presence' ? Number(value > 0) : value;
}

export function parseSensorFields(fields: Record<string, unknown>): SensorSample[] {
  return READING_KINDS.filter((kind) => SENSOR_FIELDS[kind].key in fields).map((kind) => ({
    kind,
    value: parseSensorValue(kind, fields),
  }));
}
