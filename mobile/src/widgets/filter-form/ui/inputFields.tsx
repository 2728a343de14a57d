import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Bound, formatWithUnit, type InputFilter, type RangeFilter } from '@/entities/filter';
import { spacing } from '@/shared/theme';
import { FieldError } from '@/shared/ui';

import { FieldCard } from './FieldCard';
import { NumberInput } from './NumberInput';
import { StepSlider } from './StepSlider';
import { RANGE_ORDER_ERROR } from '../model/draft';
import type { NumberEntry } from '../model/numberInput';
import { type FilterField, useFilterField } from '../model/useFilterField';

interface InputCardProps {
  definition: RangeFilter | InputFilter;
  fields: Partial<Record<Bound, FilterField<NumberEntry>>>;
}

function InputCard({ definition, fields }: InputCardProps): ReactElement {
  const { t } = useTranslation();
  const { min, max } = fields;
  const sliderField = fields[definition.bound];
  const isInvalid = Boolean(min?.errorMessage ?? max?.errorMessage);

  function describeError(): string {
    if (max?.errorMessage === RANGE_ORDER_ERROR && typeof min?.value === 'number') {
      return t('filters.error.order', { min: formatWithUnit(min.value, definition.unit) });
    }
    return t(definition.allowsDecimals ? 'filters.error.decimal' : 'filters.error.integer');
  }

  return (
    <FieldCard title={t(definition.labelKey)}>
      <View style={styles.inputs}>
        {min && <NumberInput definition={definition} bound="min" field={min} />}
        {max && <NumberInput definition={definition} bound="max" field={max} />}
      </View>
      {isInvalid && <FieldError message={describeError()} />}
      {sliderField && (
        <StepSlider
          definition={definition}
          value={sliderField.value}
          onChange={sliderField.setValue}
          isInvalid={isInvalid}
        />
      )}
    </FieldCard>
  );
}

export function RangeField({ definition }: { definition: RangeFilter }): ReactElement {
  const min = useFilterField<NumberEntry>(`${definition.path}.min`, `${definition.path}.max`);
  const max = useFilterField<NumberEntry>(`${definition.path}.max`);
  return <InputCard definition={definition} fields={{ min, max }} />;
}

export function InputField({ definition }: { definition: InputFilter }): ReactElement {
  const field = useFilterField<NumberEntry>(definition.path);
  return <InputCard definition={definition} fields={{ [definition.bound]: field }} />;
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
