import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseLanguage, getLanguage, useLanguageStore } from '@/shared/i18n';
import { ListRow, PickerSheet } from '@/shared/ui';

import { RowValue } from './RowValue';

const LANGUAGE_CHOICES = ['device', 'de', 'en'] as const;

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  const choice = useLanguageStore((state) => state.chosenLanguage ?? 'device');
  const options = LANGUAGE_CHOICES.map((value) => ({
    value,
    label: t(`account.language.${value}`),
  }));
  return (
    <>
      <ListRow
        icon="translate"
        title={t('account.language.title')}
        trailing={<RowValue>{t(`account.language.${getLanguage()}`)}</RowValue>}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <PickerSheet
          title={t('account.language.title')}
          description={t('account.language.description')}
          options={options}
          value={choice}
          onChange={(value) => void chooseLanguage(value === 'device' ? null : value)}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
