import type {
  AccountProfile,
  AuthOptions,
  BridgeGrant,
  ChangePasswordBody,
  Credentials,
  IssuedCode,
  Member,
  PhoneMessage,
  PullReply,
  RealtimeMessage,
  RelayBody,
  ResetPasswordBody,
  Session,
} from '@sconce/core/api';
import type { ServerSocket, ServerSocketHandlers } from '@sconce/core/connection';
import type { CommandResult, RecordByKind, RecordKind } from '@sconce/core/model';
import type { HistorySeries } from '@sconce/core/readings';

export interface AccountsApi {
  getOptions(): Promise<AuthOptions>;
  signUp(credentials: Credentials): Promise<Session>;
  signIn(credentials: Credentials): Promise<Session>;
  signOut(token: string): Promise<unknown>;
  getProfile(token: string): Promise<AccountProfile>;
  changePassword(token: string, body: ChangePasswordBody): Promise<unknown>;
  requestReset(email: string): Promise<unknown>;
  resetPassword(body: ResetPasswordBody): Promise<Session>;
  deleteAccount(token: string, password: string): Promise<unknown>;
}

export interface SyncApi {
  pullChanges(token: string, cursor: string): Promise<PullReply>;
  /** Resolves with the version that won. */
  putRecord<Kind extends RecordKind>(
    token: string,
    kind: Kind,
    record: RecordByKind[Kind],
  ): Promise<RecordByKind[Kind]>;
}

export interface RelayApi {
  sendCommand(
    token: string,
    deviceId: string,
    body: RelayBody,
    timeoutMs: number,
  ): Promise<CommandResult>;
}

export type RealtimeSocket = Pick<
  ServerSocket<RealtimeMessage, PhoneMessage>,
  'send' | 'checkConnection' | 'getClockOffsetMs' | 'close'
>;

export interface RealtimeApi {
  openSocket(token: string, handlers: ServerSocketHandlers<RealtimeMessage>): RealtimeSocket;
}

export interface HomesApi {
  createInvite(token: string, homeId: string): Promise<IssuedCode>;
  acceptInvite(token: string, code: string): Promise<{ homeId: string }>;
  listMembers(token: string, homeId: string): Promise<Member[]>;
  removeMember(token: string, homeId: string, userId: string): Promise<unknown>;
  getBridge(token: string, homeId: string): Promise<{ isLinked: boolean }>;
  createBridgeCode(token: string, homeId: string): Promise<IssuedCode>;
  linkBridge(code: string): Promise<BridgeGrant>;
  unlinkBridge(token: string, homeId: string): Promise<unknown>;
  getHistory(
    token: string,
    homeId: string,
    deviceId: string,
    dayCount: number,
  ): Promise<HistorySeries>;
}

/** Calls reject with `ApiError` for a refusal and `ServerUnreachableError` for no reply. */
export interface Backend {
  serverUrl: string;
  accounts: AccountsApi;
  sync: SyncApi;
  relay: RelayApi;
  realtime: RealtimeApi;
  homes: HomesApi;
}

export const REQUEST_TIMEOUT_MS = 10_000;
