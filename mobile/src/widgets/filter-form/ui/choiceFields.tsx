import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  type DateFilter,
  describeLatestDate,
  type FilterOption,
  type MultiSelectFilter,
  type SingleSelectFilter,
} from '@/entities/filter';
import { toggleItem } from '@/shared/lib';
import { spacing } from '@/shared/theme';
import { Chip, SegmentedControl } from '@/shared/ui';

import { FieldCard } from './FieldCard';
import { addMonths } from '../model/dates';
import { useFilterField } from '../model/useFilterField';

const ALL_SEGMENT = 'all';

type OptionValue = FilterOption['value'];

interface ChipCardProps {
  title: string;
  note?: string;
  options: readonly FilterOption[];
  selectedValues: (OptionValue | null)[];
  onToggle: (value: OptionValue) => void;
}

function ChipCard({ title, note, options, selectedValues, onToggle }: ChipCardProps): ReactElement {
  return (
    <FieldCard title={title} note={note}>
      <View role="group" aria-label={title} style={styles.chips}>
        {options.map(({ value, getLabel }) => (
          <Chip
            key={value}
            label={getLabel()}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </View>
    </FieldCard>
  );
}

export function MultiSelectField({ definition }: { definition: MultiSelectFilter }): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFilterField<OptionValue[]>(definition.path);
  const selectedValues = value ?? [];
  const count = selectedValues.length;
  return (
    <ChipCard
      title={t(definition.labelKey)}
      note={count > 0 ? t('filters.selectedCount', { count }) : undefined}
      options={definition.options}
      selectedValues={selectedValues}
      onToggle={(option) => setValue(toggleItem(selectedValues, option))}
    />
  );
}

export function SingleSelectField({
  definition,
}: {
  definition: SingleSelectFilter;
}): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFilterField<OptionValue>(definition.path);
  return (
    <ChipCard
      title={t(definition.labelKey)}
      options={definition.options}
      selectedValues={[value]}
      onToggle={(option) => setValue(option === value ? null : option)}
    />
  );
}

export function DateField({ definition }: { definition: DateFilter }): ReactElement {
  const { t } = useTranslation();
  const { value } = useFilterField<string>(definition.path);
  const [today] = useState(() => new Date());
  const options: FilterOption[] = definition.monthOffsets.map((count) => ({
    value: addMonths(today, count),
    getLabel: () => t('filters.availability.inMonths', { count }),
  }));
  // A date that was picked on an earlier day is none of today's options.
  if (value !== null && !options.some((option) => option.value === value)) {
    options.push({ value, getLabel: () => describeLatestDate(value) });
  }
  return <SingleSelectField definition={{ ...definition, control: 'singleSelect', options }} />;
}

export function SegmentsField({ definition }: { definition: SingleSelectFilter }): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFilterField<OptionValue>(definition.path);
  const { labelKey, options } = definition;
  return (
    <SegmentedControl
      label={t(labelKey)}
      segments={[
        { value: ALL_SEGMENT, label: t('filters.all') },
        ...options.map((option) => ({ value: String(option.value), label: option.getLabel() })),
      ]}
      value={String(value ?? ALL_SEGMENT)}
      onChange={(segment) =>
        setValue(options.find((option) => String(option.value) === segment)?.value ?? null)
      }
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
