import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ListingPreview } from '@/entities/listing';
import { defineStyles, radius, spacing } from '@/shared/theme';
import { Icon, Touchable } from '@/shared/ui';

import { RowContent } from './RowContent';
import type { SelectionState } from '../model/useCompareSelection';

interface SelectableRowProps {
  listing: ListingPreview;
  state: SelectionState;
  onToggle: (listingId: string) => void;
}

export const SelectableRow = memo(function SelectableRow({
  listing,
  state,
  onToggle,
}: SelectableRowProps): ReactElement {
  const styles = useStyles();
  const isSelected = state === 'selected';
  const isDisabled = state === 'disabled';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onToggle(listing.id)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.checkbox, styles[state]]}>
        {isSelected && <Icon name="check" size={18} color="onSelected" />}
      </View>
      <RowContent listing={listing} isDisabled={isDisabled} />
    </Touchable>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs, paddingLeft: spacing.sm },
  selectedRow: { backgroundColor: colors.surfaceVariant },
  checkbox: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
  },
  selected: { borderColor: colors.selected, backgroundColor: colors.selected },
  selectable: { borderColor: colors.borderControl },
  disabled: { borderColor: colors.border, backgroundColor: colors.surfaceVariant },
}));
