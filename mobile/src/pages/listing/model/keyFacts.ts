import { describeFacts, type Fact, type FactKey, type FactValues } from '@/entities/listing';
import type { Category } from '@/shared/api';

import type { Hero } from './hero';

const KEY_FACT_KEYS: Record<Category, FactKey[]> = {
  park: ['totalAreaM2', 'largestPlotM2', 'minDivisibleM2', 'operation247', 'utilitiesConnected'],
  property: ['docks', 'officeAreaM2', 'minDivisibleM2', 'floorLoadTPerM2', 'yearBuilt'],
  provider: [],
  warehouse: ['freeM2', 'totalPallets', 'palletPricePerMonth'],
};

/** Returns the key facts that `hero` does not show already. */
export function listKeyFacts(category: Category, values: FactValues, hero: Hero): Fact[] {
  const heroKeys = [hero.headline, hero.capacity?.total, ...hero.statistics].map(
    (figure) => figure?.key,
  );
  return describeFacts(values, KEY_FACT_KEYS[category]).filter(
    ({ key }) => !heroKeys.includes(key),
  );
}
