import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResultView, SearchResults } from '@/entities/search';
import { useServices } from '@/shared/services';
import { Button, COMPACT_FONT_SCALE, IconButton } from '@/shared/ui';

import { SortButton } from './SortButton';
import { useSaveSearch } from '../model/useSaveSearch';

const BUTTON_PROPS = { size: 'medium', maxFontScale: COMPACT_FONT_SCALE } as const;

export interface SheetActionsProps {
  results: SearchResults;
  view: ResultView;
  onViewChange: (view: ResultView) => void;
}

/** The header's buttons while the sheet is fully open. */
export function ListActions({ results, onViewChange }: SheetActionsProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const canSort = results.resultSet ? results.resultSet.source === 'server' : !results.error;
  return (
    <>
      {canSort && <SortButton />}
      {MapView && (
        <Button
          {...BUTTON_PROPS}
          variant="outline"
          icon="map-outline"
          label={t('map.sheet.map')}
          onPress={() => onViewChange('map')}
        />
      )}
    </>
  );
}

/** The header's buttons while the map is visible. */
export function MapActions({ results, view, onViewChange }: SheetActionsProps): ReactElement {
  const { t } = useTranslation();
  const saveSearch = useSaveSearch(results);
  if (view === 'split' && saveSearch) {
    return (
      <Button
        {...BUTTON_PROPS}
        icon="bell-plus-outline"
        label={t('map.sheet.save')}
        onPress={saveSearch}
      />
    );
  }
  return (
    <>
      {view === 'map' && results.error && !results.resultSet && (
        <IconButton
          variant="tonal"
          icon="refresh"
          label={t('map.sheet.searchAgain')}
          onPress={results.retry}
        />
      )}
      <Button
        {...BUTTON_PROPS}
        variant="neutral"
        icon="format-list-bulleted"
        label={t('map.sheet.list')}
        onPress={() => onViewChange('list')}
      />
    </>
  );
}
