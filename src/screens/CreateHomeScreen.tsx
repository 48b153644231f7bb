import { homeNameSchema, optionalRoomNameSchema } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { DiscardGuard } from '../components/DiscardGuard';
import { FormField } from '../components/FormField';
import { ScreenFrame } from '../components/ScreenFrame';
import { SubmitButton } from '../components/SubmitButton';
import { Text } from '../components/Text';
import { useServices } from '../contexts/ServicesContext';
import { useShowHome } from '../hooks/useShowHome';
import { useSubmitForm } from '../hooks/useSubmitForm';

const formSchema = z.object({ homeName: homeNameSchema, roomName: optionalRoomNameSchema });

export function CreateHomeScreen(): ReactNode {
  const showHome = useShowHome();
  const { editor } = useServices();
  const form = useSubmitForm(
    formSchema,
    { homeName: '', roomName: '' },
    ({ homeName, roomName }) => {
      const homeId = editor.createHome(homeName);
      if (roomName) editor.createRoom(homeId, roomName);
      showHome();
    },
  );
  return (
    <ScreenFrame title="Create your home" footer={<SubmitButton label="Create home" form={form} />}>
      <Text color="muted">
        A home holds your rooms and outlets. You can change these names later.
      </Text>
      <FormField
        control={form.control}
        name="homeName"
        label="Home name"
        placeholder="Flat"
        autoFocus
        onSubmit={form.submitForm}
      />
      <FormField
        control={form.control}
        name="roomName"
        label="First room (optional)"
        placeholder="Bedroom"
        onSubmit={form.submitForm}
      />
      <DiscardGuard hasChanges={form.formState.isDirty} />
    </ScreenFrame>
  );
}
