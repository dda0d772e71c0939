import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

interface FormScreenProps {
  title: string;
  scrollRef?: Ref<ScrollView>;
  /** A button that stays in view. */
  footer: ReactNode;
  children: ReactNode;
}

/** A screen whose content scrolls in the space above the keyboard. */
export function FormScreen({ title, scrollRef, footer, children }: FormScreenProps) {
  return (
    <Screen>
      <StackHeader title={title} />
      {/* Android draws edge to edge, so like iOS it does not resize the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerClassName="grow gap-4 px-5 pt-3"
        >
          {children}
        </ScrollView>
        <View className="px-5 pb-3 pt-2.5">{footer}</View>
      </KeyboardAvoidingView>
    </Screen>
  );
}
