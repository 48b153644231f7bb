import { z } from 'zod';

export const sensorNameSchema = z.enum(['temp', 'humidity', 'presence', 'aq', 'lux']);
export type SensorName = z.infer<typeof sensorNameSchema>;
export type SensorValues = Partial<Record<SensorName, number>>;

/** What the panel and the tests can change while an outlet runs. */
export const outletConditionsSchema = z.object({
  /** A silent outlet accepts connections and then neither reads nor writes. */
  power: z.enum(['on', 'silent', 'unplugged']),
  delayMs: z.int().min(0).max(60_000),
  isPairing: z.boolean(),
  isMatterPaired: z.boolean(),
  isRefusingWrites: z.boolean(),
  /** `fail` and `stall` happen at 40 %. `rollback` reboots into the old version. */
  updateOutcome: z.enum(['succeed', 'fail', 'stall', 'rollback']),
});
export type OutletConditions = z.infer<typeof outletConditionsSchema>;

export interface FirmwareVersions {
  mcu: string;
  faceplate: string;
}

export interface OutletSpec extends Partial<OutletConditions> {
  serial: string;
  model: 'P' | 'A';
  /** Defaults to `ws`. */
  transport?: 'ws' | 'tcp';
  /** Selects the update quirks. Defaults to A on `ws` and B on `tcp`, as on real hardware. */
  revision?: 'A' | 'B';
  /** Defaults to a free port. */
  port?: number;
  lightCount?: number;
  discriminator?: number;
  /** The sensors that the outlet has, with their starting values. */
  sensors?: SensorValues;
  isDrifting?: boolean;
  sensorIntervalMs?: number;
  updateStepMs?: number;
  availableFirmware?: Partial<FirmwareVersions>;
  /** `acc_prefs` keys that this firmware lacks. */
  missingPreferences?: string[];
}
