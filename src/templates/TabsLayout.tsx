import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '@/components/TabBar';

/**
 * `freezeOnBlur` stays off: fast switching can leave the wrong tab on screen
 * (software-mansion/react-native-screens#4518). Each tab stops its own timers and sensors on blur.
 */
export function TabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
