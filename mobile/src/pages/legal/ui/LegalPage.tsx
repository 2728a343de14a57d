import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useOpenLegalPage } from '@/features/open-legal-page';
import { spacing } from '@/shared/theme';
import { ListRow, NavigationBar, RowGroup, Screen, ScreenScrollView, Section } from '@/shared/ui';

const LEGAL_PAGES = [
  { name: 'privacy', icon: 'shield-check-outline' },
  { name: 'imprint', icon: 'file-document-outline' },
] as const;

const CREDITS = [
  { name: 'boundaries', icon: 'map-outline' },
  { name: 'places', icon: 'map-marker-outline' },
  { name: 'postcodes', icon: 'mailbox-outline' },
  { name: 'font', icon: 'format-font' },
] as const;

export function LegalPage(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Screen header={<NavigationBar title={t('account.legal.title')} />}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Section title={t('account.legal.documents')}>
          <RowGroup>
            {LEGAL_PAGES.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`account.legal.${name}`)}
                actionIcon="open-in-new"
                onPress={() => openLegalPage(name)}
              />
            ))}
          </RowGroup>
        </Section>
        <Section title={t('account.legal.credits')}>
          <RowGroup>
            {CREDITS.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`account.legal.credit.${name}.title`)}
                subtitle={t(`account.legal.credit.${name}.source`)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.lg } });
