import {
  ApiError,
  createNotFoundError,
  createUnauthorizedError,
  formatCursor,
  parseCursor,
  relayBodySchema,
} from '@sconce/core/api';
import type { PullReply, RealtimeMessage, RelayBody } from '@sconce/core/api';
import type { ServerSocketHandlers } from '@sconce/core/connection';
import { createEmptyRecordLists, getHomeId, RECORD_KIND_TABLE } from '@sconce/core/model';
import type {
  CommandResult,
  DeviceEvent,
  RecordByKind,
  RecordKind,
  SyncedRecord,
} from '@sconce/core/model';
import { assertNoFutureStamp, mergeRecords } from '@sconce/core/sync';
import type { z } from 'zod';
import type { RealtimeApi, RealtimeSocket, RelayApi, SyncApi } from '../../src/services/backend';

interface StoredHome {
  ownerId: string;
  revision: number;
  rows: Map<string, { kind: RecordKind; record: SyncedRecord; revision: number }>;
}

interface MemoryServerOptions {
  /** Returns undefined for a token that is not valid. */
  findUserId(token: string): string | undefined;
  chooseResult(deviceId: string): CommandResult;
  getTimeMs?(): number;
}

function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  throw new ApiError(
    400,
    'invalid_request',
    error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join(' '),
  );
}

/** Stands in for sync, the relay and realtime. Commands reach no outlet: each gets a chosen result. */
export class MemoryServer implements SyncApi, RelayApi, RealtimeApi {
  private readonly homes = new Map<string, StoredHome>();
  private readonly changeListeners = new Set<(homeId: string) => void>();

  constructor(private readonly options: MemoryServerOptions) {}

  async pullChanges(token: string, cursor: string): Promise<PullReply> {
    const seenRevisions = parseCursor(cursor);
    const lists = createEmptyRecordLists();
    const revisions = new Map<string, number>();
    for (const [homeId, home] of this.listHomes(this.getUserId(token))) {
      revisions.set(homeId, home.revision);
      for (const { kind, record, revision } of home.rows.values()) {
        if (kind === 'homes' || revision > (seenRevisions.get(homeId) ?? 0))
          (lists[kind] as SyncedRecord[]).push(record);
      }
    }
    return {
      ...lists,
      cursor: formatCursor(revisions),
      serverTime: new Date(this.getTimeMs()).toISOString(),
    };
  }

  async putRecord<Kind extends RecordKind>(
    token: string,
    kind: Kind,
    body: RecordByKind[Kind],
  ): Promise<RecordByKind[Kind]> {
    const ownerId = this.getUserId(token);
    const incoming = parseBody<RecordByKind[Kind]>(RECORD_KIND_TABLE[kind].schema, {
      ...body,
      ownerId,
    });
    assertNoFutureStamp(incoming, this.getTimeMs());
    const homeId = getHomeId(incoming);
    if (kind === 'homes' && !this.homes.has(homeId))
      this.homes.set(homeId, { ownerId, revision: 0, rows: new Map() });
    const home = this.homes.get(homeId);
    if (home?.ownerId !== ownerId) throw createNotFoundError();

    const key = `${kind}/${incoming.id}`;
    const stored = home.rows.get(key)?.record as RecordByKind[Kind] | undefined;
    const record = stored ? mergeRecords(stored, incoming) : incoming;
    if (record !== stored) {
      home.rows.set(key, { kind, record, revision: ++home.revision });
      this.changeListeners.forEach((listener) => listener(homeId));
    }
    return record;
  }

  async sendCommand(token: string, deviceId: string, body: RelayBody): Promise<CommandResult> {
    const homes = this.listHomes(this.getUserId(token));
    parseBody(relayBodySchema, body);
    if (!homes.some(([homeId]) => this.listDeviceIds(homeId).includes(deviceId)))
      throw createNotFoundError();
    return this.options.chooseResult(deviceId);
  }

  openSocket(token: string, handlers: ServerSocketHandlers<RealtimeMessage>): RealtimeSocket {
    const userId = this.options.findUserId(token);
    let watchedHomeId: string | null = null;
    const isOwnHome = (homeId: string): boolean => this.homes.get(homeId)?.ownerId === userId;
    const sendSnapshot = (): void => {
      if (watchedHomeId && isOwnHome(watchedHomeId))
        handlers.onMessage(this.buildSnapshot(watchedHomeId));
    };
    const handleChange = (homeId: string): void => {
      if (isOwnHome(homeId)) handlers.onMessage({ type: 'syncChanged', homeId });
      sendSnapshot();
    };

    if (userId) this.changeListeners.add(handleChange);
    queueMicrotask(userId ? handlers.onOpen : handlers.onRevoked);
    return {
      send: ({ homeId }) => {
        watchedHomeId = homeId;
        sendSnapshot();
      },
      checkConnection: sendSnapshot,
      getClockOffsetMs: () => 0,
      close: () => this.changeListeners.delete(handleChange),
    };
  }

  private buildSnapshot(homeId: string): RealtimeMessage {
    const events = this.listDeviceIds(homeId).map((deviceId): DeviceEvent => {
      const isOffline = this.options.chooseResult(deviceId).result === 'offline';
      return { type: 'status', deviceId, status: isOffline ? 'offline' : 'online', lastSeen: null };
    });
    return { type: 'snapshot', homeId, bridge: { state: 'online', lastSeen: null }, events };
  }

  private listDeviceIds(homeId: string): string[] {
    const rows = [...(this.homes.get(homeId)?.rows.values() ?? [])];
    return rows
      .filter(({ kind, record }) => kind === 'devices' && !record.deletedAt)
      .map(({ record }) => record.id);
  }

  private listHomes(userId: string): [string, StoredHome][] {
    return [...this.homes].filter(([, home]) => home.ownerId === userId);
  }

  private getUserId(token: string): string {
    const userId = this.options.findUserId(token);
    if (!userId) throw createUnauthorizedError();
    return userId;
  }

  private getTimeMs(): number {
    return this.options.getTimeMs?.() ?? Date.now();
  }
}
