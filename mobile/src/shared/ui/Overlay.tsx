import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  Keyboard,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';

import { useBackButton } from '../lib';
import { durationsMs, useTheme } from '../theme';

const useOverlayCount = create<number>(() => 0);

/** Registers an overlay, which Android's back button closes. Returns whether to render it. */
export function useOverlay(onClose: () => void): boolean {
  // A screen that opens above the overlay's own, such as sign-in, must not be covered by it.
  const isVisible = useIsFocused();
  useBackButton(isVisible, onClose);
  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    useOverlayCount.setState((count) => count + 1);
    return () => useOverlayCount.setState((count) => count - 1);
  }, [isVisible]);
  return isVisible;
}

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** A scrim above the whole app. It is a portal and not a native modal, so toasts stay on top. */
export function Overlay({ label, onClose, children, style }: OverlayProps): ReactElement | null {
  const { colors } = useTheme();
  const isVisible = useOverlay(onClose);
  if (!isVisible) return null;
  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, style]}
      >
        <Animated.View
          aria-hidden
          entering={FadeIn.duration(durationsMs.standard)}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            tabIndex={-1}
            onPress={onClose}
            style={[styles.fill, { backgroundColor: colors.scrim }]}
          />
        </Animated.View>
        {children}
      </View>
    </Portal>
  );
}

/** Wraps the app's screens, and hides them from screen readers while an overlay is open. */
export function OverlayBackground({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayCount((count) => count > 0);
  return (
    <View aria-hidden={isCovered} collapsable={false} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
