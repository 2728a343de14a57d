import { skipToken, useQuery } from '@tanstack/react-query';

import { type Area, searchListings } from '@/shared/api';

import { coversGermany } from '../model/suggestName';

/** Returns the place of a radius area, or else the city of the listing nearest the area's centre. */
export function usePlaceName(area: Area | null): string | undefined {
  const label = area?.type === 'radius' ? area.label : undefined;
  const { data: centralCity } = useQuery({
    queryKey: ['central-listings', area],
    queryFn:
      area && !label && !coversGermany(area)
        ? ({ signal }) => searchListings({ area, sort: 'distance' }, { signal })
        : skipToken,
    select: (page) => page.items[0]?.city,
  });
  return label ?? centralCity;
}
