import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineStyles, sizes } from '@/shared/theme';

const ICON_ASSET: number = require('../../../../assets/icons/icon.png');

export function Logo(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Image source={ICON_ASSET} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tile: {
    width: 38,
    height: 38,
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: sizes.borderWidth,
    borderColor: colors.heroVariant,
  },
}));
