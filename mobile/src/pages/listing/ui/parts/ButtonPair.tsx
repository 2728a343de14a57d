import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Button, type ButtonProps } from '@/shared/ui';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two buttons in one row. With large text, each gets a row of its own. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button variant="outline" style={styles.secondary} {...secondary} />
      <Button style={styles.primary} {...primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  secondary: { flexGrow: 1 },
  primary: { flexGrow: 4 },
});
