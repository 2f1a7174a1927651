import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** A view's height, from a guess onwards. A hidden view keeps its last height. */
export function useMeasuredHeight(guess: number) {
  const [height, setHeight] = useState(guess);
  const onLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    if (layout.height > 0) {
      setHeight(Math.round(layout.height));
    }
  }, []);
  return [height, onLayout] as const;
}
