import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export interface Submission {
  /** Validates, then runs the action. Does nothing while the action is running. */
  submitForm(): void;
  isPending: boolean;
  isSuccess: boolean;
  error: Error | null;
}

/** A validated form together with the progress of the action that it submits to. */
export function useSubmitForm<Fields extends FieldValues, Values>(
  schema: z.ZodType<Values, Fields>,
  defaultValues: DefaultValues<Fields>,
  onSubmit: (values: Values) => unknown,
): UseFormReturn<Fields, unknown, Values> & Submission {
  const form = useForm<Fields, unknown, Values>({ resolver: zodResolver(schema), defaultValues });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: async (values: Values) => onSubmit(values),
  });
  const submitForm = (): void => {
    if (!isPending) void form.handleSubmit((values) => mutate(values))();
  };
  return { ...form, submitForm, isPending, isSuccess, error };
}
