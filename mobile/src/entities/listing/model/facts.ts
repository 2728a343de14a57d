import { t } from 'i18next';

import type { IconName } from '@/shared/ui';

import { FACT_DEFINITIONS, type FactKey } from './factDefinitions';
import type { FactValues } from './factValues';

export const EQUIPMENT_KEYS = ['heated', 'sprinkler', 'operation247'] as const satisfies FactKey[];

export const ECONOMY_KEYS: FactKey[] = [
  'districtPopulation',
  'unemploymentRate',
  'averageWageEur',
  'gdpPerWorkerEur',
];

export interface Fact {
  key: FactKey;
  label: string;
  icon: IconName;
  text: string;
  /** False where `text` reads "on request". */
  isKnown: boolean;
  /** Higher is better. Unknown values and facts without a best value have none. */
  score?: number;
  /** The value of a yes-or-no fact. */
  flag?: boolean;
}

/** Returns null for a fact that is left out because it is unknown. */
export function describeFact<Key extends FactKey>(values: FactValues, key: Key): Fact | null {
  const { icon, format, score, isOnRequest } = FACT_DEFINITIONS[key];
  const value = values[key];
  const heading = { key, icon, label: getFactLabel(key) };
  if (value === null || value === undefined || (Array.isArray(value) && value.length === 0)) {
    return isOnRequest?.(values)
      ? { ...heading, text: t('listing.onRequest'), isKnown: false }
      : null;
  }
  return {
    ...heading,
    text: format(value),
    isKnown: true,
    score: score?.(value),
    flag: typeof value === 'boolean' ? value : undefined,
  };
}

export function describeFacts(values: FactValues, keys: readonly FactKey[]): Fact[] {
  return keys.flatMap((key) => describeFact(values, key) ?? []);
}

export function getFactLabel(key: FactKey): string {
  return t(`detail.fact.${key}`);
}
