import { selectionAsync } from 'expo-haptics';

import { deviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn().mockResolvedValue(undefined) }));

describe('deviceHaptics', () => {
  it('plays the selection feedback', () => {
    deviceHaptics.playSelection();

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('handles the rejection of a device without a vibration motor', async () => {
    const rejection = Promise.reject(new Error('vibrator is unavailable'));
    const catchSpy = jest.spyOn(rejection, 'catch');
    selectionAsync.mockReturnValueOnce(rejection);

    deviceHaptics.playSelection();

    await expect(catchSpy.mock.results[0].value).resolves.toBeUndefined();
  });
});
