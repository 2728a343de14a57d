import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Search } from '@/entities/search';
import { useIsOnline } from '@/shared/api';
import { OfflineBanner } from '@/shared/ui';

import { LogisticsRegions } from './LogisticsRegions';
import { ProviderProfileCard } from './ProviderProfileCard';
import { RecentSearches } from './RecentSearches';
import { SearchActions } from './SearchActions';

/** What the Search tab shows while no text is typed. */
export const SearchOverview = memo(function SearchOverview({
  search,
}: {
  search: Search;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      <SearchActions search={search} />
      {!isOnline && <OfflineBanner message={t('search.offline')} />}
      <RecentSearches />
      <ProviderProfileCard />
      <LogisticsRegions search={search} />
    </>
  );
});
