import { getRoutineId, LIMITS, routineKindSchema } from '@sconce/core/model';
import type { Device, Group, RoutineAction, RoutineKind } from '@sconce/core/model';
import { createReplica } from '@sconce/core/sync';
import { difference, isEqual, pickBy, union } from 'es-toolkit';
import type { Stores } from '../../stores';
import { selectAllHomes, selectHomeContents } from '../../stores/recordsStore';
import type { HomeContents } from '../../stores/recordsStore';
import { UserFacingError } from '../../utils/errors';
import type { RecordWriter } from './recordWriter';

export type NewDevice = Pick<Device, 'id' | 'name' | 'model' | 'roomId' | 'lanHost'> &
  Partial<Device>;
export type GroupFields = Pick<Group, 'name' | 'type' | 'memberIds'>;

/** A stored group needs a member. This id is no serial, so a group with only it reads as empty. */
const NO_MEMBER_ID = '-';

function getNextSortIndex(siblings: { sortIndex: number }[]): number {
  return Math.max(-1, ...siblings.map((sibling) => sibling.sortIndex)) + 1;
}

/** The edits that take more than one plain `writeRecord` call. */
export class HomeEditor {
  constructor(
    private readonly stores: Pick<Stores, 'records' | 'account' | 'preferences'>,
    private readonly writer: RecordWriter,
    private readonly createId: () => string,
  ) {}

  /** Creates a home, opens it and returns its id. */
  createHome(name: string): string {
    const homes = selectAllHomes(this.stores.records.getState()).map((contents) => contents.home);
    if (homes.length >= LIMITS.homesPerAccount) {
      throw new UserFacingError(`You can have up to ${LIMITS.homesPerAccount} homes.`);
    }
    const homeId = this.createId();
    const ownerId = this.stores.account.getState().session?.userId ?? null;
    this.writer.runAtomically(() => {
      this.writer.putReplica(createReplica(homeId, ownerId));
      this.writer.writeRecord(homeId, 'homes', homeId, {
        name,
        ownerId,
        sortIndex: getNextSortIndex(homes),
      });
    });
    this.stores.preferences.setState({ openHomeId: homeId });
    return homeId;
  }

  /**
   * A home of the signed-in account keeps its deletion mark until that is sent. Any other home only
   * leaves this phone, because a stored mark would delete it everywhere at its owner's next sign-in.
   */
  deleteHome(homeId: string): void {
    const replica = this.writer.getReplica(homeId);
    const userId = this.stores.account.getState().session?.userId;
    if (!replica || replica.accountId !== userId) return this.writer.removeReplica(homeId);
    const emptyReplica = createReplica(homeId, replica.accountId);
    const records = { ...emptyReplica.records, homes: replica.records.homes };
    this.writer.putReplica({ ...emptyReplica, revision: replica.revision, records });
    this.writer.deleteRecord(homeId, 'homes', homeId);
  }

  createRoom(homeId: string, name: string, roomId = this.createId()): string {
    const sortIndex = getNextSortIndex(this.getContents(homeId)?.rooms ?? []);
    this.writer.writeRecord(homeId, 'rooms', roomId, { name, sortIndex });
    return roomId;
  }

  reorderRooms(homeId: string, roomIds: string[]): void {
    roomIds.forEach((roomId, sortIndex) =>
      this.writer.writeRecord(homeId, 'rooms', roomId, { sortIndex }),
    );
  }

  addDevice(homeId: string, device: NewDevice): void {
    const contents = this.getContents(homeId);
    const wasRemoved = this.writer.getReplica(homeId)?.records.devices[device.id]?.deletedAt;
    if (contents && wasRemoved) this.storeCascades(contents);
    this.writer.writeRecord(homeId, 'devices', device.id, { ...device, deletedAt: null });
  }

  saveGroup(homeId: string, fields: GroupFields, groupId = this.createId()): string {
    this.writer.writeRecord(homeId, 'groups', groupId, fields);
    return groupId;
  }

  /** Writes only how `fields` differ from `original`, so that another phone's changes are kept. */
  editGroup(original: Group, fields: GroupFields): void {
    const { homeId, id } = original;
    const changes = pickBy(fields, (value, name) => !isEqual(value, original[name]));
    const current = this.getContents(homeId)?.groups.find((group) => group.id === id);
    if (changes.memberIds && current) {
      const addedIds = difference(fields.memberIds, original.memberIds);
      const removedIds = difference(original.memberIds, fields.memberIds);
      changes.memberIds = union(difference(current.memberIds, removedIds), addedIds);
    }
    this.writer.writeRecord(homeId, 'groups', id, changes);
  }

  saveRoutine(homeId: string, kind: RoutineKind, actions: RoutineAction[]): void {
    this.writer.writeRecord(homeId, 'routines', getRoutineId(homeId, kind), { kind, actions });
  }

  /** Keeps a re-added device from rejoining the groups and routines that it was removed from. */
  private storeCascades({ home, groups, routineActions }: HomeContents): void {
    for (const { id, memberIds } of groups) {
      this.writer.writeRecord(home.id, 'groups', id, {
        memberIds: memberIds.length > 0 ? memberIds : [NO_MEMBER_ID],
      });
    }
    for (const kind of routineKindSchema.options) {
      const isStored = this.writer.getReplica(home.id)?.records.routines[
        getRoutineId(home.id, kind)
      ];
      if (isStored) this.saveRoutine(home.id, kind, routineActions[kind]);
    }
  }

  private getContents(homeId: string): HomeContents | undefined {
    return selectHomeContents(this.stores.records.getState(), homeId);
  }
}
