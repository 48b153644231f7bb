import { z } from 'zod';
import { BRIDGE_SOCKET_PATH, bridgeGrantSchema, messageToBridgeSchema } from '../api';
import type { MessageFromBridge, MessageToBridge } from '../api';
import { ServerSocket } from '../connection';
import type { WebSocketFactory } from '../connection';
import type { Hub } from '../hub';
import { createFailedResult } from '../model';
import type { DeviceEvent } from '../model';
import type { HistoryStore } from '../readings';
import type { DocumentStore } from '../storage';
import { HistoryUploader } from './historyUploader';

const UPLOAD_INTERVAL_MS = 5 * 60_000;

export const bridgeLinkSchema = bridgeGrantSchema.extend({ serverUrl: z.string() });
export type BridgeLink = z.infer<typeof bridgeLinkSchema>;

export type BridgeConnectionState = 'connected' | 'disconnected' | 'revoked';

export interface BridgeOptions {
  link: BridgeLink;
  hub: Hub;
  /** The caller records the hub's readings into this store. The bridge uploads from it. */
  history: HistoryStore;
  documents: DocumentStore;
  createWebSocket: WebSocketFactory;
  onStateChange(state: BridgeConnectionState): void;
}

/** Joins a hub to the server: it runs relay commands, reports events and uploads history. */
export class Bridge {
  private readonly socket: ServerSocket<MessageToBridge, MessageFromBridge>;
  private readonly uploader: HistoryUploader;
  private readonly uploadTimer: ReturnType<typeof setInterval>;
  /** A phone's hub can hold other homes' outlets too. The bridge exposes only these. */
  private deviceIds = new Set<string>();
  private isWatched = false;
  /** Request ids restart on each connection, so a late result must not cross to the next one. */
  private connectionCount = 0;

  constructor(private readonly options: BridgeOptions) {
    const { link, hub, history, documents, createWebSocket, onStateChange } = options;
    this.uploader = new HistoryUploader({
      homeId: link.homeId,
      history,
      documents,
      send: (message) => this.socket.send(message),
    });
    this.socket = new ServerSocket<MessageToBridge, MessageFromBridge>({
      createWebSocket,
      serverUrl: link.serverUrl,
      path: BRIDGE_SOCKET_PATH,
      token: link.token,
      schema: messageToBridgeSchema,
      handlers: {
        onOpen: () => {
          this.connectionCount++;
          this.uploader.setConnected(true);
          onStateChange('connected');
        },
        onMessage: (message) => this.handleMessage(message),
        onClose: () => {
          this.isWatched = false;
          this.uploader.setConnected(false);
          onStateChange('disconnected');
        },
        onRevoked: () => {
          this.stop();
          onStateChange('revoked');
        },
      },
    });
    hub.events.on('device', this.forwardEvent, this);
    this.uploadTimer = setInterval(() => this.uploadHistory(), UPLOAD_INTERVAL_MS);
  }

  checkConnection(): void {
    this.socket.checkConnection();
  }

  stop(): void {
    clearInterval(this.uploadTimer);
    this.socket.close();
    this.uploader.setConnected(false);
    this.options.hub.events.off('device', this.forwardEvent, this);
    this.options.hub.setDevices('bridge', []);
  }

  private uploadHistory(): void {
    void this.uploader.uploadBacklog([...this.deviceIds]);
  }

  private forwardEvent(event: DeviceEvent): void {
    if (this.isWatched && this.deviceIds.has(event.deviceId)) {
      this.socket.send({ type: 'event', event });
    }
  }

  private handleMessage(message: MessageToBridge): void {
    const { hub } = this.options;
    switch (message.type) {
      case 'devices':
        this.deviceIds = new Set(message.devices.map((device) => device.id));
        hub.setDevices('bridge', message.devices);
        this.uploadHistory();
        break;
      case 'watched':
        this.isWatched = message.isWatched;
        if (message.isWatched) this.uploadHistory();
        break;
      case 'getSnapshot': {
        const events = [...this.deviceIds].flatMap((deviceId) => hub.getSnapshot(deviceId));
        this.socket.send({ type: 'snapshot', requestId: message.requestId, events });
        break;
      }
      case 'command':
        void this.runCommand(message);
        break;
      case 'historyStored':
        this.uploader.confirmUpload(message.uploadId);
        break;
    }
  }

  private async runCommand(message: MessageToBridge & { type: 'command' }): Promise<void> {
    const { requestId, deviceId, command, deadline } = message;
    const { connectionCount } = this;
    const deadlineMs = deadline - (this.socket.getClockOffsetMs() ?? Infinity);
    const result = this.deviceIds.has(deviceId)
      ? await this.options.hub.sendCommand(deviceId, command, { deadlineMs })
      : createFailedResult('removed');
    if (connectionCount === this.connectionCount) {
      this.socket.send({ type: 'result', requestId, result });
    }
  }
}
