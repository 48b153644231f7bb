import { HISTORY_RETENTION_DAYS } from '@sconce/core/api';
import { Bridge } from '@sconce/core/bridge';
import type { BridgeOptions } from '@sconce/core/bridge';
import { Hub } from '@sconce/core/hub';
import type { OutletDiscovery } from '@sconce/core/hub';
import { HistoryStore } from '@sconce/core/readings';
import { createNodeWebSocket, NODE_TIMINGS, NODE_TRANSPORTS } from './transports';

const HISTORY_LIMITS = { maxDayCount: HISTORY_RETENTION_DAYS, maxTotalBytes: 100_000_000 };

export interface BridgeParts extends Pick<BridgeOptions, 'link' | 'documents' | 'onStateChange'> {
  discovery: OutletDiscovery;
}

export interface RunningBridge {
  hub: Hub;
  history: HistoryStore;
  stop(): Promise<void>;
}

export function startBridge({
  link,
  discovery,
  documents,
  onStateChange,
}: BridgeParts): RunningBridge {
  const hub = new Hub({ transports: NODE_TRANSPORTS, timings: NODE_TIMINGS, discovery, documents });
  const history = new HistoryStore(documents, HISTORY_LIMITS);
  hub.events.on('device', (event) => {
    if (event.type === 'reading') history.addReadings(event.readings);
  });
  hub.start();
  const bridge = new Bridge({
    link,
    hub,
    history,
    documents,
    createWebSocket: createNodeWebSocket,
    onStateChange,
  });
  return {
    hub,
    history,
    async stop() {
      bridge.stop();
      hub.stop();
      await history.flush();
      await documents.close();
    },
  };
}
