import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

export const TABS = [
  {
    routeName: 'index',
    labelKey: 'tabs.today',
    icon: 'weather-sunset',
    selectedIcon: 'weather-sunset',
  },
  {
    routeName: 'sky-map',
    labelKey: 'tabs.skyMap',
    icon: 'star-four-points-outline',
    selectedIcon: 'star-four-points',
  },
  { routeName: 'qibla', labelKey: 'tabs.qibla', icon: 'compass-outline', selectedIcon: 'compass' },
  {
    routeName: 'heritage',
    labelKey: 'tabs.heritage',
    icon: 'book-open-page-variant-outline',
    selectedIcon: 'book-open-page-variant',
  },
] as const;

/** Four labels share the screen's width, so they scale less than other text. */
const MAX_LABEL_SCALE = 1.15;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isSelected: boolean;
  navigation: TabBarProps['navigation'];
}

/** Memoised, because the navigator renders the bar twice for each tab that opens. */
const TabButton = memo(function TabButton({ tab, isSelected, navigation }: TabButtonProps) {
  const { t } = useTranslation();
  const { isRedMode } = useTheme();
  const color = isSelected ? 'accent' : 'textTertiary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={() => navigation.navigate(tab.routeName)}
      className="h-[52px] flex-1 items-center justify-center"
    >
      {isSelected && isRedMode && <View className="absolute -top-px h-0.5 w-11 bg-accent" />}
      <Icon name={isSelected ? tab.selectedIcon : tab.icon} size={24} color={color} />
      <AppText
        variant="caption"
        weight={isSelected ? 'semibold' : 'regular'}
        color={color}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {t(tab.labelKey)}
      </AppText>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: TabBarProps) {
  const selectedRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      testID="tab-bar"
      className="flex-row border-t border-border bg-canvas px-2"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isSelected={tab.routeName === selectedRouteName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}
