import { convertKelvinToColor } from '@sconce/core/model';
import type { DeviceState, LightColor } from '@sconce/core/model';
import { colord } from 'colord';

export type GradientColors = readonly [string, string, ...string[]];

export interface DisplayedLight {
  color: LightColor;
  /** From 0 to 1. */
  level: number;
}

export function convertToHex({ hue, sat }: LightColor): string {
  return colord({ h: hue, s: sat, v: 100 }).toHex();
}

export function createGradient(colors: LightColor[]): GradientColors {
  const [first = '#ffffff', second = first, ...others] = colors.map(convertToHex);
  return [first, second, ...others];
}

/** The lights as they look now. A Model P has one warm white light. */
export function listDisplayedLights({
  nightOn,
  brightness,
  mode,
  kelvin,
  perLight,
}: DeviceState): DisplayedLight[] {
  const white = convertKelvinToColor(kelvin);
  const overallLevel = nightOn ? brightness / 100 : 0;
  if (perLight.length === 0) return [{ color: white, level: overallLevel }];
  return perLight.map((light) => ({
    color: mode === 'white' ? white : light,
    level: mode === 'effect' ? overallLevel : (overallLevel * light.brightness) / 100,
  }));
}
