import { z } from 'zod';
import { openTextSocket } from '../connection';
import type { TextSocket, WebSocketFactory } from '../connection';
import { LIMITS, parseJson } from '../model';
import type { LanAddress } from '../model';
import { createFrameReader } from './frameReader';

const DEFAULT_TCP_PORT = 3333;
const DEFAULT_WEBSOCKET_PORT = 80;

export interface OutletSocketHandlers {
  onOpen(): void;
  onFrame(frame: unknown): void;
  onClose(): void;
}

/** Opens a socket to an outlet. It calls no handler synchronously. */
export type OutletTransport = (address: LanAddress, handlers: OutletSocketHandlers) => TextSocket;

/** The part of a TCP socket that Node and react-native-tcp-socket share. */
export interface TcpSocketLike {
  on(event: 'connect' | 'close' | 'error', listener: () => void): unknown;
  on(event: 'data', listener: (chunk: Uint8Array) => void): unknown;
  write(text: string): unknown;
  setNoDelay(noDelay: boolean): unknown;
  destroy(): unknown;
}

/** Hardware revision B. */
export function createTcpTransport(
  connect: (address: Required<LanAddress>) => TcpSocketLike,
): OutletTransport {
  return ({ host, port = DEFAULT_TCP_PORT }, handlers) => {
    const socket = connect({ host, port });
    const readChunk = createFrameReader(handlers.onFrame);
    let isClosed = false;
    socket.on('connect', () => {
      if (isClosed) return;
      socket.setNoDelay(true);
      handlers.onOpen();
    });
    socket.on('data', (chunk) => {
      try {
        readChunk(chunk);
      } catch {
        // A corrupt stream has no frame boundary to resume from.
        handlers.onClose();
      }
    });
    socket.on('error', handlers.onClose);
    socket.on('close', handlers.onClose);
    return {
      send: (text) => socket.write(`${text}\n`),
      close: () => {
        isClosed = true;
        socket.destroy();
      },
    };
  };
}

/** Hardware revision A. */
export function createWebSocketTransport(createWebSocket: WebSocketFactory): OutletTransport {
  const anyJsonSchema = z.unknown();
  return ({ host, port = DEFAULT_WEBSOCKET_PORT }, handlers) =>
    openTextSocket(createWebSocket(`ws://${host}:${port}/ws`), {
      onOpen: handlers.onOpen,
      onText: (text) => {
        if (text.length <= LIMITS.outletFrameBytes)
          handlers.onFrame(parseJson(anyJsonSchema, text));
      },
      onClose: handlers.onClose,
    });
}
