import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { OfflineNotice } from '../../components/device/OfflineNotice';
import { Notice } from '../../components/Notice';
import { SignedOutNotice } from '../../components/SignedOutNotice';
import { StorageNotices } from '../../components/StorageNotices';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { listHomeOverlaps } from '../../services/records';
import type { HomeOverlap } from '../../services/records';
import { selectDeviceStatus } from '../../stores/liveStore';
import { selectAllHomes } from '../../stores/recordsStore';
import { describeLastContact } from '../../utils/timeText';

const SHARED_MERGE_WARNING =
  ' It all becomes part of the home that is shared with you, and comes off this phone if you leave that home or sign out.';

function useDismissedNotices(): [
  dismissedIds: string[],
  dismissNotice: (noticeId: string) => void,
] {
  const { preferences } = useServices().stores;
  const dismissedIds = useAppStore('preferences', (state) => state.dismissedNotices);
  return [
    dismissedIds,
    (noticeId) => preferences.setState({ dismissedNotices: [...dismissedIds, noticeId] }),
  ];
}

/** Shows only the most pressing fact about the connection. */
function ConnectionNotice(): ReactNode {
  const navigation = useNavigation();
  const { home, devices, isShared } = useOpenHome();
  const [dismissedIds, dismissNotice] = useDismissedNotices();
  const isSessionRevoked = useAppStore('account', (state) => state.isSessionRevoked);
  const bridge = useAppStore('live', (live) => live.bridge);
  const areAllOffline = useAppStore(
    'live',
    (live) =>
      devices.length > 0 && devices.every(({ id }) => selectDeviceStatus(live, id) === 'offline'),
  );
  const openRemoteControl = (): void => navigation.navigate('RemoteControl');

  if (isSessionRevoked) {
    return (
      <SignedOutNotice
        message="Control at home still works. Sign in again for remote control and sync."
        actions={[{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }]}
      />
    );
  }
  if (bridge?.state === 'offline') {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title="The bridge is offline"
        message={`${describeLastContact(bridge)} Remote control is paused until it’s back.`}
        actions={[{ label: 'Check bridge', onPress: openRemoteControl }]}
      />
    );
  }
  if (areAllOffline) return <OfflineNotice title="Can’t reach your outlets" />;

  const noticeId = `bridge/${home.id}`;
  if (bridge?.state !== 'unlinked' || dismissedIds.includes(noticeId)) return null;
  const ownerSteps =
    'Before you travel:\n1. Pick a spare phone or a computer that stays at home.\n2. Link it as this home’s bridge.';
  return (
    <Notice
      tone="brand"
      icon="globe-outline"
      title="Remote control isn’t set up"
      message={isShared ? 'Ask the owner to link a bridge at home.' : ownerSteps}
      actions={isShared ? [] : [{ label: 'Set up', onPress: openRemoteControl }]}
      onDismiss={() => dismissNotice(noticeId)}
    />
  );
}

function getMergeNoticeId({ source, target }: HomeOverlap): string {
  return `merge/${source.home.id}/${target.home.id}`;
}

function MergeNotice(): ReactNode {
  const { homeMerger } = useServices();
  const openHome = useOpenHome();
  const allHomes = useAppStore('records', selectAllHomes);
  const isSynced = useAppStore('account', ({ session }) => session?.userId === openHome.accountId);
  const [dismissedIds, dismissNotice] = useDismissedNotices();
  const overlap = listHomeOverlaps(openHome, allHomes).find(
    (candidate) => !dismissedIds.includes(getMergeNoticeId(candidate)),
  );
  if (!overlap || !isSynced) return null;

  const { source, target } = overlap;
  return (
    <Notice
      tone="brand"
      icon="git-merge"
      title="Two homes have the same outlets"
      message={`“${source.home.name}” and “${target.home.name}” look like one home.`}
      onDismiss={() => dismissNotice(getMergeNoticeId(overlap))}
    >
      <ConfirmButton
        label="Merge homes"
        variant="outlined"
        isCompact
        className="mt-1.5 self-start"
        question={{
          title: 'Merge these homes?',
          message: `They become one home, “${target.home.name}”, with the rooms, groups and routine steps of both. Only one of them keeps its 7- and 30-day history.${target.isShared ? SHARED_MERGE_WARNING : ''}`,
          confirmLabel: 'Merge',
        }}
        onConfirm={() => homeMerger.mergeHomes(overlap)}
      />
    </Notice>
  );
}

export function HomeNotices(): ReactNode {
  return (
    <>
      <StorageNotices />
      <MergeNotice />
      <ConnectionNotice />
    </>
  );
}
