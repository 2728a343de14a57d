import { chooseLanguage, restoreLanguage } from '@/shared/i18n';

import { describeCardFacts, describeDivisibility, getKeyFigure } from './cardFacts';

const UNKNOWN_SITE = { motorwayName: null, motorwayKm: null, tradeTaxRate: null };
const UNKNOWN_PARK = {
  category: 'park',
  freeAreaM2: null,
  totalAreaM2: null,
  landPricePerM2: null,
  landUse: [],
};
const UNKNOWN_HALL = {
  category: 'property',
  hallAreaM2: null,
  minDivisibleM2: null,
  ceilingHeightM: null,
  docks: null,
  offer: null,
};

beforeAll(async () => {
  await restoreLanguage();
  await chooseLanguage('de');
});

it('shows the trade tax of a park without areas', () => {
  const keyFigure = getKeyFigure({
    facts: UNKNOWN_PARK,
    site: { ...UNKNOWN_SITE, tradeTaxRate: 410 },
  });

  expect(keyFigure).toEqual({ value: '410\u00A0%', caption: 'Hebesatz' });
});

it('shows a free area of 0 as a known fact', () => {
  const keyFigure = getKeyFigure({ facts: { ...UNKNOWN_PARK, freeAreaM2: 0 }, site: UNKNOWN_SITE });

  expect(keyFigure).toEqual({ value: '0\u00A0m²', caption: 'frei' });
});

it('leaves unknown facts out of the fact line', () => {
  expect(describeCardFacts({ facts: { ...UNKNOWN_HALL, offer: 'rent' }, site: UNKNOWN_SITE })).toBe(
    'Miete',
  );
});

it('names the smallest part of a divisible hall', () => {
  expect(describeDivisibility({ ...UNKNOWN_HALL, hallAreaM2: 24_000, minDivisibleM2: 8000 })).toBe(
    'teilbar ab 8.000\u00A0m²',
  );
});
