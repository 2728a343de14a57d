import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/shared/ui';

import type { TextValues } from '../model/useAccountForm';

export interface FormFieldProps extends TextFieldProps {
  name: string;
  /** The field that the keyboard's return key moves to. */
  nextName?: string;
}

/** A text field of the surrounding `FormProvider`. */
export function FormField({ name, nextName, ...props }: FormFieldProps): ReactElement {
  const { setFocus, trigger } = useFormContext<TextValues>();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<TextValues>({ name });

  // An error appears on leaving a filled field or on submit, and goes as soon as it is corrected.
  function validateFilledField(): void {
    if (value !== '' && !error) void trigger(name);
  }

  function changeText(text: string): void {
    onChange(text);
    if (error) void trigger(name);
  }

  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={changeText}
      onBlur={validateFilledField}
      {...(nextName && {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => setFocus(nextName),
      })}
      {...props}
    />
  );
}
