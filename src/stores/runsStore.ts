import { routineRunSchema } from '@sconce/core/model';
import type { RoutineRun } from '@sconce/core/model';
import type { DocumentFormat } from '@sconce/core/storage';
import { z } from 'zod';

// A run that is stored as running was cut off by a restart. It never resumes.
const storedRunSchema = routineRunSchema.transform((run): RoutineRun =>
  run.state === 'running' ? { ...run, state: 'unfinished' } : run,
);

const runsSchema = z.object({ lastRunByHome: z.record(z.string(), storedRunSchema).default({}) });
export type RunsState = z.infer<typeof runsSchema>;

export const RUNS_FORMAT: DocumentFormat<RunsState> = { schema: runsSchema, migrations: [] };

export function selectIsRoutineRunning({ lastRunByHome }: RunsState): boolean {
  return Object.values(lastRunByHome).some((run) => run.state === 'running');
}
