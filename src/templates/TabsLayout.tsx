import { Tabs } from 'expo-router/js-tabs';

import { AppearanceScope } from '@/components/AppearanceScope';
import { ScreenScope } from '@/components/ScreenScope';
import { TabBar, TABS } from '@/components/TabBar';

/**
 * `ScreenScope` replaces `freezeOnBlur`, with which fast switching can leave the wrong tab on
 * screen (software-mansion/react-native-screens#4518).
 */
export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
      tabBar={(props) => (
        <AppearanceScope>
          <TabBar {...props} />
        </AppearanceScope>
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
