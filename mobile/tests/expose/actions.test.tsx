import { act, screen } from '@testing-library/react-native';

import { useSearchStore } from '@/entities/search';
import { API_URL } from '@fakes/api/responses';
import { SPARSE_PARK } from '@fakes/api/sparsePark';
import { createFakeDevice } from '@fakes/device';

import { buildListing } from '../support/buildListing';
import { pressControl } from '../support/controls';
import { renderExpose } from '../support/listings';

const PARK = buildListing('park-0');
const SHARE_URL = `${API_URL}/share/park-0`;

async function openContactSheet({ listing = PARK, missingApps = [] } = {}) {
  const device = await renderExpose(listing, createFakeDevice({ missingApps }));
  await pressControl('Contact');
  await screen.findByRole('button', { name: 'Call' });
  return device;
}

describe('Navigate', () => {
  it('opens the maps app at the listing', async () => {
    const device = await renderExpose(PARK);

    await pressControl('Navigate');

    expect(device.externalCalls).toEqual([
      { target: 'maps', payload: { coordinate: [7.45, 51.53], label: PARK.name } },
    ]);
  });

  it('copies the coordinates without a maps app', async () => {
    const device = await renderExpose(PARK, createFakeDevice({ missingApps: ['maps'] }));

    await pressControl('Navigate');

    expect(await screen.findByText('Coordinates copied')).toBeOnTheScreen();
    expect(device.externalCalls).toEqual([{ target: 'clipboard', payload: '51.53, 7.45' }]);
  });

  it('reports a clipboard that fails too', async () => {
    const device = await renderExpose(PARK, createFakeDevice({ missingApps: ['maps'] }));
    jest.spyOn(device.services.clipboard, 'copyText').mockRejectedValue(new Error('unavailable'));

    await pressControl('Navigate');

    expect(await screen.findByText('Could not copy')).toBeOnTheScreen();
  });
});

describe('Share', () => {
  it('sends the link to the public exposé', async () => {
    const device = await renderExpose(PARK);

    await pressControl('Share');

    expect(device.externalCalls).toMatchObject([
      { target: 'shareLink', payload: { url: SHARE_URL } },
    ]);
  });

  it('copies the link when the share sheet fails', async () => {
    const device = await renderExpose(PARK);
    jest.spyOn(device.services.share, 'shareLink').mockRejectedValue(new Error('unavailable'));

    await pressControl('Share');

    expect(await screen.findByText('Link copied')).toBeOnTheScreen();
    expect(device.externalCalls).toEqual([{ target: 'clipboard', payload: SHARE_URL }]);
  });
});

describe('the contact sheet', () => {
  it('is not offered without contacts', async () => {
    await renderExpose(SPARSE_PARK);

    expect(screen.queryByRole('button', { name: 'Contact' })).toBeNull();
  });

  it("prefills the mail with the listing's name and link", async () => {
    const device = await openContactSheet();

    await pressControl('Write e-mail');

    expect(device.externalCalls[0].payload).toEqual({
      recipient: 'kontakt@example.com',
      subject: 'Enquiry: Gewerbepark Dortmund, Dortmund',
      body: expect.stringContaining(SHARE_URL),
    });
  });

  it('copies the address and the enquiry without a mail app', async () => {
    const device = await openContactSheet({ missingApps: ['mail'] });

    await pressControl('Write e-mail');

    expect(await screen.findByText('Address and enquiry copied')).toBeOnTheScreen();
    expect(device.externalCalls[0].payload).toMatch(/^kontakt@example.com\nEnquiry: Gewerbepark/);
  });

  it('copies a phone number', async () => {
    const device = await openContactSheet();

    await pressControl('Copy Phone: 030 23125 100');

    expect(await screen.findByText('Phone number copied')).toBeOnTheScreen();
    expect(device.externalCalls).toEqual([{ target: 'clipboard', payload: '030 23125 100' }]);
  });

  it('calls the second contact', async () => {
    const municipality = { ...PARK.contacts[0], orgType: 'municipality', phone: '030 23125 200' };
    const device = await openContactSheet({
      listing: { ...PARK, contacts: [...PARK.contacts, municipality] },
    });
    await pressControl('Municipality', 'radio');

    await pressControl('Call');

    expect(device.externalCalls).toEqual([{ target: 'url', payload: 'tel:03023125200' }]);
  });

  it('disables only the mail offline, and gives the reason', async () => {
    const device = await openContactSheet();

    act(() => device.setIsOnline(false));

    expect(screen.getByRole('button', { name: 'Write e-mail' })).toBeDisabled();
    expect(screen.getByText(/E-mail needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
  });
});

describe('an exposé', () => {
  it('opens the land-use plan', async () => {
    const device = await renderExpose(PARK);

    await pressControl('Open the land-use plan');

    expect(device.externalCalls).toEqual([{ target: 'url', payload: PARK.facts.planUrl }]);
  });

  it('expands its map', async () => {
    await renderExpose(PARK);

    await pressControl('Expand map');

    expect(await screen.findByRole('button', { name: 'Centre on the site' })).toBeOnTheScreen();
  });

  it('searches for alternatives near a withdrawn listing', async () => {
    await renderExpose({ ...PARK, status: 'withdrawn' });

    await pressControl('Find alternatives nearby');

    expect(await screen.findByTestId('map-page')).toBeOnTheScreen();
    expect(useSearchStore.getState()).toMatchObject({
      categories: ['park'],
      scope: { type: 'radius', centre: [7.45, 51.53] },
    });
  });
});
