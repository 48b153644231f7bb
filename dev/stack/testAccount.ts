import { eq } from 'drizzle-orm';
import type { RunningBridge } from '../../bridge/startBridge';
import { createNodeWebSocket } from '../../bridge/transports';
import { createSession, findUserByEmail, hashPassword } from '../../server/accounts/credentials';
import type { Database } from '../../server/database/connection';
import { users } from '../../server/database/schema';
import { createHttpBackend } from '../../src/services/backend';
import type { Backend } from '../../src/services/backend';
import type { Fleet } from '../outlets/fleet';
import { TEST_LOGIN } from '../testLogin';
import { startFleetBridge } from './fleetBridge';

const POLL_INTERVAL_MS = 500;

/** Keeps the test user, and links a bridge to each of its homes, once, through the public API. */
export class TestAccount {
  private readonly backend: Backend;
  private readonly bridgeByHome = new Map<string, RunningBridge>();
  private token?: string;
  private pollTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(
    private readonly database: Database,
    private readonly fleet: Fleet,
    serverUrl: string,
  ) {
    this.backend = createHttpBackend(serverUrl, createNodeWebSocket);
  }

  async start(): Promise<void> {
    await this.restoreLogin();
    await this.pollHomes();
  }

  /** Deletes the test user's homes and sessions. */
  async reset(): Promise<void> {
    await this.database.delete(users).where(eq(users.email, TEST_LOGIN.email));
    await this.restoreLogin();
    this.token = undefined;
    await this.stopBridges();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.pollTimer);
    await this.stopBridges();
  }

  private async restoreLogin(): Promise<void> {
    const login = {
      email: TEST_LOGIN.email,
      passwordHash: await hashPassword(TEST_LOGIN.password),
    };
    await this.database
      .insert(users)
      .values(login)
      .onConflictDoUpdate({ target: users.email, set: login });
  }

  private async stopBridges(): Promise<void> {
    await Promise.all([...this.bridgeByHome.values()].map((bridge) => bridge.stop()));
    this.bridgeByHome.clear();
  }

  private async pollHomes(): Promise<void> {
    // Changing the password in the app ends this session too, so the next poll takes a new one.
    await this.linkNewHomes().catch(() => (this.token = undefined));
    if (this.isStopped) await this.stopBridges();
    else this.pollTimer = setTimeout(() => void this.pollHomes(), POLL_INTERVAL_MS);
  }

  private async linkNewHomes(): Promise<void> {
    const user = await findUserByEmail(this.database, TEST_LOGIN.email);
    if (!user) return;
    const token = (this.token ??= (await createSession(this.database, user.id)).token);
    const { homes } = await this.backend.sync.pullChanges(token, '');
    for (const home of homes) {
      if (home.ownerId !== user.id || home.deletedAt || this.bridgeByHome.has(home.id)) continue;
      const { code } = await this.backend.homes.createBridgeCode(token, home.id);
      this.bridgeByHome.set(
        home.id,
        await startFleetBridge(this.fleet, this.backend.serverUrl, code),
      );
    }
  }
}
