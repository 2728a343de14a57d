import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar } from '@/widgets/tab-bar';

/** The tabs stay attached, because Android destroys a detached map. */
export function TabsLayout(): ReactElement {
  return (
    <Tabs
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
