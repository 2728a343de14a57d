import { z } from 'zod';

import { selectCategoryFilters } from '@/entities/filter';
import type { Criteria } from '@/entities/search';
import {
  type Area,
  Category,
  type Filters,
  type SearchOrder,
  type SearchOrderInput,
} from '@/shared/api';

export const MAX_NAME_LENGTH = 60;

export const orderFormSchema = z.object({
  editedOrderId: z.string().nullable(),
  /** Null until the user types, and the suggested name applies until then. */
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH).nullable(),
  category: z.enum(Category).nullable().pipe(z.enum(Category)),
  /** Null searches nationwide. */
  area: z.custom<Area>().nullable(),
  q: z.string().trim(),
  /** Holds the filters of every category, so that changing the category loses none. */
  filters: z.custom<Filters>(),
  radar: z.boolean(),
});

export type OrderFormValues = z.input<typeof orderFormSchema>;
export type ValidOrderFormValues = z.output<typeof orderFormSchema>;

export function buildValuesFromCriteria(criteria: Criteria): OrderFormValues {
  const [firstCategory = null, ...otherCategories] = criteria.categories ?? [];
  return {
    editedOrderId: null,
    name: null,
    category: otherCategories.length === 0 ? firstCategory : null,
    area: criteria.area ?? null,
    q: criteria.q ?? '',
    filters: criteria.filters ?? {},
    radar: false,
  };
}

export function buildValuesFromOrder(order: SearchOrder): OrderFormValues {
  const { id, name, category, area, q, filters, radar } = order;
  return { editedOrderId: id, name, category, area, q: q ?? '', filters, radar };
}

export function convertValuesToCriteria({ category, area, q, filters }: OrderFormValues): Criteria {
  return {
    categories: category ? [category] : undefined,
    area: area ?? undefined,
    q: q.trim() || undefined,
    filters,
  };
}

export function convertToInput(
  values: ValidOrderFormValues,
  suggestedName: string,
): SearchOrderInput {
  const { name, category, area, q, filters, radar } = values;
  return {
    name: name ?? suggestedName,
    category,
    area: area ?? undefined,
    q: q || undefined,
    filters: selectCategoryFilters(filters, category),
    radar,
  };
}
