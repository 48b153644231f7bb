import { randomUUID } from 'node:crypto';
import {
  ApiError,
  createAccountDeletedError,
  createNotFoundError,
  createUnauthorizedError,
} from '@sconce/core/api';
import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/connection';
import { deletedAccountSessions, homes, memberships, records, sessions } from '../database/schema';
import type { Router } from '../routing/router';
import { hashSecret } from './secrets';

export const GRANT_RECHECK_INTERVAL_MS = 60_000;
const CACHE_OPTIONS = { max: 50_000, ttl: GRANT_RECHECK_INTERVAL_MS, ttlResolution: 1000 };

export type HomeRole = 'owner' | 'member';

export interface Caller {
  userId: string;
  tokenHash: string;
  /** Excludes deleted homes. */
  roleByHome: Map<string, HomeRole>;
}

interface UserGrants {
  tokenHashes: Set<string>;
  roleByHome: Map<string, HomeRole>;
}

/** Caches the promise, so that an invalidation also discards a load that is still running. */
function loadCached<Value>(
  cache: LRUCache<string, Promise<Value>>,
  key: string,
  load: () => Promise<Value>,
): Promise<Value> {
  const cachedPromise = cache.get(key);
  if (cachedPromise) return cachedPromise;
  const promise = load();
  cache.set(key, promise);
  promise.catch(() => cache.delete(key));
  return promise;
}

/** Non-members get 404, so that they cannot tell whether the home exists. */
export function assertRole(caller: Caller, homeId: string, requiredRole: HomeRole): void {
  const role = caller.roleByHome.get(homeId);
  if (!role) throw createNotFoundError();
  if (requiredRole === 'owner' && role !== 'owner') throw createOwnerOnlyError();
}

export function createOwnerOnlyError(): ApiError {
  return new ApiError(403, 'owner_only', 'Only the home’s owner can do that.');
}

/**
 * Answers who may do what, from memory once it is known. A change is broadcast to every instance,
 * and entries expire after a minute in case a broadcast was lost.
 */
export class AccessControl {
  private readonly instanceId = randomUUID();
  private readonly sessionByToken = new LRUCache<string, Omit<Caller, 'roleByHome'>>({
    max: CACHE_OPTIONS.max,
  });
  private readonly grantsByUser = new LRUCache<string, Promise<UserGrants>>(CACHE_OPTIONS);
  private readonly deviceHomesByUser = new LRUCache<string, Promise<Map<string, string[]>>>(
    CACHE_OPTIONS,
  );
  private readonly listenersByUser = new Map<string, Set<() => Promise<void>>>();

  constructor(
    private readonly database: Database,
    private readonly router: Router,
  ) {
    router.subscribe('access', 'all', ({ instanceId, userIds }) => {
      if (instanceId !== this.instanceId) void this.refreshUsers(userIds);
    });
  }

  async findCaller(token: string): Promise<Caller | undefined> {
    const session = this.sessionByToken.get(token) ?? (await this.loadSession(token));
    if (!session) return undefined;
    const { userId, tokenHash } = session;
    const grants = await loadCached(this.grantsByUser, userId, () => this.loadGrants(userId));
    return grants.tokenHashes.has(tokenHash)
      ? { userId, tokenHash, roleByHome: grants.roleByHome }
      : undefined;
  }

  /** Returns the refusal for a `token` that `findCaller` did not accept. */
  async createTokenError(token: string): Promise<ApiError> {
    const rowCount = await this.database.$count(
      deletedAccountSessions,
      eq(deletedAccountSessions.tokenHash, hashSecret(token)),
    );
    return rowCount > 0 ? createAccountDeletedError() : createUnauthorizedError();
  }

  /** Maps each serial to the user's homes that hold it. */
  getDeviceHomes(userId: string): Promise<Map<string, string[]>> {
    return loadCached(this.deviceHomesByUser, userId, () => this.loadDeviceHomes(userId));
  }

  /** Call after committing a change to these users' sessions, homes or devices. */
  invalidateUsers(userIds: string[]): Promise<void> {
    this.router.publish('access', 'all', { instanceId: this.instanceId, userIds });
    return this.refreshUsers(userIds);
  }

  /** `listener` runs after each change to the user's grants. Returns a function that removes it. */
  watchUser(userId: string, listener: () => Promise<void>): () => void {
    const listeners = this.listenersByUser.get(userId) ?? new Set();
    this.listenersByUser.set(userId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listenersByUser.delete(userId);
    };
  }

  async recheckWatchedUsers(): Promise<void> {
    for (const userId of [...this.listenersByUser.keys()]) await this.refreshUsers([userId]);
  }

  private async refreshUsers(userIds: string[]): Promise<void> {
    for (const userId of userIds) {
      this.grantsByUser.delete(userId);
      this.deviceHomesByUser.delete(userId);
    }
    const listeners = userIds.flatMap((userId) => [...(this.listenersByUser.get(userId) ?? [])]);
    await Promise.all(listeners.map((listener) => listener()));
  }

  private async loadSession(token: string): Promise<Omit<Caller, 'roleByHome'> | undefined> {
    const [session] = await this.database
      .select({ userId: sessions.userId, tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.tokenHash, hashSecret(token)));
    if (!session) return undefined;
    this.sessionByToken.set(token, session);
    // Grants that were cached before this session began do not list it.
    this.grantsByUser.delete(session.userId);
    return session;
  }

  private async loadGrants(userId: string): Promise<UserGrants> {
    const [sessionRows, homeRows] = await Promise.all([
      this.database.select().from(sessions).where(eq(sessions.userId, userId)),
      this.database
        .select({ id: homes.id, ownerId: homes.ownerId })
        .from(memberships)
        .innerJoin(homes, eq(homes.id, memberships.homeId))
        .where(and(eq(memberships.userId, userId), eq(homes.isDeleted, false))),
    ]);
    return {
      tokenHashes: new Set(sessionRows.map((row) => row.tokenHash)),
      roleByHome: new Map(
        homeRows.map(({ id, ownerId }) => [id, ownerId === userId ? 'owner' : 'member']),
      ),
    };
  }

  private async loadDeviceHomes(userId: string): Promise<Map<string, string[]>> {
    const rows = await this.database
      .select({ id: records.id, homeId: records.homeId })
      .from(memberships)
      .innerJoin(records, eq(records.homeId, memberships.homeId))
      .where(
        and(
          eq(memberships.userId, userId),
          eq(records.kind, 'devices'),
          eq(records.isDeleted, false),
        ),
      );
    const homeIdsByDevice = new Map<string, string[]>();
    for (const { id, homeId } of rows)
      homeIdsByDevice.set(id, [...(homeIdsByDevice.get(id) ?? []), homeId]);
    return homeIdsByDevice;
  }
}
