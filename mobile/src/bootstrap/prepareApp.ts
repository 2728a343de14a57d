import { loadAsync } from 'expo-font';

import {
  addServerClockInterceptor,
  usePendingStore,
  useServerClockStore,
} from '@/entities/favourite';
import { useProviderProfileStore } from '@/entities/provider-profile';
import { useSearchStore } from '@/entities/search';
import { addSessionInterceptors, restoreSession } from '@/entities/session';
import { useRecentSearchStore } from '@/features/run-search';
import { setApiUrl } from '@/shared/api';
import { restoreLanguage } from '@/shared/i18n';
import type { Services } from '@/shared/services';
import { fontAssets } from '@/shared/theme';
import { iconFontAssets } from '@/shared/ui';

addServerClockInterceptor();
addSessionInterceptors();

/** Loads what the first screen needs. It uses no network, so the app starts offline too. */
export async function prepareApp(services: Services): Promise<void> {
  setApiUrl(services.apiUrl);
  await Promise.allSettled([
    loadAsync({ ...fontAssets, ...iconFontAssets }),
    restoreLanguage(),
    restoreSession(services.secureStore),
    usePendingStore.persist.rehydrate(),
    useProviderProfileStore.persist.rehydrate(),
    useRecentSearchStore.persist.rehydrate(),
    useServerClockStore.persist.rehydrate(),
    useSearchStore.persist.rehydrate(),
  ]);
}
