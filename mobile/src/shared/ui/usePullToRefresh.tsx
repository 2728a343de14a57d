import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme';

interface PullToRefresh {
  refreshControl: ReactElement<RefreshControlProps>;
  startRefresh: () => void;
}

/** Spins only for a refresh that the user starts, so a background refetch does not move the list. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }

  const refreshControl = (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.primaryIcon}
      colors={[colors.primaryIcon]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
  return { refreshControl, startRefresh };
}
