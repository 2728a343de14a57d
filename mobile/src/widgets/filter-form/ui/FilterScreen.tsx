import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CategorySegments } from '@/entities/listing';
import { type Criteria, useMatchCount } from '@/entities/search';
import { CATEGORIES, type Category, type Filters, useIsOnline } from '@/shared/api';
import { defineStyles, sizes, spacing } from '@/shared/theme';
import {
  ActionBar,
  Button,
  DiscardGuard,
  FieldError,
  NavigationBar,
  OfflineBanner,
  Screen,
  ScreenScrollView,
} from '@/shared/ui';

import { CategoryFilters } from './CategoryFilters';
import { CategoryOverview } from './CategoryOverview';
import { useFilterForm } from '../model/useFilterForm';

interface FilterScreenProps<InitialCategory> {
  /** Null stands for `criteria.categories`. Only then can the applied category be null too. */
  initialCategory: InitialCategory;
  initialFilters: Filters;
  /** The rest of the search, for the count on the button. */
  criteria: Criteria;
  /** The button's label, if applying does not lead to the results. */
  applyLabel?: string;
  onApply: (selection: { category: Category | NoInfer<InitialCategory>; filters: Filters }) => void;
  onClose: () => void;
}

export function FilterScreen<InitialCategory extends Category | null>({
  initialCategory,
  initialFilters,
  criteria,
  applyLabel,
  onApply,
  onClose,
}: FilterScreenProps<InitialCategory>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [category, setCategory] = useState<Category | InitialCategory>(initialCategory);
  const { form, filters, hasChanges, canClear, clearFilters, finishEditing } = useFilterForm(
    initialFilters,
    (editedFilters) => onApply({ category, filters: editedFilters }),
  );
  const { errors } = form.formState;
  const otherInvalidCategory = CATEGORIES.find((other) => other !== category && errors[other]);
  const categories = category === null ? criteria.categories : [category];
  const needsCount = filters && isOnline && !applyLabel;
  const count = useMatchCount(needsCount ? { ...criteria, categories, filters } : null);
  const resultsLabel =
    count === undefined ? t('filters.apply') : t('filters.applyWithCount', { count });

  function toggleCategory(pressedCategory: Category): void {
    const isDeselected = pressedCategory === category && initialCategory === null;
    setCategory(isDeselected ? initialCategory : pressedCategory);
  }

  const header = (
    <View style={styles.header}>
      <NavigationBar
        title={t('filters.title')}
        dismissal="close"
        onDismiss={onClose}
        action={{ label: t('filters.reset'), disabled: !canClear, onPress: clearFilters }}
        hasBorder={false}
      />
      <View style={styles.segments}>
        <CategorySegments value={category} onChange={toggleCategory} />
      </View>
    </View>
  );

  const footer = (
    <ActionBar>
      {!isOnline && <OfflineBanner message={t('filters.offline')} />}
      {otherInvalidCategory && (
        <FieldError
          message={t('filters.error.otherCategory', {
            category: t(`listing.categoryShort.${otherInvalidCategory}`),
          })}
        />
      )}
      <Button
        label={applyLabel ?? resultsLabel}
        disabled={!filters || !isOnline}
        onPress={finishEditing}
      />
    </ActionBar>
  );

  return (
    <Screen background="surface" header={header} footer={footer}>
      <FormProvider {...form}>
        <ScreenScrollView key={category} style={styles.body} contentContainerStyle={styles.content}>
          {category === null ? (
            <CategoryOverview filters={filters} onSelect={setCategory} />
          ) : (
            <CategoryFilters category={category} />
          )}
        </ScreenScrollView>
      </FormProvider>
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  header: { borderBottomWidth: sizes.borderWidth, borderBottomColor: colors.border },
  segments: { paddingHorizontal: spacing.screenPadding, paddingBottom: spacing.sm },
  body: { backgroundColor: colors.background },
  content: { paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
