import { attempt } from 'es-toolkit';
import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { lanHostSchema } from './address';
import { LIMITS } from './limits';
import {
  deviceNameSchema,
  groupNameSchema,
  homeNameSchema,
  roomNameSchema,
  socketNameSchema,
} from './names';

/** Normalised to UTC with milliseconds, so that timestamps compare correctly as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .regex(/^\d{4}-/, 'Expected a year from 0000 to 9999 in UTC.');

export const idSchema = z.guid().toLowerCase();
export const deviceIdSchema = z.string().regex(/^[A-Za-z0-9][\w.:-]{0,63}$/, 'Expected a serial.');

export const deviceModelSchema = z.enum(['P', 'A']);
export type DeviceModel = z.infer<typeof deviceModelSchema>;

export const deviceIconSchema = z.enum([
  'outlet',
  'nightlight',
  'lamp',
  'strip',
  'fan',
  'tv',
  'kettle',
  'fridge',
]);
export type DeviceIconName = z.infer<typeof deviceIconSchema>;

const versionFields = {
  updatedAt: timestampSchema,
  deletedAt: timestampSchema.nullable().default(null),
  /** When each field was last edited. A field that still has its default has no entry. */
  fieldStamps: z.record(z.string().max(40), timestampSchema).default({}),
};

export const homeSchema = z.object({
  id: idSchema,
  name: homeNameSchema,
  sortIndex: z.int32().default(0),
  ownerId: z.string().max(64).nullable().default(null),
  /** When the server first stored the home. The server sets it, as it does `ownerId`. */
  uploadedAt: timestampSchema.nullable().default(null),
  ...versionFields,
});
export type Home = z.infer<typeof homeSchema>;

export const roomSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  name: roomNameSchema,
  sortIndex: z.int32().default(0),
  ...versionFields,
});
export type Room = z.infer<typeof roomSchema>;

export const MAX_TEMP_OFFSET = 5;
export const MAX_HUMIDITY_OFFSET = 10;

// Each socket has its own fields so that concurrent edits to different sockets both survive a merge.
export const deviceSchema = z.object({
  id: deviceIdSchema,
  homeId: idSchema,
  roomId: idSchema.nullable().default(null),
  name: deviceNameSchema,
  model: deviceModelSchema,
  lanHost: lanHostSchema.nullable().default(null),
  icon: deviceIconSchema.default('outlet'),
  socket1Name: socketNameSchema.default(''),
  socket2Name: socketNameSchema.default(''),
  socket1KeepOn: z.boolean().default(false),
  socket2KeepOn: z.boolean().default(false),
  tempOffset: z.number().min(-MAX_TEMP_OFFSET).max(MAX_TEMP_OFFSET).default(0),
  humidityOffset: z.number().min(-MAX_HUMIDITY_OFFSET).max(MAX_HUMIDITY_OFFSET).default(0),
  ...versionFields,
});
export type Device = z.infer<typeof deviceSchema>;
export type SensorCalibration = Pick<Device, 'tempOffset' | 'humidityOffset'>;

export const groupSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  name: groupNameSchema,
  type: z.enum(['outlet', 'light']),
  /** A device id, or `<device id>#<socket number>` for one socket. */
  memberIds: z
    .array(z.string().regex(/^[\w.:-]{1,64}(#[12])?$/, 'Expected a serial.'))
    .min(1, 'Pick at least one device.')
    .max(LIMITS.devicesPerHome * 2),
  ...versionFields,
});
export type Group = z.infer<typeof groupSchema>;

const MAX_ACTION_VALUE_LENGTH = 1000;

function isSmallJson(value: unknown): boolean {
  // JSON.stringify throws on very deep nesting.
  const [, text] = attempt(() => JSON.stringify(value));
  return typeof text === 'string' && text.length <= MAX_ACTION_VALUE_LENGTH;
}

/** `property` and `value` are checked as a command when the step runs. */
export const routineActionSchema = z.object({
  targetType: z.enum(['device', 'group']),
  targetId: deviceIdSchema,
  property: z.string().regex(/^\w{1,40}$/),
  value: z
    .unknown()
    .refine(isSmallJson, `Expected JSON of up to ${MAX_ACTION_VALUE_LENGTH} bytes.`),
});
export type RoutineAction = z.infer<typeof routineActionSchema>;

export const routineKindSchema = z.enum(['leaving', 'returning']);
export type RoutineKind = z.infer<typeof routineKindSchema>;

export const routineSchema = z.object({
  id: idSchema,
  homeId: idSchema,
  kind: routineKindSchema,
  actions: z
    .array(routineActionSchema)
    .max(LIMITS.stepsPerRoutine, `A routine can have up to ${LIMITS.stepsPerRoutine} steps.`),
  ...versionFields,
});
export type Routine = z.infer<typeof routineSchema>;

const ROUTINE_ID_NAMESPACE = '5c0ce000-7b1d-4c52-9a43-0e6f8d2b91aa';

/** Deterministic, so that two phones never create two routines of one kind. */
export function getRoutineId(homeId: string, kind: RoutineKind): string {
  return createNameBasedUuid(`${homeId}/${kind}`, ROUTINE_ID_NAMESPACE);
}
