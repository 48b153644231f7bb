import { ServerUnreachableError } from '@sconce/core/api';
import type { ReactNode } from 'react';
import type { Submission } from '../hooks/useSubmitForm';
import { Button } from './Button';
import { ErrorText } from './ErrorText';

interface SubmitButtonProps {
  label: string;
  form: Submission;
}

/** Shows the submission's error above itself, and becomes Retry if the server did not answer. */
export function SubmitButton({ label, form }: SubmitButtonProps): ReactNode {
  return (
    <>
      <ErrorText error={form.error} />
      <Button
        label={form.error instanceof ServerUnreachableError ? 'Retry' : label}
        isBusy={form.isPending}
        onPress={form.submitForm}
      />
    </>
  );
}
