import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader speak `message` when it changes, which `role="alert"` alone does not. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
