import type { Home } from '@sconce/core/model';
import { EventEmitter } from 'eventemitter3';
import type { Stores } from '../../stores';
import type { AccountService } from '../account';
import type { RecordWriter } from '../records';
import { SyncRound } from './syncRound';

const MIN_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

function describeLostHome({ name, deletedAt }: Home): string {
  return deletedAt
    ? `${name} was deleted on another phone.`
    : `You’re no longer a member of ${name}.`;
}

/** Runs one sync round at a time: after sign-in, after each edit, on request and after a failure. */
export class SyncService {
  private readonly events = new EventEmitter<'pulled'>();
  private roundChain: Promise<void> = Promise.resolve();
  private isRoundQueued = false;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;
  private isPaused = false;

  constructor(
    private readonly stores: Stores,
    private readonly account: AccountService,
    private readonly writer: RecordWriter,
  ) {
    stores.account.subscribe(({ session }, previousState) => {
      if (session !== previousState.session) void this.syncNow();
    });
    writer.events.on('edit', () => void this.syncNow());
  }

  /** While paused, a failed round is not retried. */
  setPaused(isPaused: boolean): void {
    this.isPaused = isPaused;
    if (isPaused) clearTimeout(this.retryTimer);
    else void this.syncNow();
  }

  /** Resolves after a round that started after this call. Never rejects. */
  syncNow(): Promise<void> {
    if (!this.isRoundQueued) {
      this.isRoundQueued = true;
      this.roundChain = this.roundChain.then(() => this.runRound());
    }
    return this.roundChain;
  }

  /** Resolves once the account's homes are on the phone, or the attempt has failed. */
  async waitForPull(): Promise<void> {
    await Promise.race([
      new Promise((resolve) => this.events.once('pulled', resolve)),
      this.syncNow(),
    ]);
  }

  private async runRound(): Promise<void> {
    const { account, sync, records, notices } = this.stores;
    this.isRoundQueued = false;
    clearTimeout(this.retryTimer);
    if (!account.getState().session) return sync.setState({ status: 'idle', refusals: [] });

    sync.setState({ status: 'syncing' });
    try {
      const refusals = await this.account.callBackend((backend, session) =>
        new SyncRound({
          api: backend.sync,
          session,
          records,
          writer: this.writer,
          isSessionCurrent: () => account.getState().session === session,
          onPulled: () => this.events.emit('pulled'),
          onHomeLost: (home) => notices.getState().showToast('info', describeLostHome(home)),
        }).run(),
      );
      this.failureCount = 0;
      sync.setState({ status: 'idle', refusals });
    } catch {
      sync.setState({ status: 'unreachable' });
      const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** this.failureCount++, MAX_RETRY_DELAY_MS);
      if (!this.isPaused) this.retryTimer = setTimeout(() => void this.syncNow(), delayMs);
    }
  }
}
