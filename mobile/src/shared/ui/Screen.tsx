import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles, sizes, spacing, useTheme } from '../theme';

/** Keeps a focused input and its error message above the action bar, which follows the keyboard. */
const KEYBOARD_BOTTOM_OFFSET = sizes.actionBar + spacing.xxxl;

interface ScreenProps {
  /** A `NavigationBar`, or a `TabHeader` on a tab's root. */
  header?: ReactNode;
  /** A `ScreenScrollView` or a list. */
  children: ReactNode;
  /** An `ActionBar`. */
  footer?: ReactNode;
  background?: 'background' | 'surface';
}

export function Screen({
  header,
  children,
  footer,
  background = 'background',
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors[background] }]}>
      {header}
      <View style={styles.fill}>{children}</View>
      {footer}
    </View>
  );
}

/** The padded, scrolling body of a screen. It keeps the focused input clear of the keyboard. */
export function ScreenScrollView({
  contentContainerStyle,
  ...props
}: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.md },
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

/** Holds a screen's main buttons at its bottom edge, above the keyboard. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.actionBar, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screenPadding,
    paddingTop: spacing.xs,
  },
  actionBar: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screenPadding,
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
