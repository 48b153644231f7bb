import { matchesDiscriminator } from '@sconce/core/matter';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppStore } from '../../hooks/useAppStore';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import type { ScreenProps } from '../../navigation/routes';
import type { EnteredCode } from './enteredCode';
import { MatterCodeEntry } from './MatterCodeEntry';
import { MatterHandover } from './MatterHandover';

/** Matter setup for an outlet that is already in the home. */
export function MatterSetupScreen({ route }: ScreenProps<'MatterSetup'>): ReactNode {
  const { deviceId } = route.params;
  const isPaired = useLiveDevice(deviceId).profile?.matterPaired;
  const discriminator = useAppStore(
    'live',
    (live) => live.announcements.find(({ serial }) => serial === deviceId)?.discriminator ?? null,
  );
  const [code, setCode] = useState<EnteredCode>();
  const isOtherOutletsCode =
    code && discriminator !== null && !matchesDiscriminator(code, discriminator);

  if (isPaired) {
    return (
      <ScreenFrame title="Matter setup">
        <Notice
          tone="success"
          icon="checkmark-circle"
          title="Paired with Matter"
          message="To use this outlet in one more Matter app, share it from the app that it’s paired with. The printed code works only for the first."
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title="Matter setup">
      {isOtherOutletsCode && (
        <Notice
          tone="danger"
          icon="alert-circle"
          title="That code is for another outlet"
          message="Use the code that came with this one."
        />
      )}
      {code && !isOtherOutletsCode ? (
        <MatterHandover
          code={code}
          title="Pair with your Home app"
          waitingText="Waiting for the outlet to pair…"
        />
      ) : (
        <MatterCodeEntry onEnter={setCode} />
      )}
    </ScreenFrame>
  );
}
