import {useEffect, useRef, useState} from 'react';
import type {LatLon} from '../../core/geo';
import {useServices} from '../../hooks/useServices';

/** Where the map rests. A pan redraws the caller only while this is needed. */
export function useMapCentre(isNeeded: boolean) {
  const [centre, setCentre] = useState(useServices().city.centre);
  const latest = useRef(centre);

  useEffect(() => {
    if (isNeeded) {
      setCentre(latest.current);
    }
  }, [isNeeded]);

  function onRest(point: LatLon) {
    latest.current = point;
    if (isNeeded) {
      setCentre(point);
    }
  }

  return [centre, onRest] as const;
}
