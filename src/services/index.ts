import { Hub } from '@sconce/core/hub';
import { HistoryStore } from '@sconce/core/readings';
import { DocumentStore } from '@sconce/core/storage';
import { loadStores } from '../stores';
import type { Stores } from '../stores';
import { createNoticesStore } from '../stores/noticesStore';
import { selectAllDeviceIds } from '../stores/recordsStore';
import type { Platform } from '../types/platform';
import { AccountService, SessionStorage } from './account';
import { ControlService } from './control';
import { GroupService } from './groups';
import { HistoryService } from './history';
import { getOpenHome, HomeAccess, HomeMerger, startHomeCleanup } from './homes';
import { Lifecycle } from './lifecycle';
import { LiveUpdater, ObservedCache } from './live';
import { startFirmwareNotices, startOutageReports } from './notices';
import { PhoneBridgeService } from './phoneBridge';
import { DEVICE_EVENT_TYPES, RealtimeService } from './realtime';
import { HomeEditor, RecordWriter } from './records';
import { RoutineService } from './routines';
import { SyncService } from './sync';

// AsyncStorage holds 6 MB in all on Android.
const PHONE_HISTORY_LIMITS = { maxDayCount: 2, maxTotalBytes: 1_950_000 };

export interface Services {
  platform: Platform;
  stores: Stores;
  documents: DocumentStore;
  hub: Hub;
  writer: RecordWriter;
  editor: HomeEditor;
  control: ControlService;
  groups: GroupService;
  routines: RoutineService;
  history: HistoryService;
  account: AccountService;
  sync: SyncService;
  realtime: RealtimeService;
  homeAccess: HomeAccess;
  homeMerger: HomeMerger;
  phoneBridge: PhoneBridgeService;
  lifecycle: Lifecycle;
}

function connectEvents(
  { platform, stores, hub, realtime, sync, history }: Services,
  updater: LiveUpdater,
): void {
  hub.events.on('announcements', (announcements) => stores.live.setState({ announcements }));
  hub.events.on('device', (event) => {
    updater.applyEvent('local', event);
    if (event.type === 'reading') history.store.addReadings(event.readings);
  });

  for (const type of DEVICE_EVENT_TYPES)
    realtime.events.on(type, (event) => updater.applyEvent('remote', event));
  realtime.events.on('reset', () => updater.clearRemoteRoute());
  realtime.events.on('syncChanged', () => void sync.syncNow());
  stores.live.subscribe(({ relayStatus }, previousState) => {
    // A snapshot's devices must appear together with the relay, or they would flash Offline.
    if (relayStatus !== previousState.relayStatus) updater.flushChanges();
  });

  startHomeCleanup(stores, hub, history.store);
  startFirmwareNotices(stores, updater, platform.pushChannel);
  if (platform.crashReporter) startOutageReports(stores, hub, platform.crashReporter);
}

/** Loads what is stored and builds every service once. Nothing connects until the app is in front. */
export async function createServices(platform: Platform): Promise<Services> {
  const { backend, secrets, createId, createWebSocket } = platform;
  const notices = createNoticesStore();
  const documents = new DocumentStore(platform.storage, notices.getState().applyStorageNotice);
  const stores = await loadStores(documents, notices);

  const writer = new RecordWriter(stores.records);
  const account = new AccountService(
    stores,
    backend,
    new SessionStorage(secrets, documents),
    writer,
  );
  await account.restoreSession();

  const hub = new Hub({ ...platform.outlets, documents });
  const historyStore = new HistoryStore(documents, PHONE_HISTORY_LIMITS);
  const updater = new LiveUpdater(stores);
  const observedCache = new ObservedCache(stores, documents, updater);
  const sync = new SyncService(stores, account, writer);
  const realtime = new RealtimeService(stores, backend, account);
  const control = new ControlService(stores, hub, updater, account, realtime);
  const groups = new GroupService(stores, control);
  const editor = new HomeEditor(stores, writer, createId);
  const homeAccess = new HomeAccess(stores, account, sync, writer);
  const bridgeParts = { hub, history: historyStore, documents, createWebSocket };
  const phoneBridge = new PhoneBridgeService(stores, secrets, account, homeAccess, bridgeParts);

  await Promise.all([
    observedCache.setOpenHome(getOpenHome(stores)),
    phoneBridge.restoreLink(),
    hub.pruneMemory(selectAllDeviceIds(stores.records.getState())),
  ]);

  const services: Services = {
    platform,
    stores,
    documents,
    hub,
    writer,
    control,
    groups,
    account,
    sync,
    realtime,
    homeAccess,
    phoneBridge,
    editor,
    homeMerger: new HomeMerger(stores, editor, writer, sync, homeAccess),
    routines: new RoutineService(stores, hub, control, groups, createId),
    history: new HistoryService(historyStore, account),
    lifecycle: new Lifecycle({
      stores,
      hub,
      realtime,
      sync,
      phoneBridge,
      observedCache,
      historyStore,
    }),
  };
  connectEvents(services, updater);
  return services;
}
