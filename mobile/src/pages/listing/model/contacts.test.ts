import { restoreLanguage } from '@/shared/i18n';

import { buildEnquiry, buildPhoneUrl, listContactLabels, summarizeContact } from './contacts';

beforeAll(restoreLanguage);

describe('buildPhoneUrl', () => {
  it.each([
    ['030 23125 100', 'tel:03023125100'],
    ['(030) 23125-100', 'tel:03023125100'],
    ['(0)30/23125100', 'tel:03023125100'],
    ['+49 (0) 30 23125 100', 'tel:+493023125100'],
    ['+49-(0)30-23125100', 'tel:+493023125100'],
    ['0049 (0)30 23125 100', 'tel:00493023125100'],
  ])('dials %s as %s', (phone, expectedUrl) => {
    expect(buildPhoneUrl(phone)).toBe(expectedUrl);
  });
});

describe('summarizeContact', () => {
  it('uses the role as the title when the organisation is unknown', () => {
    const summary = summarizeContact({ orgType: 'agent', organisation: null, role: 'Vertrieb' });

    expect(summary).toMatchObject({ title: 'Vertrieb', subtitle: 'Agent' });
  });
});

describe('listContactLabels', () => {
  it('numbers contacts of the same type', () => {
    const labels = listContactLabels([{ orgType: 'agent' }, { orgType: 'agent' }]);

    expect(labels).toEqual(['Contact 1', 'Contact 2']);
  });
});

describe('buildEnquiry', () => {
  it("keeps special characters in the listing's name", () => {
    const { subject } = buildEnquiry(
      { id: 'a', name: 'Hof & Halle <$&>', city: 'Unna' },
      'a@example.com',
    );

    expect(subject).toBe('Enquiry: Hof & Halle <$&>, Unna');
  });
});
