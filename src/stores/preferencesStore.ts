import type { DocumentFormat } from '@sconce/core/storage';
import { z } from 'zod';

const preferencesSchema = z.object({
  theme: z.enum(['brand', 'system']).default('brand'),
  appearance: z.enum(['light', 'dark', 'auto']).default('auto'),
  temperatureUnit: z.enum(['auto', 'celsius', 'fahrenheit']).default('auto'),
  openHomeId: z.string().nullable().default(null),
  lastRoomByHome: z.record(z.string(), z.string()).default({}),
  scrollOffsetByHome: z.record(z.string(), z.number()).default({}),
  expandedRooms: z.array(z.string()).default([]),
  dismissedNotices: z.array(z.string()).default([]),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const PREFERENCES_FORMAT: DocumentFormat<Preferences> = {
  schema: preferencesSchema,
  migrations: [],
};
