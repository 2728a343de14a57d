import { act, fireEvent, screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { storeProviderProfile } from '@/entities/provider-profile';
import { SPARSE_PARK } from '@fakes/api/sparsePark';

import { buildListing } from '../support/buildListing';
import { renderExpose } from '../support/listings';

function getHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

function scrollPastCover() {
  fireEvent.scroll(screen.getByTestId('expose-scroll-view'), {
    nativeEvent: { contentOffset: { y: 400 } },
  });
}

function isStatusBarLight() {
  return screen.UNSAFE_getAllByType(StatusBar).some(({ props }) => props.style === 'light');
}

describe('the sections of an exposé', () => {
  it.each([
    ['park-0', ['10% free', 'Legally binding', '30 points', 'Haarstrang Verpackungen', 'Canteen']],
    ['property-0', ['10,000 m²', 'Not heated', '€73,000', 'Commercial (GE)', '398,000']],
    ['provider-0', ['2 services', 'Groupage', 'Food', 'Cold chain', 'IFS Logistics']],
    ['warehouse-0', ['1,000 pallets', 'Chilled', '3 months', '€14.50', '900 m²']],
  ])('show the facts of %s', async (listingId, expectedTexts) => {
    await renderExpose(buildListing(listingId));

    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('are left out without data', async () => {
    await renderExpose(SPARSE_PARK);

    expect(getHeadings()).toEqual([
      SPARSE_PARK.name,
      'Location and access',
      'Site costs',
      'Regional economy',
    ]);
  });

  it('do not show unknown equipment as absent', async () => {
    await renderExpose(buildListing('property-0', { facts: { operation247: null } }));

    expect(screen.queryByText(/24\/7/)).toBeNull();
  });

  it('list the motorway among the POIs by distance', async () => {
    await renderExpose(buildListing('provider-0', { site: { motorwayKm: 3 } }));

    const distances = screen
      .getAllByText(/^[\d.]+ km$/)
      .map(({ props }) => parseFloat(props.children));

    expect(distances).toEqual([1.4, 3, 7.1]);
  });

  it("mark the matches of the user's provider profile", async () => {
    await renderExpose(buildListing('provider-0'));

    act(() => storeProviderProfile({ industries: ['food'], services: [], processes: [] }, null));

    expect(screen.getByLabelText('Food, Matches your search profile')).toBeOnTheScreen();
    expect(screen.getByLabelText('Retail')).toBeOnTheScreen();
  });

  it('show all resident companies on request', async () => {
    const residentCompanies = ['Alpha', 'Beta', 'Gamma', 'Delta', 'Epsilon'];
    await renderExpose(buildListing('park-0', { facts: { residentCompanies } }));
    expect(screen.queryByText('Epsilon')).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'All 5' }));

    expect(screen.getByText('Epsilon')).toBeOnTheScreen();
  });
});

describe('the cover', () => {
  it('counts the current picture', async () => {
    await renderExpose(buildListing('park-0'));

    fireEvent(screen.getByTestId('pager'), 'pageChange', 1);

    expect(screen.getByText('2 / 2', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('becomes a navigation bar with the name', async () => {
    await renderExpose(buildListing('park-0'));

    scrollPastCover();

    expect(screen.getAllByText('Gewerbepark Dortmund')).toHaveLength(2);
  });

  it('has a light status bar only above the pictures', async () => {
    await renderExpose(buildListing('park-0'));
    expect(isStatusBarLight()).toBe(true);

    scrollPastCover();

    expect(isStatusBarLight()).toBe(false);
  });
});
