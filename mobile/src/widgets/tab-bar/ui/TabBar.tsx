import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Animated } from 'react-native';

import { countNewMatches, useOrders } from '@/entities/search-order';
import { useUser } from '@/entities/session';
import { defineStyles, sizes } from '@/shared/theme';

import { TabButton } from './TabButton';
import { TABS } from '../model/tabs';

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { data: orders = [] } = useOrders(useUser()?.id);
  const selectedRoute = state.routes[state.index];
  const screenStyle = selectedRoute && descriptors[selectedRoute.key]?.options.tabBarStyle;
  return (
    <Animated.View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }, screenStyle]}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRoute?.name}
          newCount={tab.routeName === 'alerts' ? countNewMatches(orders) : 0}
          onPress={() => navigation.navigate(tab.routeName)}
        />
      ))}
    </Animated.View>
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
