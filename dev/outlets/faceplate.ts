import { omit } from 'es-toolkit';
import { ColorLight } from './colorLight';
import type { OutletSpec, SensorValues } from './outletSpec';
import { SensorBank } from './sensorBank';

const DEFAULT_SENSORS: Record<OutletSpec['model'], SensorValues> = {
  P: { temp: 21.5, humidity: 45, presence: 0, aq: 30, lux: 40 },
  A: { lux: 40 },
};
const COMMON_PREFERENCES = {
  capacitiveCtrl: 1,
  outletPwrIndicatorOn: 1,
  pmIndicatorBrightness: 60,
};
const MODEL_P_PREFERENCES = {
  adaptiveNightlightFeature: 0,
  adaptiveMinBrightness: 5,
  adaptiveMaxBrightness: 80,
  occupancyNightlightFeature: 0,
};

/** The swappable module with the light, the sensors and their preferences. */
export class Faceplate {
  readonly serial: string;
  readonly model: OutletSpec['model'];
  readonly sensors: SensorBank;
  readonly colorLight?: ColorLight;
  nightlight?: { on: boolean; brightness: number };
  preferences: Record<string, number>;

  constructor(spec: OutletSpec) {
    this.serial = `${spec.serial}-${spec.model}`;
    this.model = spec.model;
    this.sensors = new SensorBank(
      spec.sensors ?? DEFAULT_SENSORS[spec.model],
      spec.isDrifting ?? false,
    );
    const preferences: Record<string, number> = {
      ...COMMON_PREFERENCES,
      ...(spec.model === 'P' && MODEL_P_PREFERENCES),
    };
    this.preferences = omit(preferences, spec.missingPreferences ?? []);
    if (spec.model === 'A') this.colorLight = new ColorLight(spec.lightCount ?? 9);
    else this.nightlight = { on: false, brightness: 40 };
  }

  /** Applies adaptive brightness. Returns true if the nightlight changed. */
  adaptBrightness(): boolean {
    const { adaptiveMinBrightness: min = 0, adaptiveMaxBrightness: max = 100 } = this.preferences;
    if (!this.nightlight || !this.preferences.adaptiveNightlightFeature) return false;
    const ratio = Math.min(1, Math.max(0, (this.sensors.values.lux ?? 0) / 200));
    const previousBrightness = this.nightlight.brightness;
    this.nightlight.brightness = Math.round(min + (max - min) * ratio);
    return this.nightlight.brightness !== previousBrightness;
  }

  /** Applies the nightlight-on-presence setting. Returns true if the nightlight changed. */
  followPresence(): boolean {
    if (!this.nightlight || !this.preferences.occupancyNightlightFeature) return false;
    const wasOn = this.nightlight.on;
    this.nightlight.on = Boolean(this.sensors.values.presence);
    return this.nightlight.on !== wasOn;
  }
}
