import type { Command } from './commands';
import type { Capability } from './profile';
import type { Group } from './records';
import type { SocketNumber } from './sockets';

export interface GroupMember {
  deviceId: string;
  /** Absent when the member is the whole device. */
  socket?: SocketNumber;
}

export const GROUP_CAPABILITY: Record<Group['type'], Capability> = {
  outlet: 'outlet',
  light: 'light',
};

export function formatMemberId({ deviceId, socket }: GroupMember): string {
  return socket ? `${deviceId}#${socket}` : deviceId;
}

export function parseMemberId(memberId: string): GroupMember {
  const [deviceId = '', socket] = memberId.split('#');
  return socket ? { deviceId, socket: socket === '1' ? 1 : 2 } : { deviceId };
}

/** Narrows a group's `outletOn` command to the one socket that the member names. */
export function getMemberCommand(member: GroupMember, command: Command): Command {
  return member.socket && command.property === 'outletOn'
    ? { property: `socket${member.socket}On`, value: command.value }
    : command;
}
