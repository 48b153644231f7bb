import { z } from 'zod';
import { deviceIdSchema, timestampSchema } from './records';

export const READING_KINDS = ['temp', 'humidity', 'presence', 'aq', 'ambient'] as const;
export const readingKindSchema = z.enum(READING_KINDS);
export type ReadingKind = z.infer<typeof readingKindSchema>;

export const READING_UNITS: Record<ReadingKind, string> = {
  temp: '°C',
  humidity: '%',
  presence: '',
  aq: 'AQI',
  ambient: 'lx',
};

/** A raw sensor value. Presence is 1 or 0. */
export const readingSchema = z.object({
  deviceId: deviceIdSchema,
  kind: readingKindSchema,
  value: z.number(),
  unit: z.string().max(8),
  at: timestampSchema,
});
export type Reading = z.infer<typeof readingSchema>;
