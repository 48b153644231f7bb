import type { OutletAnnouncement } from '@sconce/core/outlet';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { LocalNetworkNotice } from '../../components/LocalNetworkNotice';
import { Notice } from '../../components/Notice';
import { WaitingLine } from '../../components/WaitingLine';
import { useHasElapsed } from '../../hooks/useHasElapsed';
import { useLocalNetworkDenied } from '../../hooks/useLocalNetworkDenied';
import type { SetupOutlets } from '../../hooks/useSetupOutlets';
import { formatCount } from '../../utils/text';
import { AddressDialog } from './AddressDialog';
import { FoundOutletCard } from './FoundOutletCard';
import { StepFrame } from './StepFrame';

const ADVICE_DELAY_MS = 5000;
const ADVICE = [
  '• Check that the outlet has power.',
  '• Put this phone on the same Wi-Fi, not a guest network.',
  '• A new outlet isn’t on Wi-Fi yet: use its Matter code.',
  '• Or look up its address in your router and type it.',
].join('\n');

interface FindStepProps {
  outlets: SetupOutlets;
  onPick(outlet: OutletAnnouncement): void;
  onUseMatterCode(): void;
}

export function FindStep({ outlets, onPick, onUseMatterCode }: FindStepProps): ReactNode {
  const { newOutlets, announcements, describeIfAdded, findOutletAt } = outlets;
  const isDenied = useLocalNetworkDenied();
  const [isTypingAddress, setIsTypingAddress] = useState(false);
  const hasWaited = useHasElapsed(ADVICE_DELAY_MS);

  const addedCount = announcements.filter(({ serial }) => describeIfAdded(serial)).length;
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Matter code"
        icon="qr-code-outline"
        variant="outlined"
        isCompact
        className="grow"
        onPress={onUseMatterCode}
      />
      <Button
        label="Type address"
        icon="keypad-outline"
        variant="outlined"
        isCompact
        className="grow"
        onPress={() => setIsTypingAddress(true)}
      />
    </View>
  );

  return (
    <StepFrame step="find" title="Find your outlet" footer={footer}>
      {isDenied ? (
        <LocalNetworkNotice />
      ) : (
        <WaitingLine
          text={
            newOutlets.length > 0
              ? 'Tap your outlet. Identify blinks its light.'
              : 'Looking on your Wi-Fi…'
          }
        />
      )}
      {newOutlets.map((outlet) => (
        <FoundOutletCard key={outlet.serial} outlet={outlet} onPick={onPick} />
      ))}
      {hasWaited && !isDenied && newOutlets.length === 0 && (
        <Notice
          tone="warning"
          icon="help-circle"
          title="No new outlet found yet"
          message={ADVICE}
        />
      )}
      {addedCount > 0 && (
        <Notice
          tone="muted"
          icon="checkmark-circle-outline"
          title={`${formatCount(addedCount, 'outlet')} already added`}
          message="Outlets that are in one of your homes aren’t listed again."
        />
      )}
      {isTypingAddress && (
        <AddressDialog
          findOutletAt={findOutletAt}
          onPick={onPick}
          onClose={() => setIsTypingAddress(false)}
        />
      )}
    </StepFrame>
  );
}
