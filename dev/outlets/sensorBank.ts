import type { SensorName, SensorValues } from './outletSpec';

const DRIFT_AMPLITUDE: Record<SensorName, number> = {
  temp: 0.3,
  humidity: 1.5,
  aq: 3,
  presence: 0,
  lux: 0,
};
const DRIFT_PERIOD_MS = 10 * 60_000;

export class SensorBank {
  private driftStartMs = Date.now();

  constructor(
    public values: SensorValues,
    private readonly isDrifting: boolean,
  ) {}

  /** Ignores sensors that the outlet does not have. */
  setValues(values: SensorValues): void {
    const entries = Object.entries(values).filter(([name]) => name in this.values);
    this.values = { ...this.values, ...Object.fromEntries(entries) };
    this.driftStartMs = Date.now();
  }

  /** Sends some numbers as strings and one flag as a boolean, as real firmware does. */
  getWireFields(): Record<string, unknown> {
    const { temp, humidity, presence, aq, lux } = this.values;
    return {
      ...(temp !== undefined && { temp_valid: 1, temp_celsius: this.readValue('temp').toFixed(2) }),
      ...(humidity !== undefined && { humidity: Math.round(this.readValue('humidity')) }),
      ...(aq !== undefined && {
        aqi_valid: 1,
        AQI: Math.round(this.readValue('aq')),
        AQI_accuracy: 3,
      }),
      ...(presence !== undefined && { occupancy_valid: true, occupancy_state: presence }),
      ...(lux !== undefined && { lux_valid: 1, lux: lux.toFixed(2) }),
    };
  }

  private readValue(name: SensorName): number {
    const phase = ((Date.now() - this.driftStartMs) / DRIFT_PERIOD_MS) * 2 * Math.PI;
    const drift = this.isDrifting ? Math.sin(phase) * DRIFT_AMPLITUDE[name] : 0;
    return (this.values[name] ?? 0) + drift;
  }
}
