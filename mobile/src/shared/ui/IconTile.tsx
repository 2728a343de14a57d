import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Tone, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

const ICON_SIZES = { small: 20, medium: 24, large: 28 };

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({ icon, tone = 'neutral', size = 'small' }: IconTileProps): ReactElement {
  const { container, text } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: container }]}>
      <Icon name={icon} size={ICON_SIZES[size]} tint={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  small: { width: 36, height: 36, borderRadius: 10 },
  medium: { width: 44, height: 44, borderRadius: 12 },
  large: { width: 56, height: 56, borderRadius: 14 },
});
