import {createContext, useContext} from 'react';

export const OnTripContext = createContext(false);

/** For the tabs: whether the Route screen lies over them. */
export function useIsOnTrip(): boolean {
  return useContext(OnTripContext);
}
