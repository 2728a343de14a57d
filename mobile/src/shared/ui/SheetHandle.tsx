import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, radius, spacing } from '../theme';

export function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = defineStyles(({ colors }) => ({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.borderEmphasis,
  },
}));
