import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { deviceShare } from './share';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LINK = { title: 'Halle 2', url: 'https://example.com/share/a' };
const DOCUMENT = { title: 'Lagerflächen / Vergleich 09.01.2027', html: '<p>first</p>' };

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  printToFileAsync.mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, 'random.pdf');
    await file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  });
});

describe('shareLink', () => {
  it('puts the URL in the field that the platform reads', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

    await deviceShare.shareLink(LINK);

    const [content] = shareSpy.mock.lastCall;
    expect(Platform.OS === 'ios' ? content.url : content.message).toContain(LINK.url);
  });

  it('rejects when the share sheet does not open', async () => {
    jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('Failed to open share dialog'));

    await expect(deviceShare.shareLink(LINK)).rejects.toThrow('share dialog');
  });
});

describe('sharePdf', () => {
  it('prints on A4', async () => {
    await deviceShare.sharePdf(DOCUMENT);

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  });

  it('names the file after the title, without path characters', async () => {
    await deviceShare.sharePdf(DOCUMENT);

    expect(getSharedFile().name).toBe('Lagerflächen-Vergleich-09-01-2027.pdf');
  });

  it('replaces an earlier file of the same name', async () => {
    await deviceShare.sharePdf(DOCUMENT);

    await deviceShare.sharePdf({ ...DOCUMENT, html: '<p>second</p>' });

    expect(await getSharedFile().text()).toBe('<p>second</p>');
  });

  it('shares nothing when printing fails', async () => {
    printToFileAsync.mockRejectedValueOnce(new Error('cannot write the PDF data'));

    await expect(deviceShare.sharePdf(DOCUMENT)).rejects.toThrow('PDF data');
    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('rejects when the share sheet does not open', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now'));

    await expect(deviceShare.sharePdf(DOCUMENT)).rejects.toThrow('share request');
  });
});
