import { deviceProfileSchema, deviceStateSchema, readingKindSchema } from '@sconce/core/model';
import type { DocumentFormat, DocumentStore } from '@sconce/core/storage';
import { throttle } from 'es-toolkit';
import { z } from 'zod';
import type { Stores } from '../../stores';
import type { HomeContents } from '../../stores/recordsStore';
import type { LiveUpdater } from './liveUpdater';

const KEY_PREFIX = 'observed/';
const DEVICE_SAVE_INTERVAL_MS = 3000;
const READING_SAVE_INTERVAL_MS = 30_000;

const observedSchema = z.record(
  z.string(),
  z.object({
    lastSeen: z.string().nullable(),
    profile: deviceProfileSchema.optional(),
    confirmedState: deviceStateSchema.optional(),
    readings: z.partialRecord(
      readingKindSchema,
      z.object({ value: z.number(), timeMs: z.number() }),
    ),
  }),
);
type ObservedDevices = z.infer<typeof observedSchema>;

const OBSERVED_FORMAT: DocumentFormat<ObservedDevices> = { schema: observedSchema, migrations: [] };

/** Keeps the open home's last known profiles, states and readings across restarts. */
export class ObservedCache {
  private openHome?: HomeContents;
  /** Saving before the load has finished would replace the cache with nothing. */
  private loadedHomeId?: string;

  private readonly saveAfterDeviceChange = throttle(() => this.save(), DEVICE_SAVE_INTERVAL_MS, {
    edges: ['trailing'],
  });
  private readonly saveAfterReading = throttle(() => this.save(), READING_SAVE_INTERVAL_MS, {
    edges: ['trailing'],
  });

  constructor(
    private readonly stores: Stores,
    private readonly documents: DocumentStore,
    private readonly updater: LiveUpdater,
  ) {
    stores.live.subscribe(() => this.saveAfterDeviceChange());
    stores.readings.subscribe(() => this.saveAfterReading());
    stores.records.subscribe(({ replicas }, previousState) => {
      for (const homeId of Object.keys(previousState.replicas)) {
        if (!replicas[homeId]) documents.remove(KEY_PREFIX + homeId);
      }
    });
  }

  async setOpenHome(openHome: HomeContents | undefined): Promise<void> {
    const homeId = openHome?.home.id;
    const isOtherHome = homeId !== this.openHome?.home.id;
    if (isOtherHome) this.save();
    this.openHome = openHome;
    if (!isOtherHome || !homeId) return;

    const observed = await this.documents.load(KEY_PREFIX + homeId, OBSERVED_FORMAT);
    for (const [deviceId, { readings, ...device }] of Object.entries(observed ?? {})) {
      if (!this.updater.getDevice(deviceId).profile) this.updater.updateDevice(deviceId, device);
      this.updater.updateReadings(deviceId, readings);
    }
    this.updater.flushChanges();
    this.loadedHomeId = homeId;
  }

  save(): void {
    this.saveAfterDeviceChange.cancel();
    this.saveAfterReading.cancel();
    const homeId = this.openHome?.home.id;
    if (!homeId || homeId !== this.loadedHomeId || !this.stores.records.getState().replicas[homeId])
      return;
    const observed: ObservedDevices = {};
    for (const { id } of this.openHome?.devices ?? []) {
      const { profile, confirmedState, lastSeen, localStatus, remoteStatus } =
        this.updater.getDevice(id);
      const isOnline = localStatus === 'online' || remoteStatus === 'online';
      observed[id] = {
        profile,
        confirmedState,
        lastSeen: isOnline ? new Date().toISOString() : lastSeen,
        readings: this.updater.getReadings(id),
      };
    }
    this.documents.save(KEY_PREFIX + homeId, OBSERVED_FORMAT, observed);
  }
}
