import type { Coordinate } from '@/shared/api';

export const REGION_RADIUS_KM = 50;

export const LOGISTICS_REGIONS = [
  { id: 'rhineMain', centre: [8.6, 50.05] },
  { id: 'hamburg', centre: [10, 53.5] },
  { id: 'berlin', centre: [13.35, 52.42] },
  { id: 'lowerRhine', centre: [6.65, 51.4] },
  { id: 'easternRuhr', centre: [7.55, 51.54] },
  { id: 'cologne', centre: [6.9, 50.92] },
  { id: 'leipzig', centre: [12.22, 51.42] },
  { id: 'munich', centre: [11.62, 48.22] },
] as const satisfies { id: string; centre: Coordinate }[];

export type LogisticsRegion = (typeof LOGISTICS_REGIONS)[number];
