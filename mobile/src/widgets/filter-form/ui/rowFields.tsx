import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StepperFilter, SwitchFilter } from '@/entities/filter';
import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { Icon, IconButton, SwitchRow, Text } from '@/shared/ui';

import { LimitText } from './LimitText';
import { findNearestStopIndex, listStops } from '../model/steps';
import { useFilterField } from '../model/useFilterField';

export function SwitchField({ definition }: { definition: SwitchFilter }): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFilterField<boolean>(definition.path);
  return (
    <SwitchRow
      icon={definition.icon}
      label={t(definition.labelKey)}
      isOn={value === true}
      onChange={setValue}
    />
  );
}

export function StepperField({ definition }: { definition: StepperFilter }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, setValue } = useFilterField<number>(definition.path);
  const label = t(definition.labelKey);
  const stops = listStops(definition);
  const stopIndex = findNearestStopIndex(stops, value);
  return (
    <View style={styles.row}>
      <Icon name={definition.icon} color="textSecondary" />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={styles.stepper}>
        <IconButton
          icon="minus"
          iconSize={sizes.iconMedium}
          label={t('filters.decrease', { label })}
          disabled={stopIndex === 0}
          onPress={() => setValue(stops[stopIndex - 1] ?? null)}
        />
        <LimitText definition={definition} value={value} />
        <IconButton
          icon="plus"
          iconSize={sizes.iconMedium}
          label={t('filters.increase', { label })}
          disabled={stopIndex === stops.length - 1}
          onPress={() => setValue(stops[stopIndex + 1] ?? null)}
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexGrow: 1 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minWidth: 144,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
}));
