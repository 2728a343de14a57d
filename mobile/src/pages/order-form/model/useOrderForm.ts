import { useFormContext, type UseFormReturn, useWatch } from 'react-hook-form';

import type { OrderFormValues, ValidOrderFormValues } from './formValues';

export function useOrderForm(): UseFormReturn<OrderFormValues, unknown, ValidOrderFormValues> {
  return useFormContext();
}

export function useOrderFormValues(): OrderFormValues {
  return useWatch({ compute: (values: OrderFormValues) => ({ ...values }) });
}
