import {useEffect, useEffectEvent} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Reads `message` aloud when it appears, because VoiceOver has no live regions. */
export function useErrorAnnouncement(message: string | undefined): void {
  // A message can change with each keystroke, as a count of characters does.
  const hasMessage = !!message;
  const announceMessage = useEffectEvent(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  });
  useEffect(() => announceMessage(), [hasMessage]);
}
