import {AccessibilityInfo, Platform} from 'react-native';

/** Has a screen reader say the message. */
export function announce(message: string): void {
  if (Platform.OS === 'ios') {
    // Unqueued, the next step would cut a warning short.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, {
      queue: true,
    });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
