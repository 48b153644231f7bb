import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppStore } from '../../hooks/useAppStore';
import { useLocalNetworkDenied } from '../../hooks/useLocalNetworkDenied';
import { selectOfflineReason } from '../../stores/liveStore';
import { REASON_TEXT, UNREACHABLE_TITLE } from '../../utils/resultText';
import { formatMoment } from '../../utils/timeText';
import type { ButtonProps } from '../Button';
import { LocalNetworkNotice } from '../LocalNetworkNotice';
import { Notice } from '../Notice';

interface OfflineNoticeProps {
  title?: string;
  lastSeen?: string | null;
}

/** Says why a device cannot be reached, and offers the step that helps. */
export function OfflineNotice({
  title = UNREACHABLE_TITLE,
  lastSeen,
}: OfflineNoticeProps): ReactNode {
  const navigation = useNavigation();
  const reason = useAppStore('live', selectOfflineReason);
  const isLocalNetworkDenied = useLocalNetworkDenied();
  if (isLocalNetworkDenied) return <LocalNetworkNotice />;

  const actions: ButtonProps[] = [];
  if (reason === 'signed_out')
    actions.push({ label: 'Sign in', onPress: () => navigation.navigate('SignIn') });
  if (reason === 'no_bridge')
    actions.push({ label: 'Check bridge', onPress: () => navigation.navigate('RemoteControl') });
  actions.push({
    label: 'Get help',
    onPress: () => navigation.navigate('Article', { articleId: 'offline' }),
  });
  const lastSeenText = lastSeen ? ` Last seen ${formatMoment(lastSeen)}.` : '';
  return (
    <Notice
      tone="danger"
      icon="cloud-offline"
      title={title}
      message={REASON_TEXT[reason] + lastSeenText}
      actions={actions}
    />
  );
}
