import { LIMITS, routineKindSchema } from '@sconce/core/model';
import type { RoutineAction } from '@sconce/core/model';
import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { useAnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { QuestionDialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { ErrorText } from '../../components/ErrorText';
import { ReorderableList } from '../../components/ReorderableList';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import type { HomeContents } from '../../stores/recordsStore';
import { describeAction, ROUTINE_LABELS } from '../../utils/routineSteps';

const KIND_OPTIONS = routineKindSchema.options.map((value) => ({
  value,
  label: ROUTINE_LABELS[value],
}));

interface Step {
  key: string;
  label: string;
  index: number;
  action: RoutineAction;
}

/** Steps have no ids, so each is keyed by its content. The key then follows it when it moves. */
function buildSteps(actions: RoutineAction[], contents: HomeContents): Step[] {
  const countByContent = new Map<string, number>();
  return actions.map((action, index) => {
    const content = JSON.stringify(action);
    const occurrence = (countByContent.get(content) ?? 0) + 1;
    countByContent.set(content, occurrence);
    return {
      key: `${content}#${occurrence}`,
      label: describeAction(action, contents),
      index,
      action,
    };
  });
}

export function RoutineScreen({ navigation, route }: ScreenProps<'Routine'>): ReactNode {
  const { kind } = route.params;
  const { editor } = useServices();
  const openHome = useOpenHome();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const steps = useMemo(
    () => buildSteps(openHome.routineActions[kind], openHome),
    [openHome, kind],
  );
  const saveSteps = (newSteps: Step[]): void =>
    editor.saveRoutine(
      openHome.home.id,
      kind,
      newSteps.map((step) => step.action),
    );
  const [stepToDelete, setStepToDelete] = useState<Step>();
  const isFull = steps.length >= LIMITS.stepsPerRoutine;

  const footer = (
    <>
      <ErrorText
        error={isFull ? `A routine can have up to ${LIMITS.stepsPerRoutine} steps.` : null}
      />
      <Button
        label="Add step"
        icon="add"
        isDisabled={isFull}
        onPress={() => navigation.navigate('RoutineStep', { kind })}
      />
    </>
  );

  return (
    <ScreenFrame title="Home & Away" scrollRef={scrollRef} footer={footer}>
      <Segments
        role="tab"
        label="Routine"
        options={KIND_OPTIONS}
        value={kind}
        onChange={(newKind) => navigation.setParams({ kind: newKind })}
      />
      {steps.length === 0 ? (
        <EmptyState
          icon="list-outline"
          title="No steps yet"
          message={`Add what should happen when you tap ${ROUTINE_LABELS[kind]} on Home. A routine never starts by itself.`}
        />
      ) : (
        <>
          <Text variant="caption" color="muted">
            Steps run from the top. If one fails, the rest still run.
          </Text>
          <ReorderableList<Step>
            key={kind}
            items={steps}
            positionNoun="Step"
            scrollRef={scrollRef}
            onReorder={saveSteps}
            onEdit={({ index }) => navigation.navigate('RoutineStep', { kind, stepIndex: index })}
            onDelete={setStepToDelete}
          />
        </>
      )}
      {stepToDelete && (
        <QuestionDialog
          title="Delete this step?"
          message={stepToDelete.label}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => saveSteps(steps.filter(({ key }) => key !== stepToDelete.key))}
          onClose={() => setStepToDelete(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
