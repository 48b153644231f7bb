import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useAppStore } from '../../hooks/useAppStore';

interface AccountGateProps extends PropsWithChildren {
  /** Why signing in is needed. */
  message: string;
}

/** Shows its children only while the open home syncs with the signed-in account. */
export function AccountGate({ message, children }: AccountGateProps): ReactNode {
  const navigation = useNavigation();
  const { accountId } = useOpenHome();
  const userId = useAppStore('account', ({ session }) => session?.userId);
  if (!userId)
    return (
      <EmptyState
        icon="person-outline"
        title="This needs an account"
        message={message}
        action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
      />
    );
  if (userId !== accountId)
    return (
      <EmptyState
        icon="person-outline"
        title="This home belongs to another account"
        message="Sign in with that account to manage it. Control at home still works."
      />
    );
  return children;
}
