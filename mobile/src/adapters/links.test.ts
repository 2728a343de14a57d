import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { deviceLinks } from './links';

jest.mock('expo-linking', () => ({
  openURL: jest.fn().mockResolvedValue(true),
  openSettings: jest.fn().mockResolvedValue(undefined),
}));

describe('deviceLinks', () => {
  it("opens the platform's maps app with the latitude first", async () => {
    expect(await deviceLinks.openMaps([7.45, 51.53], 'Halle')).toBe(true);

    expect(openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'maps://?ll=51.53,7.45&q=Halle',
        android: 'geo:51.53,7.45?q=51.53,7.45(Halle)',
      }),
    );
  });

  it('keeps the delimiters of a maps URL out of its label', async () => {
    await deviceLinks.openMaps([7.45, 51.53], 'A&B (Süd) #2');

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('A%26B%20S%C3%BCd%20%232'));
  });

  it('resolves to false without a maps app', async () => {
    openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    expect(await deviceLinks.openMaps([7.45, 51.53], 'Halle')).toBe(false);
  });

  it('resolves to false when no app handles a URL', async () => {
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    expect(await deviceLinks.openUrl('tel:03023125100')).toBe(false);
  });

  it('resolves to false when Settings does not open', async () => {
    openSettings.mockRejectedValueOnce(new Error('Unable to open app settings'));

    expect(await deviceLinks.openSettings()).toBe(false);
  });
});
