import { t } from 'i18next';

import { describeFilters } from '@/entities/filter';
import type { Area } from '@/shared/api';
import { containsBbox, GERMANY_BBOX } from '@/shared/geo';

import { MAX_NAME_LENGTH, type OrderFormValues } from './formValues';

export function coversGermany(area: Area | null): boolean {
  return area === null || (area.type === 'viewport' && containsBbox(area.bbox, GERMANY_BBOX));
}

function appendLocation(subject: string, area: Area | null, placeName?: string): string {
  if (coversGermany(area)) return t('orders.suggestedName.nationwide', { subject });
  return placeName ? t('orders.suggestedName.nearPlace', { subject, place: placeName }) : subject;
}

/** Returns a name such as "Immobilien um Leipzig, Miete". */
export function suggestName(
  { category, area, q, filters }: OrderFormValues,
  placeName?: string,
): string {
  const subject = t(category ? `listing.categoryPlural.${category}` : 'common.tabs.search');
  const locatedName = appendLocation(subject, area, placeName);
  const detail = q.trim() || describeFilters(filters, category ? [category] : [])[0]?.label;
  const candidates = detail ? [`${locatedName}, ${detail}`, locatedName] : [locatedName];
  return candidates.find((name) => name.length <= MAX_NAME_LENGTH) ?? subject;
}
