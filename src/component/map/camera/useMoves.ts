import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {Easing} from 'react-native-reanimated';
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
import type {useLooks} from './useLooks';

// The slow start lets the first tiles be drawn before they are in view.
const FLIGHT = {duration: 320, easing: Easing.inOut(Easing.quad)};

/**
 * Opens the map and runs its handle. Moves wait for the next render, so they
 * see insets that were set with them, and none is lost before the map opens.
 */
export function useMoves(
  rig: Rig,
  {latest, expectFlight}: ReturnType<typeof useLooks>,
  viewport: Viewport | null,
  {ref, opening, closestFrameZoom}: CityMapProps,
) {
  const {city} = useServices();
  const waiting = useRef<Move[]>([]);
  const lastOrder = useRef<{to: Camera; seen?: Camera}>(null);
  const [asked, setAsked] = useState(0);

  const ask = useCallback((move: Move) => {
    waiting.current.push(move);
    setAsked(count => count + 1);
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      frame: points => ask(frameMove(points, city, closestFrameZoom)),
      reveal: point => ask(revealMove(point)),
      centreOn: (point, minZoom) => ask(centreMove(point, minZoom)),
      zoomBy: levels => ask(zoomMove(levels)),
    }),
    [ask, city, closestFrameZoom],
  );

  useEffect(() => {
    if (!viewport) {
      return;
    }
    const follow = (from: Camera, move: Move) => {
      const to = move(from, viewport);
      return to === from ? from : keepOverCity(to, viewport, rig.city);
    };
    const seen = latest.current?.camera;
    const last = lastOrder.current;
    if (!last && opening) {
      const moves = [
        frameMove(opening, city, closestFrameZoom),
        ...waiting.current.splice(0),
      ];
      const to = moves.reduce(
        follow,
        cameraAt(city.centre, MIN_ZOOM, viewport),
      );
      lastOrder.current = {to, seen};
      jump(rig, to);
    } else if (last && waiting.current.length > 0) {
      // Until the UI thread has reported, it may not have had the last order.
      const from =
        last.seen === seen ? last.to : (rig.goal.get() ?? rig.camera.get());
      const to = waiting.current.splice(0).reduce(follow, from);
      const isThere =
        to.x === from.x && to.y === from.y && to.span === from.span;
      if (!isThere && !rig.isDragged.get() && !rig.isPinched.get()) {
        expectFlight(seen ?? from, to);
        lastOrder.current = {to, seen: latest.current?.camera};
        fly(rig, to, FLIGHT);
      }
    }
  }, [
    asked,
    city,
    closestFrameZoom,
    expectFlight,
    latest,
    opening,
    rig,
    viewport,
  ]);

  return ask;
}
