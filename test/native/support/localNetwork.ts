import net from 'node:net';
import { emitNativeEvent, nativeModules } from './nativeModules';

export const OUTLET_HOST = '192.168.1.40';

/** Returns the id of the latest scan for `serviceType`. */
export function getScanId(serviceType) {
  return nativeModules.RNZeroconf.scan.mock.calls.findLast(([, type]) => type === serviceType)[0];
}

/** Makes the native modules announce `outlet`, and carry every TCP socket to its loopback port. */
export function attachOutlet(outlet) {
  const { RNZeroconf, TcpSockets } = nativeModules;
  const sockets = new Map();

  RNZeroconf.scan.mockImplementation((scanId, type) => {
    if (type !== 'invis') return;
    const service = { name: outlet.serial, addresses: [OUTLET_HOST], txt: { sn: outlet.serial } };
    setImmediate(() => emitNativeEvent('RNZeroconfResolved', { scanId, ...service }));
  });

  TcpSockets.connect.mockImplementation((id) => {
    const socket = net
      .connect(outlet.server.port, '127.0.0.1')
      .on('connect', () => emitNativeEvent('connect', { id, connection: {} }))
      .on('data', (chunk) => emitNativeEvent('data', { id, data: chunk.toString('base64') }))
      .on('end', () => emitNativeEvent('end', { id }))
      .on('error', (error) => emitNativeEvent('error', { id, error: error.message }));
    sockets.set(id, socket);
  });
  TcpSockets.write.mockImplementation((id, data) => sockets.get(id).write(data, 'base64'));
  TcpSockets.destroy.mockImplementation((id) => sockets.get(id).destroy());
}
