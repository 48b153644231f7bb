import type { OutletSpec } from './outletSpec';

const SPECS: OutletSpec[] = [
  {
    serial: 'SIM-P1',
    model: 'P',
    isPairing: true,
    discriminator: 3840,
    sensors: { temp: 19.6, humidity: 48, presence: 0, aq: 28, lux: 12 },
  },
  {
    serial: 'SIM-P2',
    model: 'P',
    availableFirmware: { mcu: '1.3.0' },
    sensors: { temp: 22.8, humidity: 56, presence: 0, aq: 74, lux: 160 },
  },
  {
    serial: 'SIM-P3',
    model: 'P',
    isMatterPaired: true,
    sensors: { temp: 21.2, humidity: 43, presence: 1, lux: 90 },
  },
  { serial: 'SIM-A1', model: 'A', isPairing: true, discriminator: 2345, lightCount: 4 },
  {
    serial: 'SIM-A2',
    model: 'A',
    revision: 'B',
    isMatterPaired: true,
    availableFirmware: { mcu: '1.3.0', faceplate: '2.1.0' },
  },
  {
    serial: 'SIM-P4',
    model: 'P',
    sensors: { temp: 14.1, humidity: 63, lux: 5 },
    missingPreferences: ['occupancyNightlightFeature'],
  },
  { serial: 'SIM-P5', model: 'P', transport: 'tcp', availableFirmware: { mcu: '1.3.0' } },
];

/** The outlets take the ports that follow `panelPort`, or free ones without it. */
export function listDefaultOutlets(panelPort?: number): OutletSpec[] {
  return SPECS.map((spec, index) => ({
    port: panelPort && panelPort + index + 1,
    discriminator: 1000 + index,
    delayMs: 20,
    isDrifting: true,
    ...spec,
  }));
}
