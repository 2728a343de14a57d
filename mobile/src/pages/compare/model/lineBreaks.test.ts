import { hyphenateCompounds } from './lineBreaks';

describe('hyphenateCompounds', () => {
  it('adds a soft hyphen to long words only', () => {
    expect(hyphenateCompounds('Distributionszentrum am Gewerbepark')).toBe(
      'Distributions\u00ADzentrum am Gewerbepark',
    );
  });
});
