import type { ColorLightState } from './colorLight';
import { createMatterCodes } from './matterCodes';
import type { MatterCodes } from './matterCodes';
import type { FirmwareVersions, OutletConditions, SensorValues } from './outletSpec';
import type { SimulatedOutlet } from './simulatedOutlet';

/** One entry of the panel's `GET /outlets`. */
export interface OutletView {
  serial: string;
  model: 'P' | 'A';
  transport: 'ws' | 'tcp';
  port: number;
  lightCount: number;
  conditions: OutletConditions;
  matter: MatterCodes;
  state: {
    sockets: boolean[];
    nightlight?: { on: boolean; brightness: number };
    color?: ColorLightState;
    preferences: Record<string, number>;
    sensors: SensorValues;
    firmware: FirmwareVersions;
    availableFirmware: FirmwareVersions;
    updateProgress: number | null;
  };
}

export function describeOutlet(outlet: SimulatedOutlet): OutletView {
  const { serial, transport, conditions, faceplate, sockets } = outlet;
  return {
    serial,
    model: faceplate.model,
    transport,
    port: outlet.server.port,
    lightCount: faceplate.colorLight?.lightCount ?? 1,
    conditions,
    matter: createMatterCodes(outlet.discriminator),
    state: {
      sockets,
      nightlight: faceplate.nightlight,
      color: faceplate.colorLight?.state,
      preferences: faceplate.preferences,
      sensors: faceplate.sensors.values,
      firmware: outlet.firmware,
      availableFirmware: outlet.availableFirmware,
      updateProgress: outlet.updateProgress,
    },
  };
}
