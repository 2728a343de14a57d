import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/shared/api';
import { Badge } from '@/shared/ui';

import { CATEGORY_ICONS } from '../model/icons';

export function CategoryBadge({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`listing.category.${category}`)}
      icon={CATEGORY_ICONS[category]}
      tone={category}
    />
  );
}
