import type { Command, Group } from '@sconce/core/model';
import { useOpenHome } from '../contexts/OpenHomeContext';
import { useServices } from '../contexts/ServicesContext';
import type { GroupResults } from '../stores';
import { selectGroupState } from '../stores/groupState';
import type { GroupState } from '../stores/groupState';
import { formatCount } from '../utils/text';
import { useAppStore } from './useAppStore';

interface GroupControl extends GroupState {
  countText: string;
  results?: GroupResults;
  sendCommand(command: Command): void;
  switchGroup(isOn: boolean): void;
}

export function useGroupControl(group: Group): GroupControl {
  const { groups } = useServices();
  const openHome = useOpenHome();
  const groupState = useAppStore('live', (live) => selectGroupState(live, group, openHome));
  const results = useAppStore('groupResults', (resultsByGroup) => resultsByGroup[group.id]);
  const sendCommand = (command: Command): void =>
    void groups.sendGroupCommand(group, openHome, command);
  const memberCount = group.memberIds.length;
  // Results describe the members that the group had when the command was sent.
  const areResultsCurrent =
    results?.members.length === memberCount &&
    results.members.every(({ memberId }, index) => memberId === group.memberIds[index]);
  return {
    ...groupState,
    countText:
      memberCount > 0
        ? `${formatCount(memberCount, group.type)} · ${groupState.reachableCount} online`
        : 'No devices',
    results: areResultsCurrent ? results : undefined,
    sendCommand,
    switchGroup: (value) =>
      sendCommand({ property: group.type === 'light' ? 'nightOn' : 'outletOn', value }),
  };
}
