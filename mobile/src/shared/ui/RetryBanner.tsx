import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sizes } from '../theme';
import { Banner, type BannerProps } from './Banner';
import { IconButton } from './IconButton';

interface RetryBannerProps extends Omit<BannerProps, 'action'> {
  onRetry: () => void;
}

export function RetryBanner({ onRetry, ...bannerProps }: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      {...bannerProps}
      action={
        <IconButton
          icon="refresh"
          label={t('common.retry')}
          color="warning"
          iconSize={sizes.iconMedium}
          onPress={onRetry}
        />
      }
    />
  );
}
