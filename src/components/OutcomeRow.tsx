import type { Outcome } from '@sconce/core/model';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { REASON_TEXT } from '../utils/resultText';
import { Chip } from './Chip';
import type { ChipProps } from './Chip';
import { Text } from './Text';

type RowResult = Outcome['result'] | 'unfinished';

const RESULT_CHIPS: Record<RowResult, ChipProps> = {
  pending: { label: 'Waiting', icon: 'time', tone: 'muted' },
  unfinished: { label: 'No result', icon: 'remove', tone: 'muted' },
  ok: { label: 'OK', icon: 'checkmark', tone: 'success' },
  offline: { label: 'Offline', icon: 'cloud-offline', tone: 'warning' },
  failed: { label: 'Failed', icon: 'close', tone: 'danger' },
};

interface OutcomeRowProps {
  label: string;
  result: RowResult;
  reason?: Outcome['reason'];
  /** Shown when there is no reason. */
  detail?: string;
}

export const OutcomeRow = memo(function OutcomeRow({
  label,
  result,
  reason,
  detail,
}: OutcomeRowProps): ReactNode {
  const caption = reason ? REASON_TEXT[reason] : detail;
  return (
    <View accessible testID="outcome" className="min-h-9 flex-row items-center gap-3">
      <View className="flex-1">
        <Text>{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" color="muted">
            {caption}
          </Text>
        )}
      </View>
      <Chip {...RESULT_CHIPS[result]} />
    </View>
  );
});
