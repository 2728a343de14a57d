import { restoreLanguage } from '@/shared/i18n';

import { buildComparison } from './comparison';
import { buildListing } from '../../../../tests/support/buildListing';

const NOW = new Date('2027-01-09T12:00:00');

/** Compares copies of one fixture, each with one entry of `changesByColumn` applied. */
function compareVariants(category, changesByColumn) {
  const listings = changesByColumn.map((changes) => buildListing(`${category}-0`, changes));
  return buildComparison(category, listings, NOW);
}

function compareFact(category, key, values) {
  return compareVariants(
    category,
    values.map((value) => ({ facts: { [key]: value } })),
  );
}

function findRow({ groups }, label) {
  return groups.flatMap(({ rows }) => rows).find((row) => row.label === label);
}

function getBestCounts({ columns }) {
  return columns.map(({ bestCount }) => bestCount);
}

beforeAll(restoreLanguage);

describe('the best value', () => {
  it.each([
    ['park', 'freeAreaM2', 90_000, 20_000],
    ['park', 'largestPlotM2', 50_000, 10_000],
    ['park', 'landPricePerM2', 49, 120],
    ['property', 'ceilingHeightM', 12.2, 12],
    ['property', 'docks', 24, 0],
    ['property', 'sprinkler', true, false],
    ['property', 'availableFrom', '2027-03-01', '2027-09-01'],
    ['property', 'availableFrom', '2026-03-01', '2027-02-01'],
    ['provider', 'sites', 19, 12],
    ['warehouse', 'freePallets', 4200, 800],
    ['warehouse', 'minTermMonths', 0, 3],
    ['warehouse', 'palletPricePerMonth', 9.5, 14],
  ])('of a %s for %s is %p rather than %p', (category, key, better, worse) => {
    expect(getBestCounts(compareFact(category, key, [worse, better]))).toEqual([0, 1]);
  });

  it.each(['motorwayKm', 'tradeTaxRate'])('for %s is the lowest', (key) => {
    const comparison = compareVariants('park', [
      { site: { [key]: 300 } },
      { site: { [key]: 400 } },
    ]);

    expect(getBestCounts(comparison)).toEqual([1, 0]);
  });

  it('goes to every tied leader', () => {
    expect(getBestCounts(compareFact('property', 'docks', [20, 8, 20]))).toEqual([1, 0, 1]);
  });

  it('never goes to a price on request', () => {
    expect(getBestCounts(compareFact('park', 'landPricePerM2', [null, 90, 60]))).toEqual([0, 0, 1]);
  });

  it('does not go to the only known value', () => {
    expect(getBestCounts(compareFact('property', 'heated', [null, false]))).toEqual([0, 0]);
  });

  it('does not exist in a text row', () => {
    const comparison = compareFact('warehouse', 'tempZone', ['chilled', 'frozen']);

    expect(getBestCounts(comparison)).toEqual([0, 0]);
  });

  it('does not exist between two past availability dates', () => {
    const comparison = compareFact('property', 'availableFrom', ['2025-01-01', '2026-01-01']);

    expect(getBestCounts(comparison)).toEqual([0, 0]);
  });

  it('does not exist between distances that read the same', () => {
    const changes = [{ site: { motorwayKm: 3.11 } }, { site: { motorwayKm: 3.14 } }];

    expect(getBestCounts(compareVariants('park', changes))).toEqual([0, 0]);
  });
});

describe('the rows', () => {
  it('leave out a fact that no listing has', () => {
    expect(
      findRow(compareFact('property', 'docks', [null, null]), 'Loading docks'),
    ).toBeUndefined();
  });

  it('tell a missing service from unknown services', () => {
    const comparison = compareFact('provider', 'services', [['customs'], ['parcel'], []]);

    const texts = findRow(comparison, 'Customs clearance').cells.map(({ text }) => text);

    expect(texts).toEqual(['Yes', 'No', 'not stated']);
  });
});
