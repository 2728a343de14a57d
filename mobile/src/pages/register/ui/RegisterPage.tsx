import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setSession } from '@/entities/session';
import {
  EmailField,
  FormScreen,
  NewPasswordField,
  ProfileFields,
  registrationSchema,
  useAccountForm,
} from '@/features/account-form';
import { useOpenLegalPage } from '@/features/open-legal-page';
import { useCloseSignInScreens } from '@/features/sign-in';
import { registerUser } from '@/shared/api';
import { getLanguage } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { DiscardGuard, Text, TextLink } from '@/shared/ui';

export function RegisterPage(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const openLegalPage = useOpenLegalPage();
  const { form, submitForm } = useAccountForm({
    schema: registrationSchema,
    defaultValues: { email, password: '', company: '', role: '' },
    onSubmit: async (values) =>
      setSession(await registerUser({ ...values, locale: getLanguage() })),
  });
  const { isDirty, isSubmitSuccessful } = form.formState;
  useCloseSignInScreens(isSubmitSuccessful);

  return (
    <FormScreen
      form={form}
      title={t('account.register.title')}
      heading={t('account.register.heading')}
      intro={t('account.register.intro')}
      submitButton={{ label: t('account.register.submit'), onPress: submitForm }}
    >
      <EmailField nextName="password" />
      <NewPasswordField nextName="company" />
      <ProfileFields onSubmit={submitForm} />
      <View style={styles.privacyNote}>
        <Text variant="bodySmall" color="textTertiary">
          {t('account.register.privacyNote')}
        </Text>
        <TextLink label={t('account.legal.privacy')} onPress={() => openLegalPage('privacy')} />
      </View>
      <DiscardGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { alignItems: 'flex-start', paddingTop: spacing.xxs, paddingBottom: spacing.sm },
});
