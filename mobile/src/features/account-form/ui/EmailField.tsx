import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from './FormField';

export function EmailField(props: Partial<FormFieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField
      name="email"
      label={t('account.field.email')}
      icon="email-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      // iOS pairs a saved password only with a field of this type.
      textContentType="username"
      {...props}
    />
  );
}
