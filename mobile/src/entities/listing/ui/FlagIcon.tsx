import type { ReactElement } from 'react';

import { Icon } from '@/shared/ui';

/** Marks a feature as present or absent. */
export function FlagIcon({ flag }: { flag: boolean }): ReactElement {
  return (
    <Icon
      name={flag ? 'check-circle' : 'minus-circle-outline'}
      color={flag ? 'success' : 'textTertiary'}
      size={18}
    />
  );
}
