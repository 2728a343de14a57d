import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { FavouriteButton } from '@/features/toggle-favourite';
import type { ListingDetail } from '@/shared/api';
import { goBack } from '@/shared/lib';
import { defineStyles, durationsMs, lightTheme, sizes, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, IconButton, Text } from '@/shared/ui';

import { useExternalActions } from '../model/useExternalActions';

export const COVER_BAR_HEIGHT = sizes.minTouchTarget + 2 * spacing.xs;

/** Darkens the top of a picture, so that a light status bar is readable on any of them. */
function ImageGradient(): ReactElement {
  const styles = useStyles();
  const gradientId = useId();
  // The screen stays mounted below the next one, which needs its own status bar style.
  const isFocused = useIsFocused();
  return (
    <View style={styles.shade}>
      {isFocused && <StatusBar style="light" />}
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={lightTheme.colors.hero} stopOpacity={0.7} />
            <Stop offset="1" stopColor={lightTheme.colors.hero} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface CoverBarProps {
  listing: ListingDetail;
  /** True once the cover has scrolled away. */
  isCollapsed: boolean;
}

export function CoverBar({ listing, isCollapsed }: CoverBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { shareListing } = useExternalActions();
  const variant = isCollapsed ? 'plain' : 'floating';
  return (
    <View style={[styles.bar, { paddingTop: insets.top, height: insets.top + COVER_BAR_HEIGHT }]}>
      {isCollapsed && (
        <Animated.View entering={FadeIn.duration(durationsMs.fast)} style={styles.background} />
      )}
      {!isCollapsed && listing.images.length > 0 && <ImageGradient />}
      <IconButton icon="arrow-left" label={t('common.back')} variant={variant} onPress={goBack} />
      <View style={styles.title}>
        {isCollapsed && (
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {listing.name}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="share-variant-outline"
          label={t('detail.share')}
          variant={variant}
          iconSize={22}
          onPress={() => void shareListing(listing)}
        />
        <FavouriteButton listing={listing} variant={variant} />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.screenPadding,
    pointerEvents: 'box-none',
  },
  background: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: sizes.borderWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  title: { flex: 1, paddingHorizontal: spacing.xxs },
  actions: { flexDirection: 'row', gap: spacing.xs },
}));
