import { CATEGORIES } from '@/shared/api';
import { restoreLanguage } from '@/shared/i18n';

import { FILTER_DEFINITIONS } from './definitions';
import { describeFilters } from './describeFilters';
import { normalizeFilters, removeFilter, selectCategoryFilters } from './filters';
import openApiDocument from '../../../../../server/openapi.json';

const FILTERS = {
  maxPoiKm: { airport: 40 },
  park: { operation247: true },
  property: { heated: true, offer: 'rent' },
};

beforeAll(restoreLanguage);

describe('FILTER_DEFINITIONS', () => {
  it('declares each filter of the API once', () => {
    const { schemas } = openApiDocument.components;
    const apiPaths = Object.entries(schemas.Filters.properties).flatMap(([group, { $ref }]) =>
      Object.keys(schemas[$ref.split('/').at(-1)].properties).map((name) => `${group}.${name}`),
    );

    const declaredPaths = Object.values(FILTER_DEFINITIONS)
      .flat()
      .map(({ path }) => path);

    expect(declaredPaths.sort()).toEqual(apiPaths.sort());
  });
});

describe('describeFilters', () => {
  it.each([
    [{ park: { freeAreaM2: { min: 20_000 } } }, 'from 20,000 m²'],
    [{ park: { tradeTaxRate: { min: 300, max: 480 } } }, 'Trade tax 300–480%'],
    [{ park: { tradeTaxRate: { max: 0 } } }, 'Trade tax up to 0%'],
    [{ property: { maxRentPerM2: 6.5 } }, 'up to €6.50/m²'],
    [{ property: { availableBy: '2027-07-09' } }, 'Available by 9 Jul 2027'],
    [{ property: { sprinkler: true } }, 'Sprinklers'],
    [{ warehouse: { minFreePallets: 1200 } }, 'from 1,200 pallets'],
    [{ warehouse: { termMonths: 3 } }, '3 months'],
    [{ provider: { industries: ['food', 'pharma', 'retail'] } }, 'Food, Pharma +1'],
    [{ maxPoiKm: { fuel: 0.5 } }, 'Fuel station up to 0.5 km'],
  ])('labels %j as %j', (filters, expected) => {
    const [{ label }] = describeFilters(filters, CATEGORIES);

    expect(label.replaceAll('\u00A0', ' ')).toBe(expected);
  });

  it('leaves out the filters of other categories', () => {
    const paths = describeFilters(FILTERS, ['park']).map(({ path }) => path);

    expect(paths).toEqual(['park.operation247', 'maxPoiKm.airport']);
  });
});

describe('normalizeFilters', () => {
  it('drops values that set no condition', () => {
    const filters = { park: { landUse: [], freeAreaM2: {}, operation247: false }, maxPoiKm: {} };

    expect(normalizeFilters(filters)).toStrictEqual({});
  });
});

describe('removeFilter', () => {
  it('keeps the other filters', () => {
    expect(removeFilter(FILTERS, 'property.heated')).toEqual({
      ...FILTERS,
      property: { offer: 'rent' },
    });
  });
});

describe('selectCategoryFilters', () => {
  it('keeps the category and POI proximity', () => {
    const { maxPoiKm, park } = FILTERS;

    expect(selectCategoryFilters(FILTERS, 'park')).toEqual({ maxPoiKm, park });
  });
});
