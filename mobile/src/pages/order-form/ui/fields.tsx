import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeFilters } from '@/entities/filter';
import { CategorySegments } from '@/entities/listing';
import {
  PushOffBanner,
  usePushPermission,
  useRequestPushPermission,
} from '@/entities/search-order';
import { CATEGORIES } from '@/shared/api';
import { joinParts } from '@/shared/lib';
import { MAX_QUERY_LENGTH } from '@/shared/suggestions';
import { spacing } from '@/shared/theme';
import { CountBadge, FieldError, Icon, ListRow, RowGroup, SwitchRow, TextField } from '@/shared/ui';

import { FieldGroup } from './FieldGroup';
import { MAX_NAME_LENGTH } from '../model/formValues';
import { useOrderForm, useOrderFormValues } from '../model/useOrderForm';

export function NameField({ suggestedName }: { suggestedName: string }): ReactElement {
  const { t } = useTranslation();
  const { control } = useOrderForm();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'name' });
  const name = value ?? suggestedName;
  return (
    <TextField
      ref={ref}
      label={t('orders.form.name')}
      note={`${name.length} / ${MAX_NAME_LENGTH}`}
      error={fieldState.error && t('orders.form.nameError', { max: MAX_NAME_LENGTH })}
      value={name}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      selectTextOnFocus={value === null}
      autoComplete="off"
      returnKeyType="done"
    />
  );
}

export function CategoryField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useOrderForm();
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <FieldGroup
      label={t('listing.categoryGroup')}
      note={field.value ? undefined : t('orders.form.categoryNote')}
    >
      <CategorySegments value={field.value} onChange={field.onChange} />
      {fieldState.error && <FieldError message={t('orders.form.categoryError')} />}
    </FieldGroup>
  );
}

/** Appears only for an order that is saved from a text search. */
export function SearchTextField(): ReactElement | null {
  const { t } = useTranslation();
  const { control } = useOrderForm();
  const { field, formState } = useController({ control, name: 'q' });
  if (!formState.defaultValues?.q) return null;
  return (
    <TextField
      icon="magnify"
      label={t('orders.form.text')}
      note={t('orders.form.optional')}
      placeholder={t('orders.form.textPlaceholder')}
      value={field.value}
      onChangeText={field.onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

export function FiltersField(): ReactElement {
  const { t } = useTranslation();
  const { category, filters } = useOrderFormValues();
  const activeFilters = describeFilters(filters, category ? [category] : CATEGORIES);
  return (
    <RowGroup>
      <ListRow
        leading={
          <View style={styles.filterIcon}>
            <Icon name="tune-variant" color="textSecondary" />
          </View>
        }
        title={t('orders.form.filters')}
        subtitle={joinParts(activeFilters.map(({ label }) => label)) || t('orders.form.noFilters')}
        trailing={<CountBadge count={activeFilters.length} />}
        onPress={() => router.navigate('/order-form/filters')}
      />
    </RowGroup>
  );
}

export function RadarField(): ReactElement {
  const { t } = useTranslation();
  const { control } = useOrderForm();
  const { field } = useController({ control, name: 'radar' });
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();

  function switchRadar(isOn: boolean): void {
    field.onChange(isOn);
    if (isOn && permission !== 'granted') requestPermission();
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="radar"
          label={t('orders.form.radar')}
          description={t('orders.form.radarHint')}
          isOn={field.value}
          onChange={switchRadar}
        />
      </RowGroup>
      {field.value && permission === 'denied' && <PushOffBanner />}
    </>
  );
}

const styles = StyleSheet.create({ filterIcon: { marginLeft: spacing.xxs } });
