import type { BridgeStatus } from '@sconce/core/api';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmButton } from '../../components/ConfirmButton';
import { CopyBox } from '../../components/CopyBox';
import { ErrorText } from '../../components/ErrorText';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { WaitingLine } from '../../components/WaitingLine';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { selectHomeContents } from '../../stores/recordsStore';
import { describeLastContact, formatMoment } from '../../utils/timeText';
import { AccountGate } from './AccountGate';

function renderBridgeStatus(bridge: BridgeStatus | null, isThisPhone: boolean): ReactNode {
  if (!bridge) return <WaitingLine text="Waiting for the server…" />;
  if (bridge.state === 'online') {
    const message = isThisPhone
      ? 'This phone is the bridge. Leave it plugged in with Sconce open; its screen stays awake.'
      : 'You can control this home from anywhere.';
    return (
      <Notice
        tone="success"
        icon="checkmark-circle"
        title="The bridge is online"
        message={message}
      />
    );
  }
  if (bridge.state === 'offline') {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title="The bridge is offline"
        message={`${describeLastContact(bridge)} Check that it’s running, and has power and internet.`}
      />
    );
  }
  return (
    <Notice
      tone="brand"
      icon="globe-outline"
      title="No bridge is linked"
      message="A bridge stays at home, passes on your commands when you’re away, and records readings all day."
    />
  );
}

function ComputerCard(): ReactNode {
  const { homeAccess, platform } = useServices();
  const { home } = useOpenHome();
  const {
    data: link,
    error,
    isPending,
    mutate,
  } = useMutation({ mutationFn: () => homeAccess.createBridgeCode(home.id) });
  return (
    <Card title="A computer" icon="desktop-outline">
      <Text color="muted">
        Any computer that stays on at home, such as a Raspberry Pi, with Sconce’s bridge installed.
      </Text>
      {link && (
        <>
          <CopyBox
            noun="command"
            text={`npm run bridge -- --server ${platform.backend?.serverUrl} --code ${link.code}`}
          />
          <Text variant="caption" color="muted">
            Run this on the computer before {formatMoment(link.expiresAt)}. It replaces any other
            bridge.
          </Text>
        </>
      )}
      <ErrorText error={error} />
      <Button
        label={link ? 'Get a new code' : 'Link a computer'}
        variant="outlined"
        isBusy={isPending}
        onPress={mutate}
      />
    </Card>
  );
}

export function RemoteControlScreen(): ReactNode {
  const { homeAccess, phoneBridge } = useServices();
  const { home, isShared } = useOpenHome();
  const bridge = useAppStore('live', (live) => live.bridge);
  const bridgedHomeId = useAppStore('phoneBridge', ({ homeId }) => homeId);
  const bridgedHome = useAppStore(
    'records',
    (records) => selectHomeContents(records, bridgedHomeId)?.home,
  );
  const isThisPhone = bridgedHomeId === home.id;
  const isLinked = bridge !== null && bridge.state !== 'unlinked';
  const phoneWarnings = compact([
    'Remote control works only while it’s on your Wi-Fi with Sconce open.',
    isLinked && 'It replaces the current bridge.',
    bridgedHome && `It stops being the bridge for ${bridgedHome.name}.`,
  ]);

  const ownerControls = (
    <>
      {!isThisPhone && (
        <Card title="A spare phone" icon="phone-portrait-outline">
          <Text color="muted">
            An old phone or a wall tablet that stays at home, plugged in, with Sconce open.
          </Text>
          <ConfirmButton
            label="Use this phone as the bridge"
            variant="outlined"
            question={{
              title: 'Will this phone stay at home?',
              message: phoneWarnings.join(' '),
              confirmLabel: 'Use this phone',
            }}
            onConfirm={() => phoneBridge.linkHome(home.id)}
          />
        </Card>
      )}
      <ComputerCard />
      {isLinked && (
        <ConfirmButton
          label="Unlink bridge"
          variant="dangerOutlined"
          question={{
            title: 'Unlink the bridge?',
            message: 'Remote control and all-day history stop until you link one again.',
            confirmLabel: 'Unlink',
            isDestructive: true,
          }}
          onConfirm={() => homeAccess.unlinkBridge(home.id)}
        />
      )}
    </>
  );

  return (
    <ScreenFrame title="Remote control">
      <AccountGate message="Sign in to control this home when you’re away.">
        {renderBridgeStatus(bridge, isThisPhone)}
        {isShared ? (
          <Text color="muted">Only the home’s owner can link or unlink its bridge.</Text>
        ) : (
          ownerControls
        )}
      </AccountGate>
    </ScreenFrame>
  );
}
