import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** A browser needs `role="alert"` or `role="status"` instead. VoiceOver ignores both roles. */
export function announceText(text: string): void {
  if (Platform.OS === 'web') return;
  // Without `queue`, each of a form's errors would interrupt the previous one.
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Has VoiceOver or TalkBack read `text` when it appears or changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
