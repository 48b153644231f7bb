import type Ionicons from '@expo/vector-icons/Ionicons';
import {
  convertKelvinToColor,
  effectIdSchema,
  PALETTE_COLORS,
  paletteIdSchema,
} from '@sconce/core/model';
import type { EffectId, PaletteId } from '@sconce/core/model';
import { capitalize } from 'es-toolkit';
import { EFFECT_LABELS } from '../utils/deviceText';
import { createGradient } from '../utils/lightColors';
import type { GradientColors } from '../utils/lightColors';

export interface Tile<Value> {
  value: Value;
  label: string;
  gradient: GradientColors;
  icon?: keyof typeof Ionicons.glyphMap;
}

export const PALETTE_TILES: Tile<PaletteId>[] = paletteIdSchema.options.map((value) => ({
  value,
  label: capitalize(value),
  gradient: createGradient(PALETTE_COLORS[value]),
}));

const WHITE_PRESETS = { Warm: 2700, Soft: 3500, Neutral: 4800, Daylight: 6500 };

export const WHITE_TILES: Tile<number>[] = Object.entries(WHITE_PRESETS).map(([label, value]) => {
  const color = convertKelvinToColor(value);
  return { value, label, gradient: createGradient([{ ...color, sat: color.sat / 2 }, color]) };
});

const EFFECT_LOOKS: Record<EffectId, Pick<Tile<EffectId>, 'gradient' | 'icon'>> = {
  breathing: { icon: 'pulse', gradient: ['#0ea5e9', '#4338ca'] },
  cycle: { icon: 'sync', gradient: ['#f97316', '#db2777'] },
  rainbow: { icon: 'color-filter', gradient: ['#ef4444', '#eab308', '#16a34a', '#2563eb'] },
  starry: { icon: 'sparkles', gradient: ['#1e1b4b', '#6d28d9'] },
  strobe: { icon: 'flash', gradient: ['#0f172a', '#64748b'] },
};

export const EFFECT_TILES: Tile<EffectId>[] = effectIdSchema.options.map((value) => ({
  value,
  label: EFFECT_LABELS[value],
  ...EFFECT_LOOKS[value],
}));
