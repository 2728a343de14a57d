import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/shared/lib';
import { defineStyles, radius, sizes, spacing } from '@/shared/theme';
import { IconButton, Skeleton } from '@/shared/ui';

import { CAROUSEL_HEIGHT } from './ImageCarousel';

const TILE_COUNT = 4;

export function ExposeSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Skeleton width="100%" height={CAROUSEL_HEIGHT} borderRadius={0} />
      <View style={[styles.backButton, { top: insets.top + spacing.xs }]}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          variant="floating"
          onPress={goBack}
        />
      </View>
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.content}>
        <Skeleton width="32%" height={sizes.badge} borderRadius={radius.pill} />
        <Skeleton width="78%" height={24} />
        <Skeleton width="54%" height={14} />
        <Skeleton width="100%" height={170} borderRadius={radius.card} />
        <View style={styles.tiles}>
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <Skeleton key={index} width="48.8%" height={74} borderRadius={radius.card} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  backButton: { position: 'absolute', left: spacing.screenPadding },
  content: { gap: spacing.sm, padding: spacing.screenPadding },
  tiles: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
    marginTop: spacing.sm,
  },
}));
