import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RadiusChips, type ResultView, updateSearch } from '@/entities/search';
import type { Area } from '@/shared/api';
import { formatQuantity } from '@/shared/i18n';
import { radius, sizes, spacing } from '@/shared/theme';
import { Icon, ModalSheet, Text, Touchable } from '@/shared/ui';

import { useSurfaceStyle } from './useSurfaceStyle';

interface RadiusButtonProps {
  area: Extract<Area, { type: 'radius' }>;
  view: ResultView;
}

export function RadiusButton({ area, view }: RadiusButtonProps): ReactElement {
  const { t } = useTranslation();
  const surfaceStyle = useSurfaceStyle(false);
  const [isOpen, setIsOpen] = useState(false);
  const radiusText = formatQuantity(area.radiusKm, 'km');

  function changeRadius(radiusKm: number): void {
    setIsOpen(false);
    updateSearch({ scope: { ...area, radiusKm }, requestedView: view });
  }

  return (
    <>
      <Touchable
        aria-label={t('map.radius.change', { radius: radiusText })}
        hitSlop={spacing.xxs}
        onPress={() => setIsOpen(true)}
        style={[styles.button, surfaceStyle]}
      >
        <Icon name="map-marker-radius-outline" size={sizes.iconSmall} />
        <Text variant="label" isNumeric>
          {radiusText}
        </Text>
        <Icon name="chevron-down" size={sizes.iconSmall} />
      </Touchable>
      {isOpen && (
        <ModalSheet
          title={
            area.label
              ? t('map.radius.titleWithPlace', { place: area.label })
              : t('map.radius.title')
          }
          onClose={() => setIsOpen(false)}
        >
          <RadiusChips radiusKm={area.radiusKm} onChange={changeRadius} />
        </ModalSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.chip,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
  },
});
