import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../AppText';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';

interface SettingsScreenProps {
  title: string;
  /** Explains the setting, above `children`. */
  introduction?: string;
  /** Stays in view below the content that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function SettingsScreen({ title, introduction, footer, children }: SettingsScreenProps) {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerClassName="gap-5 pb-5 pt-2.5"
      >
        {introduction !== undefined && (
          <AppText color="textSecondary" className="px-5">
            {introduction}
          </AppText>
        )}
        {children}
      </ScrollView>
      {footer}
    </Screen>
  );
}
