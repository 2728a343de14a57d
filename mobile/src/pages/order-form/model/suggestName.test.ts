import { restoreLanguage } from '@/shared/i18n';

import { buildValuesFromCriteria } from './formValues';
import { suggestName } from './suggestName';

const AREA = { type: 'radius', centre: [12.37, 51.34], radiusKm: 50 };

function buildValues(criteria) {
  return buildValuesFromCriteria({ categories: ['property'], ...criteria });
}

beforeAll(restoreLanguage);

describe('suggestName', () => {
  it('names category and place', () => {
    expect(suggestName(buildValues({ area: AREA }), 'Leipzig')).toBe('Properties around Leipzig');
  });

  it('names the category alone while the place is unknown', () => {
    expect(suggestName(buildValues({ area: AREA }))).toBe('Properties');
  });

  it('calls a viewport around all of Germany nationwide', () => {
    const area = { type: 'viewport', bbox: [4, 45, 17, 57] };

    expect(suggestName(buildValues({ area }), 'Kassel')).toBe('Properties nationwide');
  });

  it('appends the search text', () => {
    expect(suggestName(buildValues({ q: 'Hafen' }))).toBe('Properties nationwide, Hafen');
  });

  it('appends the first filter', () => {
    const criteria = { categories: ['provider'], filters: { provider: { industries: ['food'] } } };

    expect(suggestName(buildValues(criteria))).toBe('Providers nationwide, Food');
  });

  it('leaves out a search text that exceeds the length limit', () => {
    expect(suggestName(buildValues({ q: 'x'.repeat(60) }))).toBe('Properties nationwide');
  });
});
