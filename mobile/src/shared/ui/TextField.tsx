import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { defineStyles, radius, sizes, spacing, typography, useTheme } from '../theme';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

interface InputBoxProps extends TextInputProps {
  /** Names the input for screen readers. */
  label: string;
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A bordered input with focus, invalid and disabled states, and no visible label. */
export function InputBox({
  label,
  isInvalid = false,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...props
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        boxStyle,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        props.editable === false && styles.disabled,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textTertiary}
        selectionColor={colors.primaryIcon}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid' | 'leading'> {
  icon?: IconName;
  /** Shown opposite the label, such as "optional" or a character count. */
  note?: string;
  error?: string;
}

export function TextField({ icon, note, error, ...props }: TextFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary">
          {props.label}
        </Text>
        {note ? (
          <Text variant="caption" color="textTertiary" isNumeric>
            {note}
          </Text>
        ) : null}
      </View>
      <InputBox
        isInvalid={Boolean(error)}
        leading={icon && <Icon name={icon} color="textTertiary" />}
        {...props}
      />
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.textField,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: sizes.borderWidth,
    borderColor: colors.borderEmphasis,
    backgroundColor: colors.surface,
  },
  // An inset shadow doubles the border without moving the content.
  focused: { borderColor: colors.selected, boxShadow: `inset 0 0 0 1px ${colors.selected}` },
  invalid: {
    borderColor: colors.error,
    boxShadow: `inset 0 0 0 1px ${colors.error}`,
    backgroundColor: colors.errorContainer,
  },
  disabled: { borderColor: colors.disabled, backgroundColor: colors.disabled },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
  multiline: {
    minHeight: 200,
    paddingVertical: spacing.sm,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
