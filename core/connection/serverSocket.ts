import type { z } from 'zod';
import { ACCESS_REVOKED_CLOSE_CODE } from '../api';
import type { HandshakeMessage, PongMessage } from '../api';
import { parseJson } from '../model';
import { openTextSocket } from './webSocket';
import type { TextSocket, WebSocketFactory } from './webSocket';

const PING_INTERVAL_MS = 15_000;
const PONG_TIMEOUT_MS = 8000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;
/** A slower round trip says too little about the server's clock to replace an earlier sample. */
const MAX_CLOCK_SAMPLE_MS = 750;

export interface ServerSocketHandlers<Incoming> {
  /** The server accepted the token. */
  onOpen(): void;
  onMessage(message: Incoming): void;
  /** A connection or an attempt ended. The socket reconnects by itself. */
  onClose(): void;
  /** The server refused the token. The socket does not reconnect. */
  onRevoked(): void;
}

export interface ServerSocketOptions<Incoming> {
  createWebSocket: WebSocketFactory;
  serverUrl: string;
  path: string;
  token: string;
  schema: z.ZodType<Incoming | PongMessage>;
  handlers: ServerSocketHandlers<Incoming>;
}

function isPong(message: { type: string }): message is PongMessage {
  return message.type === 'pong';
}

/**
 * An authenticated WebSocket to the server, for phones and bridges. It reconnects with jittered
 * backoff, detects a dead connection, tracks the server's clock, and never queues a message.
 */
export class ServerSocket<Incoming extends { type: string }, Outgoing> {
  private socket?: TextSocket;
  private timer?: ReturnType<typeof setTimeout>;
  private isAuthenticated = false;
  private isClosed = false;
  private retryCount = 0;
  private clockOffsetMs?: number;

  constructor(private readonly options: ServerSocketOptions<Incoming>) {
    this.connect();
  }

  /** Drops `message` if the socket is not connected. */
  send(message: Outgoing): void {
    if (this.isAuthenticated) this.socket?.send(JSON.stringify(message));
  }

  /** Server time minus local time. It errs high, so a server deadline never appears later. */
  getClockOffsetMs(): number | undefined {
    return this.clockOffsetMs;
  }

  /** Checks a live connection, or skips the backoff of a lost one. Call after a network change. */
  checkConnection(): void {
    if (this.isClosed) return;
    if (!this.socket) this.connect();
    else if (this.isAuthenticated) this.sendPing();
  }

  close(): void {
    this.isClosed = true;
    this.releaseSocket();
  }

  private connect(): void {
    const { createWebSocket, serverUrl, path, token, schema, handlers } = this.options;
    this.schedule(() => this.handleClose(), PONG_TIMEOUT_MS);
    this.socket = openTextSocket(createWebSocket(serverUrl.replace(/^http/, 'ws') + path), {
      onOpen: () => this.sendHandshake({ type: 'hello', token, sentAt: Date.now() }),
      onText: (text) => {
        const message = parseJson(schema, text);
        if (!message) return;
        if (isPong(message)) this.handlePong(message);
        else handlers.onMessage(message);
      },
      onClose: (code) => this.handleClose(code),
    });
  }

  private sendPing(): void {
    this.sendHandshake({ type: 'ping', sentAt: Date.now() });
  }

  private sendHandshake(message: HandshakeMessage): void {
    this.socket?.send(JSON.stringify(message));
    this.schedule(() => this.handleClose(), PONG_TIMEOUT_MS);
  }

  private handlePong({ sentAt, serverTime }: PongMessage): void {
    const isPrecise = Date.now() - sentAt <= MAX_CLOCK_SAMPLE_MS;
    if (isPrecise || this.clockOffsetMs === undefined) this.clockOffsetMs = serverTime - sentAt;
    this.schedule(() => this.sendPing(), isPrecise ? PING_INTERVAL_MS : PING_INTERVAL_MS / 10);
    if (this.isAuthenticated) return;
    this.isAuthenticated = true;
    this.retryCount = 0;
    this.options.handlers.onOpen();
  }

  private handleClose(code?: number): void {
    if (code === ACCESS_REVOKED_CLOSE_CODE) {
      this.close();
      this.options.handlers.onRevoked();
      return;
    }
    this.releaseSocket();
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.retryCount++, MAX_RETRY_DELAY_MS);
    // Jitter spreads the reconnections that follow a server restart.
    this.schedule(() => this.connect(), delayMs * (0.5 + Math.random() / 2));
    this.options.handlers.onClose();
  }

  private releaseSocket(): void {
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = undefined;
    this.isAuthenticated = false;
  }

  private schedule(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
