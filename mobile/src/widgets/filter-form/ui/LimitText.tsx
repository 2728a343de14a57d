import type { ReactElement } from 'react';

import { describeLimit, type QuantityFilter } from '@/entities/filter';
import { COMPACT_FONT_SCALE, Text } from '@/shared/ui';

interface LimitTextProps {
  definition: QuantityFilter;
  value: number | null;
}

export function LimitText({ definition, value }: LimitTextProps): ReactElement {
  return (
    <Text
      aria-live="polite"
      variant={value === null ? 'bodySmall' : 'label'}
      color={value === null ? 'textTertiary' : 'textPrimary'}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      isNumeric
    >
      {describeLimit(definition, value)}
    </Text>
  );
}
