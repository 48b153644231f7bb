import { isPlainObject } from 'es-toolkit';
import { z } from 'zod';
import { deviceIdSchema, firmwareVersionSchema, MAX_LIGHT_COUNT } from '../model';
import type { DeviceModel, FirmwareComponent, FirmwareVersions } from '../model';
import type { ColorEntry, ColorFrame } from './colorFrame';
import { CALLBACK, NIGHTLIGHT_SELECTOR } from './requests';
import type { ConfigSettings } from './requests';
import { parseSensorFields } from './sensorFields';
import type { SensorSample } from './sensorFields';
import { ignoreInvalid, wireFlag, wireNumber, wirePercent } from './wireValues';

/** The outlet's web partition updates before its main firmware, with its own percentage. */
export type UpdatePart = FirmwareComponent | 'webPartition';

export interface InfoReport {
  type: 'info';
  serial: string;
  firmware: FirmwareVersions;
  faceplate?: { serial?: string; model: DeviceModel; isOnline: boolean };
}

/** The content of a read reply or a push. */
export type OutletReport =
  | InfoReport
  | { type: 'config'; settings: ConfigSettings }
  | { type: 'sockets'; socket1On: boolean; socket2On: boolean }
  | { type: 'sensors'; samples: SensorSample[] }
  | { type: 'nightlight'; isOn: boolean; brightness: number }
  | { type: 'color'; frame: ColorFrame }
  | { type: 'updates'; installed: FirmwareVersions; available: FirmwareVersions }
  | { type: 'updateStart'; part: UpdatePart; isOk: boolean }
  | { type: 'updateProgress'; part: UpdatePart; percent: number }
  | { type: 'updateResult'; part: UpdatePart; isOk: boolean };

const version = ignoreInvalid(firmwareVersionSchema);

const infoSchema = z
  .object({
    IM: z.object({ sn: deviceIdSchema, fw_rev: version }),
    PM: ignoreInvalid(
      z.object({
        sn: ignoreInvalid(deviceIdSchema),
        type: ignoreInvalid(z.string()),
        online: ignoreInvalid(wireFlag),
        fw_rev: version,
      }),
    ),
  })
  .transform(({ IM, PM }): OutletReport => ({
    type: 'info',
    serial: IM.sn,
    firmware: { mcu: IM.fw_rev, faceplate: PM?.fw_rev },
    faceplate: PM && {
      serial: PM.sn,
      model: PM.type === 'Aura' ? 'A' : 'P',
      isOnline: PM.online ?? true,
    },
  }));

// `sys_prefs` is left out of the schema, and so dropped: it can hold a password.
const configSchema = z
  .object({
    acc_prefs: z.object({
      capacitiveCtrl: ignoreInvalid(wireFlag),
      occupancyNightlightFeature: ignoreInvalid(wireFlag),
      adaptiveNightlightFeature: ignoreInvalid(wireFlag),
      adaptiveMinBrightness: wirePercent.catch(0),
      adaptiveMaxBrightness: wirePercent.catch(100),
    }),
  })
  .transform(({ acc_prefs: preferences }): OutletReport => {
    const { capacitiveCtrl, occupancyNightlightFeature, adaptiveNightlightFeature } = preferences;
    const settings: ConfigSettings = {};
    if (capacitiveCtrl !== undefined) settings.childLock = !capacitiveCtrl;
    if (occupancyNightlightFeature !== undefined) {
      settings.presenceLight = occupancyNightlightFeature;
    }
    if (adaptiveNightlightFeature !== undefined) {
      settings.adaptive = {
        enabled: adaptiveNightlightFeature,
        min: preferences.adaptiveMinBrightness,
        max: preferences.adaptiveMaxBrightness,
      };
    }
    return { type: 'config', settings };
  });

const socketPair = z.tuple([wireFlag, wireFlag]);
const socketsSchema = z
  .union([socketPair, z.tuple([z.unknown(), socketPair]).transform(([, pair]) => pair)])
  .transform(([socket1On, socket2On]): OutletReport => ({ type: 'sockets', socket1On, socket2On }));

const sensorsSchema = z
  .tuple([z.unknown(), z.custom<Record<string, unknown>>(isPlainObject)])
  .transform(([, fields]): OutletReport => ({
    type: 'sensors',
    samples: parseSensorFields(fields),
  }));

const nightlightSchema = z
  .tuple([wireFlag, wirePercent])
  .transform(([isOn, brightness]): OutletReport => ({ type: 'nightlight', isOn, brightness }));

const wireHue = wireNumber
  .pipe(z.number().min(0).max(360))
  .transform((hue) => Math.round(hue) % 360);
const colorEntrySchema = z
  .tuple(
    [wireFlag, wirePercent, z.union([z.tuple([wireHue, wirePercent]), wireNumber])],
    wireNumber,
  )
  .transform(([isOn, brightness, color, kelvin]): ColorEntry =>
    typeof color === 'number'
      ? { isOn, brightness, hue: 0, sat: 0, kelvin: color }
      : { isOn, brightness, hue: color[0], sat: color[1], kelvin },
  );

const colorSchema = z
  .tuple(
    [
      z.literal(NIGHTLIGHT_SELECTOR),
      z.int().min(1).max(7),
      z.array(colorEntrySchema).min(1).max(MAX_LIGHT_COUNT),
    ],
    wirePercent,
  )
  .transform(([, mode, entries, speed, isRandomPalette, level]): OutletReport => ({
    type: 'color',
    frame: { mode, entries, speed, level: isRandomPalette ? level : undefined },
  }));

const moduleVersions = z.object({ fw_rev: version, available_fw_rev: version });
const updatesSchema = z
  .object({ IM: moduleVersions, PM: ignoreInvalid(moduleVersions) })
  .transform(({ IM, PM }): OutletReport => ({
    type: 'updates',
    installed: { mcu: IM.fw_rev, faceplate: PM?.fw_rev },
    available: { mcu: IM.available_fw_rev, faceplate: PM?.available_fw_rev },
  }));

const UPDATE_PARTS = { 1: 'mcu', 2: 'faceplate', 3: 'webPartition' } as const;
const updatePart = z.literal([1, 2, 3]).transform((part) => UPDATE_PARTS[part]);
const updateOutcome = z.tuple([updatePart, wireFlag]);

const REPORT_SCHEMAS: Partial<Record<number, z.ZodType<OutletReport>>> = {
  [CALLBACK.readInfo]: infoSchema,
  [CALLBACK.readConfig]: configSchema,
  [CALLBACK.readSockets]: socketsSchema,
  [CALLBACK.readSensors]: sensorsSchema,
  [CALLBACK.readNightlight]: nightlightSchema,
  [CALLBACK.readColor]: colorSchema,
  [CALLBACK.checkUpdates]: updatesSchema,
  [CALLBACK.startUpdate]: updateOutcome.transform(([part, isOk]): OutletReport => ({
    type: 'updateStart',
    part,
    isOk,
  })),
  [CALLBACK.updateProgress]: z
    .tuple([updatePart, wirePercent])
    .transform(([part, percent]): OutletReport => ({ type: 'updateProgress', part, percent })),
  [CALLBACK.updateResult]: updateOutcome.transform(([part, isOk]): OutletReport => ({
    type: 'updateResult',
    part,
    isOk,
  })),
};

const envelopeSchema = z.object({
  sn: z.string().optional(),
  packetID: z.number().optional(),
  PUBACK: wireFlag.optional(),
  payload: z.object({ callbackName: z.int(), callbackArgs: z.unknown().optional() }).optional(),
});

export interface ParsedFrame {
  serial?: string;
  packetId?: number;
  callbackName?: number;
  /** Only an explicit `PUBACK` of 0 is a refusal. */
  isRefusal: boolean;
  /** Absent for a write reply, and for a payload that is unknown or malformed. */
  report?: OutletReport;
}

/** Returns undefined if `frame` is not an envelope. */
export function parseFrame(frame: unknown): ParsedFrame | undefined {
  const envelope = envelopeSchema.safeParse(frame).data;
  if (!envelope) return undefined;
  const { sn, packetID, PUBACK, payload } = envelope;
  const isRefusal = PUBACK === false;
  const schema = payload && !isRefusal ? REPORT_SCHEMAS[payload.callbackName] : undefined;
  return {
    serial: sn,
    packetId: packetID,
    callbackName: payload?.callbackName,
    isRefusal,
    report: schema?.safeParse(payload?.callbackArgs).data,
  };
}
