import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import type { Services } from '@/shared/services';

import { Providers } from './Providers';

void preventAutoHideAsync();

const routes = require.context('../../app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
