import { z } from 'zod';
import { lanHostSchema } from './address';
import { firmwareVersionsSchema } from './firmware';
import { READING_KINDS } from './readings';
import { deviceModelSchema } from './records';
import { MAX_LIGHT_COUNT } from './state';

export const capabilitySchema = z.enum([
  'outlet',
  'light',
  'color',
  'adaptive',
  'presenceLight',
  'childLock',
  ...READING_KINDS,
]);
export type Capability = z.infer<typeof capabilitySchema>;

/** What an outlet reports about itself. It is observed, so it never changes a record's `updatedAt`. */
export const deviceProfileSchema = z.object({
  /** Null when no faceplate is attached. */
  model: deviceModelSchema.nullable(),
  isFaceplateOnline: z.boolean(),
  lightCount: z.int().min(0).max(MAX_LIGHT_COUNT),
  capabilities: z.array(capabilitySchema),
  firmware: firmwareVersionsSchema,
  /** The latest versions, as of the last update check. */
  availableFirmware: firmwareVersionsSchema,
  lanHost: lanHostSchema.nullable(),
  matterPaired: z.boolean(),
});
export type DeviceProfile = z.infer<typeof deviceProfileSchema>;

/** Empty while no faceplate answers, so that every screen hides the same controls. */
export function listFaceplateCapabilities(profile: DeviceProfile | undefined): Capability[] {
  return profile?.isFaceplateOnline ? profile.capabilities : [];
}
