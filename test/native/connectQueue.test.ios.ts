import { listConnectPorts, startConnections } from './support/tcpConnections';

test('runs every attempt at once', async () => {
  await startConnections(4);
  expect(listConnectPorts()).toEqual([1, 2, 3, 4]);
});
