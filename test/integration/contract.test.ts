import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createNodeWebSocket } from '../../bridge/transports';
import { createStandInBackend } from '../../dev/app/standInBackend';
import { TEST_LOGIN } from '../../dev/testLogin';
import { createHttpBackend } from '../../src/services/backend';
import { provideStack } from '../support/stacks';

const stack = provideStack({
  hasTestAccount: true,
  outlets: [
    { serial: 'ok', model: 'P' },
    { serial: 'offline', model: 'P', power: 'unplugged' },
    { serial: 'failed', model: 'P', isRefusingWrites: true },
  ],
});

const BACKEND_FACTORIES = {
  'the stand-ins': () =>
    createStandInBackend(() => ({
      standInSignIn: 'accept',
      standInResults: { offline: 'offline', failed: 'failed' },
    })),
  'the real server': () => createHttpBackend(stack.serverUrl, createNodeWebSocket),
};

function createStamp(offsetSeconds) {
  return new Date(Date.now() + offsetSeconds * 1000).toISOString();
}

describe.each(Object.entries(BACKEND_FACTORIES))('%s', (_name, createBackend) => {
  let backend, token, userId, homeId;
  const putRecord = (kind, fields) =>
    backend.sync.putRecord(token, kind, { homeId, updatedAt: createStamp(-60), ...fields });

  beforeEach(async () => {
    await fetch(`${stack.panelUrl}/reset`, { method: 'POST' });
    backend = createBackend();
    ({ token, userId } = await backend.accounts.signIn(TEST_LOGIN));
    homeId = randomUUID();
    await putRecord('homes', { id: homeId, name: 'Flat' });
  });

  test('a wrong password is refused with 401', async () => {
    await expect(
      backend.accounts.signIn({ ...TEST_LOGIN, password: 'wrong' }),
    ).rejects.toMatchObject({ status: 401 });
  });

  test('the profile names the signed-in user', async () => {
    expect(await backend.accounts.getProfile(token)).toEqual({ userId, email: TEST_LOGIN.email });
  });

  test('a token stops working after sign-out', async () => {
    await backend.accounts.signOut(token);
    await expect(backend.sync.pullChanges(token, '')).rejects.toMatchObject({ status: 401 });
  });

  test('the last write wins, whichever arrives first', async () => {
    const id = randomUUID();
    await putRecord('rooms', { id, name: 'Newer', updatedAt: createStamp(-10) });
    expect(
      (await putRecord('rooms', { id, name: 'Older', updatedAt: createStamp(-20) })).name,
    ).toBe('Newer');
    expect(
      (await putRecord('rooms', { id, name: 'Newest', updatedAt: createStamp(-5) })).name,
    ).toBe('Newest');
  });

  test('a pull with a cursor lists every home and only the later changes, deletions included', async () => {
    await putRecord('rooms', { id: randomUUID(), name: 'Before' });
    const { cursor } = await backend.sync.pullChanges(token, '');
    await putRecord('rooms', { id: randomUUID(), name: 'After', deletedAt: createStamp(-60) });
    expect(await backend.sync.pullChanges(token, cursor)).toMatchObject({
      homes: [{ id: homeId, ownerId: userId }],
      rooms: [{ name: 'After' }],
    });
  });

  test('a stamp from the future is refused with the server’s time', async () => {
    await expect(
      putRecord('rooms', { id: randomUUID(), name: 'Hall', updatedAt: createStamp(3600) }),
    ).rejects.toMatchObject({ status: 400, serverTime: expect.any(String) });
  });

  test.each(['ok', 'offline', 'failed'])('the relay answers %s', async (result) => {
    await putRecord('devices', { id: result, name: 'Lamp', model: 'P' });
    await expect
      .poll(() =>
        backend.relay.sendCommand(token, result, { property: 'outletOn', value: true }, 5000),
      )
      .toMatchObject({ result });
  });

  test('the relay answers 404 for an unknown device', async () => {
    await expect(
      backend.relay.sendCommand(token, 'unknown', { property: 'outletOn', value: true }, 5000),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('the socket carries syncChanged', async () => {
    const handlers = { onOpen: vi.fn(), onMessage: vi.fn(), onClose: vi.fn(), onRevoked: vi.fn() };
    const socket = backend.realtime.openSocket(token, handlers);
    onTestFinished(() => socket.close());
    await expect.poll(() => handlers.onOpen).toHaveBeenCalled();
    await putRecord('rooms', { id: randomUUID(), name: 'Hall' });
    await expect
      .poll(() => handlers.onMessage)
      .toHaveBeenCalledWith({ type: 'syncChanged', homeId });
  });
});
