import type { ReactNode } from 'react';
import { useServices } from '../contexts/ServicesContext';
import type { ButtonProps } from './Button';
import { Notice } from './Notice';

interface SignedOutNoticeProps {
  message: string;
  actions?: ButtonProps[];
}

/** Says that the server ended the session. */
export function SignedOutNotice(props: SignedOutNoticeProps): ReactNode {
  const { account } = useServices();
  return (
    <Notice
      {...props}
      tone="warning"
      icon="key"
      title="You were signed out"
      onDismiss={() => void account.dismissRevocationNotice()}
    />
  );
}
