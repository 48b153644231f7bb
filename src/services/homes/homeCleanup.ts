import type { Hub } from '@sconce/core/hub';
import type { HistoryStore } from '@sconce/core/readings';
import { difference, omit } from 'es-toolkit';
import type { Stores } from '../../stores';
import { selectAllDeviceIds } from '../../stores/recordsStore';

/** When a home leaves the phone, deletes its last run and what was recorded about its outlets. */
export function startHomeCleanup(stores: Stores, hub: Hub, historyStore: HistoryStore): void {
  stores.records.subscribe((state, previousState) => {
    const removedIds = difference(Object.keys(previousState.replicas), Object.keys(state.replicas));
    if (removedIds.length === 0) return;
    stores.runs.setState(({ lastRunByHome }) => ({
      lastRunByHome: omit(lastRunByHome, removedIds),
    }));
    const deviceIds = selectAllDeviceIds(state);
    void hub.pruneMemory(deviceIds);
    void historyStore.pruneDevices(deviceIds);
  });
}
