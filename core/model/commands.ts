import { z } from 'zod';
import { kelvinSchema, lightColorSchema, percentSchema } from './colors';
import { firmwareComponentSchema } from './firmware';
import { paletteIdSchema } from './palettes';
import type { Capability, DeviceProfile } from './profile';
import { socketNumberSchema } from './sockets';
import { adaptiveSettingsSchema, effectIdSchema, singleLightSchema, speedSchema } from './state';

export const adaptiveRangeSchema = adaptiveSettingsSchema.refine(({ min, max }) => min < max, {
  path: ['max'],
  message: 'Maximum must be higher than minimum.',
});

function defineCommand<Property extends string, Value extends z.ZodType>(
  property: Property,
  value: Value,
): z.ZodObject<{ property: z.ZodLiteral<Property>; value: Value }> {
  return z.object({ property: z.literal(property), value });
}

/** Values are absolute, so that a repeated command has no further effect. */
export const commandSchema = z.discriminatedUnion('property', [
  defineCommand('outletOn', z.boolean()),
  defineCommand('socket1On', z.boolean()),
  defineCommand('socket2On', z.boolean()),
  // The only command that switches off a Keep on socket. The app sends it after a confirmation.
  defineCommand('forceSocketOff', socketNumberSchema),
  defineCommand('nightOn', z.boolean()),
  defineCommand('brightness', percentSchema),
  defineCommand('adaptive', adaptiveRangeSchema),
  defineCommand('presenceLight', z.boolean()),
  defineCommand('color', lightColorSchema),
  defineCommand('perLight', singleLightSchema.partial({ hue: true, sat: true, brightness: true })),
  defineCommand('palette', paletteIdSchema),
  defineCommand('kelvin', kelvinSchema),
  defineCommand('effect', effectIdSchema),
  defineCommand('effectPalette', paletteIdSchema),
  defineCommand('speed', speedSchema),
  defineCommand('childLock', z.boolean()),
  defineCommand('identify', z.literal(true)),
  defineCommand('checkFirmware', z.literal(true)),
  defineCommand('installFirmware', firmwareComponentSchema),
]);
export type Command = z.infer<typeof commandSchema>;
export type CommandProperty = Command['property'];

export const REQUIRED_CAPABILITY: Record<CommandProperty, Capability> = {
  outletOn: 'outlet',
  socket1On: 'outlet',
  socket2On: 'outlet',
  forceSocketOff: 'outlet',
  nightOn: 'light',
  brightness: 'light',
  adaptive: 'adaptive',
  presenceLight: 'presenceLight',
  color: 'color',
  perLight: 'color',
  palette: 'color',
  kelvin: 'color',
  effect: 'color',
  effectPalette: 'color',
  speed: 'color',
  childLock: 'childLock',
  identify: 'light',
  checkFirmware: 'outlet',
  installFirmware: 'outlet',
};

export function isCommandSupported(command: Command, profile: DeviceProfile): boolean {
  if (command.property === 'perLight' && command.value.index > profile.lightCount) return false;
  return profile.capabilities.includes(REQUIRED_CAPABILITY[command.property]);
}
