import type { ReactNode } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { Notice } from './Notice';

export function LocalNetworkNotice(): ReactNode {
  const { platform } = useServices();
  return (
    <Notice
      tone="warning"
      icon="wifi"
      title="Allow local network access"
      message="Sconce talks to your outlets directly over Wi-Fi, and this phone is blocking that. Switch on Local Network for Sconce in Settings, then come back."
      actions={[{ label: 'Open Settings', onPress: platform.openSystemSettings }]}
    />
  );
}
