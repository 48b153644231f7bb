import { afterAll, beforeAll, expect, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/stack/databases';
import { startFleetBridge } from '../../dev/stack/fleetBridge';
import { startStack } from '../../dev/stack/startStack';
import { ApiClient } from './apiClient';
import { startFleet } from './hubs';

/** Runs the real server on a new database for the current file. The result fills in before its tests. */
export function provideStack(options) {
  const stack = {};
  let database;
  beforeAll(async () => {
    database = await createTemporaryDatabase();
    Object.assign(stack, await startStack({ databaseUrl: database.url, ...options }), {
      databaseName: database.name,
    });
  });
  afterAll(async () => {
    await stack.stop?.();
    await database?.drop();
  });
  return stack;
}

/** Creates an account with a home, one outlet "S1" and a connected bridge. */
export async function createBridgedHome(serverUrl, { bridgeServerUrl = serverUrl, spec } = {}) {
  const fleet = await startFleet([{ serial: 'S1', model: 'P', transport: 'tcp', ...spec }]);
  const owner = await ApiClient.signUp(serverUrl);
  const homeId = await owner.createHome(['S1']);
  const bridge = await startFleetBridge(
    fleet,
    bridgeServerUrl,
    await owner.createBridgeCode(homeId),
  );
  onTestFinished(() => bridge.stop());
  await expect
    .poll(() => bridge.hub.getSnapshot('S1'))
    .toContainEqual(expect.objectContaining({ status: 'online' }));
  return { owner, homeId, bridge, fleet, outlet: fleet.outlets[0] };
}

/** Resolves once the server has handled everything sent on `connection` so far. */
export async function waitForPong(connection) {
  const pongCount = connection.listMessages('pong').length;
  connection.send({ type: 'ping', sentAt: 0 });
  await expect.poll(() => connection.listMessages('pong').length).toBe(pongCount + 1);
}
