import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {MAX_ZOOM, type WorldPoint} from '../../../core/map';
import {
  PLAIN_TARGET,
  spanAt,
  toScreen,
  type Target,
} from '../../../core/map/view';
import type {Rig} from '../camera/rig';
import {inBrowser, shiftBy} from '../pixels';

interface PinboardProps {
  rig: Rig;
  children: ReactNode;
}

interface PinProps extends WorldPoint, Omit<ViewProps, 'style'> {
  rig: Rig;
  level: (typeof LEVELS)[number];
  target?: Target;
  dimmed?: boolean;
}

/** From the bottom up. */
const LEVELS = [
  'halo',
  'paid',
  'counted',
  'cluster',
  'free',
  'stop',
  'rider',
  'featured',
] as const;

/** Carries every pin through a pan. It is never scaled, so neither are they. */
export function Pinboard({
  rig: {camera, origin, city},
  children,
}: PinboardProps) {
  const following = useAnimatedStyle(() => ({
    transform: shiftBy(toScreen(camera.get(), origin)),
  }));
  // TalkBack cannot reach a view outside its parent. An empty one costs nothing.
  const width = Math.ceil((city.right - origin.x) / spanAt(MAX_ZOOM));
  const height = Math.ceil((city.bottom - origin.y) / spanAt(MAX_ZOOM));
  return (
    <Animated.View style={[styles.board, {width, height}, following]}>
      {children}
    </Animated.View>
  );
}

/** Holds its child over a point of the world. */
export function Pin({
  rig: {span, origin},
  x,
  y,
  level,
  target: {width, height, lift} = PLAIN_TARGET,
  dimmed,
  ...view
}: PinProps) {
  const east = x - origin.x;
  const south = y - origin.y;
  const following = useAnimatedStyle(() => ({
    transform: shiftBy({
      x: east / span.get() - width / 2,
      y: south / span.get() - height / 2 - lift,
    }),
  }));
  const zIndex = LEVELS.indexOf(level);
  return (
    <Animated.View style={[styles.pin, {width, height, zIndex}, following]}>
      <View
        {...view}
        style={[
          styles.face,
          view.role === 'button' && styles.button,
          dimmed && styles.dimmed,
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  board: {
    position: 'absolute',
    left: 0,
    top: 0,
    ...inBrowser({willChange: 'transform'}),
  },
  // Only what is drawn takes a click, so no empty corner covers a neighbour.
  pin: {
    position: 'absolute',
    left: 0,
    top: 0,
    ...inBrowser({pointerEvents: 'none'}),
  },
  button: {pointerEvents: 'box-none'},
  face: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  dimmed: {opacity: 0.6},
});
