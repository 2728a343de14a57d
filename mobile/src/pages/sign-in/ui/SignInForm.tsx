import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setSession, useSignInFlow } from '@/entities/session';
import {
  credentialsSchema,
  EmailField,
  FormFailure,
  FormHeading,
  PasswordField,
  useAccountForm,
} from '@/features/account-form';
import { useCloseSignInScreens } from '@/features/sign-in';
import { signIn } from '@/shared/api';
import { goBack } from '@/shared/lib';
import { spacing } from '@/shared/theme';
import { Button, TextLink } from '@/shared/ui';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const expiredEmail = useSignInFlow((flow) => flow.expiredSession?.user.email);
  const { form, submitForm } = useAccountForm({
    schema: credentialsSchema,
    defaultValues: { email: expiredEmail ?? '', password: '' },
    onSubmit: async (credentials) => setSession(await signIn(credentials)),
  });
  useCloseSignInScreens(form.formState.isSubmitSuccessful);

  function openWithEmail(pathname: '/register' | '/reset-password'): void {
    router.navigate({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <FormProvider {...form}>
      <FormHeading
        heading={t(expiredEmail ? 'account.signIn.expired.title' : 'account.signIn.action')}
        intro={t(expiredEmail ? 'account.signIn.expired.intro' : 'account.signIn.intro')}
      />
      <EmailField nextName="password" />
      <PasswordField enterKeyHint="go" onSubmitEditing={submitForm} />
      <View style={styles.resetLink}>
        <TextLink
          label={t('account.signIn.forgotPassword')}
          onPress={() => openWithEmail('/reset-password')}
        />
      </View>
      <View style={styles.actions}>
        <FormFailure />
        <Button
          label={t('account.signIn.action')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
        <Button
          variant="outline"
          label={t('account.register.invitation')}
          onPress={() => openWithEmail('/register')}
        />
        <Button
          variant="text"
          size="medium"
          label={t('account.signIn.continueAsGuest')}
          onPress={goBack}
        />
      </View>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignItems: 'flex-end' },
  actions: { gap: spacing.xs },
});
