import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { attemptAsync } from 'es-toolkit';

// Above the ports that browsers block, and below the ephemeral range of every system.
const FIRST_PORT = 12_000;
const PORT_PAIR_COUNT = 10_000;

async function listenIfFree(port: number): Promise<net.Server | undefined> {
  const server = net.createServer().unref();
  const [error] = await attemptAsync<unknown, NodeJS.ErrnoException>(() =>
    once(server.listen(port, '127.0.0.1'), 'listening'),
  );
  if (error && error.code !== 'EADDRINUSE') throw error;
  return error ? undefined : server;
}

/**
 * Returns a loopback port for a server that stops and listens again. An ephemeral port could go to
 * a parallel test in between. The next port stays bound as a lock until this process exits.
 */
export async function reservePort(): Promise<number> {
  for (;;) {
    const port = FIRST_PORT + 2 * randomInt(PORT_PAIR_COUNT);
    const lockServer = await listenIfFree(port + 1);
    const probeServer = lockServer && (await listenIfFree(port));
    if (!probeServer) continue;
    probeServer.close();
    return port;
  }
}
