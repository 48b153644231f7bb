import { useNavigation } from '@react-navigation/native';
import type { Device } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SOFT_SHADOW } from '../../constants/layout';
import { TONE_STYLES } from '../../constants/tones';
import { useReadingSummaries } from '../../hooks/useReadingSummaries';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { formatSummary, READING_LABELS } from '../../utils/readingText';
import { formatMoment } from '../../utils/timeText';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { getSummaryTone, READING_ICONS } from './readingStyles';

interface SensorTilesProps {
  devices: Device[];
  /** The room that a tile opens, or the one device in it. */
  source: { roomId: string; deviceId?: string };
}

export function SensorTiles({ devices, source }: SensorTilesProps): ReactNode {
  const navigation = useNavigation();
  const unit = useTemperatureUnit();
  const summaries = useReadingSummaries(devices);
  if (summaries.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-3">
      {summaries.map((summary) => (
        <Touchable
          key={summary.kind}
          onPress={() => navigation.navigate('Reading', { ...source, kind: summary.kind })}
          style={SOFT_SHADOW}
          className="grow basis-2/5 gap-1 rounded-xl border-2 border-outline bg-card p-3"
        >
          <View className="flex-row items-center gap-1.5">
            <Icon name={READING_ICONS[summary.kind]} size={16} color="muted" />
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
              adjustsFontSizeToFit
              className="flex-1"
            >
              {READING_LABELS[summary.kind]}
            </Text>
          </View>
          <Text
            variant="heading"
            color={TONE_STYLES[getSummaryTone(summary)].color}
            maxFontSizeMultiplier={1.2}
          >
            {formatSummary(summary, unit)}
          </Text>
          {summary.isStale && (
            <Text variant="caption" color="muted">
              as of {formatMoment(summary.timeMs)}
            </Text>
          )}
        </Touchable>
      ))}
    </View>
  );
}
