import { formatManualCode } from '@sconce/core/matter';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CopyBox } from '../../components/CopyBox';
import { Text } from '../../components/Text';
import { WaitingLine } from '../../components/WaitingLine';
import { useServices } from '../../contexts/ServicesContext';
import type { EnteredCode } from './enteredCode';

const HOME_APP_STEPS = [
  '1. Open your phone’s Home app (Apple Home or Google Home).',
  '2. Add a Matter device, and scan or enter the outlet’s code.',
  '3. Come back here. Sconce carries on by itself.',
];

interface MatterHandoverProps {
  code: EnteredCode;
  title: string;
  waitingText: string;
}

/** Hands over to the phone's own Matter setup, or gives the steps where it cannot be opened. */
export function MatterHandover({ code, title, waitingText }: MatterHandoverProps): ReactNode {
  const { startMatterSetup } = useServices().platform;
  const handover = useMutation({ mutationFn: async () => startMatterSetup?.(code.text) });
  return (
    <>
      <Card title={title} icon="wifi">
        <Text color="muted">Your phone does this part, with its own Matter setup.</Text>
        {startMatterSetup && !handover.isError ? (
          <Button label="Open Matter setup" isBusy={handover.isPending} onPress={handover.mutate} />
        ) : (
          <>
            {HOME_APP_STEPS.map((step) => (
              <Text key={step}>{step}</Text>
            ))}
            <CopyBox noun="code" text={formatManualCode(code)} />
          </>
        )}
      </Card>
      <WaitingLine text={waitingText} />
    </>
  );
}
