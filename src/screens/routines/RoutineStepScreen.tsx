import { applyKeepOnRule, getKeepOnSockets } from '@sconce/core/model';
import type { RoutineAction } from '@sconce/core/model';
import { useMutation } from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import type { ScreenProps } from '../../navigation/routes';
import { selectCapabilities } from '../../stores/liveStore';
import type { HomeContents } from '../../stores/recordsStore';
import { describeAction, parseActionCommand } from '../../utils/routineSteps';
import { createDefaultCommand, getDefaultProperty, listPropertyOptions } from './stepOptions';
import type { StepTarget } from './stepOptions';
import { StepValueControl } from './StepValueControl';
import { renderTargetIcon, TargetPicker } from './TargetPicker';

function findTarget(
  { targetId }: RoutineAction,
  { groups, deviceById }: HomeContents,
): StepTarget | undefined {
  const group = groups.find(({ id }) => id === targetId);
  const device = deviceById.get(targetId);
  return group ? { type: 'group', record: group } : device && { type: 'device', record: device };
}

export function RoutineStepScreen({ route }: ScreenProps<'RoutineStep'>): ReactNode {
  const { kind, stepIndex = -1 } = route.params;
  const { editor } = useServices();
  const openHome = useOpenHome();
  const actions = openHome.routineActions[kind];
  const [originalAction] = useState(actions[stepIndex]);
  const [action, setAction] = useState(originalAction);
  const [isPickingTarget, setIsPickingTarget] = useState(false);
  const [isValueValid, setIsValueValid] = useState(true);
  useBackInterceptor(isPickingTarget, () => setIsPickingTarget(false));
  const capabilities = useAppStore('live', (live) =>
    selectCapabilities(live, action?.targetId ?? ''),
  );

  const saving = useMutation({
    mutationFn: async (savedAction: RoutineAction) => {
      // Another phone may have moved or deleted the step since this screen opened.
      const isOriginal = (candidate?: RoutineAction): boolean => isEqual(candidate, originalAction);
      const currentIndex = isOriginal(actions[stepIndex])
        ? stepIndex
        : actions.findIndex(isOriginal);
      const newActions =
        currentIndex < 0
          ? [...actions, savedAction]
          : actions.map((other, index) => (index === currentIndex ? savedAction : other));
      editor.saveRoutine(openHome.home.id, kind, newActions);
    },
  });

  function pickTarget(target: StepTarget): void {
    setIsPickingTarget(false);
    if (target.record.id === action?.targetId) return;
    setAction({
      targetType: target.type,
      targetId: target.record.id,
      ...createDefaultCommand(getDefaultProperty(target), kind),
    });
  }

  const target = action && findTarget(action, openHome);
  const command = action && parseActionCommand(action);
  if (isPickingTarget || !action || !target || !command) {
    return (
      <ScreenFrame title="Pick a device or group" hasOwnList>
        <TargetPicker onPick={pickTarget} />
      </ScreenFrame>
    );
  }

  const isSocketKeptOn =
    target.type === 'device' &&
    applyKeepOnRule(command, getKeepOnSockets(target.record)).isSocketKeptOn;
  const footer = (
    <>
      <Text testID="step-sentence" variant="control" className="text-center">
        {describeAction(action, openHome)}
      </Text>
      <ErrorText error={saving.error} />
      <Button
        label="Save step"
        isDisabled={!isValueValid}
        isBusy={saving.isPending || saving.isSuccess}
        onPress={() => saving.mutate(action)}
      />
    </>
  );

  return (
    <ScreenFrame title={originalAction ? 'Edit step' : 'New step'} footer={footer}>
      <Card>
        <ListRow
          title={target.record.name}
          detail="Tap to change"
          leading={renderTargetIcon(target)}
          onPress={() => {
            setIsValueValid(true);
            setIsPickingTarget(true);
          }}
        />
        <ChoiceChips
          label="What to change"
          options={listPropertyOptions(target, capabilities)}
          value={command.property}
          onChange={(property) => {
            if (property === command.property) return;
            setIsValueValid(true);
            setAction({ ...action, ...createDefaultCommand(property, kind) });
          }}
        />
      </Card>
      <Card>
        <StepValueControl
          command={command}
          onChange={(newCommand) => setAction({ ...action, ...newCommand })}
          onValidityChange={setIsValueValid}
        />
      </Card>
      {isSocketKeptOn && (
        <Notice
          tone="warning"
          icon="shield-checkmark"
          title="This device has a Keep on socket"
          message="The routine leaves that socket on."
        />
      )}
      <DiscardGuard hasChanges={!isEqual(action, originalAction)} isSaved={saving.isSuccess} />
    </ScreenFrame>
  );
}
