import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareService } from '@/shared/services';

const PRINT_OPTIONS: FilePrintOptions = {
  // A4 in points. The default is US Letter.
  width: 595,
  height: 842,
  // Only iOS reads these. Android takes its margins from the document's @page rule.
  margins: { top: 36, right: 36, bottom: 36, left: 36 },
  // Android would otherwise scale the text by the system's font size.
  textZoom: 100,
};

function buildFileName(title: string): string {
  return `${title.replace(/[^\p{L}\d]+/gu, '-')}.pdf`;
}

export const deviceShare: ShareService = {
  async shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
      { subject: title },
    );
  },
  async sharePdf({ title, html }) {
    const { uri } = await printToFileAsync({ html, ...PRINT_OPTIONS });
    // The printed file has a random name, which the recipient would see.
    const namedFile = new File(Paths.cache, buildFileName(title));
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      dialogTitle: title,
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
