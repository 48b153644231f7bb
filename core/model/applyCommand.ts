import { convertKelvinToColor } from './colors';
import type { LightColor } from './colors';
import type { Command } from './commands';
import { PALETTE_COLORS, repeatToLength } from './palettes';
import type { PaletteId } from './palettes';
import { replaceLights } from './state';
import type { DeviceState, SingleLight } from './state';

function isAnyLightLit(perLight: SingleLight[]): boolean {
  return perLight.some((light) => light.brightness > 0);
}

function switchLightOn(state: DeviceState): DeviceState {
  const perLight = isAnyLightLit(state.perLight)
    ? state.perLight
    : state.perLight.map((light) => ({ ...light, brightness: 100 }));
  return { ...state, perLight, nightOn: true };
}

function applyColors(state: DeviceState, colors: LightColor[]): DeviceState {
  const lightColors = repeatToLength(colors, state.perLight.length);
  const perLight = state.perLight.map((light, index) => ({ ...light, ...lightColors[index] }));
  return switchLightOn(replaceLights(state, perLight));
}

function applyPalette(state: DeviceState, palette: PaletteId): DeviceState {
  return { ...applyColors(state, PALETTE_COLORS[palette]), palette };
}

function applyBrightness(state: DeviceState, brightness: number): DeviceState {
  const manualState = { ...state, adaptive: { ...state.adaptive, enabled: false } };
  // 0 switches off and keeps the level, so that switching on has a level to return to.
  return brightness === 0
    ? { ...manualState, nightOn: false }
    : switchLightOn({ ...manualState, brightness });
}

function applySingleLight(state: DeviceState, change: Partial<SingleLight>): DeviceState {
  // Leaving white mode must not change how the other lights look.
  const whiteTint = state.mode === 'white' ? convertKelvinToColor(state.kelvin) : {};
  const perLight = state.perLight.map((light) => ({
    ...light,
    ...whiteTint,
    ...(light.index === change.index ? change : {}),
  }));
  return {
    ...replaceLights(state, perLight),
    mode: 'color',
    palette: null,
    nightOn: isAnyLightLit(perLight),
  };
}

/**
 * Returns the state that `command` leads to. Both the optimistic overlay and the frames sent to an
 * outlet are built from this function. `outletOn` is derived afterwards, with `isOutletOn`.
 */
export function applyCommand(state: DeviceState, command: Command): DeviceState {
  switch (command.property) {
    case 'outletOn':
      return { ...state, socket1On: command.value, socket2On: command.value };
    case 'forceSocketOff':
      return { ...state, [`socket${command.value}On`]: false };
    case 'nightOn':
      return command.value ? switchLightOn(state) : { ...state, nightOn: false };
    case 'brightness':
      return applyBrightness(state, command.value);
    case 'color':
      return { ...applyColors(state, [command.value]), mode: 'color', palette: null };
    case 'perLight':
      return applySingleLight(state, command.value);
    case 'palette':
      return { ...applyPalette(state, command.value), mode: 'color' };
    case 'effectPalette':
      return { ...applyPalette(state, command.value), mode: 'effect' };
    case 'kelvin':
      return switchLightOn({ ...state, mode: 'white', kelvin: command.value });
    case 'effect':
      return switchLightOn({ ...state, mode: 'effect', effect: command.value });
    case 'socket1On':
    case 'socket2On':
    case 'adaptive':
    case 'presenceLight':
    case 'speed':
    case 'childLock':
      return { ...state, [command.property]: command.value };
    case 'identify':
    case 'checkFirmware':
    case 'installFirmware':
      return state;
  }
}
