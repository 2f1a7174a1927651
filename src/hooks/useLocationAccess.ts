import {useCallback, useEffect, useRef, useState} from 'react';
import type {LocationAccess} from '../device/services';
import {useIsForeground} from './useIsForeground';
import {useServices} from './useServices';

/** The permission, null until it is known, and a way to ask for it. */
export function useLocationAccess() {
  const {location} = useServices();
  const isForeground = useIsForeground();
  const [access, setAccess] = useState<LocationAccess | null>(null);
  const isAsking = useRef(false);

  useEffect(() => {
    // Android's own dialog backgrounds the app, and its answer knows more than a check.
    if (isForeground && !isAsking.current) {
      location.checkAccess().then(setAccess, () => setAccess('denied'));
    }
  }, [isForeground, location]);

  const requestAccess = useCallback(async () => {
    isAsking.current = true;
    await location.requestAccess().then(setAccess, () => setAccess('denied'));
    isAsking.current = false;
  }, [location]);

  return {access, requestAccess};
}
