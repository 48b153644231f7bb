import { ServerUnreachableError } from '@sconce/core/api';
import type { IssuedCode, Member } from '@sconce/core/api';
import type { Stores } from '../../stores';
import type { AccountService } from '../account';
import type { RecordWriter } from '../records';
import type { SyncService } from '../sync';

/** Manages who and what can reach a home through the server: members and the bridge. */
export class HomeAccess {
  /** A code works once, so a retry after a failed pull must not send it again. */
  private acceptedInvite?: { code: string; homeId: string };

  constructor(
    private readonly stores: Stores,
    private readonly account: AccountService,
    private readonly sync: SyncService,
    private readonly writer: RecordWriter,
  ) {}

  async listMembers(homeId: string): Promise<Member[]> {
    await this.waitForUpload(homeId);
    return this.account.callBackend(({ homes }, { token }) => homes.listMembers(token, homeId));
  }

  async createInvite(homeId: string): Promise<IssuedCode> {
    await this.waitForUpload(homeId);
    return this.account.callBackend(({ homes }, { token }) => homes.createInvite(token, homeId));
  }

  async joinHome(code: string): Promise<void> {
    const { homeId } =
      this.acceptedInvite?.code === code
        ? this.acceptedInvite
        : await this.account.callBackend(({ homes }, { token }) => homes.acceptInvite(token, code));
    this.acceptedInvite = { code, homeId };
    this.stores.preferences.setState({ openHomeId: homeId });
    await this.sync.syncNow();
    if (!this.writer.getReplica(homeId)) throw new ServerUnreachableError();
    this.acceptedInvite = undefined;
  }

  async removeMember(homeId: string, userId: string): Promise<void> {
    await this.account.callBackend(({ homes }, { token }) =>
      homes.removeMember(token, homeId, userId),
    );
  }

  async leaveHome(homeId: string): Promise<void> {
    await this.account.callBackend(({ homes }, { token, userId }) =>
      homes.removeMember(token, homeId, userId),
    );
    this.writer.removeReplica(homeId);
  }

  async createBridgeCode(homeId: string): Promise<IssuedCode> {
    await this.waitForUpload(homeId);
    return this.account.callBackend(({ homes }, { token }) =>
      homes.createBridgeCode(token, homeId),
    );
  }

  async unlinkBridge(homeId: string): Promise<void> {
    await this.account.callBackend(({ homes }, { token }) => homes.unlinkBridge(token, homeId));
  }

  async hasBridgeOrMembers(homeId: string): Promise<boolean> {
    const members = await this.listMembers(homeId);
    const { isLinked } = await this.account.callBackend(({ homes }, { token }) =>
      homes.getBridge(token, homeId),
    );
    return isLinked || members.some(({ role }) => role === 'member');
  }

  /** Just after sign-in, the server does not know the home yet. */
  private async waitForUpload(homeId: string): Promise<void> {
    if (this.writer.getReplica(homeId)?.revision === 0) await this.sync.syncNow();
  }
}
