import { matchesDiscriminator } from '@sconce/core/matter';
import type { OutletAnnouncement } from '@sconce/core/outlet';
import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { SetupOutlets } from '../../hooks/useSetupOutlets';
import type { EnteredCode } from '../matter/enteredCode';
import { MatterHandover } from '../matter/MatterHandover';
import { FoundOutletCard } from './FoundOutletCard';
import { StepFrame } from './StepFrame';

interface MatterMatchStepProps {
  code: EnteredCode;
  outlets: SetupOutlets;
  onPick(outlet: OutletAnnouncement): void;
}

/** Finds the outlet that a code belongs to, waiting for it to join the Wi-Fi if it has not yet. */
export function MatterMatchStep({ code, outlets, onPick }: MatterMatchStepProps): ReactNode {
  const { announcements, newOutlets, describeIfAdded } = outlets;
  const [initialSerials] = useState(() => announcements.map((outlet) => outlet.serial));
  const fitsCode = ({ discriminator }: OutletAnnouncement): boolean =>
    discriminator !== null && matchesDiscriminator(code, discriminator);
  // Joining the Wi-Fi closes the pairing window, so the outlet then appears without a discriminator.
  const hasJustJoined = ({ serial, matterPaired }: OutletAnnouncement): boolean =>
    matterPaired && !initialSerials.includes(serial);
  const candidates = newOutlets.filter((outlet) => fitsCode(outlet) || hasJustJoined(outlet));
  const addedText = announcements
    .filter(fitsCode)
    .map(({ serial }) => describeIfAdded(serial))
    .find(Boolean);

  const onlyCandidate = candidates.length === 1 && !addedText ? candidates[0] : undefined;
  const pickOutlet = useEffectEvent(onPick);
  useEffect(() => {
    if (onlyCandidate) pickOutlet(onlyCandidate);
  }, [onlyCandidate]);

  // A typed code is too short to be sure that an added outlet is the one in the user's hand.
  const isCertainMatch = code.discriminator !== undefined;
  return (
    <StepFrame step="find" title="Matter setup">
      {addedText && (
        <Notice
          tone="brand"
          icon="checkmark-circle"
          title="This code fits an outlet you have"
          message={addedText}
        />
      )}
      {candidates.length > 0 && (
        <Text>
          This code fits more than one outlet. Use Identify to see which is yours, then tap it.
        </Text>
      )}
      {candidates.map((outlet) => (
        <FoundOutletCard key={outlet.serial} outlet={outlet} onPick={onPick} />
      ))}
      {candidates.length === 0 && !(addedText && isCertainMatch) && (
        <MatterHandover
          code={code}
          title="Put the outlet on your Wi-Fi"
          waitingText="Waiting for the outlet to appear…"
        />
      )}
    </StepFrame>
  );
}
