import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFilters, removeFilter } from '@/entities/filter';
import {
  type ResultView,
  updateSearch,
  useIsShowingGermany,
  useSearchStore,
} from '@/entities/search';
import { CATEGORIES, type Relaxation, useIsOnline } from '@/shared/api';
import { formatQuantity } from '@/shared/i18n';
import { EmptyState, type EmptyStateProps } from '@/shared/ui';

interface NoResultsProps {
  /** The smallest change to the search that has results, if there is one. */
  relaxation: Relaxation | undefined;
  view: ResultView;
}

export function NoResults({ relaxation, view }: NoResultsProps): ReactElement {
  const { t } = useTranslation();
  const { scope, filters, categories } = useSearchStore();
  const isOnline = useIsOnline();
  const activeFilters = describeFilters(filters, categories);
  const isNationwide = useIsShowingGermany() || scope.type === 'nationwide';

  function suggestChange(): Required<Pick<EmptyStateProps, 'message' | 'action'>> {
    if (relaxation?.type === 'radius' && scope.type === 'radius') {
      const { radiusKm, totalCount } = relaxation;
      const radius = formatQuantity(radiusKm, 'km');
      return {
        message: t('map.empty.radiusMessage', { radius, count: totalCount }),
        action: {
          label: t('map.empty.widenRadius', { radius }),
          onPress: () => updateSearch({ scope: { ...scope, radiusKm }, requestedView: view }),
        },
      };
    }
    if (relaxation?.type === 'filter') {
      const { path, totalCount } = relaxation;
      const filter = activeFilters.find((candidate) => candidate.path === path)?.label;
      return {
        message: t('map.empty.filterMessage', { filter, count: totalCount }),
        action: {
          label: t('map.empty.dropFilter'),
          onPress: () => updateSearch({ filters: removeFilter(filters, path) }),
        },
      };
    }
    if (!isNationwide) {
      return {
        message: t('map.empty.areaMessage'),
        action: {
          label: t('map.empty.searchNationwide'),
          onPress: () => updateSearch({ scope: { type: 'nationwide' }, requestedView: view }),
        },
      };
    }
    return {
      message: t('map.empty.nationwideMessage'),
      action: {
        label: t('map.empty.showAll'),
        onPress: () => updateSearch({ categories: CATEGORIES, q: '', filters: {} }),
      },
    };
  }

  const { message, action } = suggestChange();
  return (
    <EmptyState
      icon="map-search-outline"
      tone="neutral"
      isCompact={view !== 'list'}
      title={t(scope.type === 'radius' ? 'map.empty.titleInRadius' : 'map.empty.title')}
      secondaryAction={
        isOnline && activeFilters.length > 0
          ? { label: t('map.empty.resetFilters'), onPress: () => updateSearch({ filters: {} }) }
          : undefined
      }
      message={message}
      action={{ ...action, disabled: !isOnline }}
    />
  );
}
