import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { useHasVeryLargeText } from './largeText';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  /** Shown in place of an icon, such as a thumbnail. */
  leading?: ReactNode;
  /** A value or badge at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Tells what `onPress` does. */
  actionIcon?: IconName;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  actionIcon = 'chevron-right',
}: ListRowProps): ReactElement {
  const isStacked = useHasVeryLargeText();
  const content = (
    <>
      {!isStacked && (icon ? <IconTile icon={icon} /> : leading)}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
        {isStacked && trailing}
      </View>
      {trailing && !isStacked ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <Icon name={actionIcon} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  trailing: { maxWidth: '45%' },
});
