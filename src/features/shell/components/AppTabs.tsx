import { Tabs } from 'expo-router/js-tabs';
import { useMemo, type PropsWithChildren } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { HIDDEN_TAB_BAR_STYLE } from '@/src/components/ui/tabBarStyle';
import { useScreenLayout } from '@/src/components/ui/useScreenLayout';

import { TABS } from '../tabs';
import { TAB_RAIL_WIDTH, TabBar } from './TabBar';

export function AppTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children, options }) => (
        <TabSafeArea isTabBarHidden={options.tabBarStyle === HIDDEN_TAB_BAR_STYLE}>
          {children}
        </TabSafeArea>
      )}
      tabBar={props => <TabBar {...props} />}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

/** Adds the tab rail to the left inset, so that a screen avoids it as it avoids a notch. */
function TabSafeArea({ isTabBarHidden, children }: PropsWithChildren<{ isTabBarHidden: boolean }>) {
  const insets = useSafeAreaInsets();
  const railWidth = useScreenLayout().isPhoneLandscape && !isTabBarHidden ? TAB_RAIL_WIDTH : 0;
  const screenInsets = useMemo(
    () => ({ ...insets, left: insets.left + railWidth }),
    [insets, railWidth]
  );

  return <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>;
}
