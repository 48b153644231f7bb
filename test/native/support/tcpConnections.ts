import { setImmediate as flushPromises } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { OUTLET_HOST } from './localNetwork';
import { emitNativeEvent, loadPlatformModule, nativeModules } from './nativeModules';

export async function startConnection(port = 3333) {
  const socket = loadPlatformModule('tcpSocket').connectTcpSocket({ host: OUTLET_HOST, port });
  await flushPromises();
  return socket;
}

/** Starts connections to ports 1 to `connectionCount`. */
export function startConnections(connectionCount) {
  return Promise.all(range(1, connectionCount + 1).map((port) => startConnection(port)));
}

export function listConnectIds() {
  return nativeModules.TcpSockets.connect.mock.calls.map(([id]) => id);
}

export function listConnectPorts() {
  return nativeModules.TcpSockets.connect.mock.calls.map(([, , port]) => port);
}

export async function endAttempt(id, eventName) {
  emitNativeEvent(eventName, { id, connection: {} });
  await flushPromises();
}

export function acceptConnection(id) {
  return endAttempt(id, 'connect');
}
