import { t } from 'i18next';

import {
  formatArea,
  formatDate,
  formatDistance,
  formatEuro,
  formatEuroPerM2,
  formatNumber,
  formatPercent,
  formatQuantity,
} from '@/shared/i18n';
import type { IconName } from '@/shared/ui';

import type { ListKey } from './factLists';
import type { Availability, FactValues } from './factValues';
import { POI_ICONS } from './icons';

/** Lists, names and links, which have their own sections and are never a labelled value. */
type UnlabelledKey = ListKey | 'residentCompanies' | 'district' | 'motorwayName' | 'planUrl';

export type FactKey = Exclude<keyof FactValues, UnlabelledKey>;

interface FactDefinition<Value> {
  icon: IconName;
  format: (value: Value) => string;
  /** A better value has a higher score. A fact without this function has no best value. */
  score?: (value: Value) => number;
  /** Tells whether an unknown value reads "on request". Otherwise it is left out. */
  isOnRequest?: (values: FactValues) => boolean;
}

function scoreByMaximum(value: number | boolean): number {
  return Number(value);
}

function scoreByMinimum(value: number): number {
  return -value;
}

function scoreByEarliestDate({ date, isImmediate }: Availability): number {
  return isImmediate ? 0 : -Date.parse(date);
}

function formatHeight(heightM: number): string {
  return formatQuantity(heightM, 'm');
}

function formatRate(amountPerM2: number): string {
  return formatEuroPerM2(amountPerM2, 2);
}

export function formatFlag(flag: boolean): string {
  return t(flag ? 'detail.value.yes' : 'detail.value.no');
}

function defineFlag(icon: IconName): FactDefinition<boolean> {
  return { icon, format: formatFlag, score: scoreByMaximum };
}

function defineDistance(icon: IconName): FactDefinition<number> {
  return { icon, format: formatDistance, score: scoreByMinimum };
}

function definePrice(format: (amount: number) => string): FactDefinition<number> {
  return { icon: 'currency-eur', format, score: scoreByMinimum };
}

/** Exposé, comparison table and PDF all show a fact as defined here, labelled `detail.fact.<key>`. */
export const FACT_DEFINITIONS: {
  [Key in FactKey]: FactDefinition<NonNullable<FactValues[Key]>>;
} = {
  totalAreaM2: { icon: 'select-all', format: formatArea },
  freeAreaM2: { icon: 'texture-box', format: formatArea, score: scoreByMaximum },
  largestPlotM2: { icon: 'vector-square', format: formatArea, score: scoreByMaximum },
  minDivisibleM2: { icon: 'view-grid-outline', format: formatArea },
  landUse: {
    icon: 'factory',
    format: (landUses) => landUses.map((landUse) => t(`listing.landUse.${landUse}`)).join(', '),
  },
  planStatus: { icon: 'map-check-outline', format: (status) => t(`listing.planStatus.${status}`) },
  siteCoverageRatio: { icon: 'floor-plan', format: (ratio) => formatNumber(ratio, 2, 1) },
  maxBuildingHeightM: {
    icon: 'arrow-expand-vertical',
    format: formatHeight,
    score: scoreByMaximum,
  },
  operation247: defineFlag('clock-outline'),
  utilitiesConnected: defineFlag('transmission-tower'),
  landPricePerM2: { ...definePrice(formatEuroPerM2), isOnRequest: () => true },

  hallAreaM2: { icon: 'texture-box', format: formatArea, score: scoreByMaximum },
  officeAreaM2: { icon: 'desk', format: formatArea },
  ceilingHeightM: { icon: 'arrow-expand-vertical', format: formatHeight, score: scoreByMaximum },
  docks: { icon: 'garage-variant', format: formatNumber, score: scoreByMaximum },
  sprinkler: defineFlag('sprinkler-fire'),
  heated: defineFlag('radiator'),
  floorLoadTPerM2: { icon: 'weight', format: (load) => formatQuantity(load, 't/m²') },
  yearBuilt: { icon: 'calendar-blank-outline', format: String },
  energyCertificate: { icon: 'lightning-bolt-outline', format: String },
  offer: { icon: 'tag-outline', format: (offer) => t(`listing.offer.${offer}`) },
  availability: {
    icon: 'calendar-check-outline',
    format: ({ date, isImmediate }) =>
      isImmediate ? t('detail.value.immediately') : formatDate(date),
    score: scoreByEarliestDate,
    isOnRequest: () => true,
  },
  rentPerM2: {
    ...definePrice(formatRate),
    isOnRequest: ({ offer, salePriceEur }) => offer === 'rent' || (!offer && !salePriceEur),
  },
  salePriceEur: {
    ...definePrice(formatEuro),
    isOnRequest: ({ offer, rentPerM2 }) => offer === 'sale' || (!offer && !rentPerM2),
  },
  serviceChargePerM2: definePrice(formatRate),
  monthlyRentEur: definePrice(formatEuro),
  monthlyCostEur: definePrice(formatEuro),

  serviceCount: { icon: 'format-list-checks', format: formatNumber, score: scoreByMaximum },
  sites: { icon: 'map-marker-multiple-outline', format: formatNumber, score: scoreByMaximum },
  employeeCount: { icon: 'account-group-outline', format: formatNumber },
  warehouseAreaM2: { icon: 'texture-box', format: formatArea, score: scoreByMaximum },

  freePallets: { icon: 'shipping-pallet', format: formatNumber, score: scoreByMaximum },
  totalPallets: { icon: 'forklift', format: formatNumber },
  freeM2: { icon: 'texture-box', format: formatArea, score: scoreByMaximum },
  tempZone: { icon: 'thermometer', format: (zone) => t(`listing.tempZone.${zone}`) },
  minTermMonths: {
    icon: 'calendar-blank-outline',
    format: (count) => t('detail.value.months', { count }),
    score: scoreByMinimum,
  },
  palletPricePerMonth: {
    ...definePrice((amount) => formatEuro(amount, 2)),
    isOnRequest: () => true,
  },

  motorwayKm: defineDistance('highway'),
  fuelKm: defineDistance(POI_ICONS.fuel),
  airportKm: defineDistance(POI_ICONS.airport),
  parcelKm: defineDistance(POI_ICONS.parcel),
  railKm: defineDistance(POI_ICONS.rail),
  portKm: defineDistance(POI_ICONS.port),

  tradeTaxRate: { icon: 'percent-outline', format: formatPercent, score: scoreByMinimum },
  propertyTaxRate: { icon: 'percent-outline', format: formatPercent, score: scoreByMinimum },
  districtPopulation: { icon: 'account-group-outline', format: formatNumber },
  unemploymentRate: { icon: 'briefcase-outline', format: formatPercent },
  averageWageEur: { icon: 'cash-multiple', format: formatEuro },
  gdpPerWorkerEur: { icon: 'chart-line', format: formatEuro },
};
