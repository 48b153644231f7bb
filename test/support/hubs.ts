import { Hub } from '@sconce/core/hub';
import { DocumentStore } from '@sconce/core/storage';
import { expect, onTestFinished } from 'vitest';
import { NODE_TRANSPORTS } from '../../bridge/transports';
import { Fleet } from '../../dev/outlets/fleet';
import { createFleetDiscovery } from '../../dev/stack/fleetBridge';
import { createMemoryStorage } from '../stand-ins/memoryStorage';

export const NO_DISCOVERY = { watchOutlets: () => () => {} };

export async function startFleet(specs) {
  const fleet = new Fleet();
  onTestFinished(() => fleet.stop());
  await fleet.addOutlets(specs);
  return fleet;
}

/** Starts a hub on real sockets for every outlet of `fleet`, and records its events. */
export function startHub(
  fleet,
  {
    storage = createMemoryStorage(),
    discovery = createFleetDiscovery(fleet),
    transports = NODE_TRANSPORTS,
    timings,
    keepOnSockets = [],
  } = {},
) {
  const documents = new DocumentStore(storage, () => {});
  const hub = new Hub({
    transports,
    discovery,
    documents,
    timings: { redialDelayMs: 50, ...timings },
  });
  const events = [];
  hub.events.on('device', (event) => events.push(event));
  hub.setDevices(
    'home',
    fleet.outlets.map(({ serial, lanHost }) => ({ id: serial, lanHost, keepOnSockets })),
  );
  hub.start();
  onTestFinished(() => hub.stop());

  const firstSerial = fleet.outlets[0].serial;
  const findLastEvent = (type, serial = firstSerial) =>
    events.findLast((event) => event.type === type && event.deviceId === serial);
  return {
    hub,
    events,
    storage,
    getState: (serial) => findLastEvent('state', serial)?.state,
    getProfile: (serial) => findLastEvent('state', serial)?.profile,
    getJob: () => findLastEvent('firmwareJob')?.job,
    sendCommand: (property, value, options) =>
      hub.sendCommand(firstSerial, { property, value }, options),
    waitForStatus: (status, serial) =>
      expect.poll(() => findLastEvent('status', serial)?.status).toBe(status),
    async stop() {
      hub.stop();
      await documents.close();
    },
  };
}

/** Starts one outlet and a hub that is connected to it. */
export async function connectOutlet(spec, hubOptions) {
  const fleet = await startFleet([{ serial: 'S1', model: 'P', ...spec }]);
  const client = startHub(fleet, hubOptions);
  await client.waitForStatus('online');
  return { ...client, fleet, outlet: fleet.outlets[0] };
}
