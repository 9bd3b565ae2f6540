import { useNavigation } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { StackActions, useNavigationState } from 'expo-router/react-navigation';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IsScreenShownContext } from '@/data/use-api-query';

import { PlacementContext, placements } from './placement';
import { SideRail } from './side-rail';
import type { Tab } from './tab';
import { TabBar } from './tab-bar';

interface TabNavigatorProps {
  tabs: Tab[];
  hasSideRail?: boolean;
}

export function TabNavigator({ tabs, hasSideRail = false }: TabNavigatorProps) {
  const Bar = hasSideRail ? SideRail : TabBar;
  const stack = useNavigation();
  // One action both closes the side panel and switches the tab, so a form can prevent both.
  const selectTab = (screen: string) => stack.dispatch(StackActions.popTo('(tabs)', { screen }));

  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: hasSideRail ? 'left' : 'bottom' }}
      tabBar={({ state }) => (
        <Bar tabs={tabs} activeName={state.routes[state.index]?.name} onSelect={selectTab} />
      )}
      screenLayout={({ route, children }) => (
        <TabScreen name={route.name} tabs={tabs} hasSideRail={hasSideRail}>
          {children}
        </TabScreen>
      )}
    />
  );
}

function TabScreen({
  name,
  tabs,
  hasSideRail,
  children,
}: PropsWithChildren<TabNavigatorProps & { name: string }>) {
  // Not `useIsFocused`: a tab is still shown while the side panel beside it has the focus.
  const isShown = useNavigationState((state) => state.routes[state.index]?.name === name);
  const isUnderMore = tabs.some((tab) => tab.name === name && tab.isSecondary);
  const barPlacement = isUnderMore ? placements.tabUnderMore : placements.tab;

  return (
    <IsScreenShownContext value={isShown}>
      <PlacementContext value={hasSideRail ? placements.tabBesideRail : barPlacement}>
        <View style={[styles.screen, !isShown && styles.hidden]}>{children}</View>
      </PlacementContext>
    </IsScreenShownContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // In a browser, a tab that is merely covered would still take keyboard focus.
  // iOS would destroy the hidden views, and with them the scroll position.
  hidden: { display: Platform.OS === 'web' ? 'none' : 'flex' },
});
