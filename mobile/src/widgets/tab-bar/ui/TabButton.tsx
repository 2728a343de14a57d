import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/shared/theme';
import { COMPACT_FONT_SCALE, CountBadge, Icon, Text, Touchable } from '@/shared/ui';

import type { Tab } from '../model/tabs';

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  onPress: () => void;
  newCount?: number;
}

export function TabButton({
  tab,
  isSelected,
  onPress,
  newCount = 0,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${tab.labelKey}`);
  return (
    <Touchable
      role="tab"
      aria-label={newCount > 0 ? t('common.tabs.withNewCount', { label, count: newCount }) : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon
        name={isSelected ? tab.selectedIcon : tab.icon}
        size={sizes.iconLarge}
        color={isSelected ? 'primaryIcon' : 'textTertiary'}
      />
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'textPrimary' : 'textTertiary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </Text>
      <CountBadge count={newCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: sizes.tabBar,
    paddingTop: spacing.xxs,
  },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
});
