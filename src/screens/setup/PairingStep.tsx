import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { StepFrame } from './StepFrame';

interface PairingStepProps {
  onNext(): void;
}

export function PairingStep({ onNext }: PairingStepProps): ReactNode {
  return (
    <StepFrame
      step="pairing"
      title="Put it in pairing mode"
      footer={<Button label="Find my outlet" icon="search" onPress={onNext} />}
    >
      <Card title="A new outlet" icon="cube-outline">
        <Text>
          Follow the leaflet in the box to start pairing mode. Keep its Matter code at hand: the
          outlet joins your Wi-Fi with it.
        </Text>
      </Card>
      <Card title="Already on your Wi-Fi" icon="wifi">
        <Text>
          If you have set it up in another app, there’s nothing to do. Sconce finds it as it is.
        </Text>
      </Card>
      <Notice
        tone="warning"
        icon="warning"
        title="Don’t hold the button for 10 seconds"
        message="That erases the outlet’s settings and its Matter pairing."
      />
    </StepFrame>
  );
}
