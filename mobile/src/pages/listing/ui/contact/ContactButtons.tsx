import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/shared/api';
import type { MailDraft } from '@/shared/services';
import { Button, type ButtonProps } from '@/shared/ui';

import { useExternalActions } from '../../model/useExternalActions';
import { ButtonPair } from '../parts/ButtonPair';

interface ContactButtonsProps {
  phone: string | null;
  enquiry: MailDraft | null;
}

export function ContactButtons({ phone, enquiry }: ContactButtonsProps): ReactElement | null {
  const { t } = useTranslation();
  const { callPhone, composeMail } = useExternalActions();
  const isOnline = useIsOnline();
  const callAction: ButtonProps | null = phone
    ? {
        label: t('detail.contact.call'),
        icon: 'phone-outline',
        onPress: () => void callPhone(phone),
      }
    : null;
  const mailAction: ButtonProps | null = enquiry && {
    label: t('detail.contact.writeMail'),
    icon: 'email-outline',
    disabled: !isOnline,
    onPress: () => void composeMail(enquiry),
  };
  if (callAction && mailAction) return <ButtonPair secondary={callAction} primary={mailAction} />;
  const onlyAction = callAction ?? mailAction;
  return onlyAction && <Button {...onlyAction} />;
}
