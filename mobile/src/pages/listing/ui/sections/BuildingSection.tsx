import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFacts } from '@/entities/listing';
import { RowGroup, Section } from '@/shared/ui';

import type { ListingProps } from '../listingProps';
import { FactRows } from '../parts/FactRows';

export function BuildingSection({ listing, values }: ListingProps): ReactElement | null {
  const { t } = useTranslation();
  const facts = describeFacts(values, ['availability', 'landUse', 'energyCertificate']).filter(
    ({ key }) => key !== 'availability' || listing.status !== 'withdrawn',
  );
  if (facts.length === 0) return null;
  return (
    <Section title={t('detail.section.building')} size="large">
      <RowGroup>
        <FactRows facts={facts} />
      </RowGroup>
    </Section>
  );
}
