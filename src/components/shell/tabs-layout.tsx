import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/api/profile/hooks';
import { useRefetchStale } from '@/api/use-refetch-stale';
import { TabBar } from '@/ui/layout/tab-bar';

import { PRELOADED_ROUTE_NAMES, TAB_ROUTE_NAMES, TABS_BY_ROLE } from './tabs';
import { useShouldPreload } from './use-should-preload';

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const tabs = TABS_BY_ROLE[useProfile().role];
  const refetchStale = useRefetchStale();
  const preloadedNames = useShouldPreload() ? PRELOADED_ROUTE_NAMES : [];

  function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
    return (
      <TabBar
        tabs={tabs.map((tab) => ({ ...tab, label: t(`shell.tabs.${tab.labelKey}`) }))}
        activeName={state.routes[state.index]?.name}
        onSelect={(name) => navigation.navigate(name)}
      />
    );
  }

  return (
    <Tabs
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
      // A tab stays mounted while other people change its data.
      screenListeners={{ focus: refetchStale }}
    >
      {TAB_ROUTE_NAMES.map((name) => (
        <Tabs.Protected key={name} guard={tabs.some((tab) => tab.name === name)}>
          <Tabs.Screen name={name} options={{ lazy: !preloadedNames.includes(name) }} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
