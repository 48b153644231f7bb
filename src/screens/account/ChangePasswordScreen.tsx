import { changePasswordBodySchema } from '@sconce/core/api';
import type { ReactNode } from 'react';
import { FormField } from '../../components/FormField';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/routes';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactNode {
  const { account } = useServices();
  const showToast = useAppStore('notices', (notices) => notices.showToast);
  const form = useSubmitForm(
    changePasswordBodySchema,
    { currentPassword: '', newPassword: '' },
    async (body) => {
      await account.changePassword(body);
      showToast('success', 'Password changed.');
      navigation.goBack();
    },
  );
  return (
    <ScreenFrame
      title="Change password"
      footer={<SubmitButton label="Save password" form={form} />}
    >
      <Text color="muted">Your other phones will be signed out.</Text>
      <FormField
        control={form.control}
        name="currentPassword"
        label="Current password"
        kind="password"
        onSubmit={() => form.setFocus('newPassword')}
      />
      <FormField
        control={form.control}
        name="newPassword"
        label="New password"
        kind="newPassword"
        onSubmit={form.submitForm}
      />
    </ScreenFrame>
  );
}
