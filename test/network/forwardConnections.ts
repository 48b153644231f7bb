import net from 'node:net';
import { pipeline } from 'node:stream';

/** Returns a server that joins each of its connections to one from `connectUpstream`. */
export function forwardConnections(connectUpstream) {
  return net.createServer((client) => pipeline(client, connectUpstream(), client, () => {}));
}
