import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { endSignInFlow, hideSignInPrompt, useSignInFlow } from '@/entities/session';
import { Button, ModalSheet, Text } from '@/shared/ui';

import { BenefitList } from './BenefitList';

function openScreen(href: Href): void {
  hideSignInPrompt();
  router.navigate(href);
}

/** The sheet that `requireSignIn` shows to a guest. Mount it once. */
export function SignInPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useSignInFlow((flow) => flow.promptReason);
  if (!reason) return null;
  return (
    <ModalSheet
      title={t(`account.prompt.${reason}.title`)}
      onClose={endSignInFlow}
      footer={
        <>
          <Button label={t('account.signIn.action')} onPress={() => openScreen('/sign-in')} />
          <Button
            variant="outline"
            label={t('account.register.invitation')}
            onPress={() => openScreen('/register')}
          />
        </>
      }
    >
      <Text color="textTertiary">{t(`account.prompt.${reason}.message`)}</Text>
      <BenefitList />
    </ModalSheet>
  );
}
