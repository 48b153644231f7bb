import { pick } from 'es-toolkit';
import { z } from 'zod';
import { runFirmwareUpdate } from './firmwareUpdate';
import type { SimulatedOutlet } from './simulatedOutlet';

export const wireRequestSchema = z.object({
  packetID: z.int().min(100_000).max(999_999),
  payload: z.object({ callbackName: z.int(), callbackArgs: z.unknown().optional() }),
});
export type WireRequest = z.infer<typeof wireRequestSchema>;

export const WRITE_CALLBACKS = [2, 10, 14, 17, 21];

const flag = z.literal([0, 1]);
const socketArgsSchema = z.tuple([z.literal([1, 2]), flag]);
const nightlightArgsSchema = z.tuple([flag, z.int().min(0).max(100)]);
const configArgsSchema = z.tuple([z.object({ acc_prefs: z.record(z.string(), z.int()) })]);
const updateArgsSchema = z.tuple([z.literal([1, 2]), flag]);

function getDeviceInfo({
  serial,
  faceplate,
  firmware,
  revision,
  isFaceplateAttached,
}: SimulatedOutlet): object {
  return {
    IM: { sn: serial, device: 'InvisOutlet', fw_rev: firmware.mcu, hw_rev: `rev${revision}` },
    ...(isFaceplateAttached && {
      PM: {
        sn: faceplate.serial,
        device: 'InvisDeco',
        type: faceplate.model === 'A' ? 'Aura' : 'deco',
        online: true,
        fw_rev: firmware.faceplate,
      },
    }),
  };
}

/** Returns the `callbackArgs` of a read, or undefined if the outlet refuses it. */
export function getReadArgs(outlet: SimulatedOutlet, callbackName: number): unknown {
  const { firmware, availableFirmware } = outlet;
  const faceplate = outlet.isFaceplateAttached ? outlet.faceplate : undefined;
  switch (callbackName) {
    case 1:
      return {
        acc_prefs: faceplate?.preferences ?? {},
        sys_prefs: { mqtt: { enabled: 0, user: 'outlet', pass: 'simulated-mqtt-secret' } },
      };
    case 9:
      return outlet.sockets.map(Number);
    case 11:
      return faceplate && [faceplate.model === 'A' ? 1 : 0, faceplate.sensors.getWireFields()];
    case 12:
      return getDeviceInfo(outlet);
    case 15:
      return (
        faceplate?.nightlight && [Number(faceplate.nightlight.on), faceplate.nightlight.brightness]
      );
    case 18:
      return faceplate?.colorLight?.getReadArgs() ?? [];
    case 20:
      return {
        IM: { fw_rev: firmware.mcu, available_fw_rev: availableFirmware.mcu },
        PM: faceplate && {
          fw_rev: firmware.faceplate,
          available_fw_rev: availableFirmware.faceplate,
        },
      };
    default:
      return undefined;
  }
}

/** Returns the `PUBACK` of a write, or null if the outlet sends no reply. */
export function applyWrite(outlet: SimulatedOutlet, request: WireRequest): 0 | 1 | null {
  const { callbackName, callbackArgs } = request.payload;
  const { faceplate } = outlet;
  if (outlet.conditions.isRefusingWrites) return 0;
  switch (callbackName) {
    case 2: {
      const args = configArgsSchema.safeParse(callbackArgs).data;
      if (!args) return 0;
      const changes = pick(args[0].acc_prefs, Object.keys(faceplate.preferences));
      faceplate.preferences = { ...faceplate.preferences, ...changes };
      if (faceplate.adaptBrightness()) outlet.pushState(15);
      return 1;
    }
    case 10: {
      const args = socketArgsSchema.safeParse(callbackArgs).data;
      if (!args) return 0;
      outlet.sockets[args[0] - 1] = args[1] === 1;
      outlet.pushState(9);
      return 1;
    }
    case 14: {
      const args = nightlightArgsSchema.safeParse(callbackArgs).data;
      if (!args || !faceplate.nightlight || !outlet.isFaceplateAttached) return 0;
      faceplate.nightlight = { on: args[0] === 1, brightness: args[1] };
      faceplate.adaptBrightness();
      outlet.pushState(15);
      return 1;
    }
    case 17:
      if (!outlet.isFaceplateAttached || !faceplate.colorLight?.applyWrite(callbackArgs)) return 0;
      outlet.pushState(18);
      // The indicator's LEDs are pushed under the same callback, with another selector.
      outlet.pushFrame(18, [7, 1, [[1, 60, [120, 100], 4000]]]);
      return 1;
    default: {
      const args = updateArgsSchema.safeParse(callbackArgs).data;
      const component = args?.[0] === 1 ? 'mcu' : 'faceplate';
      const isCurrent = outlet.firmware[component] === outlet.availableFirmware[component];
      if (!args || isCurrent || outlet.updateProgress !== null) return 0;
      void runFirmwareUpdate(outlet, component, request.packetID);
      return outlet.revision === 'B' && component === 'mcu' ? null : 1;
    }
  }
}
