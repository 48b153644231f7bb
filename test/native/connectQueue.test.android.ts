import {
  endAttempt,
  listConnectIds,
  listConnectPorts,
  startConnections,
} from './support/tcpConnections';

test('runs two attempts at a time', async () => {
  await startConnections(4);
  expect(listConnectPorts()).toEqual([1, 2]);
});

test.each(['connect', 'error', 'close'])(
  'starts the next attempt after a %s event',
  async (eventName) => {
    await startConnections(4);
    await endAttempt(listConnectIds()[0], eventName);
    expect(listConnectPorts()).toEqual([1, 2, 3]);
  },
);

test('releases one slot for an attempt that reports both an error and a close', async () => {
  await startConnections(4);
  const [id] = listConnectIds();
  await endAttempt(id, 'error');
  await endAttempt(id, 'close');
  expect(listConnectPorts()).toEqual([1, 2, 3]);
});

test('releases the slot of a socket that was destroyed while connecting', async () => {
  const [firstSocket] = await startConnections(3);
  firstSocket.destroy();
  await endAttempt(listConnectIds()[0], 'error');
  expect(listConnectPorts()).toEqual([1, 2, 3]);
});

test('skips a socket that was destroyed while queued', async () => {
  const [, , queuedSocket] = await startConnections(4);
  queuedSocket.destroy();
  await endAttempt(listConnectIds()[0], 'error');
  expect(listConnectPorts()).toEqual([1, 2, 4]);
});
