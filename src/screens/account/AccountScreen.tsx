import { deleteAccountBodySchema } from '@sconce/core/api';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { InputDialog } from '../../components/InputDialog';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { selectAllHomes, selectUnsentCount } from '../../stores/recordsStore';
import { formatCount } from '../../utils/text';

const MAX_LISTED_REFUSALS = 5;

interface SyncNoticeProps {
  unsentCount: number;
}

function SyncNotice({ unsentCount }: SyncNoticeProps): ReactNode {
  const { sync } = useServices();
  const { status, refusals } = useAppStore('sync', (state) => state);
  const userId = useAppStore('account', ({ session }) => session?.userId);
  const otherHomeNames = useAppStore('records', (records) =>
    selectAllHomes(records)
      .filter(({ accountId }) => accountId !== userId)
      .map(({ home }) => home.name),
  );
  const actions = [{ label: 'Sync now', onPress: () => void sync.syncNow() }];
  const unsentTitle = `${formatCount(unsentCount, 'change')} not saved to your account yet`;

  if (status === 'unreachable') {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={unsentCount > 0 ? unsentTitle : 'Can’t reach the server'}
        message="Everything is safe on this phone, and syncs when the server answers."
        actions={actions}
      />
    );
  }
  if (unsentCount === 0 && otherHomeNames.length > 0)
    return (
      <Notice
        tone="warning"
        icon="person"
        title={`Not in this account: ${otherHomeNames.join(', ')}`}
        message="A home syncs only with the account that it belongs to. Everything else is saved."
      />
    );
  if (unsentCount === 0)
    return (
      <Notice
        tone="success"
        icon="cloud-done"
        title="Everything is saved"
        message="Your homes, rooms, devices, groups and routines are in your account."
      />
    );
  if (refusals.length === 0)
    return (
      <Notice
        tone="brand"
        icon="cloud-upload"
        title={`Saving ${formatCount(unsentCount, 'change')}…`}
      />
    );
  const reasons = refusals
    .slice(0, MAX_LISTED_REFUSALS)
    .map(({ recordName, message }) => `${recordName}: ${message}`);
  return (
    <Notice
      tone="danger"
      icon="alert-circle"
      title={unsentTitle}
      message={reasons.join('\n')}
      actions={actions}
    />
  );
}

export function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactNode {
  const { account } = useServices();
  const { session, email } = useAppStore('account', (state) => state);
  const unsentCount = useAppStore('records', (records) =>
    session ? selectUnsentCount(records, session.userId) : 0,
  );
  const { data: profile } = useQuery({
    queryKey: ['profile', session?.userId],
    queryFn: () => account.getProfile(),
  });
  const isBridge = useAppStore('phoneBridge', ({ homeId }) => homeId !== null);
  const [isDeleting, setIsDeleting] = useState(false);
  useEffect(() => {
    if (!session) navigation.popToTop();
  }, [session, navigation]);

  const unsentWarning = unsentCount > 0 ? ' Unsaved changes to a shared home are lost.' : '';
  const bridgeWarning = isBridge ? ' This phone stops being the bridge.' : '';
  return (
    <ScreenFrame title="Account">
      {session && <SyncNotice unsentCount={unsentCount} />}
      <Card>
        <ListRow title="Signed in as" detail={profile?.email ?? email ?? ''} />
        <ListRow title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
      </Card>
      <ConfirmButton
        label="Sign out"
        icon="log-out-outline"
        variant="outlined"
        question={{
          title: 'Sign out?',
          message: `Your own homes stay on this phone and still work at home. Homes shared with you come off it.${unsentWarning}${bridgeWarning}`,
          confirmLabel: 'Sign out',
        }}
        onConfirm={() => account.signOut()}
      />
      <Button
        label="Delete account"
        icon="trash-outline"
        variant="dangerOutlined"
        className="mt-6"
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <InputDialog
          title="Delete your account?"
          message="Your homes and their history are erased from the server, and their members lose access. Your own homes stay on this phone. This can’t be undone."
          fieldLabel="Password"
          kind="password"
          confirmLabel="Delete"
          isDestructive
          schema={deleteAccountBodySchema.shape.password}
          onSubmit={(password) => account.deleteAccount(password)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ScreenFrame>
  );
}
