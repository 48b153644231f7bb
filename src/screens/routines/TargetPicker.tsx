import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { LIST_PADDING } from '../../components/AddButton';
import { Card } from '../../components/Card';
import { DeviceBadge } from '../../components/device/DeviceBadge';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import type { StepTarget } from './stepOptions';

export function renderTargetIcon(target: StepTarget): ReactNode {
  return target.type === 'device' ? (
    <DeviceBadge device={target.record} />
  ) : (
    <Icon name="layers-outline" size={24} />
  );
}

interface TargetPickerProps {
  onPick(target: StepTarget): void;
}

export function TargetPicker({ onPick }: TargetPickerProps): ReactNode {
  const { groups, sections } = useOpenHome();
  const lists = [
    {
      id: 'groups',
      name: 'Groups',
      targets: groups.map((record): StepTarget => ({ type: 'group', record })),
    },
    ...sections.map(({ id, name, devices }) => ({
      id,
      name,
      targets: devices.map((record): StepTarget => ({ type: 'device', record })),
    })),
  ];
  return (
    <FlashList
      data={lists.filter((list) => list.targets.length > 0)}
      keyExtractor={(list) => list.id}
      contentContainerStyle={LIST_PADDING}
      ListEmptyComponent={
        <EmptyState
          icon="bulb-outline"
          title="No devices yet"
          message="Add a device to this home, then come back to use it in a routine."
        />
      }
      renderItem={({ item: list }) => (
        <Card title={list.name} className="mb-3">
          {list.targets.map((target) => (
            <ListRow
              key={target.record.id}
              title={target.record.name}
              leading={renderTargetIcon(target)}
              onPress={() => onPick(target)}
            />
          ))}
        </Card>
      )}
    />
  );
}
