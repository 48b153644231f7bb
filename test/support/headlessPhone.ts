import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createNodeWebSocket, NODE_TRANSPORTS } from '../../bridge/transports';
import { createServices } from '../../src/services';
import { createHttpBackend } from '../../src/services/backend';
import { getOpenHome } from '../../src/services/homes';
import { selectAllHomes } from '../../src/stores/recordsStore';
import { createMemoryStorage } from '../stand-ins/memoryStorage';
import { PASSWORD } from './apiClient';
import { NO_DISCOVERY } from './hubs';

/** Runs the app's services in Node, without screens. */
export async function startHeadlessPhone({
  serverUrl,
  storage = createMemoryStorage(),
  ...overrides
} = {}) {
  const services = await createServices({
    storage,
    secrets: storage,
    outlets: { transports: NODE_TRANSPORTS, discovery: NO_DISCOVERY },
    backend: serverUrl ? createHttpBackend(serverUrl, createNodeWebSocket) : null,
    createWebSocket: createNodeWebSocket,
    createId: randomUUID,
    ...overrides,
  });
  const { stores, lifecycle, documents, account, sync, editor } = services;

  async function stop() {
    lifecycle.setInForeground(false);
    await documents.close();
  }
  lifecycle.setInForeground(true);
  onTestFinished(stop);

  return {
    ...services,
    storage,
    getOpenHome: () => getOpenHome(stores),
    listHomeNames: () => selectAllHomes(stores.records.getState()).map(({ home }) => home.name),
    addDevice: (homeId, fields) =>
      editor.addDevice(homeId, {
        name: fields.id,
        model: 'P',
        roomId: null,
        lanHost: null,
        ...fields,
      }),
    async signIn({ email }) {
      await account.signIn({ email, password: PASSWORD });
      await sync.syncNow();
    },
    async restart() {
      await stop();
      return startHeadlessPhone({ serverUrl, storage, ...overrides });
    },
  };
}
