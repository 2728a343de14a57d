import { type ReactElement, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/shared/theme';
import { Icon, IconButton, Text } from '@/shared/ui';

import { FormField, type FormFieldProps } from './FormField';
import { MIN_PASSWORD_LENGTH } from '../model/schemas';

export function PasswordField(props: Partial<FormFieldProps>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      name="password"
      label={t('account.field.password')}
      icon="lock-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'account.field.hidePassword' : 'account.field.showPassword')}
          color="textTertiary"
          iconSize={sizes.iconMedium}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...props}
    />
  );
}

/** Offers a generated password, and shows whether the typed one is long enough. */
export function NewPasswordField(props: Partial<FormFieldProps>): ReactElement {
  const { t } = useTranslation();
  const password = useWatch<{ password: string }>({ name: 'password' });
  const { errors } = useFormState({ name: 'password' });
  const isLongEnough = password.length >= MIN_PASSWORD_LENGTH;
  const color = isLongEnough ? 'success' : 'textTertiary';
  return (
    <View style={styles.field}>
      <PasswordField autoComplete="new-password" {...props} />
      {!errors.password && (
        <View style={styles.rule}>
          <Icon
            name={isLongEnough ? 'check-circle' : 'information-outline'}
            size={sizes.iconSmall}
            color={color}
          />
          <Text variant="caption" color={color}>
            {t('account.field.passwordRule', { count: MIN_PASSWORD_LENGTH })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { marginRight: -10 },
  field: { gap: 6 },
  rule: { flexDirection: 'row', gap: 6 },
});
