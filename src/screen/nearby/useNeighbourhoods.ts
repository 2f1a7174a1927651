import {useEffect, useState} from 'react';
import type {LatLon} from '../../core/geo';
import {loadNeighbourhoods} from '../../core/map';
import {useServices} from '../../hooks/useServices';

type NeighbourhoodOf = (point: LatLon) => string | null;

export function useNeighbourhoods(): NeighbourhoodOf | undefined {
  const {pack} = useServices();
  const [lookup, setLookup] = useState<NeighbourhoodOf>();
  useEffect(() => {
    loadNeighbourhoods(pack.tiles).then(
      loaded => setLookup(() => loaded),
      // Rows do without the names if the pack is damaged; the map reports that.
      () => {},
    );
  }, [pack]);
  return lookup;
}
