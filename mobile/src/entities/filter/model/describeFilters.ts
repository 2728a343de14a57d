import { t } from 'i18next';
import { get } from 'react-hook-form';

import type { Category, Filters, Range } from '@/shared/api';
import { formatDate, formatNumber } from '@/shared/i18n';

import { listActiveFilters } from './filters';
import type { FilterDefinition, FilterOption, QuantityFilter } from './types';
import { formatWithUnit, type Unit } from './units';

const MAX_NAMED_OPTION_COUNT = 2;

interface FilterChip {
  path: string;
  label: string;
}

/** Returns a text such as "up to 5 km", or "any" without a value. */
export function describeLimit(
  { bound, unit }: Pick<QuantityFilter, 'bound' | 'unit'>,
  value: number | null,
): string {
  if (value === null) return t('filters.any');
  return t(`filters.limit.${bound}`, { value: formatWithUnit(value, unit) });
}

export function describeLatestDate(isoDate: string): string {
  return t('filters.availability.byDate', { date: formatDate(isoDate) });
}

function describeRange({ min, max }: Range, unit: Unit): string {
  if (max === undefined) return describeLimit({ bound: 'min', unit }, min ?? null);
  if (min === undefined) return describeLimit({ bound: 'max', unit }, max);
  return `${formatNumber(min, 2)}–${formatWithUnit(max, unit)}`;
}

function describeQuantity(definition: QuantityFilter, filters: Filters): string {
  const value =
    definition.control === 'range'
      ? describeRange(get(filters, definition.path), definition.unit)
      : describeLimit(definition, get(filters, definition.path));
  return definition.chipKey ? t(definition.chipKey, { value }) : value;
}

function describeSelection(options: readonly FilterOption[], values: unknown[]): string {
  const labels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.getLabel());
  const names = labels.slice(0, MAX_NAMED_OPTION_COUNT).join(', ');
  const unnamedCount = labels.length - MAX_NAMED_OPTION_COUNT;
  return unnamedCount > 0 ? `${names} +${unnamedCount}` : names;
}

function describeFilter(definition: FilterDefinition, filters: Filters): string {
  switch (definition.control) {
    case 'switch':
      return t(definition.labelKey);
    case 'multiSelect':
      return describeSelection(definition.options, get(filters, definition.path));
    case 'singleSelect':
    case 'segments':
      return describeSelection(definition.options, [get(filters, definition.path)]);
    case 'date':
      return describeLatestDate(get(filters, definition.path));
    case 'proximity':
      return `${t(definition.labelKey)} ${describeQuantity(definition, filters)}`;
    default:
      return describeQuantity(definition, filters);
  }
}

/** Returns one short label for each filter that restricts `categories`. */
export function describeFilters(filters: Filters, categories: readonly Category[]): FilterChip[] {
  return listActiveFilters(filters, categories).map((definition) => ({
    path: definition.path,
    label: describeFilter(definition, filters),
  }));
}
