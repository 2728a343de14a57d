import { t } from 'i18next';

import { LandUse, type PoiType } from '@/shared/api';

import type { FilterDefinition, FilterOption } from './types';

type SiteCategory = 'park' | 'property';

export function buildOptions<Value extends FilterOption['value']>(
  values: Record<string, Value> | Value[],
  describeValue: (value: Value) => string,
): FilterOption[] {
  return Object.values(values).map((value) => ({ value, getLabel: () => describeValue(value) }));
}

export function buildProximityFilter(
  poiType: PoiType,
  scale: { initialKm: number; steps: number[] },
): FilterDefinition {
  return {
    path: `maxPoiKm.${poiType}`,
    control: 'proximity',
    labelKey: `listing.poiType.${poiType}`,
    unit: 'km',
    bound: 'max',
    poiType,
    ...scale,
  };
}

export function buildTradeTaxFilter(category: SiteCategory): FilterDefinition {
  return {
    path: `${category}.tradeTaxRate`,
    control: 'range',
    labelKey: 'filters.label.tradeTax',
    chipKey: 'filters.chip.tradeTax',
    unit: '%',
    bound: 'max',
    steps: [250, 300, 320, 340, 360, 380, 400, 420, 440, 460, 480, 500, 550],
  };
}

export function buildLandUseFilter(category: SiteCategory): FilterDefinition {
  return {
    path: `${category}.landUse`,
    control: 'multiSelect',
    labelKey: 'filters.label.landUse',
    options: buildOptions(LandUse, (value) => t(`listing.landUse.${value}`)),
  };
}

export function buildMotorwayFilter(category: SiteCategory): FilterDefinition {
  return {
    path: `${category}.maxMotorwayKm`,
    control: 'slider',
    labelKey: 'filters.label.motorway',
    chipKey: 'filters.chip.motorway',
    unit: 'km',
    bound: 'max',
    steps: [1, 2, 3, 5, 7, 10, 15, 20, 30],
  };
}

export function buildOperationFilter(category: SiteCategory): FilterDefinition {
  return {
    path: `${category}.operation247`,
    control: 'switch',
    labelKey: 'filters.label.operation247',
    icon: 'clock-outline',
  };
}
