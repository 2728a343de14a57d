import { get, set } from 'react-hook-form';
import { z } from 'zod';

import { FILTER_DEFINITIONS, type FilterDefinition, normalizeFilters } from '@/entities/filter';
import type { Filters } from '@/shared/api';

/** The form's values: the shape of `Filters`, with null for each value that is not set. */
export type FilterDraft = Record<string, Record<string, unknown>>;

export const RANGE_ORDER_ERROR = 'min exceeds max';

const numberSchema = z
  .number()
  .nonnegative()
  .nullable()
  .transform((value) => value ?? undefined);

const rangeSchema = z
  .object({ min: numberSchema, max: numberSchema })
  .refine(({ min = 0, max = Infinity }) => min <= max, { path: ['max'], error: RANGE_ORDER_ERROR });

function selectFieldSchema({ control }: FilterDefinition): z.ZodType {
  if (control === 'range') return rangeSchema;
  // The other controls offer only valid values.
  return control === 'input' ? numberSchema : z.unknown();
}

function buildGroupSchema(definitions: FilterDefinition[]): z.ZodObject<Record<string, z.ZodType>> {
  const entries = definitions.map((definition) => [
    definition.path.split('.')[1],
    selectFieldSchema(definition),
  ]);
  return z.object(Object.fromEntries(entries));
}

const groupSchemas = Object.entries(FILTER_DEFINITIONS).map(
  ([group, definitions]) => [group, buildGroupSchema(definitions)] as const,
);

/** Validates a draft and converts it to `Filters`. */
export const draftSchema = z.object(Object.fromEntries(groupSchemas)).transform(normalizeFilters);

export function createDraft(filters: Filters): FilterDraft {
  const draft: FilterDraft = {};
  for (const { control, path } of Object.values(FILTER_DEFINITIONS).flat()) {
    const fieldNames = control === 'range' ? [`${path}.min`, `${path}.max`] : [path];
    for (const name of fieldNames) set(draft, name, get(filters, name) ?? null);
  }
  return draft;
}
