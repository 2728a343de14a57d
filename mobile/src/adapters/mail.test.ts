import { openURL } from 'expo-linking';
import { composeAsync } from 'expo-mail-composer';

import { deviceMail } from './mail';

jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));
jest.mock('expo-mail-composer', () => ({
  composeAsync: jest.fn().mockResolvedValue({ status: 'cancelled' }),
}));

const DRAFT = { recipient: 'a+b@example.com', subject: 'Halle & Hof?', body: 'Guten Tag,\nGrüße' };

function rejectComposer(code) {
  composeAsync.mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

describe('deviceMail', () => {
  it('opens the composer with the draft', async () => {
    expect(await deviceMail.openComposer(DRAFT)).toBe(true);

    expect(composeAsync).toHaveBeenCalledWith({
      recipients: [DRAFT.recipient],
      subject: DRAFT.subject,
      body: DRAFT.body,
    });
  });

  it('opens an encoded mailto: URL when the composer has no account', async () => {
    rejectComposer('ERR_CANNOT_SEND_MAIL');

    expect(await deviceMail.openComposer(DRAFT)).toBe(true);
    expect(openURL).toHaveBeenCalledWith(
      'mailto:a%2Bb@example.com?subject=Halle%20%26%20Hof%3F&body=Guten%20Tag%2C%0D%0AGr%C3%BC%C3%9Fe',
    );
  });

  it('resolves to false without any mail app', async () => {
    rejectComposer('ERR_CANNOT_SEND_MAIL');
    openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

    expect(await deviceMail.openComposer(DRAFT)).toBe(false);
  });

  it('opens no second app while the composer is open', async () => {
    rejectComposer('ERR_OPERATION_IN_PROGRESS');

    expect(await deviceMail.openComposer(DRAFT)).toBe(true);
    expect(openURL).not.toHaveBeenCalled();
  });
});
