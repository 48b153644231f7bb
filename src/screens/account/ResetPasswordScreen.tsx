import { requestResetBodySchema, resetPasswordBodySchema } from '@sconce/core/api';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/routes';
import { useFinishSignIn } from './useFinishSignIn';

const codeFormSchema = resetPasswordBodySchema.omit({ email: true });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { account } = useServices();
  const finishSignIn = useFinishSignIn();
  const [recipient, setRecipient] = useState('');
  const emailForm = useSubmitForm(requestResetBodySchema, route.params, async ({ email }) => {
    await account.requestReset(email);
    setRecipient(email);
  });
  const codeForm = useSubmitForm(codeFormSchema, { code: '', newPassword: '' }, async (fields) => {
    await account.resetPassword({ ...fields, email: recipient });
    await finishSignIn();
  });

  if (!recipient) {
    return (
      <ScreenFrame
        key="email"
        title="Reset password"
        footer={<SubmitButton label="Send code" form={emailForm} />}
      >
        <Text color="muted">We’ll email you a code to choose a new password.</Text>
        <FormField
          control={emailForm.control}
          name="email"
          label="Email"
          kind="email"
          onSubmit={emailForm.submitForm}
        />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      key="code"
      title="Reset password"
      footer={<SubmitButton label="Set new password" form={codeForm} />}
    >
      <Text color="muted">
        If {recipient} has an account, a code is on its way. A reset signs out your other phones and
        unlinks your bridges.
      </Text>
      <FormField
        control={codeForm.control}
        name="code"
        label="Code from the email"
        kind="code"
        onSubmit={() => codeForm.setFocus('newPassword')}
      />
      <FormField
        control={codeForm.control}
        name="newPassword"
        label="New password"
        kind="newPassword"
        onSubmit={codeForm.submitForm}
      />
      <Button label="Send another code" variant="link" isCompact onPress={() => setRecipient('')} />
    </ScreenFrame>
  );
}
