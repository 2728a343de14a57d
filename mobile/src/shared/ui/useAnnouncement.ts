import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Makes VoiceOver read `text` when it appears or changes. iOS ignores `aria-live`. */
export function useAnnouncement(text: string): void {
  // Other tabs stay mounted, and their banners would interrupt the visible one.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [isFocused, text]);
}
