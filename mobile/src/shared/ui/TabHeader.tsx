import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { COMPACT_FONT_SCALE, Text } from './Text';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

/** The large title at the root of a tab. */
export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: 56,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxs,
    paddingHorizontal: spacing.screenPadding,
  },
});
