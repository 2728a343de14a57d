import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { User } from '@/shared/api';
import { ListRow, RowGroup, Section } from '@/shared/ui';

import { RowValue } from './RowValue';

const PROFILE_ROWS = [
  { field: 'company', icon: 'domain' },
  { field: 'role', icon: 'badge-account-outline' },
] as const;

export function ProfileSection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('account.profile.title')}>
      <RowGroup>
        {PROFILE_ROWS.map(({ field, icon }) => (
          <ListRow
            key={field}
            icon={icon}
            title={t(`account.field.${field}`)}
            subtitle={user[field] ?? undefined}
            trailing={!user[field] && <RowValue>{t('account.profile.notSet')}</RowValue>}
            onPress={() => router.navigate({ pathname: '/profile', params: { field } })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
