import { randomUUID } from 'node:crypto';
import type { MessageFromBridge, MessageToBridge } from '@sconce/core/api';
import { getKeepOnSockets } from '@sconce/core/model';
import type { Device } from '@sconce/core/model';
import { and, eq } from 'drizzle-orm';
import { delay } from 'es-toolkit';
import { records } from '../database/schema';
import { storeHistories } from '../history/historyQueries';
import type { ServerContext } from '../http/routes';
import type { BridgeReply, BridgeRequest, HomeMessage } from '../routing/router';
import type { Peer, PeerSession } from '../sockets/socketEndpoint';
import type { BridgeRegistry } from './bridgeRegistry';
import { PendingRequests } from './pendingRequests';

/** Phones renew with each ping. Expiry covers an instance that died without unwatching. */
const WATCH_LEASE_MS = 45_000;
/** A first upload adds hundreds of devices, one request each. */
const DEVICE_UPDATE_INTERVAL_MS = 250;

export interface BridgeContext extends ServerContext {
  registry: BridgeRegistry;
}

/** One connected bridge. Whatever it sends is scoped to the home that its token names. */
export class BridgeSession implements PeerSession<MessageFromBridge> {
  private readonly connectionId = randomUUID();
  private readonly pendingRequests = new PendingRequests();
  private readonly leaseExpiryByWatcher = new Map<string, number>();
  private deviceIds: string[] = [];
  private deviceUpdate?: Promise<void>;
  private isDeviceUpdateQueued = false;
  private nextDeviceUpdateMs = 0;
  private requestCount = 0;
  private isWatched = false;
  private unsubscribe?: () => void;
  private stopServing?: () => void;

  constructor(
    private readonly context: BridgeContext,
    readonly peer: Peer<MessageToBridge>,
    readonly homeId: string,
    readonly tokenHash: string,
    private homeRevision: number,
  ) {}

  start(): void {
    const { router, registry } = this.context;
    registry.addSession(this);
    this.unsubscribe = router.subscribe('home', this.homeId, (message) =>
      this.handleHomeMessage(message),
    );
    this.updateDevices();
    this.stopServing = router.serveBridge(this.homeId, (request) => this.handleRequest(request));
    router.publish('home', this.homeId, {
      type: 'bridgeConnected',
      connectionId: this.connectionId,
    });
  }

  handleMessage(message: MessageFromBridge): void {
    switch (message.type) {
      case 'result':
        this.pendingRequests.settle(message.requestId, { result: message.result });
        break;
      case 'snapshot':
        this.pendingRequests.settle(message.requestId, {
          events: message.events.filter(this.isOwnDevice),
        });
        break;
      case 'event':
        if (this.isOwnDevice(message.event))
          this.context.router.publish('deviceEvents', this.homeId, message.event);
        break;
      case 'history':
        storeHistories(
          this.context.database,
          this.homeId,
          message.histories.filter(this.isOwnDevice),
        )
          .then(() => this.peer.send({ type: 'historyStored', uploadId: message.uploadId }))
          .catch((error) => this.disconnectAfterError(error));
        break;
    }
  }

  handlePing(): void {
    this.updateWatchedFlag();
  }

  handleClose(): void {
    this.unsubscribe?.();
    this.stopServing?.();
    this.pendingRequests.settleAll();
    this.context.registry.removeSession(this);
  }

  /** Catches up if the announcement of a change, such as Keep on, was lost. */
  checkRevision(homeRevision: number): void {
    if (homeRevision !== this.homeRevision && this.peer.isOpen) this.updateDevices();
    this.homeRevision = homeRevision;
  }

  private readonly isOwnDevice = ({ deviceId }: { deviceId: string }): boolean =>
    this.deviceIds.includes(deviceId);

  private handleHomeMessage(message: HomeMessage): void {
    if (message.type === 'recordChanged' && message.kind === 'devices') {
      this.updateDevices();
    } else if (message.type === 'bridgeGrantChanged') {
      this.context.registry
        .verifySessions([this])
        .catch((error) => this.disconnectAfterError(error));
    } else if (message.type === 'bridgeConnected' && message.connectionId !== this.connectionId) {
      this.peer.disconnect();
    }
  }

  private handleRequest(request: BridgeRequest): Promise<BridgeReply | undefined> {
    // A command must not overtake a Keep on change that was saved before it.
    if (this.deviceUpdate) return this.deviceUpdate.then(() => this.handleRequest(request));
    const requestId = ++this.requestCount;
    if (request.type === 'command') {
      const { type, deviceId, command, deadline } = request;
      return this.sendRequest({ type, requestId, deviceId, command, deadline });
    }

    if (request.type === 'watch')
      this.leaseExpiryByWatcher.set(request.watcherId, Date.now() + WATCH_LEASE_MS);
    else this.leaseExpiryByWatcher.delete(request.watcherId);
    this.updateWatchedFlag();
    return request.type === 'watch' && request.needsSnapshot
      ? this.sendRequest({ type: 'getSnapshot', requestId })
      : Promise.resolve({});
  }

  private sendRequest(
    message: MessageToBridge & { requestId: number },
  ): Promise<BridgeReply | undefined> {
    if (!this.peer.isOpen) return Promise.resolve(undefined);
    this.peer.send(message);
    return this.pendingRequests.waitForReply(message.requestId);
  }

  private updateWatchedFlag(): void {
    for (const [watcherId, expiryMs] of this.leaseExpiryByWatcher) {
      if (expiryMs < Date.now()) this.leaseExpiryByWatcher.delete(watcherId);
    }
    const isWatched = this.leaseExpiryByWatcher.size > 0;
    if (isWatched !== this.isWatched) this.peer.send({ type: 'watched', isWatched });
    this.isWatched = isWatched;
  }

  private updateDevices(): void {
    if (this.isDeviceUpdateQueued) return;
    this.isDeviceUpdateQueued = true;
    const update: Promise<void> = Promise.resolve(this.deviceUpdate)
      .then(() => this.sendDevices())
      .catch((error) => this.disconnectAfterError(error))
      .finally(() => {
        if (this.deviceUpdate === update) this.deviceUpdate = undefined;
      });
    this.deviceUpdate = update;
  }

  private async sendDevices(): Promise<void> {
    await delay(Math.max(0, this.nextDeviceUpdateMs - performance.now()));
    this.nextDeviceUpdateMs = performance.now() + DEVICE_UPDATE_INTERVAL_MS;
    this.isDeviceUpdateQueued = false;
    // A shutdown during the delay has closed the database pool too.
    if (!this.peer.isOpen) return;
    const rows = await this.context.database
      .select({ body: records.body })
      .from(records)
      .where(
        and(
          eq(records.homeId, this.homeId),
          eq(records.kind, 'devices'),
          eq(records.isDeleted, false),
        ),
      );
    const devices = rows
      .map(({ body }) => body as Device)
      .map((device) => ({
        id: device.id,
        lanHost: device.lanHost,
        keepOnSockets: getKeepOnSockets(device),
      }));
    this.deviceIds = devices.map((device) => device.id);
    this.peer.send({ type: 'devices', devices });
  }

  /** The bridge reconnects and repeats whatever was not confirmed. */
  private disconnectAfterError(error: unknown): void {
    this.peer.disconnectAfterError(error, 'bridge session failed');
  }
}
