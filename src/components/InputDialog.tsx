import type { ReactNode } from 'react';
import { z } from 'zod';
import { useSubmitForm } from '../hooks/useSubmitForm';
import { Dialog } from './Dialog';
import type { DialogText } from './Dialog';
import { FormField } from './FormField';
import type { InputKind } from './FormField';

interface InputDialogProps extends DialogText {
  fieldLabel: string;
  kind?: InputKind;
  placeholder?: string;
  initialText?: string;
  schema: z.ZodType<string, string>;
  /** The dialog closes when this succeeds, and keeps the text if it fails. */
  onSubmit(text: string): unknown;
  onClose(): void;
}

export function InputDialog({
  fieldLabel,
  kind,
  placeholder,
  initialText = '',
  schema,
  onSubmit,
  ...dialogProps
}: InputDialogProps): ReactNode {
  const { control, submitForm, isPending, error } = useSubmitForm(
    z.object({ text: schema }),
    { text: initialText },
    async ({ text }) => {
      await onSubmit(text);
      dialogProps.onClose();
    },
  );
  return (
    <Dialog {...dialogProps} isBusy={isPending} error={error} onConfirm={submitForm}>
      <FormField
        control={control}
        name="text"
        label={fieldLabel}
        kind={kind}
        placeholder={placeholder}
        autoFocus
        onSubmit={submitForm}
      />
    </Dialog>
  );
}
