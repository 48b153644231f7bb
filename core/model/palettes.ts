import { z } from 'zod';
import type { LightColor } from './colors';

export const paletteIdSchema = z.enum([
  'ember',
  'sunset',
  'blossom',
  'dusk',
  'ocean',
  'aurora',
  'meadow',
  'carnival',
]);
export type PaletteId = z.infer<typeof paletteIdSchema>;

function createColors(...pairs: [hue: number, sat: number][]): LightColor[] {
  return pairs.map(([hue, sat]) => ({ hue, sat }));
}

export const PALETTE_COLORS: Record<PaletteId, LightColor[]> = {
  ember: createColors([4, 100], [18, 100], [34, 95]),
  sunset: createColors([38, 90], [12, 80], [335, 75], [285, 70]),
  blossom: createColors([345, 35], [328, 65], [300, 50]),
  dusk: createColors([228, 85], [258, 80], [288, 75]),
  ocean: createColors([172, 80], [198, 95], [224, 95]),
  aurora: createColors([140, 85], [178, 85], [235, 65], [280, 70]),
  meadow: createColors([62, 80], [98, 80], [145, 90]),
  carnival: createColors([352, 90], [48, 95], [150, 90], [212, 90]),
};

/** Repeats `items` to fill `length` positions. */
export function repeatToLength<Item>(items: Item[], length: number): Item[] {
  return Array.from({ length: Math.ceil(length / items.length) }, () => items)
    .flat()
    .slice(0, length);
}
