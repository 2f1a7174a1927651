import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {useUserPoint, useWhereabouts} from '../../component/LocationProvider';
import {CityMap, type MapHandle} from '../../component/map';
import {MapButtons} from '../../component/MapButtons';
import type {LiveStation} from '../../core/stations';
import type {Trip} from '../../core/trip';
import {useBoard, useFeedHealth} from '../../hooks/feed';

interface TripMapProps {
  target: LiveStation;
  trip: Trip | null;
  insets: {top: number; bottom: number};
  height: number;
}

const FOLLOWING_ZOOM = 16.5;

/** Shows the whole trip, then follows the rider once they set off. */
export function TripMap({target, trip, insets, height}: TripMapProps) {
  const point = useUserPoint();
  const {origin, setManualPoint} = useWhereabouts();
  const {stale} = useFeedHealth();
  const live = useBoard()?.byId.get(target.id);
  const map = useRef<MapHandle>(null);
  const camera = useRef<'overview' | 'following' | 'byHand'>('overview');

  const legs = trip?.legs;
  const hasMarker = live !== undefined && live.category !== 'none';
  const stations = useMemo(() => (hasMarker ? [live] : []), [hasMarker, live]);
  const featuredIds = useMemo(() => [target.id], [target]);
  const stops = useMemo(
    () => [
      ...(legs ?? []).map(({to}) => to).filter(({id}) => id !== target.id),
      ...(hasMarker ? [] : [target]),
    ],
    [legs, target, hasMarker],
  );

  function follow() {
    camera.current = 'following';
    map.current?.centreOn(point ?? target, FOLLOWING_ZOOM);
  }
  const setOffFrom = useRef(origin);
  const onMove = useEffectEvent(() => {
    if (
      origin &&
      setOffFrom.current &&
      origin !== setOffFrom.current &&
      camera.current !== 'byHand'
    ) {
      follow();
    }
    setOffFrom.current ??= origin;
  });
  useEffect(() => onMove(), [origin]);

  const onResize = useEffectEvent(
    () => camera.current === 'following' && follow(),
  );
  useEffect(() => {
    onResize();
  }, [insets]);

  useEffect(() => {
    camera.current = 'overview';
  }, [target.id]);
  useEffect(() => {
    if (legs && camera.current === 'overview') {
      map.current?.frame([target, ...legs.flatMap(({points}) => points)]);
    }
  }, [legs, target, insets]);

  return (
    <>
      <CityMap
        ref={map}
        opening={point ? [point, target] : [target]}
        closestFrameZoom={FOLLOWING_ZOOM}
        insets={insets}
        stations={stations}
        featuredIds={featuredIds}
        dimmed={stale}
        rider={point}
        lines={legs}
        stops={stops}
        onPress={point ? undefined : setManualPoint}
        onLongPress={setManualPoint}
        onGrab={() => {
          camera.current = 'byHand';
        }}
      />
      <MapButtons
        map={map}
        insets={insets}
        mapHeight={height}
        onRecentre={follow}
      />
    </>
  );
}
