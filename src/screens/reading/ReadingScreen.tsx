import type { Device, ReadingKind } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { MissingRecord } from '../../components/MissingRecord';
import { getSummaryTone, READING_ICONS } from '../../components/readings/readingStyles';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { TONE_STYLES } from '../../constants/tones';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useReadingSummaries } from '../../hooks/useReadingSummaries';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import type { ScreenProps } from '../../navigation/routes';
import { formatReadingValue, formatSummary, READING_LABELS } from '../../utils/readingText';
import { formatMoment } from '../../utils/timeText';
import { HistorySection } from './HistorySection';

interface LatestValueProps {
  kind: ReadingKind;
  devices: Device[];
}

function LatestValue({ kind, devices }: LatestValueProps): ReactNode {
  const unit = useTemperatureUnit();
  const summary = useReadingSummaries(devices).find((candidate) => candidate.kind === kind);
  if (!summary) return <Text color="muted">No reading yet.</Text>;
  const details = [
    ...(kind === 'aq' ? [formatReadingValue(kind, summary.value, unit)] : []),
    `${summary.isStale ? 'as of' : 'Updated'} ${formatMoment(summary.timeMs)}`,
    ...(devices.length > 1 ? [`${devices.length} sensors`] : []),
  ];
  return (
    <View accessible>
      <Text
        variant="hero"
        color={TONE_STYLES[getSummaryTone(summary)].color}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {formatSummary(summary, unit)}
      </Text>
      <Text variant="caption" color="muted">
        {details.join(' · ')}
      </Text>
    </View>
  );
}

export function ReadingScreen({ route }: ScreenProps<'Reading'>): ReactNode {
  const { roomId, deviceId, kind } = route.params;
  const { sections, deviceById } = useOpenHome();
  const room = sections.find(({ id }) => id === roomId);
  const device = deviceId ? deviceById.get(deviceId) : undefined;
  const devices = useAppStore('live', (live) =>
    (device ? [device] : (room?.devices ?? [])).filter(({ id }) =>
      live.devices[id]?.profile?.capabilities.includes(kind),
    ),
  );
  if (!room) return <MissingRecord noun="room" />;
  return (
    <ScreenFrame title={READING_LABELS[kind]}>
      <Card title={(device ?? room).name} icon={READING_ICONS[kind]}>
        <LatestValue kind={kind} devices={devices} />
      </Card>
      <HistorySection kind={kind} roomName={room.name} devices={devices} />
    </ScreenFrame>
  );
}
