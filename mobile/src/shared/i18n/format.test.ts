import { formatArea, formatDate, formatDistance, formatEuro, formatPercent } from './format';
import { chooseLanguage, restoreLanguage } from './language';

beforeAll(restoreLanguage);

it.each([
  ['de', '24.500\u00A0m²', () => formatArea(24_500)],
  ['en', '24,500\u00A0m²', () => formatArea(24_500)],
  ['de', '5,0\u00A0km', () => formatDistance(4.96)],
  ['de', '6,20\u00A0€', () => formatEuro(6.2)],
  ['en', '€78', () => formatEuro(78)],
  ['de', '430\u00A0%', () => formatPercent(430)],
  ['de', '01.04.2027', () => formatDate('2027-04-01')],
  ['en', '1 Apr 2027', () => formatDate('2027-04-01')],
])('in %s writes %s', async (language, expected, formatValue) => {
  await chooseLanguage(language);

  expect(formatValue()).toBe(expected);
});
