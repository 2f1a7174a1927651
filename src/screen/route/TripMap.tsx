import {useEffect, useEffectEvent, useMemo, useRef} from 'react';
import {AfterFirstFrame} from '../../component/AfterFirstFrame';
import {useUserPoint, useWhereabouts} from '../../component/LocationProvider';
import {CityMap, type MapHandle} from '../../component/map';
import {MapButtons} from '../../component/MapButtons';
import type {LiveStation} from '../../core/stations';
import type {Trip} from '../../core/trip';
import {useBoard, useFeedHealth} from '../../hooks/feed';

interface TripMapProps {
  target: LiveStation;
  trip: Trip | null;
  /** No route is coming soon, so the map opens without one. */
  isRouteless: boolean;
  insets: {top: number; bottom: number};
  height: number;
}

const FOLLOWING_ZOOM = 16.5;

/** Shows the whole trip, then follows the rider once they set off. */
export function TripMap({
  target,
  trip,
  isRouteless,
  insets,
  height,
}: TripMapProps) {
  const point = useUserPoint();
  const {origin, setManualPoint} = useWhereabouts();
  const {stale} = useFeedHealth();
  const live = useBoard()?.byId.get(target.id);
  const map = useRef<MapHandle>(null);
  const camera = useRef<'overview' | 'following' | 'byHand'>('overview');

  const legs = trip?.legs;
  const wholeTrip = useMemo(() => legs?.flatMap(({points}) => points), [legs]);
  const bothEnds = point ? [point, target] : [target];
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
    if (wholeTrip && camera.current === 'overview') {
      map.current?.frame(wholeTrip);
    }
  }, [wholeTrip, insets]);

  return (
    <>
      <CityMap
        ref={map}
        opening={wholeTrip ?? (isRouteless ? bothEnds : null)}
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
      <AfterFirstFrame>
        <MapButtons
          map={map}
          insets={insets}
          mapHeight={height}
          onRecentre={follow}
        />
      </AfterFirstFrame>
    </>
  );
}
