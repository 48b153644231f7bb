import {
  getKeepOnSockets,
  getSwitchableSockets,
  parseMemberId,
  SOCKET_NUMBERS,
} from '@sconce/core/model';
import type { Group } from '@sconce/core/model';
import { mean, uniq } from 'es-toolkit';
import { isReachable, selectDeviceStatus } from './liveStore';
import type { LiveState } from './liveStore';
import type { HomeContents } from './recordsStore';

export interface GroupState {
  /** `isOn` and `brightness` describe the members that can be reached. */
  isOn: boolean | 'mixed';
  brightness: number;
  isBrightnessMixed: boolean;
  reachableCount: number;
}

interface MemberState {
  isOn: boolean;
  brightness: number;
  isKeptOn: boolean;
}

/** Returns undefined while the member cannot be reached. */
export function selectMemberState(
  live: LiveState,
  group: Group,
  memberId: string,
  contents: HomeContents,
): MemberState | undefined {
  const { deviceId, socket } = parseMemberId(memberId);
  const device = contents.deviceById.get(deviceId);
  const state = live.devices[deviceId]?.state;
  if (!device || !state || !isReachable(selectDeviceStatus(live, deviceId))) return undefined;
  if (group.type === 'light')
    return {
      isOn: state.nightOn,
      brightness: state.nightOn ? state.brightness : 0,
      isKeptOn: false,
    };

  const memberSockets = socket ? [socket] : [...SOCKET_NUMBERS];
  const switchedSockets = getSwitchableSockets(getKeepOnSockets(device)).filter((number) =>
    memberSockets.includes(number),
  );
  const isKeptOn = switchedSockets.length === 0;
  return {
    isOn: (isKeptOn ? memberSockets : switchedSockets).some((number) => state[`socket${number}On`]),
    brightness: 0,
    isKeptOn,
  };
}

export function selectGroupState(
  live: LiveState,
  group: Group,
  contents: HomeContents,
): GroupState {
  const reachableMembers = group.memberIds.flatMap(
    (memberId) => selectMemberState(live, group, memberId, contents) ?? [],
  );
  // A Keep on socket would otherwise make a group that was switched off read as mixed.
  const switchedMembers = reachableMembers.filter((member) => !member.isKeptOn);
  const members = switchedMembers.length > 0 ? switchedMembers : reachableMembers;
  const [isOn = false, otherOnState] = uniq(members.map((member) => member.isOn));
  const levels = members.map((member) => member.brightness);
  return {
    isOn: otherOnState === undefined ? isOn : 'mixed',
    brightness: levels.length > 0 ? Math.round(mean(levels)) : 0,
    isBrightnessMixed: uniq(levels).length > 1,
    reachableCount: reachableMembers.length,
  };
}
