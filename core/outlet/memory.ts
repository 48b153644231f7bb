import { z } from 'zod';
import {
  capabilitySchema,
  deviceModelSchema,
  firmwareJobSchema,
  firmwareVersionsSchema,
  lanHostSchema,
  lightSettingsSchema,
} from '../model';
import type { DocumentFormat } from '../storage';

const faceplateSchema = z.object({
  serial: z.string().optional(),
  model: deviceModelSchema,
  capabilities: z.array(capabilitySchema),
});
export type Faceplate = z.infer<typeof faceplateSchema>;

/** What a hub keeps about an outlet across restarts. */
const outletMemorySchema = z.object({
  /** The last address at which the outlet stated its serial. */
  lanHost: lanHostSchema.optional(),
  faceplate: faceplateSchema.optional(),
  light: lightSettingsSchema.optional(),
  availableFirmware: firmwareVersionsSchema.optional(),
  job: firmwareJobSchema.optional(),
});
export type OutletMemory = z.infer<typeof outletMemorySchema>;

export const OUTLET_MEMORY_KEY_PREFIX = 'outlet/';
export const OUTLET_MEMORY_FORMAT: DocumentFormat<OutletMemory> = {
  schema: outletMemorySchema,
  migrations: [],
};
