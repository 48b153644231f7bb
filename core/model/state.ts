import { z } from 'zod';
import { convertKelvinToColor, hueSchema, kelvinSchema, MIN_KELVIN, percentSchema } from './colors';
import { paletteIdSchema } from './palettes';

export const MAX_LIGHT_COUNT = 64;

export const effectIdSchema = z.enum(['breathing', 'cycle', 'rainbow', 'starry', 'strobe']);
export type EffectId = z.infer<typeof effectIdSchema>;

export const speedSchema = z.int().min(1).max(10);

export const adaptiveSettingsSchema = z.object({
  enabled: z.boolean(),
  min: percentSchema,
  max: percentSchema,
});

export const singleLightSchema = z.object({
  /** Starts at 1. */
  index: z.int().min(1).max(MAX_LIGHT_COUNT),
  hue: hueSchema,
  sat: percentSchema,
  /** Percent of the device's overall `brightness`. */
  brightness: percentSchema,
});
export type SingleLight = z.infer<typeof singleLightSchema>;

/** How the light looks when it is on. Switching off leaves these unchanged. */
export const lightSettingsSchema = z.object({
  brightness: percentSchema,
  mode: z.enum(['color', 'white', 'effect']),
  /** Null when the colours are not one of the palettes. */
  palette: paletteIdSchema.nullable(),
  /** `hue` and `sat` are those of the first light. */
  hue: hueSchema,
  sat: percentSchema,
  kelvin: kelvinSchema,
  effect: effectIdSchema,
  speed: speedSchema,
  perLight: z.array(singleLightSchema).max(MAX_LIGHT_COUNT),
});

export const deviceStateSchema = z.object({
  outletOn: z.boolean(),
  socket1On: z.boolean(),
  socket2On: z.boolean(),
  nightOn: z.boolean(),
  adaptive: adaptiveSettingsSchema,
  presenceLight: z.boolean(),
  childLock: z.boolean(),
  ...lightSettingsSchema.shape,
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

/** A dim warm white: safe to switch on in a dark bedroom. */
export function createDefaultState(): DeviceState {
  return {
    outletOn: false,
    socket1On: false,
    socket2On: false,
    nightOn: false,
    adaptive: { enabled: false, min: 0, max: 100 },
    presenceLight: false,
    childLock: false,
    brightness: 10,
    mode: 'white',
    palette: null,
    ...convertKelvinToColor(MIN_KELVIN),
    kelvin: MIN_KELVIN,
    effect: 'breathing',
    speed: 5,
    perLight: [],
  };
}

/** Replaces `perLight` and keeps `hue` and `sat` in step with it. */
export function replaceLights(state: DeviceState, perLight: SingleLight[]): DeviceState {
  const { hue, sat } = perLight[0] ?? state;
  return { ...state, perLight, hue, sat };
}
