import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {announce} from '../device/announce';

/** Has a screen reader say the message when it changes, on the screen in front. */
export function useAnnouncement(message: string): void {
  useFocusEffect(useCallback(() => announce(message), [message]));
}
