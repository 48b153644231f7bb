import type { Session } from '@sconce/core/api';
import type { Command, MemberOutcome } from '@sconce/core/model';
import type { DocumentStore } from '@sconce/core/storage';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import type { LiveState, ReadingsState } from './liveStore';
import type { NoticesState } from './noticesStore';
import { loadPersistedStore } from './persistedStore';
import { PREFERENCES_FORMAT } from './preferencesStore';
import type { Preferences } from './preferencesStore';
import { loadRecordsStore } from './recordsStore';
import type { RecordsState } from './recordsStore';
import { RUNS_FORMAT } from './runsStore';
import type { RunsState } from './runsStore';

export interface AccountState {
  session: Session | null;
  email: string | null;
  /** The server ended the session, and the user has not yet been signed in again or dismissed it. */
  isSessionRevoked: boolean;
}

export interface SyncRefusal {
  recordName: string;
  message: string;
}

export interface SyncState {
  status: 'idle' | 'syncing' | 'unreachable';
  refusals: SyncRefusal[];
}

export interface GroupResults {
  command: Command;
  members: MemberOutcome[];
}

export interface StateByStore {
  records: RecordsState;
  preferences: Preferences;
  runs: RunsState;
  live: LiveState;
  readings: ReadingsState;
  /** The latest command's results, by group id. */
  groupResults: Partial<Record<string, GroupResults>>;
  account: AccountState;
  sync: SyncState;
  /** The home for which this phone is the bridge. */
  phoneBridge: { homeId: string | null };
  notices: NoticesState;
}

export type Stores = { [Name in keyof StateByStore]: StoreApi<StateByStore[Name]> };

function createMemoryStore<State>(initialState: State): StoreApi<State> {
  return createStore<State>(() => initialState);
}

export async function loadStores(
  documents: DocumentStore,
  notices: Stores['notices'],
): Promise<Stores> {
  const [records, preferences, runs] = await Promise.all([
    loadRecordsStore(documents),
    loadPersistedStore(documents, 'preferences', PREFERENCES_FORMAT),
    loadPersistedStore(documents, 'runs', RUNS_FORMAT),
  ]);
  return {
    records,
    preferences,
    runs,
    notices,
    live: createMemoryStore<LiveState>({
      devices: {},
      announcements: [],
      isOnHomeNetwork: false,
      relayStatus: 'connecting',
      bridge: null,
    }),
    readings: createMemoryStore({}),
    groupResults: createMemoryStore({}),
    account: createMemoryStore<AccountState>({
      session: null,
      email: null,
      isSessionRevoked: false,
    }),
    sync: createMemoryStore<SyncState>({ status: 'idle', refusals: [] }),
    phoneBridge: createMemoryStore<StateByStore['phoneBridge']>({ homeId: null }),
  };
}
