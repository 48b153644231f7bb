import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ApiClient } from '../support/apiClient';
import { provideStack } from '../support/stacks';

const stack = provideStack();
const STEP = { targetType: 'device', targetId: 'S1', property: 'outletOn', value: true };

test.each([
  ['rooms', 'name', { name: '   ' }],
  ['rooms', 'name', { name: 'x'.repeat(31) }],
  ['rooms', 'name', { name: 'nul\u0000' }],
  ['rooms', 'updatedAt', { name: 'Hall', updatedAt: '0000-01-01T00:00:00+01:00' }],
  ['rooms', 'updatedAt', { name: 'Hall', updatedAt: 'yesterday' }],
  ['rooms', 'id', { name: 'Hall', id: "1'; DROP TABLE records; --" }],
  ['devices', 'tempOffset', { name: 'Lamp', model: 'P', tempOffset: 5.1 }],
  ['groups', 'memberIds', { name: 'None', type: 'light', memberIds: [] }],
  ['routines', 'actions', { kind: 'leaving', actions: Array(201).fill(STEP) }],
])(
  '%s with a bad %s get a 400 that names it, and nothing is stored',
  async (kind, field, fields) => {
    const user = await ApiClient.signUp(stack.serverUrl);
    const homeId = await user.createHome();
    const reply = await user.putRecord(kind, { id: randomUUID(), homeId, ...fields });
    expect(reply).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(`${field}: `) },
    });
    expect((await user.pullRecords())[kind]).toEqual([]);
  },
);

test('a name in any script comes back unchanged', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const name = `寝室 👨‍👩‍👧 غرفة '; <b>`;
  await user.putRecord('homes', { id: randomUUID(), name });
  expect((await user.pullRecords()).homes[0].name).toBe(name);
});

test('a request over 256 kB is refused', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  expect(
    await user.putRecord('homes', { id: randomUUID(), name: 'x'.repeat(270_000) }),
  ).toMatchObject({ status: 413, body: { error: 'too_large' } });
});

test('the 21st home is refused, also when the requests overlap', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const replies = await Promise.all(
    Array.from({ length: 21 }, () => user.putRecord('homes', { id: randomUUID(), name: 'Flat' })),
  );
  expect(replies.filter(({ status }) => status !== 200)).toEqual([
    {
      status: 422,
      body: { error: 'limit_reached', message: 'An account can have up to 20 homes.' },
    },
  ]);
});

test('the 101st room is refused', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const homeId = await user.createHome();
  const addRoom = () => user.putRecord('rooms', { id: randomUUID(), homeId, name: 'Room' });
  for (let count = 0; count < 100; count++) await addRoom();
  expect((await addRoom()).body.message).toBe('A home can have up to 100 rooms.');
});

test('deleting a home removes its contents and unlinks its bridge', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const homeId = await user.createHome(['S1']);
  await user.putRecord('groups', {
    id: randomUUID(),
    homeId,
    name: 'All',
    type: 'light',
    memberIds: ['S1'],
  });
  await user.putRecord('routines', { id: randomUUID(), homeId, kind: 'leaving', actions: [STEP] });
  const bridgeConnection = await user.openSocket(
    '/bridge/socket',
    await user.createBridgeToken(homeId),
  );

  const deletedAt = new Date().toISOString();
  await user.putRecord('homes', { id: homeId, name: 'Flat', deletedAt });
  expect(await user.pullRecords()).toMatchObject({
    homes: [{ deletedAt }],
    devices: [],
    groups: [],
    routines: [],
  });
  await expect.poll(() => bridgeConnection.closeCode).toBe(4401);
});
