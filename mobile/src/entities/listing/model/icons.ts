import type { Category, PoiType } from '@/shared/api';
import type { IconName } from '@/shared/ui';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  park: 'factory',
  property: 'warehouse',
  provider: 'truck',
  warehouse: 'package-variant-closed',
};

export const POI_ICONS: Record<PoiType, IconName> = {
  fuel: 'gas-station-outline',
  airport: 'airplane',
  parcel: 'cube-send',
  rail: 'train',
  port: 'ferry',
};
