import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';

import { ThemeScope } from './ThemeScope';

interface OverlayProps {
  /** Called on a tap outside the content and on Android's back button. */
  onClose: () => void;
  /** Positions the content. */
  className: string;
  children: ReactNode;
}

/** A modal layer over a dimmed screen. It is open for as long as it is mounted. */
export function Overlay({ onClose, className, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeScope className="flex-1">
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          <View className={`flex-1 bg-scrim ${className}`} onAccessibilityEscape={onClose}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="absolute inset-0" />
            {children}
          </View>
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
