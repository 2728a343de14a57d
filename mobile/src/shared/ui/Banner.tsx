import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinParts } from '../lib';
import { radius, shadows, sizes, spacing, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: 'warning' | 'success' | 'error' | 'primary' | 'neutral';
  /** A button at the end of the banner. */
  action?: ReactNode;
  /** Adds a shadow, for use above the map. */
  isFloating?: boolean;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'warning',
  action,
  isFloating = false,
}: BannerProps): ReactElement {
  const { colors, tones } = useTheme();
  const { container, text } = tones[tone];
  const backgroundColor = isFloating && tone === 'neutral' ? colors.surfaceRaised : container;
  useAnnouncement(joinParts([title, message]));
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, isFloating && styles.floating, { backgroundColor }]}
    >
      <Icon name={icon} size={22} tint={text} />
      <View style={styles.texts}>
        <Text variant="label" style={{ color: text }}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" style={{ color: text }}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 10,
    minHeight: 48,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderRadius: radius.control,
  },
  floating: { boxShadow: shadows.floating },
  texts: { flex: 1, minWidth: sizes.minTextBesideButton, paddingVertical: spacing.xxs },
  action: { marginLeft: 'auto' },
});
