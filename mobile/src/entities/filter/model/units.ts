import { t } from 'i18next';

import { formatEuroPerM2, formatNumber, formatPercent, formatQuantity } from '@/shared/i18n';

export type Unit = 'm²' | 'm' | 'km' | '%' | '€/m²' | 'pallets' | 'count';

export function formatWithUnit(value: number, unit: Unit): string {
  switch (unit) {
    case '%':
      return formatPercent(value);
    case '€/m²':
      return formatEuroPerM2(value);
    case 'pallets':
      return t('filters.unit.pallets', { count: value });
    case 'count':
      return formatNumber(value);
    default:
      return formatQuantity(value, unit);
  }
}

export function getUnitSymbol(unit: Unit): string {
  if (unit === 'count') return '';
  return unit === 'pallets' ? t('filters.unit.palletSymbol') : unit;
}
