// Runs inside a new network namespace: one announced outlet and the production bridge.
// Each line on standard input is the address to which the outlet moves.
import { execFileSync, spawn } from 'node:child_process';
import net from 'node:net';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { Bonjour } from 'bonjour-service';
import { Fleet } from '../../dev/outlets/fleet';
import { forwardConnections } from './forwardConnections';

const [serverSocketPath, code, dataDirectory] = process.argv.slice(2);
const SERVER_PORT = 7200;
const OUTLET_PORT = 3333;

if (Object.keys(networkInterfaces()).length > 0)
  throw new Error('Expected an empty network namespace');

function runIp(command) {
  execFileSync('ip', command.split(' '));
}

runIp('link set lo up');
runIp('link add lan type veth peer name peer');
runIp('link set lan up');
runIp('link set peer up');

forwardConnections(() => net.connect(serverSocketPath)).listen(SERVER_PORT, '127.0.0.1');
const outlet = await new Fleet().addOutlet({ serial: 'S1', model: 'P', transport: 'tcp' });
outlet.on('write', () => console.log(`sockets: ${outlet.sockets}`));
forwardConnections(() => net.connect(outlet.server.port, '127.0.0.1')).listen(
  OUTLET_PORT,
  '0.0.0.0',
);

let announcer, bridge;
for await (const address of createInterface({ input: process.stdin })) {
  announcer?.destroy();
  await outlet.restart(0);
  runIp('-4 address flush dev lan');
  runIp(`address add ${address}/24 dev lan`);
  runIp('route replace 224.0.0.0/4 dev lan');
  announcer = new Bonjour();
  announcer.publish({ name: 'outlet', type: 'invis', port: 5660, txt: { sn: 'S1' }, probe: false });
  announcer.publish({ name: 'node', type: 'matter', port: 5540, probe: false });
  const bridgeArgs = [
    '--server',
    `http://127.0.0.1:${SERVER_PORT}`,
    '--code',
    code,
    '--data',
    dataDirectory,
  ];
  bridge ??= spawn(process.execPath, ['--import', 'tsx', 'bridge/main.ts', ...bridgeArgs], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
bridge.kill('SIGKILL');
process.exit();
