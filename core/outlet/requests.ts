import type { DeviceState, FirmwareComponent, SocketNumber } from '../model';
import { isStaticMode, WIRE_MODE } from './colorFrame';
import type { ColorEntry, ColorFrame } from './colorFrame';

/** Every callback that Sconce uses. The reset callbacks (6, 7 and 25) are absent on purpose. */
export const CALLBACK = {
  readConfig: 1,
  writeConfig: 2,
  readSockets: 9,
  writeSocket: 10,
  readSensors: 11,
  readInfo: 12,
  writeNightlight: 14,
  readNightlight: 15,
  writeColor: 17,
  readColor: 18,
  checkUpdates: 20,
  startUpdate: 21,
  updateProgress: 22,
  updateResult: 23,
} as const;

/** Selects the nightlight's LEDs, as opposed to the indicator's. */
export const NIGHTLIGHT_SELECTOR = 5;

export interface OutletRequest {
  callbackName: (typeof CALLBACK)[keyof typeof CALLBACK];
  callbackArgs?: unknown[];
}

export const READ_REQUESTS = {
  config: { callbackName: CALLBACK.readConfig },
  sockets: { callbackName: CALLBACK.readSockets },
  sensors: { callbackName: CALLBACK.readSensors },
  info: { callbackName: CALLBACK.readInfo },
  nightlight: { callbackName: CALLBACK.readNightlight },
  color: { callbackName: CALLBACK.readColor, callbackArgs: [NIGHTLIGHT_SELECTOR] },
  updates: { callbackName: CALLBACK.checkUpdates },
} satisfies Record<string, OutletRequest>;

export type ConfigSettings = Partial<Pick<DeviceState, 'adaptive' | 'presenceLight' | 'childLock'>>;

export function buildSocketRequest(socket: SocketNumber, isOn: boolean): OutletRequest {
  return { callbackName: CALLBACK.writeSocket, callbackArgs: [socket, Number(isOn)] };
}

export function buildNightlightRequest({ nightOn, brightness }: DeviceState): OutletRequest {
  return { callbackName: CALLBACK.writeNightlight, callbackArgs: [Number(nightOn), brightness] };
}

export function buildColorRequest({ mode, entries, speed, level }: ColorFrame): OutletRequest {
  const encodeEntry = ({ isOn, brightness, hue, sat, kelvin }: ColorEntry): unknown[] => [
    Number(isOn),
    brightness,
    mode === WIRE_MODE.white ? kelvin : [hue, sat],
  ];
  const isRandomPalette = 0;
  const effectArgs = isStaticMode(mode) ? [] : [speed, isRandomPalette, level];
  return {
    callbackName: CALLBACK.writeColor,
    callbackArgs: [NIGHTLIGHT_SELECTOR, mode, entries.map(encodeEntry), ...effectArgs],
  };
}

export function buildConfigRequest(settings: ConfigSettings): OutletRequest {
  const { adaptive, presenceLight, childLock } = settings;
  const preferences = {
    ...(adaptive && {
      adaptiveNightlightFeature: Number(adaptive.enabled),
      adaptiveMinBrightness: adaptive.min,
      adaptiveMaxBrightness: adaptive.max,
    }),
    ...(presenceLight !== undefined && { occupancyNightlightFeature: Number(presenceLight) }),
    ...(childLock !== undefined && { capacitiveCtrl: Number(!childLock) }),
  };
  return { callbackName: CALLBACK.writeConfig, callbackArgs: [{ acc_prefs: preferences }] };
}

export function buildUpdateRequest(
  component: FirmwareComponent,
  downloadRoute: 'wifi' | 'throughOutlet',
): OutletRequest {
  return {
    callbackName: CALLBACK.startUpdate,
    callbackArgs: [component === 'mcu' ? 1 : 2, downloadRoute === 'wifi' ? 0 : 1],
  };
}
