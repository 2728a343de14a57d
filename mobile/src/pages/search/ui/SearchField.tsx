import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { useIsOnline } from '@/shared/api';
import { MAX_QUERY_LENGTH } from '@/shared/suggestions';
import { radius, sizes, spacing } from '@/shared/theme';
import { Icon, IconButton, InputBox, TextLink } from '@/shared/ui';

interface SearchFieldProps {
  ref: RefObject<TextInput | null>;
  text: string;
  onChangeText: (text: string) => void;
  onFocus: () => void;
  onSubmit: () => void;
  /** Adds a Cancel button beside the input. */
  onCancel?: () => void;
}

export function SearchField({
  ref,
  text,
  onChangeText,
  onFocus,
  onSubmit,
  onCancel,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  function clearText(): void {
    onChangeText('');
    ref.current?.focus();
  }

  return (
    <View style={styles.row}>
      <InputBox
        ref={ref}
        role="searchbox"
        label={t('map.header.placeholder')}
        placeholder={t(isOnline ? 'map.header.placeholder' : 'map.header.offline')}
        value={text}
        editable={isOnline}
        maxLength={MAX_QUERY_LENGTH}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        enablesReturnKeyAutomatically
        onChangeText={onChangeText}
        onFocus={onFocus}
        onSubmitEditing={() => text.trim() !== '' && onSubmit()}
        leading={
          <Icon
            name="magnify"
            size={sizes.iconLarge}
            color={isOnline ? 'textPrimary' : 'onDisabled'}
          />
        }
        trailing={
          text !== '' && (
            <IconButton
              icon="close-circle"
              iconSize={sizes.iconMedium}
              color="textTertiary"
              label={t('search.clearText')}
              onPress={clearText}
            />
          )
        }
        boxStyle={styles.box}
      />
      {onCancel && <TextLink label={t('common.cancel')} onPress={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  box: { flex: 1, gap: 10, minHeight: sizes.searchBar, paddingRight: 0, borderRadius: radius.card },
});
