import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {scheduleOnUI} from 'react-native-worklets';
import {MIN_ZOOM} from '../../../core/map';
import {
  cameraAt,
  centreMove,
  frameMove,
  keepOverCity,
  revealMove,
  zoomMove,
  type Camera,
  type Move,
  type Viewport,
} from '../../../core/map/view';
import {useServices} from '../../../hooks/useServices';
import type {CityMapProps} from '../mapProps';
import {fly, jump, type Rig} from './rig';

const FLIGHT_MS = 320;

/**
 * Opens the map and runs its handle. Moves wait for the next render, so they
 * see insets that were set with them, and none is lost before the map opens.
 */
export function useMoves(
  rig: Rig,
  viewport: Viewport | null,
  {ref, opening}: CityMapProps,
): (move: Move) => void {
  const {city} = useServices();
  const waiting = useRef<Move[]>([]);
  const hasOpened = useRef(false);
  const [asked, setAsked] = useState(0);

  const ask = useCallback((move: Move) => {
    waiting.current.push(move);
    setAsked(count => count + 1);
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      frame: points => ask(frameMove(points, city)),
      reveal: point => ask(revealMove(point)),
      centreOn: (point, minZoom) => ask(centreMove(point, minZoom)),
      zoomBy: levels => ask(zoomMove(levels)),
    }),
    [ask, city],
  );

  useEffect(() => {
    if (!viewport) {
      return;
    }
    const follow = (from: Camera, move: Move) => {
      const to = move(from, viewport);
      return to === from ? from : keepOverCity(to, viewport, rig.city);
    };
    if (!hasOpened.current && opening) {
      hasOpened.current = true;
      const moves = [frameMove(opening, city), ...waiting.current.splice(0)];
      scheduleOnUI(
        jump,
        rig,
        moves.reduce(follow, cameraAt(city.centre, MIN_ZOOM, viewport)),
      );
    } else if (hasOpened.current && waiting.current.length > 0) {
      const from = rig.goal.get() ?? rig.camera.get();
      const to = waiting.current.splice(0).reduce(follow, from);
      if (to !== from && !rig.isDragged.get() && !rig.isPinched.get()) {
        scheduleOnUI(fly, rig, to, FLIGHT_MS);
      }
    }
  }, [asked, city, opening, rig, viewport]);

  return ask;
}
