import { t } from 'i18next';

import {
  describeFact,
  describeFacts,
  type Fact,
  type FactKey,
  type FactValues,
  getFactLabel,
} from '@/entities/listing';
import type { Category } from '@/shared/api';

const STATISTIC_COUNT = 3;

interface HeroLayout {
  /** The first known one is the headline. */
  headlineKeys: [FactKey, ...FactKey[]];
  /** The first three known ones are shown, so the later ones fill in for a sparse listing. */
  statisticKeys: FactKey[];
}

const LAYOUTS: Record<Category, HeroLayout> = {
  park: {
    headlineKeys: ['freeAreaM2', 'totalAreaM2', 'tradeTaxRate'],
    statisticKeys: ['landPricePerM2', 'motorwayKm', 'tradeTaxRate', 'airportKm', 'railKm'],
  },
  property: {
    headlineKeys: ['hallAreaM2'],
    statisticKeys: ['rentPerM2', 'salePriceEur', 'ceilingHeightM', 'docks', 'motorwayKm'],
  },
  provider: {
    headlineKeys: ['serviceCount'],
    statisticKeys: ['sites', 'warehouseAreaM2', 'employeeCount', 'motorwayKm'],
  },
  warehouse: {
    headlineKeys: ['freePallets', 'freeM2'],
    statisticKeys: ['palletPricePerMonth', 'tempZone', 'minTermMonths', 'motorwayKm'],
  },
};

type Figure = Pick<Fact, 'key' | 'label' | 'text'>;

export interface Capacity {
  freePercent: number;
  total: Figure;
}

export interface Hero {
  headline: Figure;
  capacity: Capacity | null;
  statistics: Figure[];
}

function describeKnownFacts(values: FactValues, keys: FactKey[]): Fact[] {
  return describeFacts(values, keys).filter((fact) => fact.isKnown);
}

/** A bare count gets its noun, because the headline is read on its own. */
function convertToHeadline(fact: Fact, values: FactValues): Figure {
  switch (fact.key) {
    case 'freePallets':
      return { ...fact, text: t('detail.hero.pallets', { count: Number(values.freePallets) }) };
    case 'serviceCount':
      return {
        ...fact,
        label: t('detail.hero.serviceRange'),
        text: t('listing.figure.services', { count: Number(values.serviceCount) }),
      };
    default:
      return fact;
  }
}

/** A statistic's label follows its value, and has only a third of the card's width. */
function getStatisticLabel({ key, label }: Fact, values: FactValues): string {
  switch (key) {
    case 'motorwayKm':
      return values.motorwayName
        ? t('detail.hero.toMotorway', { name: values.motorwayName })
        : label;
    case 'docks':
    case 'sites':
      return values[key] === 1 ? t(`detail.hero.singular.${key}`) : label;
    case 'tradeTaxRate':
    case 'palletPricePerMonth':
      return t(`detail.hero.${key}`);
    default:
      return label;
  }
}

function measureCapacity(category: Category, values: FactValues): Capacity | null {
  const totalKey = category === 'park' ? 'totalAreaM2' : 'totalPallets';
  const freeAmount = values.freeAreaM2 ?? values.freePallets ?? null;
  const totalAmount = values[totalKey];
  const total = describeFact(values, totalKey);
  if (freeAmount === null || !totalAmount || !total || freeAmount > totalAmount) return null;
  const percent = (100 * freeAmount) / totalAmount;
  // A small remainder must not read "0 % free".
  return { freePercent: percent < 1 ? Math.ceil(percent) : Math.round(percent), total };
}

export function buildHero(category: Category, values: FactValues): Hero {
  const { headlineKeys, statisticKeys } = LAYOUTS[category];
  const [headlineFact] = describeKnownFacts(values, headlineKeys);
  const headline = headlineFact
    ? convertToHeadline(headlineFact, values)
    : { key: headlineKeys[0], label: getFactLabel(headlineKeys[0]), text: t('listing.onRequest') };
  const statistics = describeKnownFacts(values, statisticKeys)
    .filter((fact) => fact.key !== headline.key)
    .slice(0, STATISTIC_COUNT)
    .map((fact) => ({ ...fact, label: getStatisticLabel(fact, values) }));
  return { headline, capacity: measureCapacity(category, values), statistics };
}
