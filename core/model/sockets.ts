import { z } from 'zod';

export const SOCKET_NUMBERS = [1, 2] as const;
export const socketNumberSchema = z.literal(SOCKET_NUMBERS);
export type SocketNumber = z.infer<typeof socketNumberSchema>;

type SocketStates = Record<`socket${SocketNumber}On`, boolean>;
type KeepOnSettings = Record<`socket${SocketNumber}KeepOn`, boolean>;

export function getKeepOnSockets(device: KeepOnSettings): SocketNumber[] {
  return SOCKET_NUMBERS.filter((socket) => device[`socket${socket}KeepOn`]);
}

export function getSwitchableSockets(keepOnSockets: SocketNumber[]): SocketNumber[] {
  return SOCKET_NUMBERS.filter((socket) => !keepOnSockets.includes(socket));
}

/** The outlet toggle reads on if any socket that it switches is on. */
export function isOutletOn(state: SocketStates, keepOnSockets: SocketNumber[]): boolean {
  const switchableSockets = getSwitchableSockets(keepOnSockets);
  const sockets = switchableSockets.length > 0 ? switchableSockets : SOCKET_NUMBERS;
  return sockets.some((socket) => state[`socket${socket}On`]);
}
