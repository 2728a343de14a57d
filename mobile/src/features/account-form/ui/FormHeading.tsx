import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

export interface FormHeadingProps {
  heading: string;
  intro: string;
}

export function FormHeading({ heading, intro }: FormHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="title">
        {heading}
      </Text>
      <Text variant="bodySmall" color="textTertiary">
        {intro}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xxs, marginBottom: spacing.xxs } });
