import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeArea, RadiusChips, useSearchStore } from '@/entities/search';
import type { Area } from '@/shared/api';
import { useServices } from '@/shared/services';
import { spacing } from '@/shared/theme';
import { ScrollingRow, SegmentedControl } from '@/shared/ui';

import { AreaPreview } from './AreaPreview';
import { FieldGroup } from './FieldGroup';
import { NationwidePreview } from './NationwidePreview';
import { useOrderForm } from '../model/useOrderForm';

type AreaOption = Area['type'] | 'nationwide';
type AreasByType = Partial<Record<Area['type'], Area>>;

const OPTIONS_WITHOUT_MAP: AreaOption[] = ['radius', 'nationwide'];
const ALL_OPTIONS: AreaOption[] = ['viewport', 'polygon', ...OPTIONS_WITHOUT_MAP];

function getInitialAreas(): AreasByType {
  const bbox = useSearchStore.getState().viewport;
  return bbox ? { viewport: { type: 'viewport', bbox } } : {};
}

function openAreaEditor(areaType: Area['type']): void {
  if (areaType === 'radius') router.navigate('/order-form/place');
  else router.navigate({ pathname: '/order-form/map', params: { areaType } });
}

export function AreaField(): ReactElement {
  const { t } = useTranslation();
  const hasMap = useServices().MapView !== null;
  const { control } = useOrderForm();
  const { value: area, onChange: setArea } = useController({ control, name: 'area' }).field;
  // Switching to another type and back must not lose a drawn region.
  const [lastAreas, setLastAreas] = useState(getInitialAreas);

  function selectOption(option: AreaOption): void {
    if (area) setLastAreas({ ...lastAreas, [area.type]: area });
    if (option === 'nationwide') setArea(null);
    else if (option !== area?.type && lastAreas[option]) setArea(lastAreas[option]);
    else openAreaEditor(option);
  }

  return (
    <FieldGroup
      label={t('orders.area.title')}
      note={area?.type === 'radius' ? describeArea(area) : undefined}
    >
      <View style={styles.controls}>
        <SegmentedControl
          label={t('orders.area.title')}
          segments={(hasMap ? ALL_OPTIONS : OPTIONS_WITHOUT_MAP).map((option) => ({
            value: option,
            label: t(`orders.area.type.${option}`),
          }))}
          value={area?.type ?? 'nationwide'}
          onChange={selectOption}
        />
        {!area && <NationwidePreview />}
        {area && hasMap && <AreaPreview area={area} onEdit={() => openAreaEditor(area.type)} />}
        {area?.type === 'radius' && (
          <ScrollingRow>
            <RadiusChips
              radiusKm={area.radiusKm}
              onChange={(radiusKm) => setArea({ ...area, radiusKm })}
            />
          </ScrollingRow>
        )}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs },
});
