import { MIN_KELVIN, REQUIRED_CAPABILITY } from '@sconce/core/model';
import type { Capability, Device, Group, RoutineKind } from '@sconce/core/model';
import type { Option } from '../../components/Segments';
import { getSocketName } from '../../utils/deviceText';
import { GROUP_PROPERTIES, STEP_PROPERTIES } from '../../utils/routineSteps';
import type { StepCommand, StepProperty } from '../../utils/routineSteps';

export type StepTarget = { type: 'device'; record: Device } | { type: 'group'; record: Group };

const PROPERTY_LABELS: Record<Exclude<StepProperty, `socket${string}`>, string> = {
  outletOn: 'Power',
  nightOn: 'Light',
  brightness: 'Brightness',
  color: 'Color',
  palette: 'Palette',
  kelvin: 'White',
  effect: 'Effect',
  speed: 'Effect speed',
  adaptive: 'Adaptive',
  presenceLight: 'On presence',
  childLock: 'Child Lock',
};

export function listPropertyOptions(
  target: StepTarget,
  capabilities: Capability[],
): Option<StepProperty>[] {
  if (target.type === 'group')
    return GROUP_PROPERTIES[target.record.type].map((value) => ({
      value,
      label: PROPERTY_LABELS[value],
    }));
  return STEP_PROPERTIES.filter((property) =>
    capabilities.includes(REQUIRED_CAPABILITY[property]),
  ).map((value) => ({
    value,
    label:
      value === 'socket1On' || value === 'socket2On'
        ? getSocketName(target.record, value === 'socket1On' ? 1 : 2)
        : PROPERTY_LABELS[value],
  }));
}

export function getDefaultProperty(target: StepTarget): StepProperty {
  return target.type === 'group' ? GROUP_PROPERTIES[target.record.type][0] : 'outletOn';
}

/** Leaving steps start as off, and Returning steps as on. */
export function createDefaultCommand(property: StepProperty, kind: RoutineKind): StepCommand {
  switch (property) {
    case 'brightness':
      return { property, value: 50 };
    case 'color':
      return { property, value: { hue: 30, sat: 100 } };
    case 'palette':
      return { property, value: 'sunset' };
    case 'kelvin':
      return { property, value: MIN_KELVIN };
    case 'effect':
      return { property, value: 'breathing' };
    case 'speed':
      return { property, value: 5 };
    case 'adaptive':
      return { property, value: { enabled: true, min: 5, max: 80 } };
    default:
      return { property, value: kind === 'returning' };
  }
}
