import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  /** The system bars to stay clear of. In a tab, the tab bar already clears the bottom one. */
  edges?: readonly ('top' | 'bottom')[];
  children: ReactNode;
}

export function Screen({ edges = ['top', 'bottom'], children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const paddingTop = edges.includes('top') ? insets.top : 0;
  const paddingBottom = edges.includes('bottom') ? insets.bottom : 0;

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop, paddingBottom }}>
      {children}
    </View>
  );
}
