import { compact, isEqual, throttle, uniq } from 'es-toolkit';
import type { HubDevice } from '../api';
import {
  createFailedResult,
  createOfflineResult,
  isCommandSupported,
  isJobActive,
  isOutletOn,
  lightSettingsSchema,
  READING_UNITS,
  REQUIRED_CAPABILITY,
} from '../model';
import type {
  Command,
  CommandResult,
  DeviceEvent,
  DeviceProfile,
  Reading,
  ReadingKind,
} from '../model';
import type { DocumentStore } from '../storage';
import { BatchWriter } from './batchWriter';
import { OutletConnection } from './connection';
import { FirmwareTracker } from './firmwareTracker';
import type { LinkCloseCause, OutletLink } from './link';
import { OUTLET_MEMORY_FORMAT, OUTLET_MEMORY_KEY_PREFIX } from './memory';
import type { OutletMemory } from './memory';
import { OutletMirror } from './mirror';
import type { OutletReport } from './reports';
import type { SensorSample } from './sensorFields';
import { StateReader } from './stateReader';
import type { OutletTimings } from './timings';
import type { OutletTransport } from './transports';
import { dropOverwrittenCommands, WriteQueue } from './writeQueue';
import type { CommandBatch, SendOptions } from './writeQueue';

const MEMORY_SAVE_INTERVAL_MS = 500;

/** What mDNS says about an outlet. */
export interface OutletAnnouncement {
  serial: string;
  lanHost: string;
  /** The Matter discriminator. Null unless the outlet is in pairing mode. */
  discriminator: number | null;
  matterPaired: boolean;
}

export interface OutletOptions {
  transports: OutletTransport[];
  documents: DocumentStore;
  timings: OutletTimings;
  scheduleDial(dial: () => Promise<void>): void;
  onEvent(event: DeviceEvent): void;
  /** An established link was lost outside a firmware update. */
  onLinkFailure(cause: LinkCloseCause): void;
}

/** One outlet: commands in, events out. It joins the connection, the mirror and the write queue. */
export class Outlet {
  private readonly connection: OutletConnection;
  private readonly mirror: OutletMirror;
  private readonly reader: StateReader;
  private readonly firmwareTracker: FirmwareTracker;
  private readonly queue = new WriteQueue((batch) => this.routeBatch(batch));
  private readonly latestReadings = new Map<ReadingKind, Reading>();
  private readonly saveMemorySoon = throttle(() => this.saveMemory(), MEMORY_SAVE_INTERVAL_MS);
  private readonly memoryLoad: Promise<void>;
  private savedMemory?: OutletMemory;
  private confirmedHost?: string;
  private announcement?: OutletAnnouncement;
  private lastStateEvent?: DeviceEvent;
  private pollTimer?: ReturnType<typeof setInterval>;

  constructor(
    public device: HubDevice,
    private readonly options: OutletOptions,
  ) {
    const { timings } = options;
    this.mirror = new OutletMirror(timings, () => this.isUpdating());
    this.reader = new StateReader(this.mirror, timings, () => this.connection.getOnlineLink());
    this.firmwareTracker = new FirmwareTracker({
      deviceId: device.id,
      timings,
      getInstalledVersions: () => this.mirror.firmware,
      onJobChange: (job) => {
        this.saveMemory();
        options.onEvent({ type: 'firmwareJob', deviceId: device.id, job });
      },
    });
    this.connection = new OutletConnection({
      ...options,
      serial: device.id,
      listCandidateHosts: () =>
        uniq(compact([this.announcement?.lanHost, this.confirmedHost, this.device.lanHost])),
      initializeLink: (link, info, lanHost) => {
        this.confirmedHost = lanHost;
        this.handleReport(info, 'reply');
        return this.reader.readWholeState(link);
      },
      onReport: (report, source) => this.handleReport(report, source),
      onStatusChange: (cause) => {
        // While the link was down, listeners may have heard another state through the relay.
        if (this.connection.status === 'online') this.lastStateEvent = undefined;
        this.publishState();
        options.onEvent(this.getStatusEvent());
        if (cause && !this.isUpdating()) options.onLinkFailure(cause);
      },
    });
    this.memoryLoad = this.loadMemory();
  }

  async start(): Promise<void> {
    this.pollTimer ??= setInterval(
      () => this.reader.pollState(this.isUpdating()),
      this.options.timings.pollIntervalMs,
    );
    await this.memoryLoad;
    if (this.pollTimer === undefined) return;
    this.firmwareTracker.resumeTimeout();
    this.connection.start();
  }

  stop(): void {
    clearInterval(this.pollTimer);
    this.pollTimer = undefined;
    this.connection.stop();
    this.firmwareTracker.pauseTimeout();
    this.saveMemorySoon.flush();
  }

  setDevice(device: HubDevice): void {
    if (isEqual(device, this.device)) return;
    const hasNewHost = device.lanHost !== this.device.lanHost;
    this.device = device;
    if (hasNewHost) this.checkLink();
    this.publishState();
  }

  setAnnouncement(announcement: OutletAnnouncement): void {
    if (isEqual(announcement, this.announcement)) return;
    this.announcement = announcement;
    if (announcement.lanHost !== this.confirmedHost) this.checkLink();
    this.publishState();
  }

  checkLink(): void {
    this.connection.checkLink();
  }

  refreshConfig(): void {
    this.reader.readTopic('config');
  }

  sendCommand(command: Command, sendOptions: SendOptions): Promise<CommandResult> {
    // An update check is a slow read, so it must not hold up the write queue.
    return command.property === 'checkFirmware'
      ? this.routeBatch({ commands: [command], ...sendOptions })
      : this.queue.enqueue(command, sendOptions);
  }

  /** The events that bring a new listener up to date. */
  getSnapshot(): DeviceEvent[] {
    const deviceId = this.device.id;
    const { job } = this.firmwareTracker;
    const readings = [...this.latestReadings.values()];
    return compact<DeviceEvent | false | undefined>([
      this.lastStateEvent,
      this.getStatusEvent(),
      readings.length > 0 && { type: 'reading', deviceId, readings },
      job && { type: 'firmwareJob', deviceId, job },
    ]);
  }

  private isUpdating(): boolean {
    return isJobActive(this.firmwareTracker.job);
  }

  private async routeBatch(batch: CommandBatch): Promise<CommandResult> {
    const link = this.connection.getOnlineLink() ?? (await this.connection.waitForLink());
    let result = link
      ? await this.writeLocally(link, batch)
      : createOfflineResult('outlet_unreachable');
    if (result.result === 'offline' && batch.sendRemotely) {
      for (const command of dropOverwrittenCommands(batch.commands)) {
        result = await batch.sendRemotely(this.device.id, command, batch.deadlineMs);
        if (result.result !== 'ok') break;
      }
    }
    return result.result === 'offline' && this.isUpdating()
      ? createFailedResult('updating')
      : result;
  }

  private async writeLocally(link: OutletLink, batch: CommandBatch): Promise<CommandResult> {
    const { mirror, reader, firmwareTracker } = this;
    const profile = this.getProfile();
    if (this.isUpdating()) return createFailedResult('updating');
    if (!batch.commands.every((command) => isCommandSupported(command, profile))) {
      return createFailedResult('unsupported');
    }
    if (REQUIRED_CAPABILITY[batch.commands[0].property] !== 'outlet' && !mirror.isFaceplateOnline) {
      return createFailedResult('faceplate_offline');
    }
    const parts = { link, mirror, reader, firmwareTracker, timings: this.options.timings };
    const result = await new BatchWriter(parts, batch).write();
    this.publishState();
    return result;
  }

  private handleReport(report: OutletReport, source: 'reply' | 'push'): void {
    if (!this.reader.acceptReport(report, source)) return;
    const { mirror } = this;
    const previousFaceplate = mirror.isFaceplateOnline ? mirror.faceplate : undefined;
    mirror.applyReport(report);
    const hasFaceplateChanged = mirror.isFaceplateOnline && mirror.faceplate !== previousFaceplate;

    const link = this.connection.getOnlineLink();
    if (link && report.type === 'info' && hasFaceplateChanged)
      void this.reader.readWholeState(link);
    if (report.type !== 'sensors' || hasFaceplateChanged) this.publishState();
    if (report.type === 'sensors') this.publishReadings(report.samples);
    this.firmwareTracker.applyReport(report);
  }

  private getProfile(): DeviceProfile {
    const { faceplate, state, firmware, availableFirmware } = this.mirror;
    const faceplateCapabilities = faceplate?.capabilities ?? [];
    return {
      model: faceplate?.model ?? null,
      isFaceplateOnline: this.mirror.isFaceplateOnline,
      lightCount: state.perLight.length || Number(faceplateCapabilities.includes('light')),
      capabilities: ['outlet', ...faceplateCapabilities],
      firmware,
      availableFirmware,
      lanHost: this.confirmedHost ?? null,
      matterPaired: this.announcement?.matterPaired ?? false,
    };
  }

  private getStatusEvent(): DeviceEvent {
    const lastSeenMs = this.connection.getLastSeenMs();
    const lastSeen = lastSeenMs ? new Date(lastSeenMs).toISOString() : null;
    return { type: 'status', deviceId: this.device.id, status: this.connection.status, lastSeen };
  }

  private publishState(): void {
    if (this.connection.status !== 'online') return;
    const { id: deviceId, keepOnSockets } = this.device;
    const state = { ...this.mirror.state, outletOn: isOutletOn(this.mirror.state, keepOnSockets) };
    const event: DeviceEvent = { type: 'state', deviceId, profile: this.getProfile(), state };
    if (isEqual(event, this.lastStateEvent)) return;
    this.lastStateEvent = event;
    this.options.onEvent(event);
    this.saveMemorySoon();
  }

  private publishReadings(samples: SensorSample[]): void {
    const deviceId = this.device.id;
    const at = new Date().toISOString();
    const readings = samples.flatMap(({ kind, value }) =>
      value === null ? [] : { deviceId, kind, value, unit: READING_UNITS[kind], at },
    );
    readings.forEach((reading) => this.latestReadings.set(reading.kind, reading));
    if (readings.length > 0) this.options.onEvent({ type: 'reading', deviceId, readings });
  }

  private async loadMemory(): Promise<void> {
    const deviceId = this.device.id;
    const { documents, onEvent } = this.options;
    const memory = await documents.load(OUTLET_MEMORY_KEY_PREFIX + deviceId, OUTLET_MEMORY_FORMAT);
    if (!memory) return;
    this.savedMemory = memory;
    this.confirmedHost = memory.lanHost;
    this.mirror.restore(memory);
    this.firmwareTracker.job = memory.job;
    if (memory.job) onEvent({ type: 'firmwareJob', deviceId, job: memory.job });
  }

  private saveMemory(): void {
    const memory: OutletMemory = {
      lanHost: this.confirmedHost,
      faceplate: this.mirror.faceplate,
      light: lightSettingsSchema.parse(this.mirror.state),
      availableFirmware: this.mirror.availableFirmware,
      job: this.firmwareTracker.job,
    };
    if (JSON.stringify(memory) === JSON.stringify(this.savedMemory)) return;
    this.savedMemory = memory;
    this.options.documents.save(
      OUTLET_MEMORY_KEY_PREFIX + this.device.id,
      OUTLET_MEMORY_FORMAT,
      memory,
    );
  }
}
