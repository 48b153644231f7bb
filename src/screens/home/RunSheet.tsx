import type { Outcome, RoutineRun, StepOutcome } from '@sconce/core/model';
import { memo, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Announcement } from '../../components/Announcement';
import type { ChipProps } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { OutcomeRow } from '../../components/OutcomeRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TONE_STYLES } from '../../constants/tones';
import { summarizeOutcomes } from '../../utils/resultText';
import { ROUTINE_LABELS } from '../../utils/routineSteps';
import { formatMoment } from '../../utils/timeText';

export const RUN_STATE_CHIPS: Record<RoutineRun['state'], ChipProps> = {
  running: { label: 'Running', icon: 'play', tone: 'brand' },
  done: { label: 'Done', icon: 'checkmark', tone: 'success' },
  partial: { label: 'Partial', icon: 'alert', tone: 'warning' },
  failed: { label: 'Failed', icon: 'close', tone: 'danger' },
  unfinished: { label: 'Unfinished', icon: 'pause', tone: 'warning' },
};

interface StepRowProps {
  step: StepOutcome;
  isRunning: boolean;
}

const StepRow = memo(function StepRow({ step, isRunning }: StepRowProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const renderOutcome = (key: string, label: string, { result, reason }: Outcome): ReactNode => (
    <OutcomeRow
      key={key}
      label={label}
      result={result === 'pending' && !isRunning ? 'unfinished' : result}
      reason={reason}
    />
  );
  const stepRow = renderOutcome('step', `${step.index + 1}. ${step.label}`, step);
  if (!step.members?.length) return stepRow;
  return (
    <View>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        {stepRow}
        <View className="flex-row items-center gap-1">
          <Text variant="caption" color="brandText">
            {summarizeOutcomes(step.members)}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="brandText" />
        </View>
      </Touchable>
      {isExpanded && (
        <View className="ml-1 mt-2 gap-1 border-l-2 border-divider pl-3">
          {step.members.map((member) => renderOutcome(member.memberId, member.label, member))}
        </View>
      )}
    </View>
  );
});

interface RunSheetProps {
  run: RoutineRun;
  onClose(): void;
}

export function RunSheet({ run, onClose }: RunSheetProps): ReactNode {
  const { label, tone } = RUN_STATE_CHIPS[run.state];
  const settledSteps = run.steps.filter((step) => step.result !== 'pending');
  const detail =
    run.state === 'unfinished'
      ? 'It was interrupted, and the remaining steps won’t run.'
      : summarizeOutcomes(run.steps);
  const summary = (
    <>
      <View>
        <Announcement testID="run-state" variant="title" color={TONE_STYLES[tone].color}>
          {label}
        </Announcement>
        <Text variant="caption" color="muted">
          {formatMoment(run.startedAt)} · {detail}
        </Text>
      </View>
      <ProgressBar
        label="Routine progress"
        percent={(settledSteps.length / run.steps.length) * 100}
        tone={run.state === 'done' ? 'success' : 'brand'}
      />
    </>
  );
  return (
    <Sheet title={ROUTINE_LABELS[run.kind]} summary={summary} onClose={onClose}>
      {run.steps.map((step) => (
        <StepRow key={step.index} step={step} isRunning={run.state === 'running'} />
      ))}
    </Sheet>
  );
}
