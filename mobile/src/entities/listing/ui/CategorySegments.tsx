import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORIES, type Category } from '@/shared/api';
import { SegmentedControl } from '@/shared/ui';

import { CATEGORY_ICONS } from '../model/icons';

interface CategorySegmentsProps {
  value: Category | null;
  onChange: (category: Category) => void;
}

export function CategorySegments({ value, onChange }: CategorySegmentsProps): ReactElement {
  const { t } = useTranslation();
  const segments = CATEGORIES.map((category) => ({
    value: category,
    label: t(`listing.categoryShort.${category}`),
    icon: CATEGORY_ICONS[category],
    iconTone: category,
  }));
  return (
    <SegmentedControl
      label={t('listing.categoryGroup')}
      segments={segments}
      value={value}
      onChange={onChange}
    />
  );
}
