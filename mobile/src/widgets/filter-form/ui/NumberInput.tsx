import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { type Bound, getUnitSymbol, type QuantityFilter } from '@/entities/filter';
import { formatNumber } from '@/shared/i18n';
import { spacing, typography } from '@/shared/theme';
import { InputBox, Text } from '@/shared/ui';

import { type NumberEntry, parseNumberInput } from '../model/numberInput';
import type { FilterField } from '../model/useFilterField';

const MAX_TEXT_LENGTH = 10;
/** It grows with the system font, so that two inputs wrap before their numbers are clipped. */
const MIN_WIDTH = 130;

function formatEntry(entry: NumberEntry): string {
  return typeof entry === 'number' ? formatNumber(entry, 2) : (entry ?? '');
}

function Affix({ text }: { text: string }): ReactElement {
  return (
    <Text aria-hidden variant="bodySmall" color="textTertiary">
      {text}
    </Text>
  );
}

interface NumberInputProps {
  definition: QuantityFilter;
  bound: Bound;
  field: FilterField<NumberEntry>;
}

export function NumberInput({ definition, bound, field }: NumberInputProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [typedText, setTypedText] = useState('');
  const { labelKey, unit, allowsDecimals } = definition;
  const boundLabel = t(`filters.bound.${bound}`);
  // The slider and Reset change the value too, which outdates the typed text.
  const isTypedTextCurrent = parseNumberInput(typedText, allowsDecimals) === field.value;
  const shownText = isTypedTextCurrent ? typedText : formatEntry(field.value);

  function changeText(editedText: string): void {
    // Adding or deleting a digit would make the grouping of a formatted "10,000" invalid.
    const isFormatted = !isTypedTextCurrent && typeof field.value === 'number' && !allowsDecimals;
    const groupMark = isFormatted ? /\D/.exec(shownText)?.[0] : undefined;
    const text = groupMark ? editedText.replaceAll(groupMark, '') : editedText;
    setTypedText(text);
    field.setValue(parseNumberInput(text, allowsDecimals));
  }

  return (
    <InputBox
      label={`${t(labelKey)} ${boundLabel}`}
      accessibilityHint={getUnitSymbol(unit)}
      value={shownText}
      onChangeText={changeText}
      onBlur={() => setTypedText('')}
      placeholder={t('filters.any')}
      inputMode={allowsDecimals ? 'decimal' : 'numeric'}
      enterKeyHint="done"
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      isInvalid={field.errorMessage !== undefined}
      leading={<Affix text={boundLabel} />}
      trailing={field.value !== null && <Affix text={getUnitSymbol(unit)} />}
      boxStyle={[styles.box, { flexBasis: MIN_WIDTH * fontScale }]}
      style={[styles.input, field.value !== null && styles.filledInput]}
    />
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs, paddingHorizontal: 10 },
  input: { textAlign: 'right' },
  filledInput: { fontFamily: typography.bodyStrong.fontFamily },
});
