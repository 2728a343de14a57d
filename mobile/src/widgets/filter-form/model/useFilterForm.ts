import { zodResolver } from '@hookform/resolvers/zod';
import { hashKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { normalizeFilters } from '@/entities/filter';
import type { Filters } from '@/shared/api';

import { createDraft, draftSchema, type FilterDraft } from './draft';

interface FilterForm {
  /** For the `FormProvider` around `FilterFields`. */
  form: UseFormReturn<FilterDraft, unknown, Filters>;
  /** The edited filters, or undefined while a field is invalid. */
  filters: Filters | undefined;
  /** For a `DiscardGuard`. */
  hasChanges: boolean;
  /** False while no field has a value. */
  canClear: boolean;
  clearFilters: () => void;
  /** Calls `onFinish` with the edited filters, once. */
  finishEditing: () => void;
}

export function useFilterForm(
  initialFilters: Filters,
  onFinish: (filters: Filters) => void,
): FilterForm {
  const form = useForm<FilterDraft, unknown, Filters>({
    values: createDraft(initialFilters),
    resolver: zodResolver(draftSchema),
    mode: 'onChange',
  });
  const filters = draftSchema.safeParse(useWatch({ control: form.control })).data;
  const isEdited = hashKey([filters]) !== hashKey([normalizeFilters(initialFilters)]);

  // `onFinish` closes the screen, so it waits for the render that releases the discard guard.
  const [finalFilters, setFinalFilters] = useState<Filters>();
  const handleFinish = useEffectEvent(onFinish);
  useEffect(() => {
    if (finalFilters) handleFinish(finalFilters);
  }, [finalFilters]);

  return {
    form,
    filters,
    hasChanges: isEdited && !finalFilters,
    canClear: !filters || Object.keys(filters).length > 0,
    clearFilters: () => form.reset(createDraft({})),
    finishEditing: () => setFinalFilters(finalFilters ?? filters),
  };
}
