import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { updateSearch, useSearchStore } from '@/entities/search';
import { Sort } from '@/shared/api';
import { spacing } from '@/shared/theme';
import { Button, COMPACT_FONT_SCALE, PickerSheet } from '@/shared/ui';

export function SortButton(): ReactElement {
  const { t } = useTranslation();
  const sort = useSearchStore((state) => state.sort);
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`map.sort.name.${sort}`);
  return (
    <>
      <Button
        variant="text"
        size="medium"
        icon="swap-vertical"
        label={label}
        maxFontScale={COMPACT_FONT_SCALE}
        accessibilityLabel={t('map.sort.change', { sort: label })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <PickerSheet
          title={t('map.sort.title')}
          options={Object.values(Sort).map((value) => ({
            value,
            label: t(`map.sort.option.${value}`),
          }))}
          value={sort}
          onChange={(value) => updateSearch({ sort: value })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.xxs } });
