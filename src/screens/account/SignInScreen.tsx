import { signInBodySchema, signUpBodySchema } from '@sconce/core/api';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SubmitButton } from '../../components/SubmitButton';
import { Text } from '../../components/Text';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/routes';
import { useFinishSignIn } from './useFinishSignIn';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactNode {
  const isNewAccount = route.params?.isNewAccount ?? false;
  const { account } = useServices();
  const finishSignIn = useFinishSignIn();
  const lastEmail = useAppStore('account', (state) => state.email);
  const { data: options } = useQuery({
    queryKey: ['authOptions'],
    queryFn: () => account.getOptions(),
  });
  const form = useSubmitForm(
    isNewAccount ? signUpBodySchema : signInBodySchema,
    { email: lastEmail ?? '', password: '' },
    async (credentials) => {
      await (isNewAccount ? account.signUp(credentials) : account.signIn(credentials));
      await finishSignIn();
    },
  );

  const title = isNewAccount ? 'Create account' : 'Sign in';
  return (
    <ScreenFrame title={title} footer={<SubmitButton label={title} form={form} />}>
      <Text color="muted">
        An account adds remote control, and keeps your homes the same on every phone. Control at
        home never needs one.
      </Text>
      <FormField
        control={form.control}
        name="email"
        label="Email"
        kind="email"
        onSubmit={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label="Password"
        kind={isNewAccount ? 'newPassword' : 'password'}
        placeholder={isNewAccount ? 'At least 8 characters' : undefined}
        onSubmit={form.submitForm}
      />
      <Button
        label={isNewAccount ? 'I already have an account' : 'Create an account'}
        variant="link"
        isCompact
        onPress={() => navigation.setParams({ isNewAccount: !isNewAccount })}
      />
      {options?.canResetPassword && !isNewAccount && (
        <Button
          label="Forgot password?"
          variant="link"
          isCompact
          className="-mt-3"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      )}
    </ScreenFrame>
  );
}
