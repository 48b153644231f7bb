import type { Writable } from 'node:stream';
import { ACCESS_REVOKED_CLOSE_CODE } from '@sconce/core/api';
import type { HandshakeMessage, PongMessage } from '@sconce/core/api';
import { parseJson } from '@sconce/core/model';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { WebSocket } from 'ws';
import type { z } from 'zod';
import { logError } from '../http/errorHandler';

const HELLO_TIMEOUT_MS = 10_000;
/** Clients ping every 15 s. */
const IDLE_TIMEOUT_MS = 35_000;
/** A client that stops reading is dropped instead of buffered. It gets a snapshot on its return. */
const MAX_BUFFERED_BYTES = 2 * 1024 * 1024;

/** The server's side of one client socket. */
export class Peer<Outgoing> {
  constructor(
    private readonly socket: WebSocket,
    private readonly stream: Writable,
    private readonly logger: Logger,
  ) {}

  get isOpen(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  send(message: Outgoing | PongMessage): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.disconnect();
    if (!this.isOpen) return;
    // The messages of one event loop turn, such as a group's commands, share one system call.
    if (this.stream.writableCorked === 0) {
      this.stream.cork();
      setImmediate(() => this.stream.uncork());
    }
    this.socket.send(JSON.stringify(message));
  }

  /** The client reconnects. */
  disconnect(): void {
    this.socket.terminate();
  }

  /** Ignores an error after the socket has closed: a shutdown closes the database pool too. */
  disconnectAfterError(error: unknown, logMessage: string): void {
    if (!this.isOpen) return;
    logError(this.logger, error, logMessage);
    this.disconnect();
  }

  /** The client does not reconnect. */
  revokeAccess(): void {
    this.socket.close(ACCESS_REVOKED_CLOSE_CODE);
  }
}

export interface PeerSession<Incoming> {
  start(): void;
  handleMessage(message: Incoming): void;
  handlePing(): void;
  handleClose(): void;
}

interface EndpointOptions<Incoming, Outgoing> {
  path: string;
  schema: z.ZodType<Incoming | HandshakeMessage>;
  /** Resolves with undefined if `token` is not valid. */
  createSession(token: string, peer: Peer<Outgoing>): Promise<PeerSession<Incoming> | undefined>;
}

function isHandshake(message: { type: string }): message is HandshakeMessage {
  return message.type === 'hello' || message.type === 'ping';
}

/** Serves a WebSocket route whose first message carries the token. */
export function addSocketEndpoint<Incoming extends { type: string }, Outgoing>(
  app: FastifyInstance,
  logger: Logger,
  { path, schema, createSession }: EndpointOptions<Incoming, Outgoing>,
): void {
  app.get(path, { websocket: true, schema: { hide: true } }, (socket, request) => {
    const peer = new Peer<Outgoing>(socket, request.socket, logger);
    let timeout = setTimeout(() => peer.disconnect(), HELLO_TIMEOUT_MS);
    let session: PeerSession<Incoming> | undefined;
    let hasSentHello = false;

    function sendPong(sentAt: number): void {
      clearTimeout(timeout);
      timeout = setTimeout(() => peer.disconnect(), IDLE_TIMEOUT_MS);
      peer.send({ type: 'pong', sentAt, serverTime: Date.now() });
    }

    async function authenticate(token: string, sentAt: number): Promise<void> {
      try {
        const newSession = await createSession(token, peer);
        if (!newSession) return peer.revokeAccess();
        if (!peer.isOpen) return;
        session = newSession;
        sendPong(sentAt);
        session.start();
      } catch (error) {
        peer.disconnectAfterError(error, 'socket authentication failed');
      }
    }

    socket.on('message', (data) => {
      const message = parseJson(schema, String(data));
      if (!message || !peer.isOpen) return;
      if (!isHandshake(message)) {
        session?.handleMessage(message);
      } else if (message.type === 'ping' && session) {
        sendPong(message.sentAt);
        session.handlePing();
      } else if (message.type === 'hello' && !hasSentHello) {
        hasSentHello = true;
        void authenticate(message.token, message.sentAt);
      }
    });
    socket.on('close', () => {
      clearTimeout(timeout);
      session?.handleClose();
    });
  });
}
