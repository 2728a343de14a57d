import type { ReactElement } from 'react';

import { Text } from '@/shared/ui';

export function RowValue({ children }: { children: string }): ReactElement {
  return (
    <Text variant="bodySmall" color="textTertiary" numberOfLines={1}>
      {children}
    </Text>
  );
}
