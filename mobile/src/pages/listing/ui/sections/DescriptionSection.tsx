import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingDetail } from '@/shared/api';
import { Card, Section, Text, TextLink } from '@/shared/ui';

const COLLAPSED_LINE_COUNT = 5;
/** Longer than five lines on any phone, so that "Show more" always reveals something. */
const MIN_COLLAPSIBLE_LENGTH = 340;

export function DescriptionSection({ listing }: { listing: ListingDetail }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { description, category } = listing;
  if (!description) return null;
  const isCollapsible = description.length >= MIN_COLLAPSIBLE_LENGTH;
  return (
    <Section
      title={t(`detail.section.${category === 'provider' ? 'company' : 'description'}`)}
      size="large"
    >
      <Card>
        <Text
          variant="bodySmall"
          color="textSecondary"
          numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
        >
          {description}
        </Text>
        {isCollapsible && (
          <TextLink
            label={t(isExpanded ? 'detail.showLess' : 'detail.showMore')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </Section>
  );
}
