import type { ReactElement } from 'react';
import PagerView from 'react-native-pager-view';

import type { PagerProps } from '@/shared/services';

export function DevicePager({ height, children, onPageChange }: PagerProps): ReactElement {
  return (
    <PagerView
      style={{ height }}
      onPageSelected={(event) => onPageChange(event.nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}
