import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InlineNotice } from './InlineNotice';

/** A warning over the top of any screen. Its outline separates it from the cards that it covers. */
export function FloatingNotice(noticeProps: ComponentProps<typeof InlineNotice>) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="absolute inset-x-3 rounded-card border border-warning bg-surface-raised"
      style={{ top: insets.top }}
    >
      <InlineNotice {...noticeProps} />
    </View>
  );
}
