import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '@/components/TabBar';

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
