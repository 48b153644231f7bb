import { StackActions, useNavigation } from '@react-navigation/native';
import type { Member } from '@sconce/core/api';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { CopyBox } from '../../components/CopyBox';
import { ErrorText } from '../../components/ErrorText';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { formatMoment } from '../../utils/timeText';
import { AccountGate } from './AccountGate';

const MEMBER_REFRESH_INTERVAL_MS = 3000;

function MembersCard(): ReactNode {
  const { homeAccess } = useServices();
  const { home, isShared } = useOpenHome();
  const {
    data: members,
    error,
    isLoading,
    refetch,
  } = useQuery({
    queryKey: ['members', home.id],
    queryFn: () => homeAccess.listMembers(home.id),
    refetchInterval: MEMBER_REFRESH_INTERVAL_MS,
  });

  const renderRemoveButton = ({ userId, email }: Member): ReactNode => (
    <ConfirmButton
      label="Remove"
      accessibleName={`Remove ${email}`}
      variant="dangerOutlined"
      isCompact
      question={{
        title: 'Remove this member?',
        message: `${email} loses access at once, and the home comes off their phone.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }}
      onConfirm={() => homeAccess.removeMember(home.id, userId).then(() => refetch())}
    />
  );

  return (
    <Card
      title={`People in ${home.name}`}
      icon="people-outline"
      accessory={isLoading && <Spinner />}
    >
      {members?.map((member) => (
        <ListRow
          key={member.userId}
          title={member.email}
          detail={member.role === 'owner' ? 'Owner' : 'Member'}
          trailing={!isShared && member.role === 'member' && renderRemoveButton(member)}
        />
      ))}
      <ErrorText error={error} />
    </Card>
  );
}

function InviteCard(): ReactNode {
  const { homeAccess } = useServices();
  const { home } = useOpenHome();
  const {
    data: invite,
    error,
    isPending,
    mutate,
  } = useMutation({ mutationFn: () => homeAccess.createInvite(home.id) });
  return (
    <Card title="Invite" icon="person-add-outline">
      <Text color="muted">
        Members can control and edit everything. Only you can invite, manage the bridge or delete
        the home.
      </Text>
      {invite && (
        <>
          <CopyBox noun="code" text={invite.code} />
          <Text variant="caption" color="muted">
            They enter it under Join a home. It works once, until {formatMoment(invite.expiresAt)}.
          </Text>
        </>
      )}
      <ErrorText error={error} />
      <Button
        label={invite ? 'Invite someone else' : 'Invite someone'}
        isBusy={isPending}
        onPress={mutate}
      />
    </Card>
  );
}

export function SharingScreen(): ReactNode {
  const navigation = useNavigation();
  const { homeAccess } = useServices();
  const { home, isShared } = useOpenHome();

  async function leaveHome(): Promise<void> {
    await homeAccess.leaveHome(home.id);
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <ScreenFrame title="Sharing">
      <AccountGate message="Sign in to share this home with the people you live with.">
        <MembersCard />
        {isShared ? (
          <ConfirmButton
            label="Leave home"
            icon="exit-outline"
            variant="dangerOutlined"
            question={{
              title: `Leave ${home.name}?`,
              message: 'It comes off your phones. You’ll need a new invite to come back.',
              confirmLabel: 'Leave',
              isDestructive: true,
            }}
            onConfirm={leaveHome}
          />
        ) : (
          <InviteCard />
        )}
      </AccountGate>
    </ScreenFrame>
  );
}
