import type { Hub } from '@sconce/core/hub';
import type { HistoryStore } from '@sconce/core/readings';
import { shallow } from 'zustand/vanilla/shallow';
import type { Stores } from '../../stores';
import { selectHasPendingCommands } from '../../stores/liveStore';
import { selectAllHomes, selectKeepOnSockets } from '../../stores/recordsStore';
import type { HomeContents, RecordsState } from '../../stores/recordsStore';
import { selectIsRoutineRunning } from '../../stores/runsStore';
import { getOpenHome, watchOpenHome } from '../homes';
import type { ObservedCache } from '../live';
import type { PhoneBridgeService } from '../phoneBridge';
import type { RealtimeService } from '../realtime';
import type { SyncService } from '../sync';

interface LifecycleParts {
  stores: Stores;
  hub: Hub;
  realtime: RealtimeService;
  sync: SyncService;
  phoneBridge: PhoneBridgeService;
  observedCache: ObservedCache;
  historyStore: HistoryStore;
}

/** Opens the links in the foreground. In the background, closes them once every command has ended. */
export class Lifecycle {
  private isInForeground = false;
  private isActive = false;
  private discoveryRequestCount = 0;

  constructor(private readonly parts: LifecycleParts) {
    const { stores, observedCache } = parts;
    stores.runs.subscribe(() => this.updateConnections());
    stores.phoneBridge.subscribe(() => this.updateConnections());
    stores.live.subscribe(() => {
      if (!this.isInForeground) this.updateConnections();
    });
    // Keep on in another home applies too. `watchOpenHome` covers edits to the open one.
    stores.records.subscribe((state, previousState) => {
      const openHomeId = getOpenHome(stores)?.home.id;
      const listOtherHomes = (records: RecordsState): HomeContents[] =>
        selectAllHomes(records).filter(({ home }) => home.id !== openHomeId);
      if (!shallow(listOtherHomes(state), listOtherHomes(previousState))) this.updateHubDevices();
    });
    watchOpenHome(stores, (openHome) => {
      this.updateHubDevices();
      void observedCache.setOpenHome(openHome);
      this.updateConnections();
    });
  }

  setInForeground(isInForeground: boolean): void {
    this.isInForeground = isInForeground;
    if (!isInForeground) {
      this.parts.observedCache.save();
      void this.parts.historyStore.flush();
    }
    this.updateConnections();
  }

  /** `hasInternet` decides whether to try the relay, never whether to try the local network. */
  handleNetworkChange(hasInternet: boolean): void {
    this.parts.hub.checkLinks();
    this.parts.realtime.handleNetworkChange(hasInternet);
    this.parts.phoneBridge.checkConnection();
  }

  /** Keeps discovery running in a home without devices. Returns a function that releases it. */
  requestDiscovery(): () => void {
    this.discoveryRequestCount++;
    this.updateConnections();
    return () => {
      this.discoveryRequestCount--;
      this.updateConnections();
    };
  }

  private updateHubDevices(): void {
    const { stores, hub } = this.parts;
    // The hub dials in this order until the list says which rows are visible.
    const devices = getOpenHome(stores)?.sections.flatMap((section) => section.devices) ?? [];
    hub.setDevices(
      'home',
      devices.map(({ id, lanHost }) => ({
        id,
        lanHost,
        keepOnSockets: selectKeepOnSockets(stores.records.getState(), id),
      })),
    );
  }

  private updateConnections(): void {
    const { stores, hub, realtime, sync, phoneBridge } = this.parts;
    const isActive =
      this.isInForeground ||
      selectIsRoutineRunning(stores.runs.getState()) ||
      selectHasPendingCommands(stores.live.getState());

    // Discovery triggers the local network prompt on iOS, so it waits until there is a reason.
    const hasDevices = Boolean(
      getOpenHome(stores)?.devices.length || stores.phoneBridge.getState().homeId,
    );
    if (isActive && (hasDevices || this.discoveryRequestCount > 0)) hub.start();
    else hub.stop();

    if (isActive === this.isActive) return;
    this.isActive = isActive;
    realtime.setActive(isActive);
    phoneBridge.setActive(isActive);
    sync.setPaused(!isActive);
  }
}
