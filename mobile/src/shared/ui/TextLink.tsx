import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A link shares its line with a title, so it grows less than body text. */
const MAX_LINK_FONT_SCALE = 1.4;

export interface TextLinkProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  disabled?: boolean;
}

/** An action shown as orange text. Negative margins keep its touch target out of the layout. */
export function TextLink({ label, onPress, icon, disabled = false }: TextLinkProps): ReactElement {
  const color = disabled ? 'textTertiary' : 'primaryText';
  return (
    <Touchable onPress={onPress} disabled={disabled} style={styles.link}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" maxFontSizeMultiplier={MAX_LINK_FONT_SCALE} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.minTouchTarget,
    minWidth: sizes.minTouchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    marginHorizontal: -spacing.xs,
    marginVertical: -spacing.sm,
    borderRadius: radius.small,
  },
});
