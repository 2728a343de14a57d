import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { joinParts } from '../lib';
import { defineStyles, durationsMs, radius, shadows, sizes, spacing } from '../theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** Clears the action bar, which is the taller of the two bottom bars. */
const BOTTOM_OFFSET = sizes.actionBar + spacing.sm;

interface Toast {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the toast that is on screen. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(joinParts([toast.title, toast.message]));
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, durationsMs.toastVisible * (toast.action ? 2 : 1));
    return () => clearTimeout(timer);
  }, [toast]);
  if (!toast) return null;

  const { icon, title, message, action } = toast;
  return (
    <KeyboardStickyView style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Animated.View
        role="status"
        entering={FadeIn.duration(durationsMs.standard)}
        style={styles.toast}
      >
        <Icon name={icon} size={22} color="onHero" />
        <View style={styles.texts}>
          <Text variant="label" color="onHero">
            {title}
          </Text>
          {message ? (
            <Text variant="caption" color="onHeroMuted">
              {message}
            </Text>
          ) : null}
        </View>
        {action && (
          <Button
            variant="hero"
            size="medium"
            label={action.label}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  host: { position: 'absolute', left: spacing.screenPadding, right: spacing.screenPadding },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    minHeight: 56,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.hero,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1, minWidth: sizes.minTextBesideButton, paddingVertical: spacing.xxs },
}));
