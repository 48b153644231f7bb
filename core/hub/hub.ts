import { union } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import type { HubDevice } from '../api';
import { applyKeepOnRule, createFailedResult, OK_RESULT, SEND_WINDOW_MS } from '../model';
import type { Command, CommandResult, DeviceEvent } from '../model';
import { DEFAULT_TIMINGS, dialOutlet, Outlet, OUTLET_MEMORY_KEY_PREFIX } from '../outlet';
import type {
  LinkCloseCause,
  OutletAnnouncement,
  OutletTimings,
  OutletTransport,
  SendOptions,
} from '../outlet';
import type { DocumentStore } from '../storage';
import { DialScheduler } from './dialScheduler';
import type { OutletDiscovery } from './discovery';

export interface HubOptions {
  /** In the order to try them. */
  transports: OutletTransport[];
  discovery: OutletDiscovery;
  documents: DocumentStore;
  timings?: Partial<OutletTimings>;
}

interface HubEvents {
  device: [event: DeviceEvent];
  announcements: [announcements: OutletAnnouncement[]];
  linkFailure: [cause: LinkCloseCause];
}

/** Who asks the hub to hold links. On a phone, several can name the same outlet. */
export type DeviceSource = 'home' | 'setup' | 'bridge';

/** Holds a link to each of a set of outlets, finds them again when they move, and enforces Keep on. */
export class Hub {
  readonly events = new EventEmitter<HubEvents>();

  private readonly outlets = new Map<string, Outlet>();
  private readonly devicesBySource = new Map<DeviceSource, HubDevice[]>();
  private readonly scheduler = new DialScheduler();
  private readonly timings: OutletTimings;
  private announcements: OutletAnnouncement[] = [];
  private stopDiscovery?: () => void;

  constructor(private readonly options: HubOptions) {
    this.timings = { ...DEFAULT_TIMINGS, ...options.timings };
  }

  start(): void {
    if (this.stopDiscovery) return;
    this.stopDiscovery = this.options.discovery.watchOutlets((announcements) => {
      this.announcements = announcements;
      this.applyAnnouncements();
      this.events.emit('announcements', announcements);
    });
    this.outlets.forEach((outlet) => void outlet.start());
  }

  stop(): void {
    this.stopDiscovery?.();
    this.stopDiscovery = undefined;
    this.outlets.forEach((outlet) => outlet.stop());
  }

  setDevices(source: DeviceSource, devices: HubDevice[]): void {
    this.devicesBySource.set(source, devices);
    const devicesById = this.mergeSources();
    for (const [deviceId, outlet] of this.outlets) {
      if (devicesById.has(deviceId)) continue;
      outlet.stop();
      this.outlets.delete(deviceId);
    }
    for (const device of devicesById.values()) {
      const outlet = this.outlets.get(device.id);
      if (outlet) outlet.setDevice(device);
      else this.addOutlet(device);
    }
    this.applyAnnouncements();
  }

  /** These outlets are dialled before the others. */
  setVisibleDevices(deviceIds: string[]): void {
    this.scheduler.setPriorityIds(deviceIds);
  }

  /** Probes or redials now. Call after a network change, or ahead of a write. */
  checkLinks(deviceIds = [...this.outlets.keys()]): void {
    for (const deviceId of deviceIds) this.outlets.get(deviceId)?.checkLink();
  }

  /** Re-reads settings that another client may have changed. Outlets do not push them. */
  refreshConfig(deviceId: string): void {
    this.outlets.get(deviceId)?.refreshConfig();
  }

  getSnapshot(deviceId: string): DeviceEvent[] {
    return this.outlets.get(deviceId)?.getSnapshot() ?? [];
  }

  /** Never rejects. After a result other than ok, the command is never sent. */
  async sendCommand(
    deviceId: string,
    command: Command,
    { deadlineMs = Date.now() + SEND_WINDOW_MS, sendRemotely }: Partial<SendOptions> = {},
  ): Promise<CommandResult> {
    const outlet = this.outlets.get(deviceId);
    if (!outlet) return createFailedResult('removed');
    const { allowedCommand, isSocketKeptOn } = applyKeepOnRule(
      command,
      outlet.device.keepOnSockets,
    );
    const result = allowedCommand
      ? await outlet.sendCommand(allowedCommand, { deadlineMs, sendRemotely })
      : OK_RESULT;
    return isSocketKeptOn && result.result === 'ok' ? { result: 'ok', reason: 'kept_on' } : result;
  }

  /** Returns the serial of the outlet at `lanHost`, or undefined if none answers. */
  async readSerial(lanHost: string): Promise<string | undefined> {
    const dialResult = await dialOutlet(lanHost, { ...this.options, timings: this.timings });
    dialResult?.link.close();
    return dialResult?.info.serial;
  }

  /** Deletes what is stored about outlets that are neither held nor in `knownIds`. */
  async pruneMemory(knownIds: Set<string>): Promise<void> {
    const { documents } = this.options;
    for (const key of await documents.listKeys(OUTLET_MEMORY_KEY_PREFIX)) {
      const deviceId = key.slice(OUTLET_MEMORY_KEY_PREFIX.length);
      if (!knownIds.has(deviceId) && !this.outlets.has(deviceId)) documents.remove(key);
    }
  }

  private mergeSources(): Map<string, HubDevice> {
    const devicesById = new Map<string, HubDevice>();
    for (const device of [...this.devicesBySource.values()].flat()) {
      const otherSockets = devicesById.get(device.id)?.keepOnSockets ?? [];
      devicesById.set(device.id, {
        ...device,
        keepOnSockets: union(otherSockets, device.keepOnSockets),
      });
    }
    return devicesById;
  }

  private addOutlet(device: HubDevice): void {
    const outlet = new Outlet(device, {
      ...this.options,
      timings: this.timings,
      scheduleDial: (dial) => this.scheduler.scheduleDial(device.id, dial),
      onEvent: (event) => this.events.emit('device', event),
      onLinkFailure: (cause) => this.events.emit('linkFailure', cause),
    });
    this.outlets.set(device.id, outlet);
    if (this.stopDiscovery) void outlet.start();
  }

  private applyAnnouncements(): void {
    for (const announcement of this.announcements) {
      this.outlets.get(announcement.serial)?.setAnnouncement(announcement);
    }
  }
}
