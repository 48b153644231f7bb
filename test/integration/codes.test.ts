import { describe, expect, test } from 'vitest';
import { ApiClient } from '../support/apiClient';
import { provideStack } from '../support/stacks';

const stack = provideStack();

describe.each([
  ['an invite code', 'createInviteCode', '/invites/accept'],
  ['a bridge code', 'createBridgeCode', '/bridge/link'],
])('%s', (_name, createMethod, path) => {
  async function issueCode() {
    const owner = await ApiClient.signUp(stack.serverUrl);
    const homeId = await owner.createHome();
    return { homeId, code: await owner[createMethod](homeId) };
  }

  async function redeemCode(code) {
    const user = await ApiClient.signUp(stack.serverUrl);
    return (await user.request('POST', path, { code })).body;
  }

  test('ignores case, spaces and dashes', async () => {
    const { homeId, code } = await issueCode();
    expect(await redeemCode(` ${code.toLowerCase().replace('-', ' – ')}\n`)).toMatchObject({
      homeId,
    });
  });

  test('says when it is wrong', async () => {
    expect((await redeemCode('AAAA-AAAA')).error).toBe('wrong_code');
  });

  test('works once, even for two requests at the same time', async () => {
    const { code } = await issueCode();
    const replies = await Promise.all([redeemCode(code), redeemCode(code)]);
    expect(replies.map((reply) => reply.error).sort()).toEqual(['used_code', undefined]);
  });

  test('says when it has expired', async () => {
    const { homeId, code } = await issueCode();
    await stack.database.$client.query(
      `UPDATE codes SET expires_at = now() - interval '1 minute' WHERE home_id = $1`,
      [homeId],
    );
    expect((await redeemCode(code)).error).toBe('expired_code');
  });
});

test('an invite code cannot link a bridge', async () => {
  const owner = await ApiClient.signUp(stack.serverUrl);
  const code = await owner.createInviteCode(await owner.createHome());
  expect((await owner.request('POST', '/bridge/link', { code })).body.error).toBe('wrong_code');
});
