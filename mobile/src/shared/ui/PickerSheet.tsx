import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { defineStyles, radius, sizes, spacing, typography, useTheme } from '../theme';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { Text } from './Text';

interface PickerSheetProps<Value> {
  title: string;
  description?: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** The platform's picker in a sheet: a wheel on iOS, a drop-down on Android. */
export function PickerSheet<Value extends string>({
  title,
  description,
  options,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  function applySelection(): void {
    onChange(selectedValue);
    onClose();
  }

  return (
    <ModalSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.apply')} onPress={applySelection} />}
    >
      {description ? (
        <Text variant="bodySmall" color="textTertiary">
          {description}
        </Text>
      ) : null}
      <View style={styles.frame}>
        <Picker
          testID="picker"
          accessibilityLabel={title}
          mode="dropdown"
          selectedValue={selectedValue}
          onValueChange={(pickedValue) => setSelectedValue(pickedValue)}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.item}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </ModalSheet>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderEmphasis,
  },
  picker: {
    minHeight: sizes.buttonLarge,
    borderWidth: 0,
    fontFamily: typography.bodyStrong.fontFamily,
    fontSize: typography.bodyStrong.fontSize,
    color: colors.textPrimary,
    backgroundColor: colors.surface,
  },
  item: {
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.heading.fontSize,
    color: colors.textPrimary,
  },
}));
