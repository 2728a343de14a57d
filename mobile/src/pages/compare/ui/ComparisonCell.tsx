import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlagIcon } from '@/entities/listing';
import { type ColorName, defineStyles, radius, spacing } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

import type { Cell } from '../model/cells';
import { allowBreakBeforeUnit } from '../model/lineBreaks';

function getTextColor({ isBest, isKnown, flag }: Cell): ColorName {
  if (isBest) return 'success';
  return isKnown && flag !== false ? 'textPrimary' : 'textTertiary';
}

interface ComparisonCellProps {
  cell: Cell;
  /** Names the row and the column for screen readers. */
  label: string;
}

export function ComparisonCell({ cell, label }: ComparisonCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { text, flag, isBest } = cell;
  const accessibilityValue = isBest ? `${text}, ${t('compare.best')}` : text;
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${accessibilityValue}`}
      style={[styles.cell, isBest && styles.best]}
    >
      {flag !== undefined && <FlagIcon flag={flag} />}
      <Text
        variant={isBest ? 'label' : 'labelMedium'}
        color={getTextColor(cell)}
        style={[styles.text, flag !== undefined && styles.flagText]}
      >
        {allowBreakBeforeUnit(text)}
      </Text>
      {isBest && <Icon name="star" size={12} color="success" />}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  cell: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 33,
    paddingVertical: 6,
    paddingLeft: spacing.xs,
    paddingRight: 6,
    borderRadius: radius.small,
    backgroundColor: colors.surfaceVariant,
  },
  best: { backgroundColor: colors.successContainer },
  text: { flex: 1 },
  flagText: { marginLeft: 6 },
}));
