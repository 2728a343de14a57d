import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { defineStyles, radius, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = (sizes.minTouchTarget - sizes.chip) / 2;

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      hitSlop={HIT_SLOP}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && <Icon name="check" size={sizes.iconSmall} color="onSelected" />}
      <Text
        variant="labelMedium"
        color={isSelected ? 'onSelected' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface RemovableChipProps {
  label: string;
  onRemove: () => void;
}

export function RemovableChip({ label, onRemove }: RemovableChipProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('common.removeItem', { label })}
      hitSlop={HIT_SLOP}
      onPress={onRemove}
      style={[styles.chip, styles.selected]}
    >
      <Text variant="labelMedium" color="onSelected" style={styles.label}>
        {label}
      </Text>
      <Icon name="close" size={sizes.iconSmall} color="onSelected" />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: sizes.chip,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  label: { flexShrink: 1 },
}));
