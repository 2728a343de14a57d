import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFact } from '@/entities/listing';
import { RowGroup, Section } from '@/shared/ui';

import { buildBenchmark } from '../../model/benchmark';
import type { ListingProps } from '../listingProps';
import { FactRows } from '../parts/FactRows';
import { TaxBenchmark } from '../parts/TaxBenchmark';

export function SiteCostsSection({ listing, values }: ListingProps): ReactElement | null {
  const { t } = useTranslation();
  const benchmark = buildBenchmark(listing.site);
  const facts = [
    listing.category === 'park' ? describeFact(values, 'landPricePerM2') : null,
    benchmark ? null : describeFact(values, 'tradeTaxRate'),
    describeFact(values, 'propertyTaxRate'),
  ].filter((fact) => fact !== null);
  if (!benchmark && facts.length === 0) return null;
  return (
    <Section title={t('detail.section.siteCosts')} note={listing.state ?? undefined} size="large">
      <RowGroup>
        {benchmark && <TaxBenchmark benchmark={benchmark} />}
        {facts.length > 0 && <FactRows facts={facts} />}
      </RowGroup>
    </Section>
  );
}
