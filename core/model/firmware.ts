import { z } from 'zod';
import { deviceIdSchema, timestampSchema } from './records';

export const FIRMWARE_COMPONENTS = ['mcu', 'faceplate'] as const;
export const firmwareComponentSchema = z.enum(FIRMWARE_COMPONENTS);
export type FirmwareComponent = z.infer<typeof firmwareComponentSchema>;

export const firmwareVersionSchema = z.string().min(1).max(64);
export const firmwareVersionsSchema = z.object({
  mcu: firmwareVersionSchema.optional(),
  faceplate: firmwareVersionSchema.optional(),
});
export type FirmwareVersions = z.infer<typeof firmwareVersionsSchema>;

export const ACTIVE_FIRMWARE_STAGES = ['downloading', 'installing', 'rebooting'] as const;
export type ActiveFirmwareStage = (typeof ACTIVE_FIRMWARE_STAGES)[number];

export const firmwareJobSchema = z.object({
  deviceId: deviceIdSchema,
  component: firmwareComponentSchema,
  fromVersion: firmwareVersionSchema,
  /** Null while a hub watches a job that it did not start. */
  targetVersion: firmwareVersionSchema.nullable(),
  progress: z.int().min(0).max(100),
  stage: z.enum([...ACTIVE_FIRMWARE_STAGES, 'done', 'failed']),
  /** The stage that a failed job had reached. */
  failedStage: z.enum(ACTIVE_FIRMWARE_STAGES).optional(),
  /** When the outlet last reported on the job. Timeouts count from here. */
  observedAt: timestampSchema,
});
export type FirmwareJob = z.infer<typeof firmwareJobSchema>;

export function isJobActive(
  job: FirmwareJob | undefined,
): job is FirmwareJob & { stage: ActiveFirmwareStage } {
  return job !== undefined && job.stage !== 'done' && job.stage !== 'failed';
}

export function listOutdatedComponents(versions: {
  firmware: FirmwareVersions;
  availableFirmware: FirmwareVersions;
}): FirmwareComponent[] {
  return FIRMWARE_COMPONENTS.filter((component) => {
    const installedVersion = versions.firmware[component];
    const availableVersion = versions.availableFirmware[component];
    return installedVersion && availableVersion && installedVersion !== availableVersion;
  });
}
