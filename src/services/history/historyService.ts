import type { Device } from '@sconce/core/model';
import { combineSeries, getRecentRange } from '@sconce/core/readings';
import type { BucketRange, HistorySeries, HistoryStore } from '@sconce/core/readings';
import type { AccountService } from '../account';

export interface DeviceSeries {
  device: Device;
  /** Starts at the first bucket of the history's range. */
  series: HistorySeries;
}

export interface RoomHistory {
  dayCount: number;
  range: BucketRange;
  deviceSeries: DeviceSeries[];
}

export class HistoryService {
  constructor(
    readonly store: HistoryStore,
    private readonly account: AccountService,
  ) {}

  async loadLocalHistory(devices: Device[], dayCount: number): Promise<RoomHistory> {
    const range = getRecentRange(dayCount, Date.now());
    const deviceSeries = await Promise.all(
      devices.map(async (device) => ({
        device,
        series: await this.store.readSeries(device.id, range),
      })),
    );
    return { dayCount, range, deviceSeries };
  }

  /** Fills the gaps in `history` with what the bridge has recorded. */
  async addServerHistory(history: RoomHistory): Promise<RoomHistory> {
    const deviceSeries = await Promise.all(
      history.deviceSeries.map(async ({ device, series }) => {
        const serverSeries = await this.account.callBackend(({ homes }, { token }) =>
          homes.getHistory(token, device.homeId, device.id, history.dayCount),
        );
        return { device, series: combineSeries(history.range, [series, serverSeries]) };
      }),
    );
    return { ...history, deviceSeries };
  }
}
