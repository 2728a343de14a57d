import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
  size?: 'medium' | 'large';
  /** Muted text opposite the title. */
  note?: string;
  /** A link or badge opposite the title. */
  trailing?: ReactNode;
}

export function Section({
  title,
  children,
  size = 'medium',
  note,
  trailing,
}: SectionProps): ReactElement {
  return (
    <View style={styles[size]}>
      <View style={styles.header}>
        <Text role="heading" variant={size === 'large' ? 'heading' : 'bodyStrong'}>
          {title}
        </Text>
        {note ? (
          <Text variant="caption" color="textTertiary">
            {note}
          </Text>
        ) : null}
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  medium: { gap: spacing.xs },
  large: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
