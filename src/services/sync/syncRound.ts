import { ApiError, formatCursor, parseCursor } from '@sconce/core/api';
import type { PullReply, Session } from '@sconce/core/api';
import { getHomeId, RECORD_KINDS } from '@sconce/core/model';
import type { Home, RecordKind } from '@sconce/core/model';
import {
  clampStamps,
  createNextStamp,
  createReplica,
  formatRecordKey,
  isSharedWithAccount,
  listUnsentIds,
  markAllUnsent,
  putLocalEdit,
  putServerRecord,
} from '@sconce/core/sync';
import type { HomeReplica } from '@sconce/core/sync';
import { chunk } from 'es-toolkit';
import type { Stores, SyncRefusal } from '../../stores';
import { selectAccountReplicas } from '../../stores/recordsStore';
import type { SyncApi } from '../backend';
import type { RecordWriter } from '../records';

const CONCURRENT_UPLOADS = 6;

/** These statuses refuse one record. Any other failure ends the round. */
const RECORD_REFUSAL_STATUSES = [400, 403, 404, 409, 413, 422];

interface SyncRoundOptions {
  api: SyncApi;
  session: Session;
  records: Stores['records'];
  writer: RecordWriter;
  /** A reply that arrives after sign-out must change nothing. */
  isSessionCurrent(): boolean;
  onPulled(): void;
  /** The home was deleted elsewhere, or this account was removed from it. */
  onHomeLost(home: Home): void;
}

/** One pull, followed by an upload of every unsent record. */
export class SyncRound {
  private readonly refusals: SyncRefusal[] = [];

  constructor(private readonly options: SyncRoundOptions) {}

  /** Resolves with the records that the server refused. They stay unsent. */
  async run(): Promise<SyncRefusal[]> {
    await this.pullChanges();
    this.options.onPulled();
    for (const { homeId } of this.listReplicas()) {
      await this.uploadHome(homeId);
      this.removeIfDeleted(homeId);
    }
    return this.refusals;
  }

  private listReplicas(): HomeReplica[] {
    return selectAccountReplicas(this.options.records.getState(), this.options.session.userId);
  }

  private async pullChanges(): Promise<void> {
    const { api, session, writer, isSessionCurrent, onHomeLost } = this.options;
    const knownReplicas = this.listReplicas();
    const cursor = formatCursor(
      new Map(knownReplicas.map(({ homeId, revision }) => [homeId, revision])),
    );
    const reply = await api.pullChanges(session.token, cursor);
    if (!isSessionCurrent()) return;
    writer.clockOffsetMs = Date.parse(reply.serverTime) - writer.getPhoneTimeMs();

    const revisions = parseCursor(reply.cursor);
    for (const home of reply.homes) {
      const wasKnown = knownReplicas.some(({ homeId }) => homeId === home.id);
      const isNew = !wasKnown && !home.deletedAt;
      // Another account's unsent deletion must not pass to this one.
      if (isNew && writer.getReplica(home.id)?.records.homes[home.id]?.deletedAt)
        writer.removeReplica(home.id);
      const replica =
        writer.getReplica(home.id) ?? (isNew ? createReplica(home.id, session.userId) : undefined);
      if (!replica) continue;
      if (home.deletedAt && !replica.records.homes[home.id]?.deletedAt) onHomeLost(home);
      // The phone may hold a copy from its time under another account. This one has access too.
      const ownReplica =
        replica.accountId === session.userId
          ? replica
          : markAllUnsent({ ...replica, accountId: session.userId });
      this.applyPull(ownReplica, reply, revisions.get(home.id) ?? 0);
    }
    for (const { homeId } of knownReplicas) {
      if (!revisions.has(homeId)) this.handleUnlistedHome(homeId);
    }
  }

  private applyPull(storedReplica: HomeReplica, reply: PullReply, revision: number): void {
    // A revision goes back only when the server was restored from a backup.
    let replica = revision < storedReplica.revision ? markAllUnsent(storedReplica) : storedReplica;
    for (const kind of RECORD_KINDS) {
      for (const record of reply[kind]) {
        if (getHomeId(record) === replica.homeId) replica = putServerRecord(replica, kind, record);
      }
    }
    this.options.writer.putReplica(
      replica.revision === revision ? replica : { ...replica, revision },
    );
  }

  private handleUnlistedHome(homeId: string): void {
    const { writer, onHomeLost } = this.options;
    const replica = writer.getReplica(homeId);
    const home = replica?.records.homes[homeId];
    if (!replica || !home) return;
    if (isSharedWithAccount(replica)) {
      writer.removeReplica(homeId);
      onHomeLost(home);
    } else if (replica.revision > 0 || listUnsentIds(replica, 'homes').length === 0) {
      writer.putReplica(markAllUnsent(replica));
    }
  }

  private async uploadHome(homeId: string): Promise<void> {
    for (const kind of RECORD_KINDS) {
      const replica = this.options.writer.getReplica(homeId);
      if (!replica || (kind !== 'homes' && replica.records.homes[homeId]?.deletedAt)) return;
      for (const ids of chunk(listUnsentIds(replica, kind), CONCURRENT_UPLOADS)) {
        // All uploads finish before a failure is thrown, so that none overlaps the next round.
        const outcomes = await Promise.allSettled(
          ids.map((id) => this.uploadRecord(homeId, kind, id)),
        );
        for (const outcome of outcomes) {
          if (outcome.status === 'rejected') throw outcome.reason;
          const isNewHomeRefused = !outcome.value && kind === 'homes' && replica.revision === 0;
          if (isNewHomeRefused) return;
        }
      }
    }
  }

  /** Resolves with false if the record was not accepted. */
  private async uploadRecord(
    homeId: string,
    kind: RecordKind,
    id: string,
    canRestamp = true,
  ): Promise<boolean> {
    const { api, session, writer, isSessionCurrent } = this.options;
    const record = writer.getReplica(homeId)?.records[kind][id];
    if (!record || !isSessionCurrent()) return false;
    try {
      const winner = await api.putRecord(session.token, kind, record);
      if (isSessionCurrent())
        writer.updateReplica(homeId, (replica) => putServerRecord(replica, kind, winner));
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || !RECORD_REFUSAL_STATUSES.includes(error.status))
        throw error;
      if (error.serverTime && canRestamp) {
        this.restampRecord(homeId, kind, id, Date.parse(error.serverTime));
        return this.uploadRecord(homeId, kind, id, false);
      }
      this.refusals.push({
        recordName: 'name' in record ? record.name : `The ${record.kind} routine`,
        message: error.message,
      });
      return false;
    }
  }

  private restampRecord(homeId: string, kind: RecordKind, id: string, serverTimeMs: number): void {
    this.options.writer.updateReplica(homeId, (replica) => {
      const record = replica.records[kind][id];
      const stamp = createNextStamp(
        serverTimeMs,
        replica.unsent[formatRecordKey(kind, id)] ?? undefined,
      );
      return record ? putLocalEdit(replica, kind, clampStamps(record, stamp)) : replica;
    });
  }

  private removeIfDeleted(homeId: string): void {
    const replica = this.options.writer.getReplica(homeId);
    if (replica?.records.homes[homeId]?.deletedAt && listUnsentIds(replica, 'homes').length === 0) {
      this.options.writer.removeReplica(homeId);
    }
  }
}
