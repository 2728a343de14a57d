import { t } from 'i18next';

import type { Area, Category, Filters, SearchRequest } from '@/shared/api';
import { formatQuantity } from '@/shared/i18n';

export const DEFAULT_RADIUS_KM = 25;
export const RADIUS_OPTIONS_KM = [10, 25, 50, 100, 200];
/** The limit of the API for `listingIds` and `priorityIds`. */
export const MAX_REQUEST_ID_COUNT = 500;

/** A fixed area, all of Germany, or whatever the map shows. */
export type SearchScope = Area | { type: 'nationwide' } | { type: 'map' };

export interface Search {
  categories: Category[];
  scope: SearchScope;
  q: string;
  filters: Filters;
}

/** The part of a request that decides which listings match. */
export type Criteria = Pick<SearchRequest, 'categories' | 'area' | 'q' | 'filters'>;

export function getFixedArea(scope: SearchScope): Area | undefined {
  return scope.type === 'map' || scope.type === 'nationwide' ? undefined : scope;
}

/** Returns a short name such as "Dortmund + 25 km". No area means all of Germany. */
export function describeArea(area: Area | undefined): string {
  if (area?.type !== 'radius') return t(`map.area.${area?.type ?? 'nationwide'}`);
  const radius = formatQuantity(area.radiusKm, 'km');
  return area.label ? `${area.label} + ${radius}` : t('map.area.radius', { radius });
}
