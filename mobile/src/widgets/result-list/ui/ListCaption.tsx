import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ResultView, SearchResults } from '@/entities/search';
import { sizes, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, Text, TextLink } from '@/shared/ui';

import { useSaveSearch } from '../model/useSaveSearch';

interface ListCaptionProps {
  results: SearchResults;
  view: ResultView;
  onViewChange: (view: ResultView) => void;
}

/** Says from where distances are measured, and offers the action that the sheet's header lacks. */
export function ListCaption({
  results,
  view,
  onViewChange,
}: ListCaptionProps): ReactElement | null {
  const { t } = useTranslation();
  const saveSearch = useSaveSearch(results);
  const { origin, resultSet } = results;
  if (!resultSet || resultSet.source === 'cache') return null;
  return (
    <View style={styles.row}>
      {resultSet.totalCount > 0 && (
        <Text
          variant="caption"
          color="textTertiary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.origin}
        >
          {t(`map.origin.${origin.type}`, { place: origin.label })}
        </Text>
      )}
      {saveSearch && view === 'split' && (
        <TextLink
          icon="format-list-bulleted"
          label={t('map.sheet.list')}
          onPress={() => onViewChange('list')}
        />
      )}
      {saveSearch && view === 'list' && (
        <TextLink icon="bell-plus-outline" label={t('map.sheet.save')} onPress={saveSearch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    minHeight: sizes.minTouchTarget,
    marginBottom: -spacing.sm,
  },
  origin: { flex: 1 },
});
