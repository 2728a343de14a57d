import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getRequests } from '../support/apiServer';
import { pressControl } from '../support/controls';
import { getServerFavouriteIds, pressHeart } from '../support/favourites';
import { PARK, PARK_PATH, PROPERTIES } from '../support/listings';
import { renderSignedInApp } from '../support/session';

const WITHDRAWN_PROPERTY = { ...PROPERTIES[6], status: 'withdrawn' };

async function renderFavourites(favourites) {
  const app = await renderSignedInApp({ path: '/favourites', favourites });
  await screen.findByRole('button', { name: 'Compare' });
  return app;
}

describe('the list', () => {
  it('groups favourites by category', async () => {
    await renderFavourites([PROPERTIES[0], PARK, PROPERTIES[1]]);

    const texts = screen.getAllByText(/^(Business parks|Properties|Gewerbepark|Logistikhalle)/);
    expect(texts.map((text) => text.props.children)).toEqual([
      'Business parks',
      PARK.name,
      'Properties',
      PROPERTIES[1].name,
      PROPERTIES[0].name,
    ]);
  });

  it('marks a withdrawn listing', async () => {
    await renderFavourites([WITHDRAWN_PROPERTY]);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it("removes a favourite through a screen reader's action", async () => {
    const { user } = await renderFavourites([PARK]);

    fireEvent(screen.getByRole('link'), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });

    await waitFor(() => expect(getServerFavouriteIds(user)).toEqual([]));
  });

  it('removes a favourite through the menu of a long press', async () => {
    await renderFavourites([PARK]);

    fireEvent(screen.getByRole('link'), 'longPress');
    await pressControl('Remove from favourites');

    expect(
      await screen.findByText('No favourites yet — tap the heart on any exposé.'),
    ).toBeOnTheScreen();
  });

  it('restores a removed favourite with Undo', async () => {
    const { user } = await renderFavourites([PARK]);
    await pressControl(`Remove ${PARK.name}`);
    await waitFor(() => expect(getServerFavouriteIds(user)).toEqual([]));

    await pressControl('Undo');

    await waitFor(() => expect(getServerFavouriteIds(user)).toEqual([PARK.id]));
  });
});

describe('a list of 500', () => {
  const listings = Array.from({ length: 500 }, (_, index) => ({ ...PARK, id: `copy-${index}` }));

  it('loads in one request', async () => {
    await renderFavourites(listings);

    expect(screen.getByText('500 items')).toBeOnTheScreen();
    expect(getRequests('/favourites')).toHaveLength(1);
  });

  it('mounts only the first rows', async () => {
    await renderFavourites(listings);

    expect(screen.getAllByText(PARK.name).length).toBeLessThan(30);
  });

  it('refuses one more', async () => {
    await renderSignedInApp({ path: PARK_PATH, favourites: listings });
    await waitFor(async () => expect(await AsyncStorage.getItem('favourites')).not.toBeNull());

    await pressHeart(PARK);

    expect(await screen.findByText('Limit of 500 favourites reached')).toBeOnTheScreen();
  });
});

describe('the selection for Compare', () => {
  const getOption = ({ name }) => screen.getByRole('checkbox', { name });

  async function selectListings(listings) {
    await renderFavourites([PARK, ...PROPERTIES.slice(0, 5), WITHDRAWN_PROPERTY]);
    await pressControl('Compare');
    for (const listing of listings) await pressControl(listing.name, 'checkbox');
  }

  it('needs two favourites of one category', async () => {
    await renderFavourites([PARK, PROPERTIES[0]]);

    await pressControl('Compare');

    expect(await screen.findByText('Nothing to compare yet')).toBeOnTheScreen();
  });

  it('disables the button below two selections', async () => {
    await selectListings([PROPERTIES[0]]);

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  it('disables the other categories', async () => {
    await selectListings([PROPERTIES[0]]);

    expect(getOption(PARK)).toBeDisabled();
  });

  it('disables a withdrawn listing', async () => {
    await selectListings([]);

    expect(getOption(WITHDRAWN_PROPERTY)).toBeDisabled();
  });

  it('lets a fifth listing replace a chosen one', async () => {
    await selectListings(PROPERTIES.slice(0, 5));

    await pressControl(PROPERTIES[1].name, 'radio');
    await pressControl('Replace');

    await screen.findByText('4 selected');
    expect(getOption(PROPERTIES[1])).not.toBeChecked();
    expect(getOption(PROPERTIES[4])).toBeChecked();
  });

  it('drops a fifth listing when the replace sheet is closed', async () => {
    await selectListings(PROPERTIES.slice(0, 5));

    await pressControl('Close');

    await screen.findByText('4 selected');
    expect(getOption(PROPERTIES[4])).not.toBeChecked();
  });
});
