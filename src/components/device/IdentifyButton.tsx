import type { ReactNode } from 'react';
import { useCommandMutation } from '../../hooks/useCommandMutation';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { Button } from '../Button';

interface IdentifyButtonProps {
  deviceId: string;
}

/** Blinks the outlet's light. An outlet without a light has no such button: sockets never blink. */
export function IdentifyButton({ deviceId }: IdentifyButtonProps): ReactNode {
  const { profile, status } = useLiveDevice(deviceId);
  const { mutate: sendCommand, isPending } = useCommandMutation(deviceId);
  if (!profile?.capabilities.includes('light')) return null;
  return (
    <Button
      label="Identify"
      accessibleName={`Identify ${deviceId}`}
      variant="outlined"
      isCompact
      isBusy={isPending}
      isDisabled={status === 'updating'}
      onPress={() => sendCommand({ property: 'identify', value: true })}
    />
  );
}
