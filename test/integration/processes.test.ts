import { once } from 'node:events';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase } from '../../dev/stack/databases';
import { startStack } from '../../dev/stack/startStack';
import { TEST_LOGIN } from '../../dev/testLogin';
import { ApiClient, PASSWORD } from '../support/apiClient';
import { spawnEntry, spawnServer } from '../support/processes';

async function startServer(env) {
  const database = await createTemporaryDatabase();
  const server = await spawnServer({ DATABASE_URL: database.url, ...env });
  onTestFinished(async () => {
    await server.stop();
    await database.drop();
  });
  return { ...server, database, client: new ApiClient(server.url) };
}

async function expectOneLineFailure(entryPath, options, expectedText) {
  const entry = spawnEntry(entryPath, options);
  expect(await entry.exit).toBeGreaterThan(0);
  expect(entry.getOutput().trim().split('\n')).toEqual([expect.stringContaining(expectedText)]);
}

describe('the server process', () => {
  test.each([
    [{ DATABASE_URL: '' }, 'DATABASE_URL is required'],
    [{ DATABASE_URL: 'postgres://127.0.0.1:1/none' }, 'Cannot connect to PostgreSQL'],
    [{ DATABASE_URL: 'postgres://127.0.0.1:1/none', PORT: 'eighty' }, 'PORT must be a number'],
  ])('explains %j in one line', (env, expectedText) =>
    expectOneLineFailure('server/main.ts', { env }, expectedText),
  );

  test('explains a taken port in one line', async () => {
    const { url, database } = await startServer();
    await expectOneLineFailure(
      'server/main.ts',
      { env: { DATABASE_URL: database.url, HOST: '127.0.0.1', PORT: new URL(url).port } },
      'already in use',
    );
  });

  test('shuts down cleanly with a socket open', async () => {
    const server = await startServer();
    await (await ApiClient.signUp(server.url)).openSocket();
    expect(await server.stop('SIGTERM')).toBe(0);
  });

  test('logs JSON lines that hold no token or password', async () => {
    const server = await startServer();
    const user = await ApiClient.signUp(server.url);
    await user.watchHome(await user.createHome());
    await server.stop('SIGTERM');
    expect(server.getOutput().trim().split('\n').map(JSON.parse).length).toBeGreaterThan(3);
    expect(server.getOutput()).not.toMatch(new RegExp(`${user.token}|${PASSWORD}`));
  });

  test('has no test user', async () => {
    const { client } = await startServer();
    expect((await client.request('POST', '/auth/sign-in', TEST_LOGIN)).status).toBe(401);
  });

  test('offers no password reset without an SMTP server', async () => {
    const { client } = await startServer();
    expect((await client.request('GET', '/auth/options')).body).toEqual({
      canResetPassword: false,
    });
  });

  test('sends the reset code through the operator’s SMTP server', async () => {
    const messages = [];
    const smtp = new SMTPServer({
      disabledCommands: ['STARTTLS', 'AUTH'],
      disableReverseLookup: true,
      async onData(stream, _session, acknowledge) {
        messages.push(await readText(stream));
        acknowledge();
      },
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => smtp.close());
    const { url } = await startServer({
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'sconce@example.com',
    });
    const user = await ApiClient.signUp(url);
    await user.request('POST', '/auth/request-reset', { email: user.email });
    await expect.poll(() => messages[0]).toMatch(/Your Sconce code is \w{4}-\w{4}/);
  });

  test.each([
    ['per forwarded address behind a trusted proxy', '127.0.0.1', [400, 400, 429, 400]],
    ['whatever an untrusted header claims', '', [400, 400, 429, 429]],
  ])('limits code guesses %s', async (_name, TRUST_PROXY, expectedStatuses) => {
    const { client } = await startServer({ TRUST_PROXY, AUTH_REQUESTS_PER_MINUTE: '2' });
    const statuses = [];
    for (const address of [
      '203.0.113.1',
      '203.0.113.1',
      '198.51.100.9, 203.0.113.1',
      '203.0.113.2',
    ]) {
      statuses.push(
        (
          await client.request(
            'POST',
            '/bridge/link',
            { code: 'AAAAAAAA' },
            { 'x-forwarded-for': address },
          )
        ).status,
      );
    }
    expect(statuses).toEqual(expectedStatuses);
  });
});

// Each of these exits before the bridge starts mDNS.
describe('the bridge process', () => {
  async function createDataDirectory() {
    const directory = await mkdtemp(path.join(tmpdir(), 'sconce-bridge-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    return path.join(directory, 'data');
  }

  test('says when it is not linked', async () => {
    await expectOneLineFailure(
      'bridge/main.ts',
      { args: ['--data', await createDataDirectory()] },
      'not linked yet',
    );
  });

  test('says when the code is wrong', async () => {
    const { url } = await startServer();
    await expectOneLineFailure(
      'bridge/main.ts',
      { args: ['--data', await createDataDirectory(), '--server', url, '--code', 'aaaa aaaa'] },
      'That code isn’t right',
    );
  });

  test('creates a data directory that only its user can open', async () => {
    const directory = await createDataDirectory();
    await spawnEntry('bridge/main.ts', { args: ['--data', directory] }).exit;
    expect((await stat(directory)).mode & 0o777).toBe(0o700);
  });
});

test('videos answer range requests with no sign-in and no database', async () => {
  const stack = await startStack({});
  onTestFinished(() => stack.stop());
  const response = await fetch(`${stack.serverUrl}/videos/breaker-off.mp4`, {
    headers: { range: 'bytes=100-199' },
  });
  expect([
    response.status,
    response.headers.get('content-type'),
    (await response.arrayBuffer()).byteLength,
  ]).toEqual([206, 'video/mp4', 100]);
});
