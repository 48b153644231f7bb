import type { ReadingKind } from '@sconce/core/model';
import { getAirQualityLevel } from '@sconce/core/readings';
import type { AirQualityLevel, ReadingSummary } from '@sconce/core/readings';
import type { Tone } from '../../constants/tones';
import type { IconName } from '../Icon';

export const READING_ICONS: Record<ReadingKind, IconName> = {
  temp: 'thermometer-outline',
  humidity: 'water-outline',
  presence: 'walk-outline',
  aq: 'leaf-outline',
  ambient: 'sunny-outline',
};

const AIR_QUALITY_TONES: Record<AirQualityLevel, Tone> = {
  good: 'success',
  moderate: 'warning',
  poor: 'danger',
};

export function getSummaryTone({ kind, value, isStale }: ReadingSummary): Tone {
  if (isStale) return 'muted';
  return kind === 'aq' ? AIR_QUALITY_TONES[getAirQualityLevel(value)] : 'ink';
}
