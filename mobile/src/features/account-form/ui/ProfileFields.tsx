import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from './FormField';

interface ProfileFieldsProps {
  onSubmit: () => void;
  /** The name of the field that gets the focus. */
  focusedName?: string;
}

export function ProfileFields({ onSubmit, focusedName }: ProfileFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        name="company"
        nextName="role"
        label={t('account.field.company')}
        note={t('account.field.optional')}
        icon="domain"
        autoCapitalize="words"
        autoFocus={focusedName === 'company'}
        textContentType="organizationName"
      />
      <FormField
        name="role"
        label={t('account.field.role')}
        note={t('account.field.optional')}
        placeholder={t('account.field.rolePlaceholder')}
        icon="badge-account-outline"
        autoFocus={focusedName === 'role'}
        textContentType="jobTitle"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
