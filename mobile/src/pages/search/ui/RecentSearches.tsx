import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  clearRecentSearches,
  getSearchKey,
  runSearch,
  useRecentSearchStore,
} from '@/features/run-search';
import { useIsOnline } from '@/shared/api';
import { ListRow, RowGroup, Section, TextLink } from '@/shared/ui';

import { describeSearch } from '../model/describeSearch';

export function RecentSearches(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const searches = useRecentSearchStore((state) => state.searches);
  if (searches.length === 0) return null;
  return (
    <Section
      title={t('search.recent.title')}
      trailing={<TextLink label={t('search.recent.clear')} onPress={clearRecentSearches} />}
    >
      <RowGroup>
        {searches.map((search) => (
          <ListRow
            key={getSearchKey(search)}
            icon="history"
            onPress={isOnline ? () => runSearch(search) : undefined}
            {...describeSearch(search)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
