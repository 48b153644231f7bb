import { z } from 'zod';
import { firmwareJobSchema } from './firmware';
import { deviceProfileSchema } from './profile';
import { READING_KINDS, readingSchema } from './readings';
import { deviceIdSchema, timestampSchema } from './records';
import { deviceStateSchema } from './state';

export const linkStatusSchema = z.enum(['connecting', 'online', 'offline']);
export type LinkStatus = z.infer<typeof linkStatusSchema>;

/** What a hub reports about an outlet. The bridge and the server forward these unchanged. */
export const deviceEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('status'),
    deviceId: deviceIdSchema,
    status: linkStatusSchema,
    lastSeen: timestampSchema.nullable(),
  }),
  z.object({
    type: z.literal('state'),
    deviceId: deviceIdSchema,
    profile: deviceProfileSchema,
    state: deviceStateSchema,
  }),
  z.object({
    type: z.literal('reading'),
    deviceId: deviceIdSchema,
    readings: z.array(readingSchema).max(READING_KINDS.length),
  }),
  z.object({ type: z.literal('firmwareJob'), deviceId: deviceIdSchema, job: firmwareJobSchema }),
]);
export type DeviceEvent = z.infer<typeof deviceEventSchema>;
