import type { BridgeStatus, RealtimeMessage, Session } from '@sconce/core/api';
import type { DeviceEvent } from '@sconce/core/model';
import { EventEmitter } from 'eventemitter3';
import type { Stores } from '../../stores';
import type { LiveState, OfflineReason } from '../../stores/liveStore';
import type { AccountService } from '../account';
import type { Backend, RealtimeSocket } from '../backend';
import { getOpenHome, watchOpenHome } from '../homes';

export const DEVICE_EVENT_TYPES = ['status', 'state', 'reading', 'firmwareJob'] as const;

type RealtimeEvents = Record<DeviceEvent['type'], [event: DeviceEvent]> & {
  syncChanged: [];
  /** What the bridge reported so far no longer holds. */
  reset: [];
};

/** Holds the socket to the server while the app is active and signed in, and emits its events. */
export class RealtimeService {
  readonly events = new EventEmitter<RealtimeEvents>();

  private socket?: RealtimeSocket;
  private socketSession: Session | null = null;
  private hasSocketFailed = false;
  private watchedHomeId: string | null = null;
  private bridge: BridgeStatus | null = null;
  private isActive = false;
  private hasInternet = true;

  constructor(
    private readonly stores: Stores,
    private readonly backend: Backend | null,
    private readonly account: AccountService,
  ) {
    stores.account.subscribe(() => this.updateSocket());
    stores.phoneBridge.subscribe(() => this.publishStatus());
    watchOpenHome(stores, (openHome) => {
      const homeId = openHome?.home.id ?? null;
      if (homeId === this.watchedHomeId) return;
      this.watchedHomeId = homeId;
      this.resetRemoteState();
      this.socket?.send({ type: 'watch', homeId });
    });
  }

  setActive(isActive: boolean): void {
    this.isActive = isActive;
    this.updateSocket();
  }

  handleNetworkChange(hasInternet: boolean): void {
    this.hasInternet = hasInternet;
    this.socket?.checkConnection();
    this.publishStatus();
  }

  getClockOffsetMs(): number | undefined {
    return this.socket?.getClockOffsetMs();
  }

  /** Returns why the relay is not worth trying, or undefined if it is. */
  getRelayBlocker(): OfflineReason | undefined {
    const { session } = this.stores.account.getState();
    if (!this.backend) return 'outlet_unreachable';
    if (!session) return 'signed_out';
    if (getOpenHome(this.stores)?.accountId !== session.userId) return 'other_account';
    // The relay would lead back into this phone's own write queue.
    if (this.stores.phoneBridge.getState().homeId === this.watchedHomeId)
      return 'outlet_unreachable';
    return this.hasInternet ? undefined : 'no_internet';
  }

  private updateSocket(): void {
    const session = this.isActive ? this.stores.account.getState().session : null;
    if (session === this.socketSession) return this.publishStatus();
    this.socket?.close();
    this.socketSession = session;
    this.hasSocketFailed = false;
    this.socket = session ? this.openSocket(session) : undefined;
    this.resetRemoteState();
  }

  private openSocket(session: Session): RealtimeSocket | undefined {
    return this.backend?.realtime.openSocket(session.token, {
      onOpen: () => {
        this.socket?.send({ type: 'watch', homeId: this.watchedHomeId });
        // Changes may have been missed while the socket was down.
        this.events.emit('syncChanged');
      },
      onMessage: (message) => this.handleMessage(message),
      onClose: () => {
        this.hasSocketFailed = true;
        this.resetRemoteState();
      },
      onRevoked: () => void this.account.handleRevocation(session),
    });
  }

  private handleMessage(message: RealtimeMessage): void {
    if (message.type === 'syncChanged') {
      this.events.emit('syncChanged');
    } else if (message.type !== 'snapshot') {
      if (this.bridge) this.events.emit(message.type, message);
    } else if (message.homeId === this.watchedHomeId) {
      this.hasSocketFailed = false;
      this.bridge = message.bridge;
      if (message.bridge.state !== 'online') this.events.emit('reset');
      for (const event of message.events) this.events.emit(event.type, event);
      this.publishStatus();
    }
  }

  private resetRemoteState(): void {
    this.bridge = null;
    this.events.emit('reset');
    this.publishStatus();
  }

  private getRelayStatus(): LiveState['relayStatus'] {
    if (this.bridge) return this.bridge.state === 'online' ? 'available' : 'no_bridge';
    return this.hasSocketFailed ? 'server_unreachable' : 'connecting';
  }

  private publishStatus(): void {
    this.stores.live.setState({
      relayStatus: this.getRelayBlocker() ?? this.getRelayStatus(),
      bridge: this.bridge,
    });
  }
}
