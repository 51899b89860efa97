import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Browsers speak an alert by its role. A phone's screen reader has to be told. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
