import { restoreLanguage } from '@/shared/i18n';

import { buildComparison } from './comparison';
import { buildDocument } from './document';
import { buildListing } from '../../../../tests/support/buildListing';

const CREATED_AT = new Date('2027-01-09T12:00:00').getTime();

function buildParkDocument(changes = {}, includesImages = true) {
  const comparison = buildComparison('park', [
    buildListing('park-0', changes),
    buildListing('park-1'),
  ]);
  return buildDocument(comparison, { createdAt: CREATED_AT, includesImages });
}

beforeAll(restoreLanguage);

describe('buildDocument', () => {
  it('has a title with the category and the date', () => {
    expect(buildParkDocument().title).toBe('Lagepunkt Business parks compared 9 Jan 2027');
  });

  it('highlights a best value', () => {
    expect(buildParkDocument().html).toMatch(/<td class="best">124,000\sm²<\/td>/);
  });

  it('says that a listing is withdrawn', () => {
    expect(buildParkDocument({ status: 'withdrawn' }).html).toContain('No longer available');
  });

  it.each(['name', 'street', 'city', 'source', 'thumbnail'])('escapes markup in %s', (field) => {
    const { html } = buildParkDocument({ [field]: '"><b>A&B' });

    expect(html).toContain('&quot;&gt;&lt;b&gt;A&amp;B');
    expect(html).not.toContain('<b>');
  });

  it('loads nothing from the network without pictures', () => {
    expect(buildParkDocument({}, false).html).not.toContain('src=');
  });
});
