import { expect, test } from 'vitest';
import { ApiClient, PASSWORD } from '../support/apiClient';
import { provideStack } from '../support/stacks';

const stack = provideStack();

function signIn(email, password, headers) {
  return new ApiClient(stack.serverUrl).request(
    'POST',
    '/auth/sign-in',
    { email, password },
    headers,
  );
}

async function requestResetCode(user) {
  await user.request('POST', '/auth/request-reset', { email: user.email });
  const findMail = () => stack.simulation.mails.find((mail) => mail.to === user.email);
  await expect.poll(findMail).toBeDefined();
  return /\w{4}-\w{4}/.exec(findMail().text)[0];
}

function resetPassword(user, code) {
  return user.request('POST', '/auth/reset-password', {
    email: user.email,
    code,
    newPassword: 'a new password',
  });
}

test('an email matches whatever its case and surrounding spaces', async () => {
  const user = await ApiClient.signUp(stack.serverUrl, ' Mixed.Case@Example.com ');
  expect((await signIn('mixed.case@EXAMPLE.com\n', PASSWORD)).body.userId).toBe(user.userId);
});

test('a second sign-up with the same email is refused', async () => {
  const { email } = await ApiClient.signUp(stack.serverUrl);
  const reply = await new ApiClient(stack.serverUrl).request('POST', '/auth/sign-up', {
    email,
    password: PASSWORD,
  });
  expect(reply).toMatchObject({ status: 409, body: { error: 'email_taken' } });
});

test.each([
  ['email', { email: 'nobody', password: PASSWORD }],
  ['email', { email: `a@${'.'.repeat(250_000)}@`, password: PASSWORD }],
  ['email', { email: 'a@example.com\r\nBcc: b@example.com', password: PASSWORD }],
  ['password', { email: 'short@example.com', password: 'short' }],
])('a sign-up with a bad %s names the field', async (field, body) => {
  const reply = await new ApiClient(stack.serverUrl).request('POST', '/auth/sign-up', body);
  expect(reply).toMatchObject({
    status: 400,
    body: { message: expect.stringMatching(`^${field}: `) },
  });
});

test('an unknown email and a wrong password get the same reply', async () => {
  const { email } = await ApiClient.signUp(stack.serverUrl);
  const wrongPasswordReply = await signIn(email, 'wrong password');
  expect(wrongPasswordReply.status).toBe(401);
  expect(await signIn('unknown@example.com', PASSWORD)).toEqual(wrongPasswordReply);
});

test('password guesses are limited per account, whatever address they claim', async () => {
  const { email } = await ApiClient.signUp(stack.serverUrl);
  const guesses = Array.from({ length: 14 }, (_, index) =>
    signIn(email, `guess ${index}`, { 'x-forwarded-for': `203.0.113.${index}` }),
  );
  const statuses = (await Promise.all(guesses)).map(({ status }) => status);
  expect(statuses.sort()).toEqual([...Array(10).fill(401), ...Array(4).fill(429)]);
});

test('the database holds an argon2id hash, and neither the password nor the token', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const { rows } = await stack.database.$client.query(
    'SELECT * FROM users JOIN sessions ON user_id = id WHERE id = $1',
    [user.userId],
  );
  expect(rows[0].password_hash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(rows)).not.toContain(user.token);
});

test('signing out closes that session’s socket and no other', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const otherConnection = await (await user.signInAgain()).openSocket();
  const connection = await user.openSocket();
  await user.request('POST', '/auth/sign-out');
  await expect.poll(() => connection.closeCode).toBe(4401);
  expect(otherConnection.closeCode).toBeUndefined();
});

test('a password change signs out the other phones only', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const otherPhone = await user.signInAgain();
  expect((await otherPhone.request('GET', '/me')).status).toBe(200);
  await user.request('POST', '/auth/change-password', {
    currentPassword: PASSWORD,
    newPassword: 'a new password',
  });
  expect((await otherPhone.request('GET', '/me')).status).toBe(401);
  expect((await user.request('GET', '/me')).status).toBe(200);
  expect((await signIn(user.email, 'a new password')).status).toBe(200);
});

test('a new session works while the account’s grants are cached', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  await user.request('GET', '/me');
  expect((await (await user.signInAgain()).request('GET', '/me')).status).toBe(200);
});

test.each([
  ['/auth/change-password', { currentPassword: 'wrong', newPassword: 'a new password' }],
  ['/auth/delete-account', { password: 'wrong' }],
])('%s needs the current password', async (path, body) => {
  const user = await ApiClient.signUp(stack.serverUrl);
  expect((await user.request('POST', path, body)).status).toBe(403);
  expect((await signIn(user.email, PASSWORD)).status).toBe(200);
});

test('a reset ends sessions, open codes and bridges', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const homeId = await user.createHome();
  const bridgeConnection = await user.openSocket(
    '/bridge/socket',
    await user.createBridgeToken(homeId),
  );
  const openCode = await user.createBridgeCode(homeId);

  expect((await resetPassword(user, await requestResetCode(user))).status).toBe(200);
  expect((await user.request('GET', '/me')).status).toBe(401);
  expect((await user.request('POST', '/bridge/link', { code: openCode })).body.error).toBe(
    'wrong_code',
  );
  await expect.poll(() => bridgeConnection.closeCode).toBe(4401);
});

test('a reset code works only for its own account', async () => {
  const [user, otherUser] = await Promise.all([
    ApiClient.signUp(stack.serverUrl),
    ApiClient.signUp(stack.serverUrl),
  ]);
  expect((await resetPassword(otherUser, await requestResetCode(user))).body.error).toBe(
    'wrong_code',
  );
});

test('reset code guesses are limited', async () => {
  const user = await ApiClient.signUp(stack.serverUrl);
  const code = await requestResetCode(user);
  for (let index = 0; index < 10; index++) await resetPassword(user, `AAAAAAA${index}`);
  expect((await resetPassword(user, code)).status).toBe(429);
});

test('deleting an account removes its homes, for its members too', async () => {
  const owner = await ApiClient.signUp(stack.serverUrl);
  const member = await owner.addMember(await owner.createHome(['S1']));
  await owner.request('POST', '/auth/delete-account', { password: PASSWORD });
  expect((await signIn(owner.email, PASSWORD)).status).toBe(401);
  expect((await member.pullRecords()).homes).toEqual([]);
});
