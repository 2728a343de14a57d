import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { ShareService } from '@/shared/services';

export const deviceShare: ShareService = {
  async shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(
      Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
    );
  },
  async sharePdf({ title, html }) {
    const { uri } = await printToFileAsync({ html });
    await shareAsync(uri, {
      dialogTitle: title,
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  },
};
