import { setStringAsync } from 'expo-clipboard';

import type { ClipboardService } from '@/shared/services';

export const deviceClipboard: ClipboardService = {
  async copyText(text) {
    await setStringAsync(text);
  },
};
