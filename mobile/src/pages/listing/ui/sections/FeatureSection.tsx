import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListKey } from '@/entities/listing';
import { RowGroup, Section } from '@/shared/ui';

import type { Feature } from '../../model/features';
import { Checklist } from '../parts/Checklist';
import { TagList } from '../parts/TagList';

interface FeatureSectionProps {
  name: ListKey | 'equipment' | 'warehouseProcesses';
  features: Feature[];
  layout?: 'tags' | 'checklist';
}

export function FeatureSection({
  name,
  features,
  layout = 'tags',
}: FeatureSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (features.length === 0) return null;
  const matchCount = features.filter((feature) => feature.isMatch).length;
  return (
    <Section
      title={t(`detail.section.${name}`)}
      note={matchCount > 0 ? t('detail.profileMatches', { count: matchCount }) : undefined}
      size="large"
    >
      <RowGroup>
        {layout === 'tags' ? <TagList features={features} /> : <Checklist features={features} />}
      </RowGroup>
    </Section>
  );
}
