import { LISTING_FIXTURES } from '@fakes/api/listingFixtures';

/** Returns the fixture with `id`, with the given fields, facts and site facts replaced. */
export function buildListing(id, { facts, site, ...fields } = {}) {
  const fixture = LISTING_FIXTURES.find((listing) => listing.id === id);
  return {
    ...fixture,
    ...fields,
    facts: { ...fixture.facts, ...facts },
    site: { ...fixture.site, ...site },
  };
}
