import { emitNativeEvent, nativeModules } from './support/nativeModules';
import { acceptConnection, listConnectIds, startConnection } from './support/tcpConnections';

async function openConnection() {
  const socket = await startConnection();
  const [id] = listConnectIds();
  await acceptConnection(id);
  return { socket, id };
}

test('connects with a timeout in whole seconds, to which iOS truncates it', async () => {
  await startConnection();
  const [, , , { connectTimeout }] = nativeModules.TcpSockets.connect.mock.lastCall;
  expect(connectTimeout).toBeGreaterThan(0);
  expect(connectTimeout % 1000).toBe(0);
});

test('writes text as UTF-8', async () => {
  const { socket } = await openConnection();
  socket.write('21 °C');
  const [, data] = nativeModules.TcpSockets.write.mock.lastCall;
  expect(Buffer.from(data, 'base64').toString()).toBe('21 °C');
});

test('delivers received data as bytes', async () => {
  const { socket, id } = await openConnection();
  const onData = jest.fn();
  socket.on('data', onData);
  emitNativeEvent('data', { id, data: Buffer.from([1, 2, 255]).toString('base64') });
  expect([...onData.mock.lastCall[0]]).toEqual([1, 2, 255]);
});

test('reports a close as soon as the outlet ends the stream', async () => {
  const { socket, id } = await openConnection();
  const onClose = jest.fn();
  socket.on('close', onClose);
  emitNativeEvent('end', { id });
  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each(['end', 'error', 'close'])('drops a write after the %s event', async (eventName) => {
  const { socket, id } = await openConnection();
  emitNativeEvent(eventName, { id });
  socket.write('late');
  expect(nativeModules.TcpSockets.write).not.toHaveBeenCalled();
});

test('closes an open socket when it is destroyed', async () => {
  const { socket, id } = await openConnection();
  socket.destroy();
  expect(nativeModules.TcpSockets.destroy.mock.calls).toEqual([[id]]);
});

test('closes a socket that connects after it was destroyed', async () => {
  const socket = await startConnection();
  const [id] = listConnectIds();
  socket.destroy();
  nativeModules.TcpSockets.destroy.mockClear();
  await acceptConnection(id);
  expect(nativeModules.TcpSockets.destroy.mock.calls).toEqual([[id]]);
});
