import { t } from 'i18next';

import { describeFilters } from '@/entities/filter';
import { describeArea, getFixedArea, type Search } from '@/entities/search';
import { CATEGORIES, type Category } from '@/shared/api';
import { joinParts } from '@/shared/lib';

export function describeCategories(categories: Category[]): string {
  if (categories.length === CATEGORIES.length) return t('search.allCategories');
  return categories.map((category) => t(`listing.categoryPlural.${category}`)).join(', ');
}

export function describeSearch({ categories, scope, q, filters }: Search): {
  title: string;
  subtitle: string;
} {
  const area = getFixedArea(scope);
  const filterLabels = describeFilters(filters, categories).map(({ label }) => label);
  return {
    title: q
      ? joinParts([t('map.header.quotedText', { q }), area && describeArea(area)])
      : describeArea(area),
    subtitle: joinParts([describeCategories(categories), ...filterLabels]),
  };
}
