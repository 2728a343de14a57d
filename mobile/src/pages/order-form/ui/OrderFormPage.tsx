import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/api';
import { defineStyles, spacing } from '@/shared/theme';
import { NavigationBar, OfflineBanner, Screen, ScreenScrollView } from '@/shared/ui';

import { AreaField } from './AreaField';
import { CategoryField, FiltersField, NameField, RadarField, SearchTextField } from './fields';
import { SaveBar } from './SaveBar';
import { usePlaceName } from '../api/usePlaceName';
import { suggestName } from '../model/suggestName';
import { useOrderFormValues } from '../model/useOrderForm';

export function OrderFormPage(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const values = useOrderFormValues();
  const suggestedName = suggestName(values, usePlaceName(values.area));
  const title = t(values.editedOrderId ? 'orders.form.editTitle' : 'orders.form.newTitle');
  return (
    <Screen
      background="surface"
      header={<NavigationBar title={title} dismissal="close" />}
      footer={<SaveBar suggestedName={suggestedName} />}
    >
      <ScreenScrollView style={styles.body} contentContainerStyle={styles.fields}>
        {!isOnline && <OfflineBanner message={t('orders.form.offlineHint')} />}
        <NameField suggestedName={suggestedName} />
        <CategoryField />
        <SearchTextField />
        <AreaField />
        <FiltersField />
        <RadarField />
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  body: { backgroundColor: colors.background },
  fields: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.md },
}));
