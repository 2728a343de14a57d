import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';

/** A row that scrolls past the screen's padding, from edge to edge. */
export function ScrollingRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.screenPadding, marginVertical: -spacing.xxs },
  content: {
    gap: spacing.xs,
    paddingHorizontal: spacing.screenPadding,
    paddingVertical: spacing.xxs,
  },
});
