import { createFailedResult } from '../model';
import type { Command, CommandResult } from '../model';

export type WriteTarget = 'socket1' | 'socket2' | 'light' | 'config';

export type RemoteSender = (
  deviceId: string,
  command: Command,
  deadlineMs: number,
) => Promise<CommandResult>;

export interface SendOptions {
  /** Local epoch milliseconds after which no write for the command may start. */
  deadlineMs: number;
  /** The route to use if the local link is down or does not reply. */
  sendRemotely?: RemoteSender;
}

/** Commands with the same write targets, oldest first. One write carries all of them. */
export interface CommandBatch extends SendOptions {
  commands: [Command, ...Command[]];
}

interface QueuedCommand {
  command: Command;
  deadlineMs: number;
  expiryTimer: ReturnType<typeof setTimeout>;
  resolve(result: CommandResult): void;
}

interface WaitingBatch {
  mergeKey: string;
  targets: WriteTarget[];
  sendRemotely?: RemoteSender;
  entries: Set<QueuedCommand>;
}

export function getWriteTargets(command: Command): WriteTarget[] {
  switch (command.property) {
    case 'outletOn':
      return ['socket1', 'socket2'];
    case 'socket1On':
      return ['socket1'];
    case 'socket2On':
      return ['socket2'];
    case 'forceSocketOff':
      return [`socket${command.value}`];
    case 'childLock':
      return ['config'];
    // These settings change the light, so they must keep their order among light commands.
    case 'adaptive':
    case 'presenceLight':
      return ['config', 'light'];
    case 'installFirmware':
      return ['socket1', 'socket2', 'light', 'config'];
    default:
      return ['light'];
  }
}

function getMergeKey(command: Command): string {
  switch (command.property) {
    // Switching one of these on and off again leaves a trace in the light, so both writes must run.
    case 'adaptive':
      return `adaptive:${command.value.enabled}`;
    case 'presenceLight':
    case 'identify':
    case 'installFirmware':
      return `${command.property}:${command.value}`;
    default:
      return getWriteTargets(command).join();
  }
}

function isOverwrittenBy(command: Command, nextCommand: Command | undefined): boolean {
  if (command.property === 'perLight' && nextCommand?.property === 'perLight') {
    const { value } = nextCommand;
    return (
      command.value.index === value.index && Object.keys(command.value).every((key) => key in value)
    );
  }
  // A brightness of 0 keeps the level that the previous command set.
  if (nextCommand?.property === 'brightness' && nextCommand.value === 0) return false;
  return command.property === nextCommand?.property;
}

/** Drops each command that the next one fully replaces. The relay takes one command per call. */
export function dropOverwrittenCommands(commands: Command[]): Command[] {
  return commands.filter((command, index) => !isOverwrittenBy(command, commands[index + 1]));
}

/**
 * Keeps one write in flight per outlet. Waiting commands merge, without changing the outcome of
 * sending them one by one. A command that expires while it waits is never sent.
 */
export class WriteQueue {
  private readonly waitingBatches: WaitingBatch[] = [];
  private isDraining = false;

  constructor(private readonly writeBatch: (batch: CommandBatch) => Promise<CommandResult>) {}

  enqueue(command: Command, { deadlineMs, sendRemotely }: SendOptions): Promise<CommandResult> {
    const { entries } = this.findOrAppendBatch(command, sendRemotely);
    return new Promise((resolve) => {
      const expiryTimer = setTimeout(
        () => {
          entries.delete(entry);
          resolve(createFailedResult('timeout'));
        },
        Math.max(0, deadlineMs - Date.now()),
      );
      const entry: QueuedCommand = { command, deadlineMs, expiryTimer, resolve };
      entries.add(entry);
      if (!this.isDraining) void this.drain();
    });
  }

  private findOrAppendBatch(command: Command, sendRemotely?: RemoteSender): WaitingBatch {
    const targets = getWriteTargets(command);
    const mergeKey = getMergeKey(command);
    const lastConflict = this.waitingBatches.findLast((batch) =>
      batch.targets.some((target) => targets.includes(target)),
    );
    if (lastConflict?.mergeKey === mergeKey && lastConflict.sendRemotely === sendRemotely) {
      return lastConflict;
    }
    const batch: WaitingBatch = { mergeKey, targets, sendRemotely, entries: new Set() };
    this.waitingBatches.push(batch);
    return batch;
  }

  private async drain(): Promise<void> {
    this.isDraining = true;
    for (let batch = this.waitingBatches.shift(); batch; batch = this.waitingBatches.shift()) {
      const entries = [...batch.entries];
      const [firstCommand, ...laterCommands] = entries.map((entry) => entry.command);
      if (!firstCommand) continue;
      entries.forEach((entry) => clearTimeout(entry.expiryTimer));
      const result = await this.writeBatch({
        commands: [firstCommand, ...laterCommands],
        deadlineMs: Math.min(...entries.map((entry) => entry.deadlineMs)),
        sendRemotely: batch.sendRemotely,
      });
      entries.forEach((entry) => entry.resolve(result));
    }
    this.isDraining = false;
  }
}
