import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { SettingsButton } from './SettingsButton';

interface TabHeaderProps {
  title: string;
  /** A chip or a button before the Settings button. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: TabHeaderProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-1 pe-2 ps-5">
      <AppText role="heading" variant="title" className="me-2">
        {title}
      </AppText>
      <View className="flex-1 flex-row items-center justify-end">{children}</View>
      <SettingsButton />
    </View>
  );
}
