import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { ApiClient } from '../support/apiClient';
import { provideStack } from '../support/stacks';
import { forwardConnections } from './forwardConnections';
import { PATH_WITH_SBIN } from './systemPath';

const stack = provideStack();

/** The device record has no address, so the bridge can find the outlet by mDNS alone. */
async function startNamespacedHome() {
  const owner = await ApiClient.signUp(stack.serverUrl);
  const homeId = await owner.createHome(['S1']);
  const connection = await owner.watchHome(homeId);
  const directory = await mkdtemp(path.join(tmpdir(), 'sconce-mdns-'));
  // A Unix socket is the namespace's only way out.
  const socketPath = path.join(directory, 'server.sock');
  const forwarder = forwardConnections(() =>
    net.connect(new URL(stack.serverUrl).port, '127.0.0.1'),
  ).listen(socketPath);

  const command = [
    process.execPath,
    '--import',
    'tsx',
    'test/network/namespacedHome.ts',
    socketPath,
    await owner.createBridgeCode(homeId),
    directory,
  ];
  const namespace = spawn('unshare', ['-rn', ...command], {
    env: { ...process.env, PATH: PATH_WITH_SBIN },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  let output = '';
  namespace.stdout.on('data', (chunk) => (output += chunk));
  const exit = once(namespace, 'close');
  onTestFinished(async () => {
    namespace.stdin.end();
    await exit;
    forwarder.close();
    await rm(directory, { recursive: true });
  });

  const getProfile = () =>
    connection.messages
      .flatMap((message) => message.events ?? message)
      .findLast(({ type }) => type === 'state')?.profile;
  async function moveOutlet(address) {
    namespace.stdin.write(`${address}\n`);
    await expect.poll(() => getProfile()?.lanHost, { timeout: 25_000 }).toBe(address);
  }
  await moveOutlet('10.99.0.2');
  return { owner, directory, moveOutlet, getProfile, getOutput: () => output };
}

test('the bridge finds an outlet by mDNS and switches it', async () => {
  const { owner, getOutput } = await startNamespacedHome();
  expect((await owner.sendCommand('S1', 'socket2On', true)).body).toEqual({ result: 'ok' });
  await expect.poll(getOutput).toContain('sockets: false,true');
});

test('the bridge follows an outlet to a new address', async () => {
  const { owner, moveOutlet } = await startNamespacedHome();
  await moveOutlet('10.99.0.3');
  expect((await owner.sendCommand('S1', 'socket1On', true)).body).toEqual({ result: 'ok' });
});

test('an outlet whose address announces _matter._tcp is paired', async () => {
  const { getProfile } = await startNamespacedHome();
  await expect.poll(() => getProfile().matterPaired).toBe(true);
});

test('only the bridge’s user can read its token', async () => {
  const { directory } = await startNamespacedHome();
  expect((await stat(path.join(directory, 'link.json'))).mode & 0o777).toBe(0o600);
});
