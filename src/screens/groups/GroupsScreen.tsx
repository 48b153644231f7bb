import { useNavigation } from '@react-navigation/native';
import type { Group } from '@sconce/core/model';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { AddButton, LIST_PADDING } from '../../components/AddButton';
import { Card } from '../../components/Card';
import { ToggleButton } from '../../components/device/ToggleButton';
import { EmptyState } from '../../components/EmptyState';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useGroupControl } from '../../hooks/useGroupControl';
import { ResultSummary } from './ResultSummary';

interface GroupCardProps {
  group: Group;
}

function GroupCard({ group }: GroupCardProps): ReactNode {
  const navigation = useNavigation();
  const { isOn, countText, reachableCount, results, switchGroup } = useGroupControl(group);
  return (
    <Card className="mb-3 flex-row items-center">
      <Touchable
        onPress={() => navigation.navigate('Group', { groupId: group.id })}
        className="flex-1 justify-center"
      >
        <Text variant="label" numberOfLines={2}>
          {group.name}
        </Text>
        <Text variant="caption" color="muted">
          {countText}
        </Text>
        {results && <ResultSummary members={results.members} />}
      </Touchable>
      {reachableCount > 0 && (
        <ToggleButton
          kind={group.type === 'light' ? 'light' : 'power'}
          targetName={group.name}
          state={isOn}
          onChange={switchGroup}
        />
      )}
    </Card>
  );
}

export function GroupsScreen(): ReactNode {
  const navigation = useNavigation();
  const { groups } = useOpenHome();
  const createGroup = (): void => navigation.navigate('GroupEditor', {});
  return (
    <ScreenFrame title="Groups" hasOwnList>
      <FlashList
        data={groups}
        keyExtractor={(group) => group.id}
        renderItem={({ item }) => <GroupCard group={item} />}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState
            icon="layers-outline"
            title="No groups yet"
            message="Switch several outlets or lights with one tap, from any mix of rooms."
            action={{ label: 'Create a group', icon: 'add', onPress: createGroup }}
          />
        }
      />
      <AddButton label="Add group" onPress={createGroup} />
    </ScreenFrame>
  );
}
