import { z } from 'zod';
import { idSchema, routineKindSchema, timestampSchema } from './records';
import { createFailedResult, resultReasonSchema } from './results';

const outcomeSchema = z.object({
  result: z.enum(['pending', 'ok', 'offline', 'failed']),
  reason: resultReasonSchema.optional(),
});
export type Outcome = z.infer<typeof outcomeSchema>;

const memberOutcomeSchema = outcomeSchema.extend({ memberId: z.string(), label: z.string() });
export type MemberOutcome = z.infer<typeof memberOutcomeSchema>;

/** Labels are copied into the run, so that it stays readable after the routine is edited. */
const stepOutcomeSchema = outcomeSchema.extend({
  index: z.int(),
  label: z.string(),
  members: z.array(memberOutcomeSchema).optional(),
});
export type StepOutcome = z.infer<typeof stepOutcomeSchema>;

export const routineRunSchema = z.object({
  id: idSchema,
  routineId: idSchema,
  kind: routineKindSchema,
  startedAt: timestampSchema,
  /** `unfinished` is a run that an app restart interrupted. */
  state: z.enum(['running', 'done', 'partial', 'failed', 'unfinished']),
  steps: z.array(stepOutcomeSchema),
});
export type RoutineRun = z.infer<typeof routineRunSchema>;

/** A group is ok only if it has members and every one is ok. */
export function combineOutcomes(members: Outcome[]): Outcome {
  if (members.length === 0) return createFailedResult('empty_group');
  for (const result of ['pending', 'failed', 'offline'] as const) {
    if (members.some((member) => member.result === result)) return { result };
  }
  return { result: 'ok', reason: members.find((member) => member.reason)?.reason };
}

export function getFinalRunState(steps: Outcome[]): 'done' | 'partial' | 'failed' {
  const okCount = steps.filter((step) => step.result === 'ok').length;
  if (okCount === steps.length) return 'done';
  return okCount > 0 ? 'partial' : 'failed';
}
