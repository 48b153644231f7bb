import type { z } from 'zod';
import { LIMITS } from './limits';
import { deviceSchema, groupSchema, homeSchema, roomSchema, routineSchema } from './records';
import type { Device, Group, Home, Room, Routine } from './records';

export interface RecordByKind {
  homes: Home;
  rooms: Room;
  devices: Device;
  groups: Group;
  routines: Routine;
}
export type RecordKind = keyof RecordByKind;
export type SyncedRecord = RecordByKind[RecordKind];
export type RecordLists = { [Kind in RecordKind]: RecordByKind[Kind][] };

type RecordKindTable = {
  [Kind in RecordKind]: { schema: z.ZodType<RecordByKind[Kind]>; limitPerHome: number };
};

/** Drives the phone's store and the server's sync routes. */
export const RECORD_KIND_TABLE: RecordKindTable = {
  homes: { schema: homeSchema, limitPerHome: 1 },
  rooms: { schema: roomSchema, limitPerHome: LIMITS.roomsPerHome },
  devices: { schema: deviceSchema, limitPerHome: LIMITS.devicesPerHome },
  groups: { schema: groupSchema, limitPerHome: LIMITS.groupsPerHome },
  routines: { schema: routineSchema, limitPerHome: 2 },
};

/** In upload order: the server accepts a home's other records only after the home. */
export const RECORD_KINDS = Object.keys(RECORD_KIND_TABLE) as RecordKind[];

export function getHomeId(record: SyncedRecord): string {
  return 'homeId' in record ? record.homeId : record.id;
}

export function createEmptyRecordLists(): RecordLists {
  return { homes: [], rooms: [], devices: [], groups: [], routines: [] };
}

export function describeHomeLimit(kind: RecordKind): string {
  return `A home can have up to ${RECORD_KIND_TABLE[kind].limitPerHome} ${kind}.`;
}
