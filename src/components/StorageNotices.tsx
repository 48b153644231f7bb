import type { ReactNode } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useAppStore } from '../hooks/useAppStore';
import { Notice } from './Notice';

export function StorageNotices(): ReactNode {
  const { notices } = useServices().stores;
  const hasUnreadableData = useAppStore('notices', (state) => state.hasUnreadableData);
  const hasWriteFailure = useAppStore('notices', (state) => state.hasWriteFailure);
  return (
    <>
      {hasWriteFailure && (
        <Notice
          tone="danger"
          icon="save"
          title="Changes aren’t being saved"
          message="This phone’s storage may be full. Free up some space and keep Sconce open. It saves as soon as it can."
        />
      )}
      {hasUnreadableData && (
        <Notice
          tone="warning"
          icon="warning"
          title="Some saved data couldn’t be read"
          message="It has been set aside, not deleted. If a home is missing and you have an account, signing in brings it back."
          onDismiss={() => notices.setState({ hasUnreadableData: false })}
        />
      )}
    </>
  );
}
