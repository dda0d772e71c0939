import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppearanceScope } from './AppearanceScope';
import { InlineNotice } from './InlineNotice';

/** A warning over the top of any screen. Its outline separates it from the cards that it covers. */
export function FloatingNotice(noticeProps: ComponentProps<typeof InlineNotice>) {
  const insets = useSafeAreaInsets();
  return (
    <AppearanceScope className="absolute inset-x-3 top-0">
      <View
        className="rounded-card border border-warning bg-surface-raised"
        style={{ marginTop: insets.top }}
      >
        <InlineNotice {...noticeProps} />
      </View>
    </AppearanceScope>
  );
}
