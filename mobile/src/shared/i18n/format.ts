import { getLanguage, type Language } from './language';

const LOCALE_TAGS: Record<Language, string> = { de: 'de-DE', en: 'en-GB' };
const DATE_OPTIONS: Record<Language, Intl.DateTimeFormatOptions> = {
  de: { day: '2-digit', month: '2-digit', year: 'numeric' },
  en: { day: 'numeric', month: 'short', year: 'numeric' },
};
const NO_BREAK_SPACE = '\u00A0';

/** Creating a formatter is slow on Hermes, and a list formats hundreds of numbers. */
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  maximumFractionDigits = 0,
  minimumFractionDigits = 0,
): string {
  const localeTag = LOCALE_TAGS[getLanguage()];
  const key = `${localeTag} ${minimumFractionDigits} ${maximumFractionDigits}`;
  const numberFormat =
    numberFormats.get(key) ??
    new Intl.NumberFormat(localeTag, { minimumFractionDigits, maximumFractionDigits });
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

/** Formats `value` with up to two decimals, followed by `unit`. */
export function formatQuantity(value: number, unit: string): string {
  return `${formatNumber(value, 2)}${NO_BREAK_SPACE}${unit}`;
}

export function formatArea(areaM2: number): string {
  return formatQuantity(areaM2, 'm²');
}

export function formatPercent(percent: number): string {
  return getLanguage() === 'de' ? formatQuantity(percent, '%') : `${formatNumber(percent, 2)}%`;
}

/** A measured distance always has one decimal. */
export function formatDistance(distanceKm: number): string {
  return `${formatNumber(distanceKm, 1, 1)}${NO_BREAK_SPACE}km`;
}

/** Shows cents only where `amount` has any, unless `fractionDigits` is given. */
export function formatEuro(
  amount: number,
  fractionDigits = Number.isInteger(amount) ? 0 : 2,
): string {
  const digits = formatNumber(amount, fractionDigits, fractionDigits);
  return getLanguage() === 'de' ? `${digits}${NO_BREAK_SPACE}€` : `€${digits}`;
}

export function formatEuroPerM2(amount: number, fractionDigits?: number): string {
  return `${formatEuro(amount, fractionDigits)}/m²`;
}

/** Takes epoch milliseconds, an ISO timestamp, or an ISO date, which no time zone shifts. */
export function formatDate(value: number | string): string {
  const isCalendarDate = typeof value === 'string' && !value.includes('T');
  const date = new Date(isCalendarDate ? `${value}T12:00:00` : value);
  return date.toLocaleDateString(LOCALE_TAGS[getLanguage()], DATE_OPTIONS[getLanguage()]);
}

export function formatTime(value: number | string): string {
  return new Date(value).toLocaleTimeString(LOCALE_TAGS[getLanguage()], {
    hour: 'numeric',
    minute: '2-digit',
  });
}
