import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category, Filters } from '@/shared/api';
import { goBack } from '@/shared/lib';
import { FilterScreen } from '@/widgets/filter-form';

import { convertValuesToCriteria } from '../model/formValues';
import { useOrderForm } from '../model/useOrderForm';

export function OrderFiltersPage(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useOrderForm();
  const values = getValues();
  const { area, q } = convertValuesToCriteria(values);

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
      applyLabel={t('common.apply')}
      onApply={applyFilters}
      onClose={goBack}
    />
  );
}
