import type { OutletDiscovery } from '@sconce/core/hub';
import { DocumentStore } from '@sconce/core/storage';
import { throttle } from 'es-toolkit';
import { requestLink } from '../../bridge/link';
import { startBridge } from '../../bridge/startBridge';
import type { RunningBridge } from '../../bridge/startBridge';
import { createMemoryStorage } from '../../test/stand-ins/memoryStorage';
import type { Fleet } from '../outlets/fleet';

const ANNOUNCE_INTERVAL_MS = 100;

/** Stands in for mDNS in a Node process. */
export function createFleetDiscovery(fleet: Fleet): OutletDiscovery {
  return {
    watchOutlets(listener) {
      const publishOutlets = throttle(
        () => listener(fleet.listAnnouncements()),
        ANNOUNCE_INTERVAL_MS,
      );
      publishOutlets();
      fleet.on('change', publishOutlets);
      return () => fleet.off('change', publishOutlets);
    },
  };
}

/** Links a real bridge with `code`, and resolves once it is connected. It stores in memory. */
export async function startFleetBridge(
  fleet: Fleet,
  serverUrl: string,
  code: string,
): Promise<RunningBridge> {
  const link = await requestLink(serverUrl, code);
  return new Promise((resolve) => {
    const bridge = startBridge({
      link,
      discovery: createFleetDiscovery(fleet),
      documents: new DocumentStore(createMemoryStorage(), () => {}),
      onStateChange: (state) => state !== 'disconnected' && resolve(bridge),
    });
  });
}
