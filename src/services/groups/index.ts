import { getMemberCommand, parseMemberId } from '@sconce/core/model';
import type { Command, Group, MemberOutcome } from '@sconce/core/model';
import { throttle } from 'es-toolkit';
import type { Stores } from '../../stores';
import type { HomeContents } from '../../stores/recordsStore';
import { getMemberLabel } from '../../utils/deviceText';
import type { ControlService } from '../control';

const PROGRESS_INTERVAL_MS = 50;
/** Old results would contradict the members' live state. */
const RESULT_LIFETIME_MS = 60_000;

export function listPendingMembers(group: Group, contents: HomeContents): MemberOutcome[] {
  return group.memberIds.map((memberId) => ({
    memberId,
    label: getMemberLabel(memberId, contents),
    result: 'pending',
  }));
}

export class GroupService {
  private readonly latestRunByGroup = new Map<string, MemberOutcome[]>();

  constructor(
    private readonly stores: Stores,
    private readonly control: ControlService,
  ) {}

  /** Sends `command` to every pending member in parallel, and reports results as they arrive. */
  async sendToMembers(
    initialMembers: MemberOutcome[],
    command: Command,
    onProgress: (members: MemberOutcome[]) => void,
  ): Promise<MemberOutcome[]> {
    const members = [...initialMembers];
    const reportProgress = throttle(() => onProgress([...members]), PROGRESS_INTERVAL_MS, {
      edges: ['trailing'],
    });
    const commandRuns = initialMembers.map(async (outcome, index) => {
      if (outcome.result !== 'pending') return;
      const member = parseMemberId(outcome.memberId);
      members[index] = {
        ...outcome,
        ...(await this.control.sendCommand(member.deviceId, getMemberCommand(member, command))),
      };
      reportProgress();
    });
    onProgress(initialMembers);
    await Promise.all(commandRuns);
    reportProgress.flush();
    return members;
  }

  sendGroupCommand(group: Group, contents: HomeContents, command: Command): Promise<void> {
    return this.sendAndStoreResults(group.id, listPendingMembers(group, contents), command);
  }

  /** Sends the last command again, to the members that missed it. */
  async retryMissedMembers(group: Group): Promise<void> {
    const results = this.stores.groupResults.getState()[group.id];
    if (!results) return;
    const members = results.members
      .filter(({ memberId }) => group.memberIds.includes(memberId))
      .map((member): MemberOutcome =>
        member.result === 'ok' ? member : { ...member, result: 'pending', reason: undefined },
      );
    await this.sendAndStoreResults(group.id, members, results.command);
  }

  clearResults(groupId: string): void {
    this.stores.groupResults.setState({ [groupId]: undefined });
  }

  private async sendAndStoreResults(
    groupId: string,
    initialMembers: MemberOutcome[],
    command: Command,
  ): Promise<void> {
    // A slider drag starts many runs. Only the latest is shown.
    this.latestRunByGroup.set(groupId, initialMembers);
    const isLatestRun = (): boolean => this.latestRunByGroup.get(groupId) === initialMembers;
    await this.sendToMembers(initialMembers, command, (members) => {
      if (!isLatestRun()) return;
      this.stores.groupResults.setState({ [groupId]: { command, members } });
    });
    if (!isLatestRun()) return;
    setTimeout(() => {
      if (isLatestRun()) this.clearResults(groupId);
    }, RESULT_LIFETIME_MS);
  }
}
