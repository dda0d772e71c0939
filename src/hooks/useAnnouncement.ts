import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `text` when it appears or changes, because iOS ignores `aria-live`. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text === undefined || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
