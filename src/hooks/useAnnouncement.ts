import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say the message when it changes, on the screen in front. */
export function useAnnouncement(message: string): void {
  useFocusEffect(
    useCallback(() => {
      AccessibilityInfo.announceForAccessibility(message);
    }, [message]),
  );
}
