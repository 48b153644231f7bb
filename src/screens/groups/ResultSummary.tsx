import { combineOutcomes } from '@sconce/core/model';
import type { MemberOutcome } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { Announcement } from '../../components/Announcement';
import { summarizeOutcomes } from '../../utils/resultText';

const RESULT_COLORS = {
  pending: 'muted',
  ok: 'successText',
  offline: 'warningText',
  failed: 'dangerText',
} as const;

interface ResultSummaryProps {
  members: MemberOutcome[];
}

export function ResultSummary({ members }: ResultSummaryProps): ReactNode {
  return (
    <Announcement
      testID="result-summary"
      variant="control"
      color={RESULT_COLORS[combineOutcomes(members).result]}
    >
      {summarizeOutcomes(members)}
    </Announcement>
  );
}
