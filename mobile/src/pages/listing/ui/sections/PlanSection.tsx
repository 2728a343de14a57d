import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFact, describeFacts, type FactValues } from '@/entities/listing';
import { Badge, ListRow, RowGroup, Section } from '@/shared/ui';

import { listLandUses } from '../../model/features';
import { useExternalActions } from '../../model/useExternalActions';
import { FactRows } from '../parts/FactRows';
import { TagList } from '../parts/TagList';

const BINDING_BADGE = { tone: 'success', icon: 'check' } as const;
const PENDING_BADGE = { tone: 'warning', icon: 'progress-clock' } as const;

export function PlanSection({ values }: { values: FactValues }): ReactElement | null {
  const { t } = useTranslation();
  const { openWebsite } = useExternalActions();
  const { planStatus, planUrl } = values;
  const status = describeFact(values, 'planStatus');
  const landUses = listLandUses(values);
  const limits = describeFacts(values, ['siteCoverageRatio', 'maxBuildingHeightM']);
  const hasDetails = landUses.length > 0 || limits.length > 0 || Boolean(planUrl);
  if (!status && !hasDetails) return null;
  return (
    <Section
      title={t('detail.section.plan')}
      size="large"
      trailing={
        status && (
          <Badge
            label={status.text}
            {...(planStatus === 'binding' ? BINDING_BADGE : PENDING_BADGE)}
          />
        )
      }
    >
      {hasDetails && (
        <RowGroup>
          {landUses.length > 0 && <TagList features={landUses} />}
          {limits.length > 0 && <FactRows facts={limits} />}
          {planUrl ? (
            <ListRow
              icon="file-document-outline"
              title={t('detail.openPlan')}
              actionIcon="open-in-new"
              onPress={() => void openWebsite(planUrl)}
            />
          ) : null}
        </RowGroup>
      )}
    </Section>
  );
}
