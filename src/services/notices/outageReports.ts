import type { Hub } from '@sconce/core/hub';
import type { Stores } from '../../stores';
import type { CrashReporter } from '../../types/platform';

/** Sends one report per outage, however many links it cuts and however often they are retried. */
export function startOutageReports(stores: Stores, hub: Hub, reporter: CrashReporter): void {
  let isOutletOutageOpen = false;
  hub.events.on('linkFailure', (cause) => {
    if (!isOutletOutageOpen) reporter.reportTransportFailure(`outlet_${cause}`);
    isOutletOutageOpen = true;
  });
  hub.events.on('device', (event) => {
    if (event.type === 'status' && event.status === 'online') isOutletOutageOpen = false;
  });

  stores.live.subscribe(({ relayStatus }, previousState) => {
    if (relayStatus === 'server_unreachable' && previousState.relayStatus !== relayStatus) {
      reporter.reportTransportFailure(relayStatus);
    }
  });
}
