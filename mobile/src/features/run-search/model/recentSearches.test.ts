import { addRecentSearch, useRecentSearchStore } from './recentSearches';

const LEIPZIG = { type: 'radius', centre: [12.37, 51.34], radiusKm: 25, label: 'Leipzig' };
const SEARCH = { categories: ['park'], scope: LEIPZIG, q: '', filters: {} };
const VIEWPORT = [7.3, 51.4, 7.6, 51.6];

function getSearches() {
  return useRecentSearchStore.getState().searches;
}

describe('addRecentSearch', () => {
  it('keeps the four newest searches', () => {
    for (const q of ['a', 'b', 'c', 'd', 'e']) addRecentSearch({ ...SEARCH, q });

    expect(getSearches().map(({ q }) => q)).toEqual(['e', 'd', 'c', 'b']);
  });

  it('replaces a search with its refinement', () => {
    const refinedSearch = { ...SEARCH, scope: { ...LEIPZIG, radiusKm: 50 } };

    addRecentSearch(SEARCH);
    addRecentSearch(refinedSearch);

    expect(getSearches()).toEqual([refinedSearch]);
  });

  it.each([
    { type: 'map' },
    { type: 'viewport', bbox: VIEWPORT },
    { type: 'radius', centre: [7.47, 51.51], radiusKm: 25 },
  ])('ignores a $type scope without a place name', (scope) => {
    addRecentSearch({ ...SEARCH, scope, q: 'hafen' });

    expect(getSearches()).toEqual([]);
  });

  it('ignores a nationwide search without criteria', () => {
    addRecentSearch({ ...SEARCH, scope: { type: 'nationwide' } });

    expect(getSearches()).toEqual([]);
  });

  it('does not store the viewport of the search state', () => {
    addRecentSearch({ ...SEARCH, viewport: VIEWPORT });

    expect(getSearches()).toEqual([SEARCH]);
  });
});
