import { restoreLanguage } from '@/shared/i18n';

import { describeFact } from './facts';
import { collectFactValues } from './factValues';
import { buildListing } from '../../../../tests/support/buildListing';

const NOW = new Date('2027-01-09T00:30:00');

function getFactText(key, facts, listingId = 'property-0') {
  return describeFact(collectFactValues(buildListing(listingId, { facts }), NOW), key)?.text;
}

beforeAll(restoreLanguage);

describe('describeFact', () => {
  it('leaves out an unknown fact', () => {
    expect(getFactText('docks', { docks: null })).toBeUndefined();
  });

  it('shows a known zero', () => {
    expect(getFactText('docks', { docks: 0 })).toBe('0');
  });

  it('shows a known no', () => {
    expect(getFactText('heated', { heated: false })).toBe('No');
  });

  it('treats an empty list of services as unknown', () => {
    expect(getFactText('serviceCount', { services: [] }, 'provider-0')).toBeUndefined();
  });

  it('reads an unknown price as on request', () => {
    expect(getFactText('rentPerM2', { rentPerM2: null })).toBe('on request');
  });

  it('leaves out the rent of a property for sale', () => {
    expect(getFactText('rentPerM2', { offer: 'sale', rentPerM2: null })).toBeUndefined();
  });

  it('does not group the digits of a year', () => {
    expect(getFactText('yearBuilt', { yearBuilt: 2021 })).toBe('2021');
  });

  it.each([
    ['2026-04-01', 'now'],
    ['2027-01-09', 'now'],
    ['2027-01-10', '10 Jan 2027'],
    [null, 'on request'],
  ])('reads availableFrom %s as "%s"', (availableFrom, expectedText) => {
    expect(getFactText('availability', { availableFrom })).toBe(expectedText);
  });

  it('adds the service charge to the monthly cost', () => {
    const facts = { hallAreaM2: 24_500, rentPerM2: 6.2, serviceChargePerM2: 1.1 };

    expect(getFactText('monthlyCostEur', facts)).toBe('€178,850');
  });

  it('gives no monthly cost when the service charge is unknown', () => {
    expect(getFactText('monthlyCostEur', { serviceChargePerM2: null })).toBeUndefined();
  });
});
