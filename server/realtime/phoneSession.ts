import type { PhoneMessage, RealtimeMessage } from '@sconce/core/api';
import type { ServerContext } from '../http/routes';
import type { HomeMessage } from '../routing/router';
import type { Peer, PeerSession } from '../sockets/socketEndpoint';
import { HomeWatch } from './homeWatch';

/** One phone's realtime socket. It hears `syncChanged` for all its homes, and watches one. */
export class PhoneSession implements PeerSession<PhoneMessage> {
  private readonly unsubscribeByHome = new Map<string, () => void>();
  private requestedHomeId: string | null = null;
  private watch?: HomeWatch;
  private stopWatchingUser?: () => void;

  constructor(
    private readonly context: ServerContext,
    private readonly peer: Peer<RealtimeMessage>,
    private readonly session: { token: string; userId: string; homeIds: string[] },
  ) {}

  start(): void {
    this.session.homeIds.forEach((homeId) => this.subscribeToHome(homeId));
    const applyGrants = (): Promise<void> => this.disconnectOnError(this.applyGrants());
    this.stopWatchingUser = this.context.access.watchUser(this.session.userId, applyGrants);
    // The grants may have changed while the token was being checked.
    void applyGrants();
  }

  handleMessage({ homeId }: PhoneMessage): void {
    this.requestedHomeId = homeId;
    this.updateWatch();
    // The phone shows Connecting until it has a snapshot. This one says nothing about the home.
    if (homeId && !this.watch) {
      this.peer.send({
        type: 'snapshot',
        homeId,
        bridge: { state: 'unlinked', lastSeen: null },
        events: [],
      });
    }
  }

  handlePing(): void {
    void this.disconnectOnError(this.watch?.renewLease());
  }

  handleClose(): void {
    this.stopWatchingUser?.();
    this.unsubscribeByHome.forEach((unsubscribe) => unsubscribe());
    this.watch?.stop();
  }

  private async applyGrants(): Promise<void> {
    const caller = await this.context.access.findCaller(this.session.token);
    if (!this.peer.isOpen) return;
    if (!caller) return this.peer.revokeAccess();

    for (const homeId of new Set([...this.unsubscribeByHome.keys(), ...caller.roleByHome.keys()])) {
      const unsubscribe = this.unsubscribeByHome.get(homeId);
      if (unsubscribe && caller.roleByHome.has(homeId)) continue;
      if (unsubscribe) {
        unsubscribe();
        this.unsubscribeByHome.delete(homeId);
      } else {
        this.subscribeToHome(homeId);
      }
      this.peer.send({ type: 'syncChanged', homeId });
    }
    this.updateWatch();
  }

  private subscribeToHome(homeId: string): void {
    const handleHomeMessage = (message: HomeMessage): void => {
      if (message.type === 'recordChanged') this.peer.send({ type: 'syncChanged', homeId });
      else if (this.watch?.homeId === homeId)
        void this.disconnectOnError(this.watch.sendSnapshot());
    };
    this.unsubscribeByHome.set(
      homeId,
      this.context.router.subscribe('home', homeId, handleHomeMessage),
    );
  }

  /** A phone can ask for a home before it has uploaded it. The watch starts once it is a member. */
  private updateWatch(): void {
    const { requestedHomeId } = this;
    const homeId =
      requestedHomeId && this.unsubscribeByHome.has(requestedHomeId) ? requestedHomeId : undefined;
    if (homeId === this.watch?.homeId) return;
    this.watch?.stop();
    this.watch = homeId ? new HomeWatch(this.context, this.peer, homeId) : undefined;
    void this.disconnectOnError(this.watch?.sendSnapshot());
  }

  private async disconnectOnError(task: Promise<void> | undefined): Promise<void> {
    try {
      await task;
    } catch (error) {
      this.peer.disconnectAfterError(error, 'phone session failed');
    }
  }
}
