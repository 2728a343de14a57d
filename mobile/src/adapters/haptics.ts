import { selectionAsync } from 'expo-haptics';

import type { HapticsService } from '@/shared/services';

export const deviceHaptics: HapticsService = {
  playSelection() {
    // A device without a vibration motor rejects, which is ignored.
    selectionAsync().catch(() => undefined);
  },
};
