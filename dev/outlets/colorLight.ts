import { z } from 'zod';

export interface Led {
  on: boolean;
  brightness: number;
  hue: number;
  sat: number;
  kelvin: number;
}

export interface ColorLightState {
  mode: number;
  /** One entry per LED in modes 1 and 2, and the effect's colours in the others. */
  leds: Led[];
  speed: number;
}

const SELECTOR = 5;
const DEFAULT_LED: Led = { on: false, brightness: 60, hue: 30, sat: 80, kelvin: 4000 };
const EFFECT_COLOR_COUNTS: Partial<Record<number, [min: number, max: number]>> = {
  3: [1, 9],
  4: [1, 9],
  5: [2, 9],
  6: [1, 9],
  7: [2, 2],
};

const percent = z.int().min(0).max(100);
const kelvin = z.int().min(1000).max(40_000);
const entry = z.tuple(
  [z.literal([0, 1]), percent, z.union([z.tuple([z.int().min(0).max(360), percent]), kelvin])],
  kelvin,
);
const writeArgsSchema = z.tuple([
  z.literal(SELECTOR),
  z.int().min(1).max(7),
  z.array(entry).min(1),
  z.int().min(0).max(7).optional(),
  z.literal([0, 1]).optional(),
  percent.optional(),
]);

/** The LEDs of a Model A faceplate: callbacks 17 and 18. */
export class ColorLight {
  state: ColorLightState;

  constructor(readonly lightCount: number) {
    this.state = { mode: 1, leds: Array.from({ length: lightCount }, () => DEFAULT_LED), speed: 0 };
  }

  /** Returns false if `args` are not a valid write. */
  applyWrite(args: unknown): boolean {
    const parsedArgs = writeArgsSchema.safeParse(args).data;
    if (!parsedArgs) return false;
    const [, mode, entries, speed = 0] = parsedArgs;
    if (entries.some(([, , color]) => (typeof color === 'number') !== (mode === 2))) return false;
    const writtenLeds = entries.map(([on, brightness, color], index): Led => ({
      ...(this.state.leds[index] ?? DEFAULT_LED),
      on: on === 1,
      brightness,
      ...(typeof color === 'number' ? { kelvin: color } : { hue: color[0], sat: color[1] }),
    }));

    const colorCounts = EFFECT_COLOR_COUNTS[mode];
    if (colorCounts) {
      if (entries.length < colorCounts[0] || entries.length > colorCounts[1]) return false;
      this.state = { mode, leds: writtenLeds, speed };
      return true;
    }
    // A lone colour entry fills every LED. A lone white entry does not.
    const fillLed = mode === 1 && entries.length === 1 ? writtenLeds[0] : undefined;
    const leds = Array.from(
      { length: this.lightCount },
      (_, index) => writtenLeds[index] ?? fillLed ?? { ...DEFAULT_LED, brightness: 0 },
    );
    this.state = { mode, leds, speed: this.state.speed };
    return true;
  }

  getReadArgs(): unknown[] {
    const { mode, leds, speed } = this.state;
    const entries = leds.map((led) => [
      Number(led.on),
      led.brightness,
      [led.hue, led.sat],
      led.kelvin,
    ]);
    return mode <= 2 ? [SELECTOR, mode, entries] : [SELECTOR, mode, entries, speed, 0, 100];
  }
}
