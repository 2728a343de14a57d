import type { ReactElement } from 'react';

import type { PagerProps } from '@/shared/services';

export function BrowserPager({ height, children, onPageChange }: PagerProps): ReactElement {
  return (
    <div
      tabIndex={0}
      onScroll={({ currentTarget }) =>
        onPageChange(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))
      }
      style={{
        display: 'flex',
        height,
        overflowX: 'auto',
        scrollSnapType: 'x mandatory',
        scrollbarWidth: 'none',
      }}
    >
      {children.map((page) => (
        <div key={page.key} style={{ display: 'grid', flex: '0 0 100%', scrollSnapAlign: 'start' }}>
          {page}
        </div>
      ))}
    </div>
  );
}
