import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type Path, useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { z } from 'zod';

import { convertToFormErrors } from './formErrors';

export type TextValues = Record<string, string>;

interface AccountFormOptions<Values> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  /** A rejection is shown at the refused field, or by `FormFailure`. */
  onSubmit: (values: Values) => Promise<void>;
}

export interface AccountForm<Values extends TextValues> {
  form: UseFormReturn<Values>;
  submitForm: () => void;
}

export function useAccountForm<Values extends TextValues>({
  schema,
  defaultValues,
  onSubmit,
}: AccountFormOptions<Values>): AccountForm<Values> {
  const form = useForm<Values>({ resolver: zodResolver(schema), defaultValues });
  const { isSubmitting } = form.formState;

  async function sendValues(values: Values): Promise<void> {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      for (const { name, message } of convertToFormErrors(error, Object.keys(values))) {
        form.setError(name as Path<Values>, { message });
      }
    }
  }

  function submitForm(): void {
    // The keyboard's return key can submit while the button is busy.
    if (!isSubmitting) void form.handleSubmit(sendValues)();
  }

  return { form, submitForm };
}
