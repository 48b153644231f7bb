import type { Device } from '@sconce/core/model';
import type { ReadingSummary } from '@sconce/core/readings';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_STYLES } from '../../constants/tones';
import { useReadingSummaries } from '../../hooks/useReadingSummaries';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatSummary } from '../../utils/readingText';
import { formatMoment } from '../../utils/timeText';
import { Chip } from '../Chip';
import type { ChipProps } from '../Chip';
import { Icon } from '../Icon';
import type { IconName } from '../Icon';
import { Text } from '../Text';
import { getSummaryTone, READING_ICONS } from './readingStyles';

function getStripIcon({ kind, value, isStale }: ReadingSummary): IconName {
  if (kind !== 'presence' || isStale) return READING_ICONS[kind];
  return value > 0 ? 'radio-button-on' : 'radio-button-off';
}

// Most new readings round to the same text, so they render nothing.
const StripBadge = memo(Chip);
const StripValue = memo(function StripValue({ label, icon, tone }: ChipProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} color={icon === 'radio-button-on' ? 'success' : 'muted'} />
      <Text variant="caption" color={TONE_STYLES[tone].color}>
        {label}
      </Text>
    </View>
  );
});

interface ReadingStripProps {
  devices: Device[];
}

/** A room card's summary: temperature, humidity, the presence dot and the air quality badge. */
export function ReadingStrip({ devices }: ReadingStripProps): ReactNode {
  const unit = useTemperatureUnit();
  const summaries = useReadingSummaries(devices).filter(({ kind }) => kind !== 'ambient');
  if (summaries.length === 0) return null;
  const staleTimes = summaries.filter(({ isStale }) => isStale).map(({ timeMs }) => timeMs);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {summaries.map((summary) => {
        const props = {
          label: formatSummary(summary, unit),
          icon: getStripIcon(summary),
          tone: getSummaryTone(summary),
        };
        return summary.kind === 'aq' ? (
          <StripBadge key={summary.kind} {...props} label={`AQ ${props.label}`} />
        ) : (
          <StripValue key={summary.kind} {...props} />
        );
      })}
      {staleTimes.length > 0 && (
        <Text variant="caption" color="muted">
          as of {formatMoment(Math.min(...staleTimes))}
        </Text>
      )}
    </View>
  );
}
