import {Platform} from 'react-native';

// VoiceOver would read this name aloud. It uses onAccessibilityTap instead.
const ACTIVATE = Platform.select({android: [{name: 'activate'}]});

/**
 * Lets screen readers and keyboards press a marker. Fingers and the mouse are
 * left to the map's own tap, which picks the nearest of overlapping markers.
 */
export function asButton(label: string, press: () => void) {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    // The Nearby list is the keyboard's way through the stations.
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
