import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PROFILE_FILTERS } from '@/entities/filter';
import { EMPTY_PROFILE, useProviderProfile } from '@/entities/provider-profile';
import { type Search, useMatchCount } from '@/entities/search';
import { convertToCriteria, runSearch } from '@/features/run-search';
import { openOrderForm } from '@/features/save-search-order';
import { useSaveProviderProfile } from '@/features/sync-provider-profile';
import { describeFailure, type Filters, useIsOnline } from '@/shared/api';
import { defineStyles, spacing } from '@/shared/theme';
import {
  ActionBar,
  Banner,
  Button,
  DiscardGuard,
  NavigationBar,
  OfflineBanner,
  RowGroup,
  Screen,
  ScreenScrollView,
  SwitchRow,
  Text,
} from '@/shared/ui';
import { FilterFields, useFilterForm } from '@/widgets/filter-form';

function buildProviderSearch(filters: Filters): Search {
  return { categories: ['provider'], scope: { type: 'nationwide' }, q: '', filters };
}

export function ProviderProfilePage(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [savesOrder, setSavesOrder] = useState(false);
  const { mutate: saveProfile, isPending, error } = useSaveProviderProfile();
  const { form, filters, hasChanges, canClear, clearFilters, finishEditing } = useFilterForm(
    { provider: useProviderProfile() },
    (finalFilters) => {
      const search = buildProviderSearch(finalFilters);
      runSearch(search);
      if (savesOrder) openOrderForm(convertToCriteria(search));
    },
  );
  const count = useMatchCount(
    filters && isOnline ? convertToCriteria(buildProviderSearch(filters)) : null,
  );

  const header = (
    <NavigationBar
      title={t('search.profile.title')}
      action={{ label: t('search.profile.clear'), disabled: !canClear, onPress: clearFilters }}
    />
  );

  const footer = (
    <ActionBar>
      {!isOnline && <OfflineBanner message={t('search.offline')} />}
      {isOnline && error && (
        <>
          <Banner
            icon="alert-outline"
            tone="error"
            title={t('search.profile.saveFailed')}
            message={describeFailure(error)}
          />
          <Button
            variant="outline"
            label={t('search.profile.searchWithoutSaving')}
            onPress={finishEditing}
          />
        </>
      )}
      <Button
        label={
          count === undefined
            ? t('search.profile.save')
            : t('search.profile.saveWithCount', { count })
        }
        disabled={!isOnline}
        isLoading={isPending}
        onPress={() =>
          saveProfile({ ...EMPTY_PROFILE, ...filters?.provider }, { onSuccess: finishEditing })
        }
      />
    </ActionBar>
  );

  return (
    <Screen background="surface" header={header} footer={footer}>
      <ScreenScrollView style={styles.body} contentContainerStyle={styles.content}>
        <Text variant="bodySmall" color="textTertiary" style={styles.note}>
          {t('search.profile.intro')}
        </Text>
        <FormProvider {...form}>
          <FilterFields definitions={PROFILE_FILTERS} />
        </FormProvider>
        <RowGroup>
          <SwitchRow
            icon="bell-plus-outline"
            label={t('search.profile.alsoSaveAsOrder')}
            isOn={savesOrder}
            onChange={setSavesOrder}
          />
        </RowGroup>
        <Text variant="caption" color="textTertiary" style={styles.note}>
          {t('search.profile.filterHint')}
        </Text>
      </ScreenScrollView>
      <DiscardGuard hasChanges={hasChanges} />
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  body: { backgroundColor: colors.background },
  content: { gap: spacing.xs, paddingBottom: spacing.sm },
  note: { marginVertical: spacing.xxs },
}));
