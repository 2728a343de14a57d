import { setStringAsync } from 'expo-clipboard';

import { deviceClipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

describe('deviceClipboard', () => {
  it('copies the text', async () => {
    await deviceClipboard.copyText('51.53, 7.45');

    expect(setStringAsync).toHaveBeenCalledWith('51.53, 7.45');
  });

  it('rejects when the clipboard is unavailable', async () => {
    setStringAsync.mockRejectedValueOnce(new Error('clipboard service is unavailable'));

    await expect(deviceClipboard.copyText('text')).rejects.toThrow('unavailable');
  });
});
