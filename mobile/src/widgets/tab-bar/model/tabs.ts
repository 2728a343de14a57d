import type { IconName } from '@/shared/ui';

export interface Tab {
  routeName: string;
  labelKey: 'map' | 'search' | 'favourites' | 'alerts' | 'account';
  icon: IconName;
  selectedIcon: IconName;
}

export const TABS: readonly Tab[] = [
  { routeName: 'index', labelKey: 'map', icon: 'map-outline', selectedIcon: 'map' },
  { routeName: 'search', labelKey: 'search', icon: 'magnify', selectedIcon: 'magnify' },
  { routeName: 'favourites', labelKey: 'favourites', icon: 'heart-outline', selectedIcon: 'heart' },
  { routeName: 'alerts', labelKey: 'alerts', icon: 'radar', selectedIcon: 'radar' },
  { routeName: 'account', labelKey: 'account', icon: 'account-outline', selectedIcon: 'account' },
];
