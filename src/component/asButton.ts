import {Platform} from 'react-native';

// VoiceOver would read this name aloud. It uses onAccessibilityTap instead.
const ACTIVATE = Platform.select({android: [{name: 'activate'}]});

/** Lets a screen reader press a view whose touches belong to a gesture. */
export function asButton(label: string, press: () => void) {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    // A keyboard has real buttons for the same things.
    tabIndex: -1,
    accessibilityActions: ACTIVATE,
    onAccessibilityAction: press,
    onAccessibilityTap: press,
    onClick({nativeEvent}: {nativeEvent: {detail?: number}}) {
      const isFromPointer = Boolean(nativeEvent.detail);
      if (!isFromPointer) {
        press();
      }
    },
  } as const;
}
