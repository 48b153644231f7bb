import { useNavigation } from '@react-navigation/native';
import { parseMemberId } from '@sconce/core/model';
import type { Group, MemberOutcome } from '@sconce/core/model';
import { FlashList } from '@shopify/flash-list';
import { memo, useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LIST_PADDING } from '../../components/AddButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeviceIcon } from '../../components/device/DeviceIcon';
import { LockMark } from '../../components/device/LockMark';
import { StatusChip } from '../../components/device/StatusChip';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { BrightnessSlider } from '../../components/light/BrightnessSlider';
import { ListRow } from '../../components/ListRow';
import { MissingRecord } from '../../components/MissingRecord';
import { OutcomeRow } from '../../components/OutcomeRow';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useGroupControl } from '../../hooks/useGroupControl';
import type { ScreenProps } from '../../navigation/routes';
import { selectMemberState } from '../../stores/groupState';
import { getMemberLabel } from '../../utils/deviceText';
import { formatOnOff, formatPercent } from '../../utils/text';
import { ResultSummary } from './ResultSummary';

const SWITCH_OPTIONS = [
  { value: false, label: 'All off' },
  { value: true, label: 'All on' },
];

interface MemberRowProps {
  group: Group;
  memberId: string;
  outcome?: MemberOutcome;
}

const MemberRow = memo(function MemberRow({ group, memberId, outcome }: MemberRowProps): ReactNode {
  const openHome = useOpenHome();
  const { deviceId } = parseMemberId(memberId);
  const isOn = useAppStore(
    'live',
    (live) => selectMemberState(live, group, memberId, openHome)?.isOn,
  );
  const label = getMemberLabel(memberId, openHome);
  return (
    <Card className="mb-2 min-h-[68px] flex-row items-center py-2">
      <DeviceIcon name={openHome.deviceById.get(deviceId)?.icon ?? 'outlet'} />
      <View className="flex-1">
        {outcome ? (
          <OutcomeRow
            label={label}
            result={outcome.result}
            reason={outcome.reason}
            detail={isOn === undefined ? 'Unreachable now' : `${formatOnOff(isOn)} now`}
          />
        ) : (
          <ListRow
            title={label}
            detail={isOn === undefined ? undefined : formatOnOff(isOn)}
            trailing={<StatusChip deviceId={deviceId} />}
          />
        )}
      </View>
      {outcome && <LockMark deviceId={deviceId} />}
    </Card>
  );
});

interface GroupViewProps {
  group: Group;
}

function GroupView({ group }: GroupViewProps): ReactNode {
  const navigation = useNavigation();
  const { groups } = useServices();
  const {
    isOn,
    brightness,
    isBrightnessMixed,
    reachableCount,
    countText,
    results,
    sendCommand,
    switchGroup,
  } = useGroupControl(group);
  useEffect(() => () => groups.clearResults(group.id), [groups, group.id]);
  const editGroup = (): void => navigation.navigate('GroupEditor', { groupId: group.id });
  const missedCount =
    results?.members.filter(({ result }) => result === 'offline' || result === 'failed').length ??
    0;
  const stateText = isOn === 'mixed' ? 'Mixed' : formatOnOff(isOn);

  const controls = (
    <View className="gap-2 pb-2">
      <Card>
        <View>
          <Text testID="group-state" variant="title">
            {reachableCount > 0 ? stateText : 'Unreachable'}
          </Text>
          <Text variant="caption" color="muted">
            {countText}
          </Text>
        </View>
        <Segments
          label={group.name}
          options={SWITCH_OPTIONS}
          value={reachableCount > 0 ? isOn : 'mixed'}
          onChange={(value) => switchGroup(value === true)}
        />
        {group.type === 'light' && (
          <BrightnessSlider
            label="Brightness"
            value={brightness}
            formatValue={(value) => (isBrightnessMixed ? 'Mixed' : formatPercent(value))}
            onChange={(value) => sendCommand({ property: 'brightness', value })}
          />
        )}
      </Card>
      <View className="min-h-14 flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" aria-level={2} variant="label">
            {results ? 'Results' : 'Devices'}
          </Text>
          {results && <ResultSummary members={results.members} />}
        </View>
        {missedCount > 0 && (
          <Button
            label={`Retry ${missedCount}`}
            icon="refresh"
            variant="outlined"
            isCompact
            onPress={() => void groups.retryMissedMembers(group)}
          />
        )}
      </View>
    </View>
  );

  return (
    <ScreenFrame
      ignoresDoubleTap
      title={group.name}
      hasOwnList
      headerAccessory={
        <IconButton icon="create-outline" label="Edit group" isOutlined onPress={editGroup} />
      }
    >
      <FlashList
        data={group.memberIds}
        keyExtractor={(memberId) => memberId}
        renderItem={({ item, index }) => (
          <MemberRow group={group} memberId={item} outcome={results?.members[index]} />
        )}
        contentContainerStyle={LIST_PADDING}
        ListHeaderComponent={group.memberIds.length > 0 ? controls : null}
        ListEmptyComponent={
          <EmptyState
            icon="layers-outline"
            title="This group is empty"
            message="Its devices were removed from the home."
            action={{ label: 'Pick devices', onPress: editGroup }}
          />
        }
      />
    </ScreenFrame>
  );
}

export function GroupScreen({ route }: ScreenProps<'Group'>): ReactNode {
  const group = useOpenHome().groups.find(({ id }) => id === route.params.groupId);
  return group ? <GroupView group={group} /> : <MissingRecord noun="group" />;
}
