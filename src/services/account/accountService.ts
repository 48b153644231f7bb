import { createUnauthorizedError, isAccountDeleted, isSessionRevoked } from '@sconce/core/api';
import type {
  AccountProfile,
  AuthOptions,
  ChangePasswordBody,
  Credentials,
  ResetPasswordBody,
  Session,
} from '@sconce/core/api';
import { assignOwner, isSharedWithAccount } from '@sconce/core/sync';
import { attemptAsync } from 'es-toolkit';
import type { Stores } from '../../stores';
import { selectAccountReplicas } from '../../stores/recordsStore';
import type { Backend } from '../backend';
import type { RecordWriter } from '../records';
import type { SessionStorage } from './sessionStorage';

/** Owns the session. Losing it keeps the user's own homes, and local control goes on. */
export class AccountService {
  constructor(
    private readonly stores: Pick<Stores, 'account' | 'records'>,
    private readonly backend: Backend | null,
    private readonly sessionStorage: SessionStorage,
    private readonly writer: RecordWriter,
  ) {}

  async restoreSession(): Promise<void> {
    const account = await this.sessionStorage.loadAccount();
    if (account.session) this.assignHomes(null, account.session.userId);
    else this.removeSharedHomes();
    this.stores.account.setState(account);
  }

  /** Runs `call` with the current session, and ends the session if the server has revoked it. */
  async callBackend<Result>(
    call: (backend: Backend, session: Session) => Promise<Result>,
  ): Promise<Result> {
    const { session } = this.stores.account.getState();
    if (!session) throw createUnauthorizedError();
    try {
      return await call(this.getBackend(), session);
    } catch (error) {
      if (isSessionRevoked(error)) await this.handleRevocation(session);
      throw error;
    }
  }

  getOptions(): Promise<AuthOptions> {
    return this.getBackend().accounts.getOptions();
  }

  getProfile(): Promise<AccountProfile> {
    return this.callBackend(({ accounts }, { token }) => accounts.getProfile(token));
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.startSession(
      await this.getBackend().accounts.signIn(credentials),
      credentials.email,
    );
  }

  async signUp(credentials: Credentials): Promise<void> {
    await this.startSession(
      await this.getBackend().accounts.signUp(credentials),
      credentials.email,
    );
  }

  async requestReset(email: string): Promise<void> {
    await this.getBackend().accounts.requestReset(email);
  }

  async resetPassword(body: ResetPasswordBody): Promise<void> {
    await this.startSession(await this.getBackend().accounts.resetPassword(body), body.email);
  }

  async changePassword(body: ChangePasswordBody): Promise<void> {
    await this.callBackend(({ accounts }, { token }) => accounts.changePassword(token, body));
  }

  /** Works offline too: the token leaves the phone whether or not the server hears of it. */
  async signOut(): Promise<void> {
    const { session } = this.stores.account.getState();
    await this.endSession({ isSessionRevoked: false });
    if (session)
      this.getBackend()
        .accounts.signOut(session.token)
        .catch(() => {});
  }

  async deleteAccount(password: string): Promise<void> {
    const deletedUserId = await this.callBackend(async ({ accounts }, { token, userId }) => {
      await accounts.deleteAccount(token, password);
      return userId;
    });
    await this.endSession({ isSessionRevoked: false });
    this.assignHomes(deletedUserId, null);
  }

  async handleRevocation(session: Session): Promise<void> {
    if (session !== this.stores.account.getState().session) return;
    await this.endSession({ isSessionRevoked: true });
    // A closed socket gives no reason, and an HTTP refusal does.
    const [refusal] = await attemptAsync(() =>
      this.getBackend().accounts.getProfile(session.token),
    );
    if (isAccountDeleted(refusal)) this.assignHomes(session.userId, null);
  }

  dismissRevocationNotice(): Promise<void> {
    return this.endSession({ isSessionRevoked: false });
  }

  private getBackend(): Backend {
    if (!this.backend) throw new Error('This build has no server address');
    return this.backend;
  }

  private async startSession(session: Session, email: string): Promise<void> {
    const account = { session, email, isSessionRevoked: false };
    await this.sessionStorage.saveAccount(account);
    this.assignHomes(null, session.userId);
    this.stores.account.setState(account);
  }

  private async endSession({ isSessionRevoked }: { isSessionRevoked: boolean }): Promise<void> {
    const email = isSessionRevoked ? this.stores.account.getState().email : null;
    const account = { session: null, email, isSessionRevoked };
    this.stores.account.setState(account);
    this.removeSharedHomes();
    await this.sessionStorage.saveAccount(account);
  }

  private assignHomes(fromAccountId: string | null, toAccountId: string | null): void {
    for (const replica of selectAccountReplicas(this.stores.records.getState(), fromAccountId)) {
      this.writer.putReplica(assignOwner(replica, toAccountId));
    }
  }

  private removeSharedHomes(): void {
    const replicas = Object.values(this.stores.records.getState().replicas);
    for (const { homeId } of replicas.filter(isSharedWithAccount))
      this.writer.removeReplica(homeId);
  }
}
