import { restoreLanguage } from '@/shared/i18n';

import { chooseStatusBadge } from './statusBadge';
import { buildListing } from '../../../../tests/support/buildListing';

const EMPTY_PROFILE = { industries: [], services: [], processes: [] };

function getBadgeLabel(listing, profile = {}) {
  return chooseStatusBadge(listing, {}, { ...EMPTY_PROFILE, ...profile })?.label;
}

beforeAll(restoreLanguage);

describe('chooseStatusBadge', () => {
  it('calls a park with a binding plan and utilities ready to build', () => {
    expect(getBadgeLabel(buildListing('park-0'))).toBe('Ready to build');
  });

  it('does not call a full park ready to build', () => {
    expect(getBadgeLabel(buildListing('park-0', { facts: { freeAreaM2: 0 } }))).toBeUndefined();
  });

  it('shows a reservation instead of the availability', () => {
    expect(getBadgeLabel(buildListing('park-0', { status: 'reserved' }))).toBe('Reserved');
  });

  it('marks a provider that has every value of the profile', () => {
    const profile = { industries: ['food'], processes: ['cold_chain'] };

    expect(getBadgeLabel(buildListing('provider-0'), profile)).toBe('Matches your search profile');
  });

  it('does not mark a provider that lacks one value of the profile', () => {
    const profile = { industries: ['food'], services: ['customs'] };

    expect(getBadgeLabel(buildListing('provider-0'), profile)).toBeUndefined();
  });

  it('marks no provider for an empty profile', () => {
    expect(getBadgeLabel(buildListing('provider-0'))).toBeUndefined();
  });
});
