import { getKeepOnSockets, parseMemberId } from '@sconce/core/model';
import type {
  Device,
  Group,
  Home,
  Room,
  RoutineAction,
  RoutineKind,
  SocketNumber,
  SyncedRecord,
} from '@sconce/core/model';
import type { DocumentFormat, DocumentStore } from '@sconce/core/storage';
import { homeReplicaSchema, isSharedWithAccount } from '@sconce/core/sync';
import type { HomeReplica } from '@sconce/core/sync';
import { compact, keyBy, maxBy, uniq } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

const KEY_PREFIX = 'home/';
const HOME_FORMAT: DocumentFormat<HomeReplica> = { schema: homeReplicaSchema, migrations: [] };

export interface RecordsState {
  replicas: Record<string, HomeReplica>;
}

/** A room with its devices. Unassigned is a section too, and has the home's id. */
export interface RoomSection {
  id: string;
  name: string;
  devices: Device[];
}

/** A home as the screens show it: live records only, sorted, with deletions cascaded. */
export interface HomeContents {
  home: Home;
  accountId: string | null;
  /** True if another account owns the home. */
  isShared: boolean;
  rooms: Room[];
  sections: RoomSection[];
  devices: Device[];
  deviceById: Map<string, Device>;
  groups: Group[];
  routineActions: Record<RoutineKind, RoutineAction[]>;
}

/** Loads every home, and from then on stores each home that changes under its own key. */
export async function loadRecordsStore(documents: DocumentStore): Promise<StoreApi<RecordsState>> {
  const keys = await documents.listKeys(KEY_PREFIX);
  const replicas = compact(await Promise.all(keys.map((key) => documents.load(key, HOME_FORMAT))));
  const store = createStore<RecordsState>(() => ({
    replicas: keyBy(replicas, (replica) => replica.homeId),
  }));
  store.subscribe((state, previousState) => {
    for (const homeId of Object.keys({ ...state.replicas, ...previousState.replicas })) {
      const replica = state.replicas[homeId];
      if (!replica) documents.remove(KEY_PREFIX + homeId);
      else if (replica !== previousState.replicas[homeId])
        documents.save(KEY_PREFIX + homeId, HOME_FORMAT, replica);
    }
  });
  return store;
}

const nameCollator = new Intl.Collator(undefined, { numeric: true });

function listSorted<Named extends SyncedRecord & { name: string; sortIndex?: number }>(
  records: Named[],
): Named[] {
  return records
    .filter((record) => !record.deletedAt)
    .sort(
      (left, right) =>
        (left.sortIndex ?? 0) - (right.sortIndex ?? 0) ||
        nameCollator.compare(left.name, right.name),
    );
}

function buildHomeContents(replica: HomeReplica, home: Home): HomeContents {
  const { records } = replica;
  const rooms = listSorted(Object.values(records.rooms));
  const roomIds = new Set(rooms.map((room) => room.id));
  const devices = listSorted(Object.values(records.devices)).map((device) =>
    device.roomId && !roomIds.has(device.roomId) ? { ...device, roomId: null } : device,
  );
  const deviceById = new Map(devices.map((device) => [device.id, device]));

  const listRoomDevices = (roomId: string | null): Device[] =>
    devices.filter((device) => device.roomId === roomId);
  const sections = rooms.map(({ id, name }) => ({ id, name, devices: listRoomDevices(id) }));
  const unassignedDevices = listRoomDevices(null);
  if (unassignedDevices.length > 0)
    sections.push({ id: home.id, name: 'Unassigned', devices: unassignedDevices });

  const groups = listSorted(Object.values(records.groups)).map((group) => ({
    ...group,
    memberIds: group.memberIds.filter((memberId) =>
      deviceById.has(parseMemberId(memberId).deviceId),
    ),
  }));

  function listActions(kind: RoutineKind): RoutineAction[] {
    const routines = Object.values(records.routines).filter(
      (routine) => routine.kind === kind && !routine.deletedAt,
    );
    const actions = maxBy(routines, (routine) => Date.parse(routine.updatedAt))?.actions ?? [];
    return actions.filter(({ targetType, targetId }) =>
      targetType === 'device'
        ? deviceById.has(targetId)
        : groups.some((group) => group.id === targetId),
    );
  }

  return {
    home,
    accountId: replica.accountId,
    isShared: isSharedWithAccount(replica),
    rooms,
    sections,
    devices,
    deviceById,
    groups,
    routineActions: { leaving: listActions('leaving'), returning: listActions('returning') },
  };
}

// Selectors must return the same object until a record changes. A new owner changes the home's.
const contentsCache = new WeakMap<HomeReplica['records'], HomeContents>();

export function selectHomeContents(
  state: RecordsState,
  homeId: string | null,
): HomeContents | undefined {
  const replica = homeId ? state.replicas[homeId] : undefined;
  const home = replica?.records.homes[replica.homeId];
  if (!replica || !home || home.deletedAt) return undefined;
  const contents = contentsCache.get(replica.records) ?? buildHomeContents(replica, home);
  contentsCache.set(replica.records, contents);
  return contents;
}

export function selectAllHomes(state: RecordsState): HomeContents[] {
  const homes = Object.values(state.replicas).flatMap((replica) =>
    Object.values(replica.records.homes),
  );
  return compact(listSorted(homes).map((home) => selectHomeContents(state, home.id)));
}

export function selectAllDeviceIds(state: RecordsState): Set<string> {
  return new Set(selectAllHomes(state).flatMap(({ deviceById }) => [...deviceById.keys()]));
}

/** Until two homes with the same outlet are merged, Keep on in either protects its socket. */
export function selectKeepOnSockets(state: RecordsState, deviceId: string): SocketNumber[] {
  const devices = Object.keys(state.replicas).map((homeId) =>
    selectHomeContents(state, homeId)?.deviceById.get(deviceId),
  );
  return uniq(compact(devices).flatMap(getKeepOnSockets));
}

/** Falls back to the first home if `preferredHomeId` is gone. */
export function selectOpenHome(
  state: RecordsState,
  preferredHomeId: string | null,
): HomeContents | undefined {
  return selectHomeContents(state, preferredHomeId) ?? selectAllHomes(state)[0];
}

export function selectAccountReplicas(
  state: RecordsState,
  accountId: string | null,
): HomeReplica[] {
  return Object.values(state.replicas).filter((replica) => replica.accountId === accountId);
}

export function selectUnsentCount(state: RecordsState, accountId: string): number {
  return selectAccountReplicas(state, accountId).flatMap((replica) => Object.keys(replica.unsent))
    .length;
}
