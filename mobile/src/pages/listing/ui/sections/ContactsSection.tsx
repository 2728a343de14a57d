import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Contact } from '@/shared/api';
import { IconTile, ListRow, RowGroup, Section } from '@/shared/ui';

import { summarizeContact } from '../../model/contacts';

interface ContactsSectionProps {
  contacts: Contact[];
  onOpen: (contactIndex: number) => void;
}

export function ContactsSection({ contacts, onOpen }: ContactsSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (contacts.length === 0) return null;
  return (
    <Section title={t('detail.section.contacts')} size="large">
      <RowGroup>
        {contacts.map(summarizeContact).map(({ icon, title, subtitle }, index) => (
          <ListRow
            key={index}
            title={title}
            subtitle={subtitle}
            leading={<IconTile icon={icon} size="medium" />}
            onPress={() => onOpen(index)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
