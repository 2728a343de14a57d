import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { createPersistOptions, createQueryClient } from '@/shared/api';
import { type Services, ServicesContext } from '@/shared/services';

import { prepareApp } from './prepareApp';

interface ProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Provides services and server state, and renders `children` once the stored state is back. */
export function Providers({ services, children }: ProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(createPersistOptions);
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    void prepareApp(services).finally(() => setIsPrepared(true));
  }, [services]);

  useEffect(() => {
    onlineManager.setEventListener(services.network.onConnectivityChange);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [services]);

  return (
    <ServicesContext value={services}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        {isPrepared && children}
      </PersistQueryClientProvider>
    </ServicesContext>
  );
}
