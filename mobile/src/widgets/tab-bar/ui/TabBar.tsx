import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles, sizes } from '@/shared/theme';

import { TABS } from '../model/tabs';
import { TabButton } from './TabButton';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const selectedRouteName = state.routes[state.index]?.name;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          onPress={() => navigation.navigate(tab.routeName)}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: sizes.borderWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
