import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';

import { defineStyles, radius, shadows, sizes, spacing } from '../theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card without padding that puts a divider between its children. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]} {...props}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: sizes.borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  padded: { padding: spacing.md, gap: spacing.sm },
}));
