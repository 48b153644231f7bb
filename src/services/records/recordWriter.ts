import { describeHomeLimit, RECORD_KIND_TABLE } from '@sconce/core/model';
import type { RecordByKind, RecordKind, SyncedRecord } from '@sconce/core/model';
import { putLocalEdit, stampEdit } from '@sconce/core/sync';
import type { HomeReplica } from '@sconce/core/sync';
import { omit } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import type { Stores } from '../../stores';
import { UserFacingError } from '../../utils/errors';

/** The only code that changes the records store. */
export class RecordWriter {
  readonly events = new EventEmitter<'edit'>();
  /** Server time minus phone time, as of the last pull. */
  clockOffsetMs = 0;

  constructor(
    private readonly store: Stores['records'],
    readonly getPhoneTimeMs: () => number = () => Date.now(),
  ) {}

  /** Creates or edits a record: validates it, stamps the changed fields and marks it unsent. */
  writeRecord<Kind extends RecordKind>(
    homeId: string,
    kind: Kind,
    id: string,
    changes: Partial<RecordByKind[Kind]>,
  ): void {
    this.updateReplica(homeId, (replica) => {
      const table = replica.records[kind];
      const previous = table[id];
      const fields = previous ? changes : { deletedAt: null, ...changes };
      const edit = stampEdit<RecordByKind[Kind]>(previous, fields, this.getTimeMs());
      if (!edit) return replica;

      const { schema, limitPerHome } = RECORD_KIND_TABLE[kind];
      const { data: record, error } = schema.safeParse({ ...edit, id, homeId });
      if (!record) throw new UserFacingError(error?.issues[0]?.message);
      const isAddition = !record.deletedAt && previous?.deletedAt !== null;
      const countLive = (): number =>
        Object.values<SyncedRecord>(table).filter((other) => !other.deletedAt).length;
      if (isAddition && countLive() >= limitPerHome)
        throw new UserFacingError(describeHomeLimit(kind));
      return putLocalEdit(replica, kind, record);
    });
    this.events.emit('edit');
  }

  deleteRecord(homeId: string, kind: RecordKind, id: string): void {
    this.writeRecord(homeId, kind, id, { deletedAt: new Date(this.getTimeMs()).toISOString() });
  }

  /** Undoes every write of `edit` if it throws. */
  runAtomically(edit: () => void): void {
    const previousState = this.store.getState();
    try {
      edit();
    } catch (error) {
      this.store.setState(previousState);
      throw error;
    }
  }

  getReplica(homeId: string): HomeReplica | undefined {
    return this.store.getState().replicas[homeId];
  }

  /** Does nothing if the home is no longer on the phone. */
  updateReplica(homeId: string, update: (replica: HomeReplica) => HomeReplica): void {
    const replica = this.getReplica(homeId);
    if (replica) this.putReplica(update(replica));
  }

  putReplica(replica: HomeReplica): void {
    if (replica === this.getReplica(replica.homeId)) return;
    this.store.setState(({ replicas }) => ({
      replicas: { ...replicas, [replica.homeId]: replica },
    }));
  }

  removeReplica(homeId: string): void {
    this.store.setState(({ replicas }) => ({ replicas: omit(replicas, [homeId]) }));
  }

  private getTimeMs(): number {
    return this.getPhoneTimeMs() + this.clockOffsetMs;
  }
}
