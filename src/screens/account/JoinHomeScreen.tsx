import { codeBodySchema } from '@sconce/core/api';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormField } from '../../components/FormField';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useShowHome } from '../../hooks/useShowHome';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/routes';

export function JoinHomeScreen({ navigation }: ScreenProps<'JoinHome'>): ReactNode {
  const { homeAccess } = useServices();
  const showHome = useShowHome();
  const isSignedIn = useAppStore('account', ({ session }) => session !== null);
  const form = useSubmitForm(codeBodySchema, { code: '' }, async ({ code }) => {
    await homeAccess.joinHome(code);
    showHome();
  });

  if (!isSignedIn) {
    const footer = (
      <>
        <Button
          label="Create an account"
          onPress={() => navigation.navigate('SignIn', { isNewAccount: true })}
        />
        <Button label="Sign in" variant="outlined" onPress={() => navigation.navigate('SignIn')} />
      </>
    );
    return (
      <ScreenFrame title="Join a home" footer={footer}>
        <EmptyState
          icon="people-outline"
          title="First, your own account"
          message="A shared home is tied to your account. You’ll enter the invite code next."
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame title="Join a home" footer={<SubmitButton label="Join home" form={form} />}>
      <Text color="muted">
        Ask the home’s owner for an invite code. They’ll find it in Settings, under Sharing.
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Invite code"
        kind="code"
        placeholder="7K2M-9QX4"
        onSubmit={form.submitForm}
      />
    </ScreenFrame>
  );
}
