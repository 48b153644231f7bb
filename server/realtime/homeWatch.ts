import { randomUUID } from 'node:crypto';
import type { BridgeStatus, RealtimeMessage } from '@sconce/core/api';
import type { DeviceEvent } from '@sconce/core/model';
import { eq } from 'drizzle-orm';
import { bridges } from '../database/schema';
import type { ServerContext } from '../http/routes';
import type { Peer } from '../sockets/socketEndpoint';

/** Streams one home's device events to one phone: a snapshot first, then each event. */
export class HomeWatch {
  private readonly watcherId = randomUUID();
  private readonly unsubscribe: () => void;
  /** Holds the events that arrive while a snapshot is awaited. */
  private heldEvents?: DeviceEvent[];
  private snapshotCount = 0;
  private isBridgeOnline = false;
  private isStopped = false;

  constructor(
    private readonly context: ServerContext,
    private readonly peer: Peer<RealtimeMessage>,
    readonly homeId: string,
  ) {
    this.unsubscribe = context.router.subscribe('deviceEvents', homeId, (event) => {
      if (this.heldEvents) this.heldEvents.push(event);
      else peer.send(event);
    });
  }

  async sendSnapshot(): Promise<void> {
    const { homeId, watcherId } = this;
    const snapshotNumber = ++this.snapshotCount;
    this.heldEvents = [];
    const reply = await this.context.router.requestBridge(homeId, {
      type: 'watch',
      watcherId,
      needsSnapshot: true,
    });
    const bridge: BridgeStatus = reply
      ? { state: 'online', lastSeen: new Date().toISOString() }
      : await this.readOfflineStatus();
    if (this.isStopped || snapshotNumber !== this.snapshotCount) return;
    this.isBridgeOnline = reply !== undefined;
    this.peer.send({ type: 'snapshot', homeId, bridge, events: reply?.events ?? [] });
    this.heldEvents.forEach((event) => this.peer.send(event));
    this.heldEvents = undefined;
  }

  /** Also notices a bridge that came or went without an announcement. */
  async renewLease(): Promise<void> {
    const { homeId, watcherId } = this;
    const reply = await this.context.router.requestBridge(homeId, {
      type: 'watch',
      watcherId,
      needsSnapshot: false,
    });
    if (!this.isStopped && (reply !== undefined) !== this.isBridgeOnline) await this.sendSnapshot();
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
    void this.context.router.requestBridge(this.homeId, {
      type: 'unwatch',
      watcherId: this.watcherId,
    });
  }

  private async readOfflineStatus(): Promise<BridgeStatus> {
    const [bridge] = await this.context.database
      .select()
      .from(bridges)
      .where(eq(bridges.homeId, this.homeId));
    return {
      state: bridge ? 'offline' : 'unlinked',
      lastSeen: bridge?.lastSeenAt?.toISOString() ?? null,
    };
  }
}
