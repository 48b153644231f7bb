import { ApiError } from '@sconce/core/api';
import type { Hub } from '@sconce/core/hub';
import {
  applyKeepOnRule,
  createFailedResult,
  createOfflineResult,
  getKeepOnSockets,
  isJobActive,
  REPLY_TIMEOUT_MS,
} from '@sconce/core/model';
import type { Command, CommandResult } from '@sconce/core/model';
import type { RemoteSender } from '@sconce/core/outlet';
import type { Stores } from '../../stores';
import { selectDeviceStatus, selectOfflineReason } from '../../stores/liveStore';
import { selectKeepOnSockets } from '../../stores/recordsStore';
import { describeCommandFailure } from '../../utils/resultText';
import type { AccountService } from '../account';
import { getOpenHome } from '../homes';
import type { LiveUpdater } from '../live';
import type { RealtimeService } from '../realtime';

/** A relay reply can overtake the state event that follows from it, so its value stays this long. */
const REMOTE_STATE_LAG_MS = 1000;

/** The one path for every command. It holds the pending values and offers the hub the relay. */
export class ControlService {
  private readonly settledCommands = new WeakSet<Command>();

  constructor(
    private readonly stores: Stores,
    private readonly hub: Hub,
    private readonly updater: LiveUpdater,
    private readonly account: AccountService,
    private readonly realtime: RealtimeService,
  ) {}

  /** Shows the value at once, and drops it when the command settles. Never rejects. */
  async sendCommand(deviceId: string, command: Command): Promise<CommandResult> {
    // The write starts first, so that the outlet does not wait for the screen.
    const sending = this.hub.sendCommand(deviceId, command, {
      sendRemotely: this.sendThroughRelay,
    });
    const pendingCommand = this.addPendingCommand(deviceId, command);
    const result = await sending;
    if (pendingCommand) this.settlePendingCommand(deviceId, pendingCommand, result);
    return this.isHidingOutage(deviceId, result, pendingCommand)
      ? createOfflineResult(selectOfflineReason(this.stores.live.getState()))
      : result;
  }

  /** For a single control, which has no result list: a failure shows a toast. */
  async sendCommandWithToast(deviceId: string, command: Command): Promise<CommandResult> {
    const result = await this.sendCommand(deviceId, command);
    const device = getOpenHome(this.stores)?.deviceById.get(deviceId);
    const { showToast } = this.stores.notices.getState();
    const isKeptOnHere =
      device && applyKeepOnRule(command, getKeepOnSockets(device)).isSocketKeptOn;
    if (result.result !== 'ok')
      showToast('error', describeCommandFailure(device?.name ?? deviceId, result));
    else if (result.reason === 'kept_on' && !isKeptOnHere)
      showToast('info', 'A socket was left on. It’s set to Keep on in another of your homes.');
    return result;
  }

  /** The hub gives two reasons without hearing from the outlet, which may be unreachable. */
  private isHidingOutage(
    deviceId: string,
    { reason }: CommandResult,
    sentCommand?: Command,
  ): boolean {
    // The hub's own job is stale if the update ended while the phone was away.
    if (reason === 'updating') return !isJobActive(this.updater.getDevice(deviceId).job);
    const status = selectDeviceStatus(this.stores.live.getState(), deviceId);
    return reason === 'kept_on' && !sentCommand && status === 'offline';
  }

  private addPendingCommand(deviceId: string, command: Command): Command | undefined {
    const keepOnSockets = selectKeepOnSockets(this.stores.records.getState(), deviceId);
    const { allowedCommand } = applyKeepOnRule(command, keepOnSockets);
    // Child Lock shows as locked only once the outlet has confirmed it.
    if (!allowedCommand || command.property === 'childLock') return undefined;
    const pendingCommand = { ...allowedCommand };
    const { pendingCommands } = this.updater.getDevice(deviceId);
    this.updater.updateDevice(deviceId, { pendingCommands: [...pendingCommands, pendingCommand] });
    this.updater.publishPromptly();
    return pendingCommand;
  }

  private settlePendingCommand(
    deviceId: string,
    command: Command,
    { result }: CommandResult,
  ): void {
    const dropCommand = (): void =>
      this.dropPendingCommands(deviceId, (pending) => pending === command);
    if (result !== 'ok') return dropCommand();
    this.dropPendingCommands(deviceId, (pending) => this.settledCommands.has(pending));
    if (this.updater.getDevice(deviceId).localStatus === 'online') return dropCommand();
    this.settledCommands.add(command);
    setTimeout(dropCommand, REMOTE_STATE_LAG_MS);
  }

  private dropPendingCommands(deviceId: string, shouldDrop: (command: Command) => boolean): void {
    const { pendingCommands } = this.updater.getDevice(deviceId);
    if (!pendingCommands.some(shouldDrop)) return;
    this.updater.updateDevice(deviceId, {
      pendingCommands: pendingCommands.filter((command) => !shouldDrop(command)),
    });
  }

  private readonly sendThroughRelay: RemoteSender = async (deviceId, command, deadlineMs) => {
    const result = await this.callRelay(deviceId, command, deadlineMs);
    const isOutletAtFault =
      result.result === 'offline' && this.stores.live.getState().isOnHomeNetwork;
    return isOutletAtFault ? createOfflineResult('outlet_unreachable') : result;
  };

  private async callRelay(
    deviceId: string,
    command: Command,
    deadlineMs: number,
  ): Promise<CommandResult> {
    const blocker = this.realtime.getRelayBlocker();
    if (blocker) return createOfflineResult(blocker);
    if (Date.now() >= deadlineMs) return createFailedResult('timeout');

    // The deadline stops a request that is held up on the way from running after it was given up.
    const clockOffsetMs = this.realtime.getClockOffsetMs();
    const deadline = clockOffsetMs === undefined ? undefined : deadlineMs + clockOffsetMs;
    const body = { ...command, homeId: getOpenHome(this.stores)?.home.id, deadline };
    const timeoutMs = deadlineMs + REPLY_TIMEOUT_MS - Date.now();
    try {
      return await this.account.callBackend(({ relay }, { token }) =>
        relay.sendCommand(token, deviceId, body, timeoutMs),
      );
    } catch (error) {
      if (!(error instanceof ApiError) || error.status >= 500)
        return createOfflineResult('server_unreachable');
      if (error.status === 401) return createOfflineResult('signed_out');
      return error.status === 404
        ? createOfflineResult('outlet_unreachable')
        : createFailedResult('refused');
    }
  }
}
