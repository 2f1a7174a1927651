import {useEffect, useRef, useState} from 'react';
import type {Fix, LocationPrecision} from '../device/services';
import {useIsForeground} from './useIsForeground';
import {useServices} from './useServices';

// After longer than this in a pocket, the last fix may be blocks away.
const FIX_OUTLIVES_WATCH_MS = 60_000;

const UNKNOWN: {fix: Fix | null; isLost: boolean} = {fix: null, isLost: false};

/** Watches the position while it is allowed and the app is in the foreground. */
export function useFix(precision: LocationPrecision | null) {
  const {location} = useServices();
  const isForeground = useIsForeground();
  const [reading, setReading] = useState(UNKNOWN);
  const stoppedAt = useRef(0);

  useEffect(() => {
    if (!precision || !isForeground) {
      return;
    }
    if (Date.now() - stoppedAt.current > FIX_OUTLIVES_WATCH_MS) {
      setReading(UNKNOWN);
    }
    const stop = location.watch(
      precision,
      fix => setReading({fix, isLost: false}),
      () => setReading(({fix}) => ({fix, isLost: true})),
    );
    return () => {
      stop();
      stoppedAt.current = Date.now();
    };
  }, [precision, isForeground, location]);

  return precision ? reading : UNKNOWN;
}
