import type { ReactElement } from 'react';

import type { Category, Filters } from '@/shared/api';
import { goBack } from '@/shared/lib';
import { FilterScreen } from '@/widgets/filter-form';

import { convertToCriteria } from '../model/formValues';
import { useOrderForm } from '../model/useOrderForm';

export function OrderFiltersPage(): ReactElement {
  const { getValues, setValue } = useOrderForm();
  const values = getValues();
  const { area, q } = convertToCriteria(values);

  function applyFilters({
    category,
    filters,
  }: {
    category: Category | null;
    filters: Filters;
  }): void {
    setValue('category', category, { shouldDirty: true, shouldValidate: category !== null });
    setValue('filters', filters, { shouldDirty: true });
    goBack();
  }

  return (
    <FilterScreen<Category | null>
      initialCategory={values.category}
      initialFilters={values.filters}
      criteria={{ area, q }}
      onApply={applyFilters}
      onClose={goBack}
    />
  );
}
