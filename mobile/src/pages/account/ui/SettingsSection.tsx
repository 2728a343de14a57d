import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/shared/ui';

import { LanguageRow } from './LanguageRow';
import { NotificationsRow } from './NotificationsRow';

export function SettingsSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('account.settings')}>
      <RowGroup>
        <NotificationsRow />
        <LanguageRow />
        <ListRow
          icon="message-text-outline"
          title={t('account.feedback.title')}
          onPress={() => router.navigate('/feedback')}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('account.legal.title')}
          onPress={() => router.navigate('/legal')}
        />
      </RowGroup>
    </Section>
  );
}
