import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A chip, caption or button at the end of the line. */
  children?: ReactNode;
}

export function SectionHeader({ title, children }: SectionHeaderProps) {
  return (
    <View className="mb-2.5 mt-7 min-h-7 flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText role="heading" variant="heading" className="shrink">
        {title}
      </AppText>
      {children}
    </View>
  );
}
