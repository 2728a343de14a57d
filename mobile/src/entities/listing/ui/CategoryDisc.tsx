import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Category } from '@/shared/api';
import { defineStyles, radius, shadows, sizes, useTheme } from '@/shared/theme';
import { Icon } from '@/shared/ui';

import { CATEGORY_ICONS } from '../model/icons';

interface CategoryDiscProps {
  category: Category;
  /** `pin` is the look of the bundled map pins. */
  variant?: 'filled' | 'outlined' | 'pin';
}

export function CategoryDisc({ category, variant = 'filled' }: CategoryDiscProps): ReactElement {
  const styles = useStyles();
  const { colors, categoryColors } = useTheme();
  const { fill, onFill } = categoryColors[category];
  const isOutlined = variant === 'outlined';
  return (
    <View style={[styles.disc, styles[variant], !isOutlined && { backgroundColor: fill }]}>
      <Icon
        name={CATEGORY_ICONS[category]}
        size={variant === 'pin' ? sizes.iconSmall : 13}
        tint={isOutlined ? colors.textTertiary : onFill}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  disc: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: {},
  outlined: { borderWidth: sizes.borderWidth, borderColor: colors.borderControl },
  pin: {
    width: sizes.mapPin,
    height: sizes.mapPin,
    borderWidth: 2,
    borderColor: colors.markerBorder,
    boxShadow: shadows.marker,
  },
}));
