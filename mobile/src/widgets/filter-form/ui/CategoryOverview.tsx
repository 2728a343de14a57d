import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFilters } from '@/entities/filter';
import { CATEGORY_ICONS } from '@/entities/listing';
import { CATEGORIES, type Category, type Filters } from '@/shared/api';
import { joinParts } from '@/shared/lib';
import { CountBadge, IconTile, ListRow, RowGroup, Section } from '@/shared/ui';

import { ProximityCard } from './ProximityCard';

interface CategoryOverviewProps {
  filters: Filters | undefined;
  onSelect: (category: Category) => void;
}

/** The form while no category is selected: the filters that all share, and links to the others. */
export function CategoryOverview({ filters, onSelect }: CategoryOverviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ProximityCard />
      <Section title={t('filters.byCategory')}>
        <RowGroup>
          {CATEGORIES.map((category) => {
            const chips = describeFilters({ [category]: filters?.[category] }, [category]);
            return (
              <ListRow
                key={category}
                leading={<IconTile icon={CATEGORY_ICONS[category]} tone={category} />}
                title={t(`listing.categoryPlural.${category}`)}
                subtitle={
                  joinParts(chips.map(({ label }) => label)) || t(`filters.examples.${category}`)
                }
                trailing={chips.length > 0 && <CountBadge count={chips.length} />}
                onPress={() => onSelect(category)}
              />
            );
          })}
        </RowGroup>
      </Section>
    </>
  );
}
