import {createContext, useContext} from 'react';

/** The tabs put off tidying up for this long, so that the route is drawn first. */
export const ROUTE_OPENING_MS = 1200;

export const OnTripContext = createContext(false);

/** For the tabs: whether the Route screen lies over them. */
export function useIsOnTrip(): boolean {
  return useContext(OnTripContext);
}
