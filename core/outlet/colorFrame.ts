import { clamp, isEqual, uniqWith } from 'es-toolkit';
import {
  convertColorToKelvin,
  convertKelvinToColor,
  effectIdSchema,
  MAX_KELVIN,
  MIN_KELVIN,
  PALETTE_COLORS,
  paletteIdSchema,
  repeatToLength,
  replaceLights,
} from '../model';
import type { DeviceState, EffectId, LightColor, PaletteId } from '../model';

export const WIRE_MODE = {
  color: 1,
  white: 2,
  breathing: 3,
  strobe: 4,
  cycle: 5,
  rainbow: 6,
  starry: 7,
} as const;

/** Applies until a static frame shows the real count. Effect frames list colours, not lights. */
const DOCUMENTED_LIGHT_COUNT = 9;
const MAX_EFFECT_COLORS = 9;
const MAX_WIRE_SPEED = 7;
const PLAIN_WHITE: LightColor = { hue: 0, sat: 0 };

export interface ColorEntry extends LightColor {
  isOn: boolean;
  brightness: number;
  kelvin?: number;
}

export interface ColorFrame {
  mode: number;
  entries: ColorEntry[];
  speed?: number;
  /** The brightness of an effect with a random palette. */
  level?: number;
}

export function isStaticMode(mode: number): boolean {
  return mode === WIRE_MODE.color || mode === WIRE_MODE.white;
}

function encodeSpeed(speed: number): number {
  return Math.round(((speed - 1) * MAX_WIRE_SPEED) / 9);
}

/** Keeps `previousSpeed` while it maps to `wireSpeed`: ten speeds share eight wire values. */
function decodeSpeed(wireSpeed: number | undefined, previousSpeed: number): number {
  if (wireSpeed === undefined || wireSpeed === encodeSpeed(previousSpeed)) return previousSpeed;
  return clamp(Math.round((wireSpeed * 9) / MAX_WIRE_SPEED) + 1, 1, 10);
}

function extractColors(lights: LightColor[]): LightColor[] {
  return lights.map(({ hue, sat }) => ({ hue, sat }));
}

/** Starry night takes exactly two colours, and the colour cycle at least two. */
function fitColorsToEffect(colors: LightColor[], effect: EffectId): LightColor[] {
  if (effect === 'starry') return [...colors, PLAIN_WHITE].slice(0, 2);
  if (effect === 'cycle' && colors.length < 2) return [...colors, PLAIN_WHITE];
  return colors.slice(0, MAX_EFFECT_COLORS);
}

export function encodeColorFrame(state: DeviceState): ColorFrame {
  const { nightOn, mode, brightness, kelvin, effect, perLight } = state;
  if (nightOn && mode === 'effect') {
    const colors = state.palette
      ? PALETTE_COLORS[state.palette]
      : uniqWith(extractColors(perLight), isEqual);
    return {
      mode: WIRE_MODE[effect],
      entries: fitColorsToEffect(colors, effect).map((color) => ({
        ...color,
        isOn: true,
        brightness,
      })),
      speed: encodeSpeed(state.speed),
      level: brightness,
    };
  }
  // An off frame keeps each colour and level, so that any phone can switch the same look back on.
  const entries = perLight.map(({ hue, sat, brightness: share }): ColorEntry => {
    const level = share > 0 ? Math.max(1, Math.round((brightness * share) / 100)) : 0;
    const color = mode === 'white' ? convertKelvinToColor(kelvin) : { hue, sat };
    return { ...color, isOn: nightOn && level > 0, brightness: level, kelvin };
  });
  return { mode: nightOn && mode === 'white' ? WIRE_MODE.white : WIRE_MODE.color, entries };
}

function listLiveValues({ mode, entries }: ColorFrame): unknown[] {
  return entries.map(({ isOn, brightness, hue, sat, kelvin }) =>
    mode === WIRE_MODE.white
      ? [mode, isOn, brightness, kelvin]
      : [mode, isOn, brightness, hue, sat],
  );
}

function findPalette(
  entries: ColorEntry[],
  fitColors: (colors: LightColor[]) => LightColor[],
): PaletteId | null {
  const colors = extractColors(entries);
  return (
    paletteIdSchema.options.find((id) => isEqual(fitColors(PALETTE_COLORS[id]), colors)) ?? null
  );
}

function resizeLights(state: DeviceState, lightCount: number): DeviceState {
  const { hue, sat } = state;
  const perLight = Array.from(
    { length: lightCount },
    (_, index) => state.perLight[index] ?? { index: index + 1, hue, sat, brightness: 100 },
  );
  return { ...state, perLight };
}

function decodeEffectFrame(
  frame: ColorFrame,
  effect: EffectId,
  previous: DeviceState,
): DeviceState {
  const level = frame.level ?? Math.max(...frame.entries.map((entry) => entry.brightness));
  const colors = repeatToLength(extractColors(frame.entries), previous.perLight.length);
  const perLight = previous.perLight.map((light, index) => ({ ...light, ...colors[index] }));
  return {
    ...replaceLights(previous, perLight),
    nightOn: level > 0 && frame.entries.some((entry) => entry.isOn),
    brightness: level || previous.brightness,
    mode: 'effect',
    effect,
    palette: findPalette(frame.entries, (paletteColors) =>
      fitColorsToEffect(paletteColors, effect),
    ),
  };
}

/** Recognises the off frame of a white light, which has to use colour mode. */
function inferKelvin(entries: ColorEntry[]): number | null {
  const [color, otherColor] = uniqWith(extractColors(entries), isEqual);
  return color && !otherColor ? convertColorToKelvin(color) : null;
}

function decodeStaticFrame({ mode, entries }: ColorFrame, previous: DeviceState): DeviceState {
  const nightOn = entries.some((entry) => entry.isOn && entry.brightness > 0);
  const getLevel = (entry: ColorEntry): number => (entry.isOn || !nightOn ? entry.brightness : 0);
  const brightness = Math.max(...entries.map(getLevel));
  if (brightness === 0) return { ...previous, nightOn: false };

  const perLight = entries.map((entry, index) => ({
    index: index + 1,
    hue: entry.hue,
    sat: entry.sat,
    brightness: Math.round((getLevel(entry) / brightness) * 100),
  }));
  const palette = findPalette(entries, (colors) => repeatToLength(colors, entries.length));
  const state = { ...replaceLights(previous, perLight), nightOn, brightness, palette };

  if (mode === WIRE_MODE.white) {
    const reportedKelvin = Math.round(entries[0]?.kelvin ?? previous.kelvin);
    return { ...state, mode: 'white', kelvin: clamp(reportedKelvin, MIN_KELVIN, MAX_KELVIN) };
  }
  const kelvin = nightOn ? null : inferKelvin(entries);
  return kelvin ? { ...state, mode: 'white', kelvin } : { ...state, mode: 'color' };
}

/**
 * Reads a reported frame. A frame holds less than the state does (no overall brightness, and no
 * effect while off), so `previous` is kept whenever it would produce this same frame.
 */
export function decodeColorFrame(reportedFrame: ColorFrame, previous: DeviceState): DeviceState {
  const { mode, entries, speed, level } = reportedFrame;
  const knownLightCount = previous.perLight.length || DOCUMENTED_LIGHT_COUNT;
  // A lone static entry stands for all the lights.
  const lightCount = isStaticMode(mode) && entries.length > 1 ? entries.length : knownLightCount;
  const effect = effectIdSchema.options.find((id) => WIRE_MODE[id] === mode);
  const frame = effect ? reportedFrame : { mode, entries: repeatToLength(entries, lightCount) };
  const base = resizeLights(previous, lightCount);
  if (effect) base.speed = decodeSpeed(speed, previous.speed);

  const isRandomEffect = effect !== undefined && level !== undefined;
  const matchingState = [true, false]
    .map((nightOn) => ({ ...base, nightOn }))
    .find((state) => isEqual(listLiveValues(encodeColorFrame(state)), listLiveValues(frame)));
  if (matchingState && !isRandomEffect) return matchingState;
  return effect ? decodeEffectFrame(frame, effect, base) : decodeStaticFrame(frame, base);
}
