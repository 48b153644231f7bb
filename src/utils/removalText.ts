import { parseMemberId, routineKindSchema } from '@sconce/core/model';
import type { HomeContents } from '../stores/recordsStore';
import { ROUTINE_LABELS } from './routineSteps';
import { formatCount } from './text';

function listRoutineEffects(targetId: string, { routineActions }: HomeContents): string[] {
  return routineKindSchema.options.flatMap((kind) => {
    const stepCount = routineActions[kind].filter((action) => action.targetId === targetId).length;
    return stepCount > 0 ? `${ROUTINE_LABELS[kind]} loses ${formatCount(stepCount, 'step')}.` : [];
  });
}

export function describeDeviceRemoval(deviceId: string, contents: HomeContents): string {
  const isThisDevice = (memberId: string): boolean => parseMemberId(memberId).deviceId === deviceId;
  const groupEffects = contents.groups
    .filter(({ memberIds }) => memberIds.some(isThisDevice))
    .map(({ name, memberIds }) =>
      memberIds.every(isThisDevice)
        ? `The group “${name}” will be empty.`
        : `It leaves the group “${name}”.`,
    );
  return [
    ...groupEffects,
    ...listRoutineEffects(deviceId, contents),
    'The outlet itself keeps working, and you can add it again.',
  ].join('\n');
}

export function describeGroupRemoval(groupId: string, contents: HomeContents): string {
  return [...listRoutineEffects(groupId, contents), 'Its devices stay as they are.'].join('\n');
}
