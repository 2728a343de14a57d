import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatQuantity } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Chip } from '@/shared/ui';

import { RADIUS_OPTIONS_KM } from '../model/search';

interface RadiusChipsProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function RadiusChips({ radiusKm, onChange }: RadiusChipsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('map.radius.title')} style={styles.chips}>
      {RADIUS_OPTIONS_KM.map((optionKm) => (
        <Chip
          key={optionKm}
          role="radio"
          label={formatQuantity(optionKm, 'km')}
          isSelected={optionKm === radiusKm}
          onPress={() => onChange(optionKm)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
