import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { Filters } from '@/shared/api';

import { createDraft, draftSchema, type FilterDraft } from './draft';

interface FilterForm {
  /** For the `FormProvider` around `FilterFields`. */
  form: UseFormReturn<FilterDraft, unknown, Filters>;
  /** The edited filters, or undefined while a field is invalid. */
  filters: Filters | undefined;
  /** False while no field has a value. */
  canClear: boolean;
  clearFilters: () => void;
}

export function useFilterForm(initialFilters: Filters): FilterForm {
  const form = useForm<FilterDraft, unknown, Filters>({
    values: createDraft(initialFilters),
    resolver: zodResolver(draftSchema),
    mode: 'onChange',
  });
  const filters = draftSchema.safeParse(useWatch({ control: form.control })).data;
  return {
    form,
    filters,
    canClear: !filters || Object.keys(filters).length > 0,
    clearFilters: () => form.reset(createDraft({}), { keepDefaultValues: true }),
  };
}
