import { typedAddressSchema } from '@sconce/core/model';
import type { OutletAnnouncement } from '@sconce/core/outlet';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { InputDialog } from '../../components/InputDialog';

interface AddressDialogProps {
  findOutletAt(lanHost: string): Promise<OutletAnnouncement>;
  onPick(outlet: OutletAnnouncement): void;
  onClose(): void;
}

export function AddressDialog({ findOutletAt, onPick, onClose }: AddressDialogProps): ReactNode {
  const lookup = useMutation({ mutationFn: findOutletAt });
  return (
    <InputDialog
      title="Type the outlet’s address"
      message="Your router’s list of devices shows it."
      fieldLabel="Address"
      kind="address"
      placeholder="192.168.1.40"
      confirmLabel="Connect"
      schema={typedAddressSchema}
      // This callback is dropped on unmount, so a reply after Cancel picks nothing.
      onSubmit={(lanHost) => lookup.mutateAsync(lanHost, { onSuccess: onPick })}
      onClose={onClose}
    />
  );
}
