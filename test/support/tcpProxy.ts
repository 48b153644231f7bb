import { once } from 'node:events';
import net from 'node:net';
import { onTestFinished } from 'vitest';

/** A loopback proxy in front of `serverUrl` whose connections can be stalled or cut. */
export async function startTcpProxy(serverUrl) {
  const sockets = new Set();
  let isCut = false;
  const server = net.createServer((client) => {
    if (isCut) return client.destroy();
    const upstream = net.connect(new URL(serverUrl).port, '127.0.0.1');
    for (const [source, target] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source);
      source.on('data', (chunk) => target.write(chunk));
      source.on('error', () => source.destroy());
      source.on('close', () => target.destroy());
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    stall: () => sockets.forEach((socket) => socket.pause()),
    cut() {
      isCut = true;
      sockets.forEach((socket) => socket.destroy());
    },
    restore() {
      isCut = false;
      sockets.forEach((socket) => socket.resume());
    },
  };
  onTestFinished(() => {
    proxy.cut();
    server.close();
  });
  return proxy;
}
