import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The `extra` field of app.config.ts. */
interface ExtraConfig {
  platformsWithGoogleMapsKey?: string[];
}

export function getApiUrl(): string {
  // Expo inlines only this literal form of the read.
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string' || apiUrl === '')
    throw new Error('EXPO_PUBLIC_API_URL is not set');
  return apiUrl;
}

export function hasGoogleMapsKey(): boolean {
  const extra: ExtraConfig | undefined = Constants.expoConfig?.extra;
  return extra?.platformsWithGoogleMapsKey?.includes(Platform.OS) ?? false;
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? '';
}
