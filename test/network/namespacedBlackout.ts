// Runs inside a new network namespace. It sends a command while all packets are dropped, restores
// the network, and prints the command's result and the writes that the outlet got afterwards.
import { execFileSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';
import { Hub } from '@sconce/core/hub';
import { DocumentStore } from '@sconce/core/storage';
import { NODE_TIMINGS, NODE_TRANSPORTS } from '../../bridge/transports';
import { Fleet } from '../../dev/outlets/fleet';
import { createFleetDiscovery } from '../../dev/stack/fleetBridge';
import { createMemoryStorage } from '../stand-ins/memoryStorage';

const RETRANSMISSION_WAIT_MS = 6000;

if (Object.keys(networkInterfaces()).length > 0)
  throw new Error('Expected an empty network namespace');

function setLoopback(state) {
  execFileSync('ip', ['link', 'set', 'lo', state]);
}

setLoopback('up');
const fleet = new Fleet();
const outlet = await fleet.addOutlet({
  serial: 'S1',
  model: 'P',
  transport: process.argv[2],
  sensorIntervalMs: 600_000,
});
const hub = new Hub({
  transports: NODE_TRANSPORTS,
  timings: NODE_TIMINGS,
  discovery: createFleetDiscovery(fleet),
  documents: new DocumentStore(createMemoryStorage()),
});
hub.setDevices('bridge', [{ id: 'S1', lanHost: null, keepOnSockets: [] }]);
hub.start();
await hub.sendCommand('S1', { property: 'checkFirmware', value: true });

setLoopback('down');
const { result } = await hub.sendCommand('S1', { property: 'socket1On', value: true });
setLoopback('up');
await delay(RETRANSMISSION_WAIT_MS);
console.log(JSON.stringify({ result, writes: outlet.writes }));
process.exit();
