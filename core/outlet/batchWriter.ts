import { delay, isEqual, pick } from 'es-toolkit';
import {
  applyCommand,
  createFailedResult,
  createOfflineResult,
  OK_RESULT,
  SOCKET_NUMBERS,
} from '../model';
import type { CommandResult, DeviceState, FirmwareComponent } from '../model';
import { encodeColorFrame } from './colorFrame';
import type { FirmwareTracker } from './firmwareTracker';
import type { OutletLink, RequestOutcome } from './link';
import type { OutletMirror } from './mirror';
import {
  buildColorRequest,
  buildConfigRequest,
  buildNightlightRequest,
  buildSocketRequest,
  buildUpdateRequest,
  READ_REQUESTS,
} from './requests';
import type { ConfigSettings, OutletRequest } from './requests';
import type { StateReader } from './stateReader';
import type { OutletTimings } from './timings';
import { getWriteTargets } from './writeQueue';
import type { CommandBatch, WriteTarget } from './writeQueue';

const CONFIG_KEYS = ['adaptive', 'presenceLight', 'childLock'] as const;
const BLINK_PHASES = [false, true, false, true, false, true, false];
const BLINK_PHASE_MS = 200;
const BLINK_BRIGHTNESS = 50;

const RESULT_BY_OUTCOME: Record<RequestOutcome, CommandResult> = {
  acknowledged: OK_RESULT,
  refused: createFailedResult('refused'),
  noReply: createOfflineResult('outlet_unreachable'),
};

interface WriterParts {
  link: OutletLink;
  mirror: OutletMirror;
  reader: StateReader;
  firmwareTracker: FirmwareTracker;
  timings: OutletTimings;
}

/** Carries one batch over a link. Frames are built now, on the last acknowledged state. */
export class BatchWriter {
  constructor(
    private readonly parts: WriterParts,
    private readonly batch: CommandBatch,
  ) {}

  async write(): Promise<CommandResult> {
    const { commands } = this.batch;
    const [firstCommand] = commands;
    if (firstCommand.property === 'identify') return this.blinkLight();
    if (firstCommand.property === 'checkFirmware') return this.checkFirmware();
    if (firstCommand.property === 'installFirmware')
      return this.installFirmware(firstCommand.value);

    const { state } = this.parts.mirror;
    const nextState = commands.reduce(applyCommand, state);
    const targets = getWriteTargets(firstCommand);
    if (targets.includes('config')) {
      const keys = CONFIG_KEYS.filter((key) => commands.some(({ property }) => property === key));
      return this.writeConfig(pick(nextState, keys));
    }
    if (!targets.includes('light')) return this.writeSockets(targets, nextState);

    if (state.adaptive.enabled && !nextState.adaptive.enabled) {
      const configResult = await this.writeConfig({ adaptive: nextState.adaptive });
      if (configResult.result !== 'ok') return configResult;
    }
    return this.writeLight(nextState, this.batch.deadlineMs);
  }

  private async sendWrite(request: OutletRequest, deadlineMs: number): Promise<CommandResult> {
    const { link, timings } = this.parts;
    // A phone's sockets cannot take bytes back: written into a dead link, they arrive when it recovers.
    if (Date.now() - link.lastFrameAtMs > timings.probeBeforeWriteMs) await link.sendProbe();
    if (Date.now() > deadlineMs) return createFailedResult('timeout');
    return RESULT_BY_OUTCOME[await link.sendRequest(request)];
  }

  private async writeSockets(targets: WriteTarget[], state: DeviceState): Promise<CommandResult> {
    const { mirror, reader } = this.parts;
    for (const socket of SOCKET_NUMBERS.filter((number) => targets.includes(`socket${number}`))) {
      const isOn = state[`socket${socket}On`];
      reader.recordWrite('sockets');
      const result = await this.sendWrite(buildSocketRequest(socket, isOn), this.batch.deadlineMs);
      if (result.result !== 'ok') return result;
      mirror.state = { ...mirror.state, [`socket${socket}On`]: isOn };
    }
    return OK_RESULT;
  }

  private async writeLight(state: DeviceState, deadlineMs: number): Promise<CommandResult> {
    const { mirror, reader } = this.parts;
    const topic = reader.getLightTopic();
    const request =
      topic === 'color'
        ? buildColorRequest(encodeColorFrame(state))
        : buildNightlightRequest(state);
    reader.recordWrite(topic);
    const result = await this.sendWrite(request, deadlineMs);
    if (result.result === 'ok') {
      // Socket and config reports may have arrived during the write.
      mirror.state = {
        ...state,
        ...pick(mirror.state, ['socket1On', 'socket2On', ...CONFIG_KEYS]),
      };
    }
    return result;
  }

  /** A config write counts only once it has been read back. */
  private async writeConfig(settings: ConfigSettings): Promise<CommandResult> {
    const { link, mirror, reader } = this.parts;
    const result = await this.sendWrite(buildConfigRequest(settings), this.batch.deadlineMs);
    if (result.result !== 'ok') return result;
    const [readOutcome] = await Promise.all([
      link.sendRequest(READ_REQUESTS.config),
      link.sendOptionalRequest(READ_REQUESTS[reader.getLightTopic()]),
    ]);
    if (readOutcome !== 'acknowledged') return RESULT_BY_OUTCOME[readOutcome];
    const isApplied = isEqual({ ...mirror.state, ...settings }, mirror.state);
    return isApplied ? OK_RESULT : createFailedResult('refused');
  }

  private async blinkLight(): Promise<CommandResult> {
    const originalState = this.parts.mirror.state;
    const litState = applyCommand(originalState, {
      property: 'brightness',
      value: BLINK_BRIGHTNESS,
    });
    if (Date.now() > this.batch.deadlineMs) return createFailedResult('timeout');
    for (const nightOn of BLINK_PHASES) {
      const phaseState = nightOn ? litState : { ...originalState, nightOn };
      const { result } = await this.writeLight(phaseState, this.batch.deadlineMs);
      if (result !== 'ok') break;
      await delay(BLINK_PHASE_MS);
    }
    // The light is restored even after the deadline.
    return this.writeLight(originalState, Infinity);
  }

  private async checkFirmware(): Promise<CommandResult> {
    const { link, timings } = this.parts;
    const outcome = await link.sendOptionalRequest(
      READ_REQUESTS.updates,
      timings.updateCheckTimeoutMs,
    );
    const isSlowCheck = outcome === 'noReply' && link.isOpen;
    return isSlowCheck ? createFailedResult('timeout') : RESULT_BY_OUTCOME[outcome];
  }

  private async installFirmware(component: FirmwareComponent): Promise<CommandResult> {
    const { link, mirror, firmwareTracker } = this.parts;
    const checkResult = await this.checkFirmware();
    if (checkResult.result !== 'ok') return checkResult;
    const fromVersion = mirror.firmware[component];
    const targetVersion = mirror.availableFirmware[component];
    if (!fromVersion || !targetVersion) return createFailedResult('unsupported');
    if (fromVersion === targetVersion) return createFailedResult('up_to_date');
    if (Date.now() > this.batch.deadlineMs) return createFailedResult('timeout');

    const previousJob = firmwareTracker.job;
    const isFaceplateRetry =
      component === 'faceplate' &&
      previousJob?.component === component &&
      previousJob.stage === 'failed';
    firmwareTracker.startJob(component, fromVersion, targetVersion);
    const outcome = await link.sendRequest(
      buildUpdateRequest(component, isFaceplateRetry ? 'throughOutlet' : 'wifi'),
    );
    // Revision B reboots without replying. Reporting ok also keeps the request off the relay.
    if (outcome !== 'refused') return OK_RESULT;
    firmwareTracker.failJob();
    return RESULT_BY_OUTCOME.refused;
  }
}
