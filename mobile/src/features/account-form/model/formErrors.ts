import { t } from 'i18next';

import { describeFailure, type FailureCode, RequestFailure } from '@/shared/api';

const FIELD_NAMES_BY_CODE: Partial<Record<FailureCode, string>> = {
  email_taken: 'email',
  invalid_credentials: 'password',
};

interface FormError {
  /** A field's name, or `root` for a failure of the whole form. */
  name: string;
  message: string;
}

function listFieldErrors(error: unknown): FormError[] {
  if (!(error instanceof RequestFailure)) return [];
  const message = describeFailure(error);
  const fieldName = FIELD_NAMES_BY_CODE[error.code];
  if (fieldName) return [{ name: fieldName, message }];
  return Object.keys(error.fields).map((name) => ({
    name,
    message: name === 'email' ? t('account.fieldError.email') : message,
  }));
}

/** Assigns a failed request to those of `fieldNames` that the server refused, else to the form. */
export function convertToFormErrors(error: unknown, fieldNames: string[]): FormError[] {
  const fieldErrors = listFieldErrors(error).filter(({ name }) => fieldNames.includes(name));
  return fieldErrors.length > 0 ? fieldErrors : [{ name: 'root', message: describeFailure(error) }];
}
