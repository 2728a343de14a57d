import type { ComponentProps, ReactElement } from 'react';

import { Card, Section } from '@/shared/ui';

export function FieldCard(props: ComponentProps<typeof Section>): ReactElement {
  return (
    <Card>
      <Section {...props} />
    </Card>
  );
}
