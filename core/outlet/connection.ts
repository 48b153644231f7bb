import { attempt, uniq } from 'es-toolkit';
import { isLocalHost, parseLanHost } from '../model';
import type { LinkStatus } from '../model';
import { OutletLink } from './link';
import type { LinkCloseCause, LinkListener } from './link';
import type { InfoReport } from './reports';
import type { OutletTimings } from './timings';
import type { OutletTransport } from './transports';

interface DialOptions {
  transports: OutletTransport[];
  timings: OutletTimings;
}

interface DialResult {
  link: OutletLink;
  info: InfoReport;
  transport: OutletTransport;
}

/** Tries each transport at `lanHost`, starting with `knownTransport`. Dials local addresses only. */
export async function dialOutlet(
  lanHost: string,
  { transports, timings }: DialOptions,
  knownTransport?: OutletTransport,
): Promise<DialResult | undefined> {
  const address = parseLanHost(lanHost);
  if (!address || !isLocalHost(address.host)) return undefined;
  for (const transport of uniq(knownTransport ? [knownTransport, ...transports] : transports)) {
    // A WebSocket constructor throws on a host name that is not valid in a URL.
    const [, link] = attempt(() => new OutletLink(transport, address, timings));
    if (!link) continue;
    const handshake = await link.handshake;
    if (typeof handshake === 'object') return { link, info: handshake, transport };
    // Silence on a transport that has worked means that the host is down, so skip the others.
    if (handshake === 'timeout' && transport === knownTransport) break;
  }
  return undefined;
}

interface ConnectionOptions extends DialOptions {
  serial: string;
  /** Runs `dial` when the hub has a free dial slot. */
  scheduleDial(dial: () => Promise<void>): void;
  listCandidateHosts(): string[];
  /** Reads the whole state. The link carries no write until this resolves. */
  initializeLink(link: OutletLink, info: InfoReport, lanHost: string): Promise<void>;
  onReport: LinkListener['onReport'];
  onStatusChange(cause?: LinkCloseCause): void;
}

/** Keeps one link open to the outlet with the expected serial, and redials when it is lost. */
export class OutletConnection {
  status: LinkStatus = 'connecting';

  private link?: OutletLink;
  private knownTransport?: OutletTransport;
  private redialTimer?: ReturnType<typeof setTimeout>;
  private readonly statusWaiters = new Set<() => void>();
  private isStarted = false;
  private isDialing = false;

  constructor(private readonly options: ConnectionOptions) {}

  getOnlineLink(): OutletLink | undefined {
    return this.status === 'online' ? this.link : undefined;
  }

  getLastSeenMs(): number | undefined {
    return this.link?.lastFrameAtMs;
  }

  start(): void {
    this.isStarted = true;
    this.scheduleDial();
  }

  stop(): void {
    this.isStarted = false;
    clearTimeout(this.redialTimer);
    this.setStatus('connecting');
    this.link?.close();
  }

  /** Probes an open link, or redials without the usual delay. */
  checkLink(): void {
    const link = this.getOnlineLink();
    if (link) void link.sendProbe();
    else this.scheduleDial();
  }

  /** Waits only while the status is unknown. A link that is known to be down costs no wait. */
  async waitForLink(): Promise<OutletLink | undefined> {
    if (this.status === 'connecting') {
      void this.dial();
      await new Promise<void>((resolve) => {
        const stopWaiting = (): void => {
          clearTimeout(timeout);
          this.statusWaiters.delete(stopWaiting);
          resolve();
        };
        const timeout = setTimeout(stopWaiting, this.options.timings.replyTimeoutMs);
        this.statusWaiters.add(stopWaiting);
      });
    }
    return this.getOnlineLink();
  }

  private scheduleDial(): void {
    if (this.isStarted) this.options.scheduleDial(() => this.dial());
  }

  private async dial(): Promise<void> {
    if (!this.isStarted || this.isDialing || this.status === 'online') return;
    clearTimeout(this.redialTimer);
    this.isDialing = true;
    for (const lanHost of this.options.listCandidateHosts()) {
      if (!this.isStarted || (await this.connectTo(lanHost))) break;
    }
    this.isDialing = false;
    if (this.link?.isOpen) this.setStatus('online');
    else if (this.isStarted) this.handleLinkLoss();
  }

  private async connectTo(lanHost: string): Promise<boolean> {
    const dialResult = await dialOutlet(lanHost, this.options, this.knownTransport);
    if (!dialResult) return false;
    const { link, info, transport } = dialResult;
    if (info.serial !== this.options.serial || !this.isStarted) {
      link.close();
      return false;
    }
    this.link = link;
    this.knownTransport = transport;
    link.setListener({
      onReport: this.options.onReport,
      onClose: (cause) => {
        if (this.status === 'online') this.handleLinkLoss(cause);
      },
    });
    await this.options.initializeLink(link, info, lanHost);
    return link.isOpen;
  }

  private handleLinkLoss(cause?: LinkCloseCause): void {
    this.redialTimer = setTimeout(() => this.scheduleDial(), this.options.timings.redialDelayMs);
    this.setStatus('offline', cause);
  }

  private setStatus(status: LinkStatus, cause?: LinkCloseCause): void {
    if (status === this.status) return;
    this.status = status;
    this.options.onStatusChange(cause);
    for (const stopWaiting of [...this.statusWaiters]) stopWaiting();
  }
}
