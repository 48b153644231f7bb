import { clamp } from 'es-toolkit';
import { z } from 'zod';

export const percentSchema = z.int().min(0).max(100);
export const hueSchema = z.int().min(0).max(359);

export const lightColorSchema = z.object({ hue: hueSchema, sat: percentSchema });
export type LightColor = z.infer<typeof lightColorSchema>;

export const MIN_KELVIN = 2700;
export const MAX_KELVIN = 6500;
export const kelvinSchema = z.int().min(MIN_KELVIN).max(MAX_KELVIN);

const WHITE_HUE = 29;
const WARMEST_SATURATION = 66;
const COOLEST_SATURATION = 2;
const KELVIN_PER_SATURATION = (MAX_KELVIN - MIN_KELVIN) / (WARMEST_SATURATION - COOLEST_SATURATION);

/** Approximates a white of `kelvin` as hue and saturation. */
export function convertKelvinToColor(kelvin: number): LightColor {
  const sat = WARMEST_SATURATION - (kelvin - MIN_KELVIN) / KELVIN_PER_SATURATION;
  return { hue: WHITE_HUE, sat: Math.round(sat) };
}

/** Inverts `convertKelvinToColor` to the nearest 100 K. Returns null if `color` is not a white. */
export function convertColorToKelvin({ hue, sat }: LightColor): number | null {
  if (hue !== WHITE_HUE || sat !== clamp(sat, COOLEST_SATURATION, WARMEST_SATURATION)) return null;
  return Math.round((MIN_KELVIN + (WARMEST_SATURATION - sat) * KELVIN_PER_SATURATION) / 100) * 100;
}
