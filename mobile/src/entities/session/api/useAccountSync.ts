import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getAccount, updateAccount, type User } from '@/shared/api';
import { getLanguage } from '@/shared/i18n';

import { updateUser, useUser } from '../model/sessionStore';

async function syncAccount(signal: AbortSignal): Promise<User> {
  const locale = getLanguage();
  let user = await getAccount({ signal });
  if (user.locale !== locale) user = await updateAccount({ locale }, { signal });
  updateUser(user);
  return user;
}

/** Refreshes the stored user, and saves the app's language, which mails and pushes are sent in. */
export function useAccountSync(): void {
  const userId = useUser()?.id;
  const { i18n } = useTranslation();
  useQuery({
    queryKey: ['user-account', userId, i18n.language],
    queryFn: ({ signal }) => syncAccount(signal),
    enabled: userId !== undefined,
    staleTime: 0,
  });
}
