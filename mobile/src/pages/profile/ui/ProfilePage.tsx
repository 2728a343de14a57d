import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { updateUser, useUser } from '@/entities/session';
import { FormScreen, ProfileFields, profileSchema, useAccountForm } from '@/features/account-form';
import { updateAccount, type User } from '@/shared/api';
import { goBack } from '@/shared/lib';
import { DiscardGuard, showToast } from '@/shared/ui';

/** Waits for the focus, because the sign-in screen can be above this one in the stack. */
function useCloseScreen(shouldClose: boolean): void {
  useFocusEffect(
    useCallback(() => {
      if (shouldClose) goBack();
    }, [shouldClose]),
  );
}

function ProfileForm({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { field } = useLocalSearchParams<{ field?: string }>();
  const { form, submitForm } = useAccountForm({
    schema: profileSchema,
    defaultValues: { company: user.company ?? '', role: user.role ?? '' },
    async onSubmit(profile) {
      updateUser(await updateAccount(profile));
      showToast({ icon: 'check-circle-outline', title: t('account.profile.saved') });
    },
  });
  const { isDirty, isSubmitSuccessful } = form.formState;
  useCloseScreen(isSubmitSuccessful);

  return (
    <FormScreen
      form={form}
      title={t('account.profile.title')}
      heading={t('account.profile.heading')}
      intro={t('account.profile.intro', { email: user.email })}
      submitButton={{ label: t('account.profile.submit'), onPress: submitForm }}
    >
      <ProfileFields focusedName={field} onSubmit={submitForm} />
      <DiscardGuard hasChanges={isDirty && !isSubmitSuccessful} />
    </FormScreen>
  );
}

export function ProfilePage(): ReactElement | null {
  const user = useUser();
  useCloseScreen(user === null);
  return user && <ProfileForm key={user.id} user={user} />;
}
