import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

interface FieldGroupProps {
  label: string;
  note?: string;
  children: ReactNode;
}

/** Labels controls that are no text field in the style of one. */
export function FieldGroup({ label, note, children }: FieldGroupProps): ReactElement {
  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="caption" color="textTertiary" align="right" style={styles.note}>
          {note}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  note: { flex: 1 },
});
