import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Long enough that a message which changes with each keystroke is announced only once. */
const ANNOUNCEMENT_DELAY_MS = 600;

/** Announces `message` to screen readers whenever it changes. iOS has no live regions. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}

/** Announces each `message` without a delay. It suits a message that is already debounced. */
export function useImmediateAnnouncement(message: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
