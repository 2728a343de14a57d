import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Coordinate } from '@/shared/api';
import type { LinkService } from '@/shared/services';

/** `canOpenURL` is false on Android 11 without manifest queries, so the attempt itself decides. */
function convertToSuccessFlag(attempt: Promise<unknown>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}

function buildMapsUrl([lon, lat]: Coordinate, label: string): string {
  // Parentheses delimit the label of a geo: URL, and encodeURIComponent leaves them as they are.
  const encodedLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  return Platform.OS === 'ios'
    ? `maps://?ll=${lat},${lon}&q=${encodedLabel}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${encodedLabel})`;
}

export const deviceLinks: LinkService = {
  openUrl: (url) => convertToSuccessFlag(openURL(url)),
  openMaps: (coordinate, label) => convertToSuccessFlag(openURL(buildMapsUrl(coordinate, label))),
  openSettings: () => convertToSuccessFlag(openSettings()),
};
