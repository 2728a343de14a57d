import { t } from 'i18next';

import {
  Certificate,
  type Filters,
  Industry,
  Offer,
  PlanStatus,
  Process,
  Service,
  TempZone,
} from '@/shared/api';

import {
  buildLandUseFilter,
  buildMotorwayFilter,
  buildOperationFilter,
  buildOptions,
  buildProximityFilter,
  buildTradeTaxFilter,
} from './builders';
import type { FilterDefinition } from './types';

const LAND_STEPS_M2 = [
  1000, 2000, 5000, 10_000, 15_000, 20_000, 30_000, 40_000, 50_000, 75_000, 100_000, 200_000,
  500_000,
];

const PARK_FILTERS: FilterDefinition[] = [
  {
    path: 'park.freeAreaM2',
    control: 'range',
    labelKey: 'filters.label.freeArea',
    unit: 'm²',
    bound: 'min',
    steps: LAND_STEPS_M2,
  },
  buildTradeTaxFilter('park'),
  buildLandUseFilter('park'),
  buildMotorwayFilter('park'),
  {
    path: 'park.minPlotM2',
    control: 'input',
    labelKey: 'filters.label.plot',
    chipKey: 'filters.chip.plot',
    unit: 'm²',
    bound: 'min',
    steps: LAND_STEPS_M2,
    isSecondary: true,
  },
  { ...buildOperationFilter('park'), isSecondary: true },
  {
    path: 'park.planStatus',
    control: 'multiSelect',
    labelKey: 'filters.label.planStatus',
    options: buildOptions(PlanStatus, (value) => t(`listing.planStatus.${value}`)),
    isSecondary: true,
  },
  {
    path: 'park.maxLandPricePerM2',
    control: 'input',
    labelKey: 'filters.label.landPrice',
    unit: '€/m²',
    bound: 'max',
    steps: [20, 30, 40, 50, 60, 80, 100, 125, 150, 200, 300, 500, 800],
    isSecondary: true,
  },
];

const PROPERTY_FILTERS: FilterDefinition[] = [
  {
    path: 'property.offer',
    control: 'segments',
    labelKey: 'filters.label.offer',
    options: buildOptions(Offer, (value) => t(`listing.offer.${value}`)),
  },
  {
    path: 'property.hallAreaM2',
    control: 'range',
    labelKey: 'filters.label.hallArea',
    unit: 'm²',
    bound: 'min',
    steps: [500, 1000, 2000, 3000, 5000, 7500, 10_000, 15_000, 20_000, 30_000, 50_000, 75_000],
  },
  {
    path: 'property.ceilingHeightM',
    control: 'range',
    labelKey: 'filters.label.ceilingHeight',
    chipKey: 'filters.chip.ceilingHeight',
    unit: 'm',
    bound: 'min',
    steps: [4, 5, 6, 7, 8, 9, 10, 10.5, 11, 12, 15],
    allowsDecimals: true,
  },
  {
    path: 'property.minDocks',
    control: 'stepper',
    labelKey: 'filters.label.docks',
    chipKey: 'filters.chip.docks',
    icon: 'garage-variant',
    unit: 'count',
    bound: 'min',
    steps: [1, 2, 4, 6, 8, 10, 12, 15, 20, 25, 30, 40, 50],
  },
  {
    path: 'property.heated',
    control: 'switch',
    labelKey: 'filters.label.heated',
    icon: 'radiator',
  },
  {
    path: 'property.sprinkler',
    control: 'switch',
    labelKey: 'filters.label.sprinkler',
    icon: 'sprinkler-fire',
  },
  {
    path: 'property.availableBy',
    control: 'date',
    labelKey: 'filters.label.availability',
    monthOffsets: [0, 1, 3, 6, 12],
    isSecondary: true,
  },
  {
    path: 'property.maxRentPerM2',
    control: 'input',
    labelKey: 'filters.label.rent',
    unit: '€/m²',
    bound: 'max',
    steps: [3, 4, 4.5, 5, 5.5, 6, 6.5, 7, 7.5, 8, 9, 10, 12, 15],
    allowsDecimals: true,
    isSecondary: true,
  },
  { ...buildOperationFilter('property'), isSecondary: true },
  { ...buildLandUseFilter('property'), isSecondary: true },
  { ...buildMotorwayFilter('property'), isSecondary: true },
  { ...buildTradeTaxFilter('property'), isSecondary: true },
];

/** The provider filters that a provider profile stores. */
export const PROFILE_FILTERS: FilterDefinition[] = [
  {
    path: 'provider.industries',
    control: 'multiSelect',
    labelKey: 'filters.label.industries',
    options: buildOptions(Industry, (value) => t(`listing.industry.${value}`)),
  },
  {
    path: 'provider.services',
    control: 'multiSelect',
    labelKey: 'filters.label.services',
    options: buildOptions(Service, (value) => t(`listing.service.${value}`)),
  },
  {
    path: 'provider.processes',
    control: 'multiSelect',
    labelKey: 'filters.label.processes',
    options: buildOptions(Process, (value) => t(`listing.process.${value}`)),
  },
];

const PROVIDER_FILTERS: FilterDefinition[] = [
  ...PROFILE_FILTERS,
  {
    path: 'provider.certificates',
    control: 'multiSelect',
    labelKey: 'filters.label.certificates',
    options: buildOptions(Certificate, (value) => t(`listing.certificate.${value}`)),
    isSecondary: true,
  },
];

const WAREHOUSE_FILTERS: FilterDefinition[] = [
  {
    path: 'warehouse.minFreePallets',
    control: 'input',
    labelKey: 'filters.label.freePallets',
    unit: 'pallets',
    bound: 'min',
    steps: [50, 100, 200, 300, 500, 800, 1000, 1500, 2000, 3000, 5000, 10_000],
  },
  {
    path: 'warehouse.minFreeM2',
    control: 'input',
    labelKey: 'filters.label.freeArea',
    unit: 'm²',
    bound: 'min',
    steps: [50, 100, 250, 500, 750, 1000, 1500, 2000, 3000, 5000, 10_000],
  },
  {
    path: 'warehouse.tempZones',
    control: 'multiSelect',
    labelKey: 'filters.label.tempZone',
    options: buildOptions(TempZone, (value) => t(`listing.tempZone.${value}`)),
  },
  {
    path: 'warehouse.termMonths',
    control: 'singleSelect',
    labelKey: 'filters.label.term',
    options: buildOptions([1, 3, 6, 12, 24], (count) => t('filters.unit.months', { count })),
    isSecondary: true,
  },
];

const POI_FILTERS: FilterDefinition[] = [
  buildProximityFilter('fuel', { initialKm: 3, steps: [0.5, 1, 2, 3, 5, 7, 10, 15, 20] }),
  buildProximityFilter('airport', { initialKm: 40, steps: [5, 10, 15, 20, 30, 40, 50, 75, 100] }),
  buildProximityFilter('parcel', { initialKm: 15, steps: [2, 5, 10, 15, 20, 25, 30, 40, 50] }),
  buildProximityFilter('rail', { initialKm: 20, steps: [2, 5, 10, 15, 20, 30, 40, 50, 75] }),
  buildProximityFilter('port', { initialKm: 30, steps: [5, 10, 15, 20, 30, 40, 50, 75, 100] }),
];

/** Every filter, in the order of the form. Controls, validation and chips derive from it. */
export const FILTER_DEFINITIONS: Record<keyof Filters, FilterDefinition[]> = {
  park: PARK_FILTERS,
  property: PROPERTY_FILTERS,
  provider: PROVIDER_FILTERS,
  warehouse: WAREHOUSE_FILTERS,
  maxPoiKm: POI_FILTERS,
};
