import { randomInt } from 'es-toolkit';
import type { TextSocket } from '../connection';
import type { LanAddress } from '../model';
import { parseFrame } from './reports';
import type { InfoReport, OutletReport, ParsedFrame } from './reports';
import { READ_REQUESTS } from './requests';
import type { OutletRequest } from './requests';
import type { OutletTimings } from './timings';
import type { OutletTransport } from './transports';

const MIN_PACKET_ID = 100_000;
const MAX_PACKET_ID = 999_999;

export type RequestOutcome = 'acknowledged' | 'refused' | 'noReply';
export type LinkCloseCause = 'timeout' | 'disconnected' | 'wrongSerial' | 'requested';

export interface LinkListener {
  /** Called synchronously, so that replies and pushes are seen in wire order. */
  onReport(report: OutletReport, source: 'reply' | 'push'): void;
  onClose(cause: LinkCloseCause): void;
}

interface PendingRequest {
  callbackName: number;
  settle(outcome: RequestOutcome): void;
}

/**
 * One socket to one address. It matches replies to requests, probes after silence, and closes
 * when a required reply is late. A closed link never reopens.
 */
export class OutletLink {
  /** Resolves with the outlet's identity, or with the reason why none arrived. */
  readonly handshake: Promise<InfoReport | LinkCloseCause>;
  lastFrameAtMs = 0;

  private readonly socket: TextSocket;
  private readonly pendingRequests = new Map<number, PendingRequest>();
  private listener!: LinkListener;
  private timer: ReturnType<typeof setTimeout>;
  private packetId = randomInt(MIN_PACKET_ID, MAX_PACKET_ID);
  private serial?: string;
  private closeCause?: LinkCloseCause;

  constructor(
    transport: OutletTransport,
    address: LanAddress,
    private readonly timings: OutletTimings,
  ) {
    this.handshake = new Promise((resolve) => {
      this.listener = {
        onReport: (report) => {
          if (report.type !== 'info' || this.serial) return;
          this.serial = report.serial;
          this.scheduleProbe();
          resolve(report);
        },
        onClose: resolve,
      };
    });

    this.socket = transport(address, {
      onOpen: () => void this.sendRequest(READ_REQUESTS.info),
      onFrame: (frame) => this.handleFrame(parseFrame(frame)),
      onClose: () => this.close('disconnected'),
    });
    this.timer = setTimeout(() => this.close('timeout'), timings.replyTimeoutMs);
  }

  get isOpen(): boolean {
    return this.closeCause === undefined;
  }

  setListener(listener: LinkListener): void {
    this.listener = listener;
  }

  /** Closes the link if the reply is late. */
  async sendRequest(request: OutletRequest): Promise<RequestOutcome> {
    const outcome = await this.sendOptionalRequest(request);
    if (outcome === 'noReply') this.close('timeout');
    return outcome;
  }

  /** For requests that a healthy outlet may leave unanswered. */
  sendOptionalRequest(
    request: OutletRequest,
    timeoutMs = this.timings.replyTimeoutMs,
  ): Promise<RequestOutcome> {
    if (!this.isOpen) return Promise.resolve('noReply');
    const packetId = this.packetId;
    this.packetId = packetId === MAX_PACKET_ID ? MIN_PACKET_ID : packetId + 1;
    return new Promise((resolve) => {
      const settle = (outcome: RequestOutcome): void => {
        clearTimeout(timeout);
        this.pendingRequests.delete(packetId);
        resolve(outcome);
      };
      const timeout = setTimeout(() => settle('noReply'), timeoutMs);
      this.pendingRequests.set(packetId, { callbackName: request.callbackName, settle });
      this.socket.send(JSON.stringify({ packetID: packetId, payload: request }));
    });
  }

  /** Uses a request because React Native's WebSocket has no usable ping. */
  async sendProbe(): Promise<void> {
    await this.sendRequest(READ_REQUESTS.sockets);
    this.scheduleProbe();
  }

  close(cause: LinkCloseCause = 'requested'): void {
    if (!this.isOpen) return;
    this.closeCause = cause;
    clearTimeout(this.timer);
    this.socket.close();
    for (const request of [...this.pendingRequests.values()]) request.settle('noReply');
    this.listener.onClose(cause);
  }

  private scheduleProbe(): void {
    clearTimeout(this.timer);
    if (!this.isOpen) return;
    const silenceMs = Math.max(0, Date.now() - this.lastFrameAtMs);
    const remainingMs = this.timings.probeAfterSilenceMs - silenceMs;
    if (remainingMs <= 0) void this.sendProbe();
    else this.timer = setTimeout(() => this.scheduleProbe(), remainingMs);
  }

  private handleFrame(frame: ParsedFrame | undefined): void {
    if (!frame || !this.isOpen) return;
    if (this.serial && frame.serial && frame.serial !== this.serial) {
      this.close('wrongSerial');
      return;
    }
    this.lastFrameAtMs = Date.now();
    const request = this.pendingRequests.get(frame.packetId ?? 0);
    // Pushes carry packet ids too, and one can collide with a pending request's.
    const isReply =
      request && (frame.callbackName ?? request.callbackName) === request.callbackName;
    if (frame.report) this.listener.onReport(frame.report, isReply ? 'reply' : 'push');
    if (isReply) request.settle(frame.isRefusal ? 'refused' : 'acknowledged');
  }
}
