import { restoreLanguage } from '@/shared/i18n';

import { buildHero } from './hero';
import { listKeyFacts } from './keyFacts';

beforeAll(restoreLanguage);

describe('buildHero', () => {
  it('gives the free share of a park', () => {
    const { capacity } = buildHero('park', { freeAreaM2: 186_000, totalAreaM2: 620_000 });

    expect(capacity.freePercent).toBe(30);
  });

  it('does not round a small remainder down to nothing', () => {
    const { capacity } = buildHero('warehouse', { freePallets: 20, totalPallets: 12_000 });

    expect(capacity.freePercent).toBe(1);
  });

  it('has no capacity when the free amount is unknown', () => {
    expect(buildHero('park', { freeAreaM2: null, totalAreaM2: 620_000 }).capacity).toBeNull();
  });

  it('moves the trade tax to the headline of a park without areas', () => {
    const { headline, statistics } = buildHero('park', { tradeTaxRate: 430, motorwayKm: 2 });

    expect([headline, ...statistics].map(({ key }) => key)).toEqual(['tradeTaxRate', 'motorwayKm']);
  });

  it('reads an unknown headline as on request', () => {
    expect(buildHero('property', {}).headline.text).toBe('on request');
  });

  it('labels a single site in the singular', () => {
    expect(buildHero('provider', { sites: 1 }).statistics).toMatchObject([{ label: 'Site' }]);
  });

  it('leaves a statistic that does not fit to the key facts', () => {
    const values = { rentPerM2: 6, salePriceEur: 9_000_000, ceilingHeightM: 12, docks: 8 };

    const keyFacts = listKeyFacts('property', values, buildHero('property', values));

    expect(keyFacts.map(({ key }) => key)).toEqual(['docks']);
  });
});
