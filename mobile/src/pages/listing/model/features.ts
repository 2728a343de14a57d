import { t } from 'i18next';

import {
  describeList,
  EQUIPMENT_KEYS,
  type FactValues,
  getFactLabel,
  type ListEntry,
} from '@/entities/listing';
import type { LandUse, LocalService, ProviderProfile } from '@/shared/api';
import type { IconName } from '@/shared/ui';

const LAND_USE_ICONS: Record<LandUse, IconName> = {
  gi: 'factory',
  ge: 'domain',
  gee: 'office-building-outline',
  mi: 'home-city-outline',
  so: 'shape-outline',
};

const LOCAL_SERVICE_ICONS: Record<LocalService, IconName> = {
  truck_stop: 'truck-outline',
  truck_parking: 'parking',
  workshop: 'wrench-outline',
  charging: 'ev-station',
  public_transport: 'bus',
  customs_office: 'file-certificate-outline',
  fibre: 'lan',
  canteen: 'silverware-fork-knife',
  hotel: 'bed-outline',
  childcare: 'human-male-child',
};

/** An entry of a checklist or a tag list. */
export interface Feature {
  label: string;
  icon?: IconName;
  isAbsent?: boolean;
  /** True if the user's provider profile asks for it. */
  isMatch?: boolean;
}

/** Unknown equipment is left out, so that it never reads as absent. */
export function listEquipment(values: FactValues): Feature[] {
  const presentKeys = EQUIPMENT_KEYS.filter((key) => values[key] === true);
  const absentKeys = EQUIPMENT_KEYS.filter((key) => values[key] === false);
  return [
    ...presentKeys.map((key) => ({ label: getFactLabel(key) })),
    ...absentKeys.map((key) => ({ label: t(`detail.missingEquipment.${key}`), isAbsent: true })),
  ];
}

export function listLandUses({ landUse = [] }: FactValues): Feature[] {
  return landUse.map((use) => ({ label: t(`listing.landUse.${use}`), icon: LAND_USE_ICONS[use] }));
}

export function listLocalServices(values: FactValues): Feature[] {
  return describeList(values, 'localServices').map(({ value, label }) => ({
    label,
    icon: LOCAL_SERVICE_ICONS[value],
  }));
}

/** Matches come first. */
function markMatches(entries: ListEntry[], chosenValues: string[] = []): Feature[] {
  return entries
    .map(({ value, label }) => ({ label, isMatch: chosenValues.includes(value) }))
    .sort((first, second) => Number(second.isMatch) - Number(first.isMatch));
}

export function listQualifications(
  values: FactValues,
  profile?: ProviderProfile,
): Record<keyof ProviderProfile | 'certificates', Feature[]> {
  return {
    services: markMatches(describeList(values, 'services'), profile?.services),
    industries: markMatches(describeList(values, 'industries'), profile?.industries),
    processes: markMatches(describeList(values, 'processes'), profile?.processes),
    certificates: describeList(values, 'certificates').map(({ label }) => ({
      label,
      icon: 'check-decagram-outline',
    })),
  };
}

/** Adds the profile match, which the screen shows by colour, for screen readers. */
export function getAccessibilityLabel({ label, isMatch }: Feature): string {
  return isMatch ? `${label}, ${t('detail.badge.matchesProfile')}` : label;
}
