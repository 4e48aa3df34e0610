import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Phones do not speak an `alert` role by themselves. */
export function useAnnouncement(text: string | null | undefined) {
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
