import {useDeferredValue} from 'react';

/** False at mount, then true in a render that holds up no tap or gesture. */
export function useIsPastFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
