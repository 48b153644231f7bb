import { applyCommand, isJobActive } from '@sconce/core/model';
import type { DeviceEvent, FirmwareJob } from '@sconce/core/model';
import { isEqual, throttle } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import type { Stores } from '../../stores';
import { UNKNOWN_DEVICE } from '../../stores/liveStore';
import type { LatestReadings, LiveDevice, ReadingsState } from '../../stores/liveStore';
import { getOpenHome } from '../homes';

const DEVICE_PUBLISH_INTERVAL_MS = 40;
const READING_PUBLISH_INTERVAL_MS = 1000;

export type Route = 'local' | 'remote';

type StateEvent = DeviceEvent & { type: 'state' };

/**
 * Folds events from both routes into the live stores. The local route wins while its link is up.
 * Changes are published in batches, so that 200 outlets do not cause 200 renders.
 */
export class LiveUpdater {
  readonly events = new EventEmitter<{ jobChange: [job: FirmwareJob] }>();

  private readonly devices: Record<string, LiveDevice> = {};
  private readonly readings: ReadingsState = {};
  private readonly remoteStateEvents = new Map<string, StateEvent>();
  private readonly jobRoutes = new Map<string, Route>();
  private hasDeviceChanges = false;

  // The microtask puts an outlet's state and the status that follows it in the same batch.
  private readonly schedulePublish = throttle(
    () => this.publishPromptly(),
    DEVICE_PUBLISH_INTERVAL_MS,
  );

  private readonly publishReadings = throttle(
    () => this.stores.readings.setState(this.readings),
    READING_PUBLISH_INTERVAL_MS,
  );

  constructor(private readonly stores: Stores) {}

  getDevice(deviceId: string): LiveDevice {
    return this.devices[deviceId] ?? UNKNOWN_DEVICE;
  }

  getReadings(deviceId: string): LatestReadings {
    return this.readings[deviceId] ?? {};
  }

  updateDevice(deviceId: string, changes: Partial<Omit<LiveDevice, 'state'>>): void {
    const device = { ...this.getDevice(deviceId), ...changes };
    if (changes.confirmedState || changes.pendingCommands) {
      const state =
        device.confirmedState && device.pendingCommands.reduce(applyCommand, device.confirmedState);
      if (!isEqual(state, device.state)) device.state = state;
    }
    this.devices[deviceId] = device;
    this.hasDeviceChanges = true;
    this.schedulePublish();
  }

  /** Keeps the newer value of each kind. */
  updateReadings(deviceId: string, readings: LatestReadings): void {
    const knownReadings = this.getReadings(deviceId);
    const newerEntries = Object.entries(readings).filter(
      ([kind, { timeMs }]) =>
        timeMs >=
        Math.min(
          knownReadings[kind as keyof LatestReadings]?.timeMs ?? 0,
          Date.now() - READING_PUBLISH_INTERVAL_MS,
        ),
    );
    this.readings[deviceId] = { ...knownReadings, ...Object.fromEntries(newerEntries) };
    this.publishReadings();
  }

  /** Publishes at the end of the current task. The answer to a touch must not wait for a batch. */
  publishPromptly(): void {
    queueMicrotask(() => this.publishDevices());
  }

  flushChanges(): void {
    this.publishDevices();
    this.publishReadings.flush();
  }

  applyEvent(route: Route, event: DeviceEvent): void {
    switch (event.type) {
      case 'status':
        return this.applyStatus(route, event);
      case 'state':
        if (route === 'remote') this.remoteStateEvents.set(event.deviceId, event);
        return this.isRouteShown(route, event.deviceId) ? this.applyState(event) : undefined;
      case 'reading': {
        const entries = event.readings.map(({ kind, value, at }) => [
          kind,
          { value, timeMs: Date.parse(at) },
        ]);
        return this.updateReadings(event.deviceId, Object.fromEntries(entries));
      }
      case 'firmwareJob':
        return this.applyJob(route, event.job);
    }
  }

  /** Call when the bridge's reports stop arriving. */
  clearRemoteRoute(): void {
    this.remoteStateEvents.clear();
    for (const [deviceId, { remoteStatus, job }] of Object.entries(this.devices)) {
      if (remoteStatus === 'online') {
        this.updateDevice(deviceId, {
          remoteStatus: 'offline',
          lastSeen: new Date().toISOString(),
        });
      }
      // Nothing on this phone would time the job out. The next snapshot brings it back.
      if (isJobActive(job) && this.jobRoutes.get(deviceId) === 'remote')
        this.updateDevice(deviceId, { job: undefined });
    }
  }

  private publishDevices(): void {
    if (!this.hasDeviceChanges) return;
    this.hasDeviceChanges = false;
    const homeDevices = getOpenHome(this.stores)?.devices ?? [];
    const isOnHomeNetwork = homeDevices.some(
      ({ id }) => this.getDevice(id).localStatus === 'online',
    );
    this.stores.live.setState({ devices: { ...this.devices }, isOnHomeNetwork });
  }

  private isRouteShown(route: Route, deviceId: string): boolean {
    return route === 'local' || this.getDevice(deviceId).localStatus !== 'online';
  }

  private applyStatus(
    route: Route,
    { deviceId, status, lastSeen }: DeviceEvent & { type: 'status' },
  ): void {
    const device = this.getDevice(deviceId);
    this.updateDevice(deviceId, {
      [`${route}Status`]: status,
      lastSeen: (lastSeen ?? '') > (device.lastSeen ?? '') ? lastSeen : device.lastSeen,
    });
    const remoteStateEvent = this.remoteStateEvents.get(deviceId);
    const isHandover =
      route === 'local' && status === 'offline' && device.remoteStatus === 'online';
    if (isHandover && remoteStateEvent) this.applyState(remoteStateEvent);
  }

  private applyState({ deviceId, profile, state }: StateEvent): void {
    const knownProfile = this.getDevice(deviceId).profile;
    this.updateDevice(deviceId, {
      profile: isEqual(profile, knownProfile) ? knownProfile : profile,
      confirmedState: state,
    });
  }

  /** Of two hubs that follow a job, the one that heard from the outlet last is right. */
  private applyJob(route: Route, job: FirmwareJob): void {
    const { deviceId } = job;
    const { job: previousJob, profile } = this.getDevice(deviceId);
    const isSameRoute = this.jobRoutes.get(deviceId) === route;
    const isNewer = !previousJob || job.observedAt >= previousJob.observedAt;
    if (!isSameRoute && !(isNewer && this.isRouteShown(route, deviceId))) return;
    const targetVersion = job.targetVersion ?? profile?.availableFirmware[job.component] ?? null;
    this.jobRoutes.set(deviceId, route);
    this.updateDevice(deviceId, { job: { ...job, targetVersion } });
    this.events.emit('jobChange', job);
  }
}
