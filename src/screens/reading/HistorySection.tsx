import { useNavigation } from '@react-navigation/native';
import type { Device, ReadingKind } from '@sconce/core/model';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useRoomHistory } from '../../hooks/useRoomHistory';
import { useTemperatureUnit } from '../../hooks/useTemperatureUnit';
import { buildHistoryCsv } from '../../services/history';
import type { RoomHistory } from '../../services/history';
import { formatReadingValue } from '../../utils/readingText';
import { formatMoment } from '../../utils/timeText';
import { buildChartData } from './chartData';
import { HistoryChart } from './HistoryChart';

const PERIOD_OPTIONS = [
  { value: 1, label: '24 hours' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

interface HistorySectionProps {
  kind: ReadingKind;
  roomName: string;
  devices: Device[];
}

export function HistorySection({ kind, roomName, devices }: HistorySectionProps): ReactNode {
  const navigation = useNavigation();
  const { platform } = useServices();
  const unit = useTemperatureUnit();
  const [dayCount, setDayCount] = useState(1);
  const { history, isServerAvailable, isServerLoading, serverError, retry } = useRoomHistory(
    devices,
    dayCount,
  );
  const data = useMemo(() => history && buildChartData(history, kind), [history, kind]);
  const csvExport = useMutation({
    mutationFn: (exportedHistory: RoomHistory) =>
      platform.shareFile(buildHistoryCsv(exportedHistory, roomName, kind, unit)),
  });
  const helpAction = {
    label: 'Why are there gaps?',
    onPress: () => navigation.navigate('Article', { articleId: 'history' }),
  };
  const isLoading = !history || isServerLoading;

  return (
    <>
      {isServerAvailable && (
        <Segments
          role="tab"
          label="Period"
          options={PERIOD_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      )}
      <Card
        title={dayCount === 1 ? 'Last 24 hours' : `Last ${dayCount} days`}
        accessory={isLoading && <Spinner />}
      >
        {data && <HistoryChart key={dayCount} kind={kind} data={data} dayCount={dayCount} />}
        {data && kind === 'presence' && (
          <Text>
            {data.lastPositiveMs
              ? `Someone was last here around ${formatMoment(data.lastPositiveMs)}.`
              : 'Nobody was seen in the recorded time.'}
          </Text>
        )}
        {data && kind !== 'presence' && (
          <View className="flex-row flex-wrap gap-2">
            <Chip
              icon="arrow-down"
              tone="brand"
              label={`Low ${formatReadingValue(kind, data.low, unit)}`}
            />
            <Chip
              icon="arrow-up"
              tone="warning"
              label={`High ${formatReadingValue(kind, data.high, unit)}`}
            />
          </View>
        )}
        {!data && !isLoading && (
          <EmptyState
            icon="analytics-outline"
            title="No history yet"
            message="Readings are recorded while Sconce is open at home, or all day by a bridge."
            action={{ ...helpAction, variant: 'outlined' }}
          />
        )}
      </Card>
      {serverError && (
        <Notice
          tone="warning"
          icon="cloud-offline"
          title="Can’t load the bridge’s history"
          message="The chart shows only what this phone recorded."
          actions={[{ label: 'Retry', onPress: retry }]}
        />
      )}
      {data?.hasGaps && !isLoading && !serverError && (
        <Notice
          tone="muted"
          icon="information-circle-outline"
          title="Gaps are times with no readings"
          message="Outlets keep no history, so readings are saved only while this app or a bridge can reach them."
          actions={[helpAction]}
        />
      )}
      <ErrorText error={csvExport.error} />
      {data && history && (
        <Button
          label="Export CSV"
          icon="share-outline"
          variant="outlined"
          isDisabled={isLoading}
          isBusy={csvExport.isPending}
          onPress={() => csvExport.mutate(history)}
        />
      )}
    </>
  );
}
