import { Tabs } from 'expo-router/js-tabs';

import { TABS } from '../tabs';
import { TabBar } from './TabBar';

export function AppTabs() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
