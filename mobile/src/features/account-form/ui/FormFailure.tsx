import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { Banner } from '@/shared/ui';

/** Shows a failure that belongs to no field, such as a timeout. */
export function FormFailure(): ReactElement | null {
  const message = useFormState().errors.root?.message;
  return message ? <Banner icon="alert-circle-outline" tone="error" title={message} /> : null;
}
