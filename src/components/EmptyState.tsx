import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';

interface EmptyStateProps {
  /** The screen's instrument in grey outline, or an icon's name. */
  illustration: IconName | ReactElement;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

function RingedIcon({ name }: { name: IconName }) {
  return (
    <View className="size-32 items-center justify-center rounded-full border border-border">
      <View className="size-24 items-center justify-center rounded-full border border-border-strong">
        <Icon name={name} size={40} color="textTertiary" />
      </View>
    </View>
  );
}

/** Fills the space it is given, and scrolls when that is too small. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow justify-center p-5"
    >
      <View className="mb-7 items-center">
        {typeof illustration === 'string' ? <RingedIcon name={illustration} /> : illustration}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" className="mt-2 px-3">
        {message}
      </AppText>
      <View className="mt-7 gap-2.5">{children}</View>
    </ScrollView>
  );
}
