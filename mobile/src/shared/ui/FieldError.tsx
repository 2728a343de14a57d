import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={sizes.iconSmall} color="error" />
      <Text variant="caption" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: 6 },
  message: { flex: 1 },
});
