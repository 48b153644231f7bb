import { commandSchema, formatMemberId } from '@sconce/core/model';
import type { Command, LightColor, RoutineAction, RoutineKind } from '@sconce/core/model';
import { capitalize } from 'es-toolkit';
import type { HomeContents } from '../stores/recordsStore';
import { EFFECT_LABELS, getMemberLabel } from './deviceText';

export const ROUTINE_LABELS: Record<RoutineKind, string> = {
  leaving: 'Leaving',
  returning: 'Returning',
};

/** A routine never overrides Keep on and never starts an update. */
export const STEP_PROPERTIES = [
  'outletOn',
  'socket1On',
  'socket2On',
  'nightOn',
  'brightness',
  'color',
  'palette',
  'kelvin',
  'effect',
  'speed',
  'adaptive',
  'presenceLight',
  'childLock',
] as const;
export type StepProperty = (typeof STEP_PROPERTIES)[number];
export type StepCommand = Extract<Command, { property: StepProperty }>;

export const GROUP_PROPERTIES = { outlet: ['outletOn'], light: ['nightOn', 'brightness'] } as const;

const HUE_NAMES: [upperHue: number, name: string][] = [
  [15, 'red'],
  [42, 'orange'],
  [70, 'yellow'],
  [160, 'green'],
  [195, 'turquoise'],
  [255, 'blue'],
  [290, 'purple'],
  [345, 'pink'],
];

function getColorName({ hue, sat }: LightColor): string {
  if (sat < 12) return 'white';
  return HUE_NAMES.find(([upperHue]) => hue < upperHue)?.[1] ?? 'red';
}

export function isStepCommand(command: Command): command is StepCommand {
  return STEP_PROPERTIES.some((property) => property === command.property);
}

/** Returns undefined if the stored action is not a valid step. */
export function parseActionCommand(action: RoutineAction): StepCommand | undefined {
  const command = commandSchema.safeParse(action).data;
  return command && isStepCommand(command) ? command : undefined;
}

/** Words a step as a sentence, such as "Turn off Desk lamp". */
export function describeAction(action: RoutineAction, contents: HomeContents): string {
  const { targetType, targetId } = action;
  const group = contents.groups.find(({ id }) => id === targetId);
  const name = group?.name ?? getMemberLabel(targetId, contents);
  const command = parseActionCommand(action);
  const verb = command?.value ? 'Turn on' : 'Turn off';
  switch (command?.property) {
    case 'outletOn':
      return `${verb} ${name}`;
    case 'socket1On':
    case 'socket2On': {
      const socket = command.property === 'socket1On' ? 1 : 2;
      return `${verb} ${getMemberLabel(formatMemberId({ deviceId: targetId, socket }), contents)}`;
    }
    case 'nightOn':
      return targetType === 'group' ? `${verb} ${name}` : `${verb} the light of ${name}`;
    case 'brightness':
      return `Set ${name} to ${command.value}% brightness`;
    case 'color':
      return `Set ${name} to ${getColorName(command.value)}`;
    case 'palette':
      return `Set ${name} to the ${capitalize(command.value)} palette`;
    case 'kelvin':
      return `Set ${name} to ${command.value} K white`;
    case 'effect':
      return `Play ${EFFECT_LABELS[command.value]} on ${name}`;
    case 'speed':
      return `Set the effect speed of ${name} to ${command.value}`;
    case 'adaptive': {
      const { enabled, min, max } = command.value;
      return enabled
        ? `Let ${name} adapt from ${min}% to ${max}%`
        : `Turn off adaptive brightness for ${name}`;
    }
    case 'presenceLight':
      return `${verb} nightlight on presence for ${name}`;
    case 'childLock':
      return `${verb} Child Lock for ${name}`;
    case undefined:
      return `Unknown step for ${name}`;
  }
}
