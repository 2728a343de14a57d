import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProximityFilter, SliderFilter } from '@/entities/filter';
import { POI_ICONS } from '@/entities/listing';
import { spacing } from '@/shared/theme';
import { SwitchRow } from '@/shared/ui';

import { FieldCard } from './FieldCard';
import { LimitText } from './LimitText';
import { StepSlider } from './StepSlider';
import { useFilterField } from '../model/useFilterField';

export function SliderField({ definition }: { definition: SliderFilter }): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFilterField<number>(definition.path);
  return (
    <FieldCard
      title={t(definition.labelKey)}
      trailing={<LimitText definition={definition} value={value} />}
    >
      <StepSlider definition={definition} value={value} onChange={setValue} />
    </FieldCard>
  );
}

export function ProximityField({ definition }: { definition: ProximityFilter }): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFilterField<number>(definition.path);
  return (
    <>
      <SwitchRow
        icon={POI_ICONS[definition.poiType]}
        label={t(definition.labelKey)}
        isOn={value !== null}
        onChange={(isOn) => setValue(isOn ? definition.initialKm : null)}
        trailing={<LimitText definition={definition} value={value} />}
      />
      {value !== null && (
        <View style={styles.revealedSlider}>
          <StepSlider definition={definition} value={value} onChange={setValue} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  revealedSlider: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
