import { z } from 'zod';
import {
  BRIDGE_SOCKET_PATH,
  bridgeGrantSchema,
  hubDeviceSchema,
  messageToBridgeSchema,
} from '../api';
import type { HubDevice, MessageFromBridge, MessageToBridge } from '../api';
import { ServerSocket } from '../connection';
import type { WebSocketFactory } from '../connection';
import type { Hub } from '../hub';
import { createFailedResult } from '../model';
import type { DeviceEvent } from '../model';
import type { HistoryStore } from '../readings';
import type { DocumentFormat, DocumentStore } from '../storage';
import { HistoryUploader } from './historyUploader';

const UPLOAD_INTERVAL_MS = 5 * 60_000;

export const DEVICES_KEY = 'bridge-devices';
export const DEVICES_FORMAT: DocumentFormat<{ homeId: string; devices: HubDevice[] }> = {
  schema: z.object({ homeId: z.string(), devices: z.array(hubDeviceSchema) }),
  migrations: [],
};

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
  private isStopped = false;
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
    void this.restoreDevices();
  }

  checkConnection(): void {
    this.socket.checkConnection();
  }

  stop(): void {
    this.isStopped = true;
    clearInterval(this.uploadTimer);
    this.socket.close();
    this.uploader.setConnected(false);
    this.options.hub.events.off('device', this.forwardEvent, this);
    this.options.hub.setDevices('bridge', []);
  }

  /** Lets a bridge that starts without the server record readings meanwhile. */
  private async restoreDevices(): Promise<void> {
    const { documents, link } = this.options;
    const stored = await documents.load(DEVICES_KEY, DEVICES_FORMAT);
    if (stored?.homeId === link.homeId && this.connectionCount === 0 && !this.isStopped)
      this.setDevices(stored.devices);
  }

  private setDevices(devices: HubDevice[]): void {
    const { hub } = this.options;
    const newDevices = devices.filter(({ id }) => !this.deviceIds.has(id));
    this.deviceIds = new Set(devices.map((device) => device.id));
    hub.setDevices('bridge', devices);
    // On a phone the hub may have linked these already, and then reports nothing new.
    for (const event of newDevices.flatMap(({ id }) => hub.getSnapshot(id)))
      this.forwardEvent(event);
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
    const { hub, documents, link } = this.options;
    switch (message.type) {
      case 'devices':
        this.setDevices(message.devices);
        documents.save(DEVICES_KEY, DEVICES_FORMAT, {
          homeId: link.homeId,
          devices: message.devices,
        });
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
