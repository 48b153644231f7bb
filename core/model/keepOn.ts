import type { Command } from './commands';
import { getSwitchableSockets } from './sockets';
import type { SocketNumber } from './sockets';

export interface KeepOnDecision {
  /** The part of the command that may run, or null if none may. */
  allowedCommand: Command | null;
  /** True if the command would have switched off a Keep on socket. */
  isSocketKeptOn: boolean;
}

export function applyKeepOnRule(command: Command, keepOnSockets: SocketNumber[]): KeepOnDecision {
  if (command.property === 'outletOn' && keepOnSockets.length > 0) {
    const [otherSocket] = getSwitchableSockets(keepOnSockets);
    const isSocketKeptOn = !command.value;
    if (otherSocket) {
      const allowedCommand: Command = { property: `socket${otherSocket}On`, value: command.value };
      return { allowedCommand, isSocketKeptOn };
    }
    return { allowedCommand: isSocketKeptOn ? null : command, isSocketKeptOn };
  }
  const isSocketKeptOn =
    command.value === false &&
    keepOnSockets.some((socket) => command.property === `socket${socket}On`);
  return { allowedCommand: isSocketKeptOn ? null : command, isSocketKeptOn };
}
