import type { Hub } from '@sconce/core/hub';
import {
  combineOutcomes,
  COMMAND_TIMEOUT_MS,
  createFailedResult,
  getFinalRunState,
  getRoutineId,
} from '@sconce/core/model';
import type { RoutineAction, RoutineKind, RoutineRun, StepOutcome } from '@sconce/core/model';
import type { Stores } from '../../stores';
import type { HomeContents } from '../../stores/recordsStore';
import {
  describeAction,
  GROUP_PROPERTIES,
  parseActionCommand,
  ROUTINE_LABELS,
} from '../../utils/routineSteps';
import type { ControlService } from '../control';
import { listPendingMembers } from '../groups';
import type { GroupService } from '../groups';
import { getOpenHome } from '../homes';

/** A step that took longer than this means that the app was suspended. */
const SUSPENSION_THRESHOLD_MS = 4 * COMMAND_TIMEOUT_MS;

type StepProgress = Omit<StepOutcome, 'index' | 'label'>;

/** Runs a routine's steps in order. A failed step stops nothing, and no step ever runs late. */
export class RoutineService {
  constructor(
    private readonly stores: Stores,
    private readonly hub: Hub,
    private readonly control: ControlService,
    private readonly groups: GroupService,
    private readonly createId: () => string,
  ) {}

  /** Runs a routine of the open home. Does nothing while that home has a run in progress. */
  async runRoutine(kind: RoutineKind): Promise<void> {
    const initialContents = getOpenHome(this.stores);
    if (!initialContents) return;
    const homeId = initialContents.home.id;
    if (this.stores.runs.getState().lastRunByHome[homeId]?.state === 'running') return;

    const actions = initialContents.routineActions[kind];
    let run: RoutineRun = {
      id: this.createId(),
      routineId: getRoutineId(homeId, kind),
      kind,
      startedAt: new Date().toISOString(),
      state: 'running',
      steps: actions.map((action, index) => ({
        index,
        label: describeAction(action, initialContents),
        result: 'pending',
      })),
    };
    const updateRun = (changes: Partial<RoutineRun>): void => {
      run = { ...run, ...changes };
      this.stores.runs.setState(({ lastRunByHome }) => ({
        lastRunByHome: { ...lastRunByHome, [homeId]: run },
      }));
    };
    updateRun({});

    let stepStartMs = Date.now();
    for (const [index, action] of actions.entries()) {
      const contents = getOpenHome(this.stores);
      const wasSuspended = Date.now() - stepStartMs > SUSPENSION_THRESHOLD_MS;
      // Only the open home has links.
      if (contents?.home.id !== homeId || wasSuspended) {
        this.stores.notices
          .getState()
          .showToast('error', `${ROUTINE_LABELS[kind]} was interrupted before it finished.`);
        return updateRun({ state: 'unfinished' });
      }
      stepStartMs = Date.now();
      // A write to a silent link waits for a probe, so the next step's probe runs during this one.
      const nextAction = actions[index + 1];
      if (nextAction?.targetType === 'device') this.hub.checkLinks([nextAction.targetId]);
      await this.runStep(action, contents, (progress) =>
        updateRun({
          steps: run.steps.map((step) => (step.index === index ? { ...step, ...progress } : step)),
        }),
      );
    }
    updateRun({ state: getFinalRunState(run.steps) });
  }

  private async runStep(
    action: RoutineAction,
    contents: HomeContents,
    onProgress: (progress: StepProgress) => void,
  ): Promise<void> {
    const command = parseActionCommand(action);
    if (!command) return onProgress(createFailedResult('unsupported'));
    if (action.targetType === 'device')
      return onProgress(await this.control.sendCommand(action.targetId, command));

    const group = contents.groups.find(({ id }) => id === action.targetId);
    if (!group) return onProgress(createFailedResult('removed'));
    if (!GROUP_PROPERTIES[group.type].some((property) => property === command.property))
      return onProgress(createFailedResult('unsupported'));
    await this.groups.sendToMembers(listPendingMembers(group, contents), command, (members) =>
      onProgress({ ...combineOutcomes(members), members }),
    );
  }
}
