import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const SETTLE_MS = 300;

/** Pairs with `aria-live`, which Android and browsers read aloud and iOS does not. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const timer = setTimeout(() => AccessibilityInfo.announceForAccessibility(text), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [text]);
}
