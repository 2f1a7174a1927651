import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import type {WorldPoint} from '../../../core/map';
import {PLAIN_TARGET, toScreen, type Target} from '../../../core/map/view';
import {inBrowser} from '../../inBrowser';
import type {Rig} from '../camera/rig';
import {shiftBy} from '../pixels';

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

/**
 * Lies over the city, and each pin stands a fixed share of the way across it.
 * A zoom resizes it, which moves every pin with no animation of its own.
 */
export function Pinboard({
  rig: {camera, span, origin, city},
  children,
}: PinboardProps) {
  const following = useAnimatedStyle(() => ({
    transform: shiftBy(toScreen(camera.get(), origin)),
  }));
  const stretching = useAnimatedStyle(() => ({
    width: (city.right - origin.x) / span.get(),
    height: (city.bottom - origin.y) / span.get(),
  }));
  return (
    <Animated.View style={[styles.board, stretching, following]}>
      {children}
    </Animated.View>
  );
}

/** Holds its child over a point of the world. */
export function Pin({
  rig: {origin, city},
  x,
  y,
  level,
  target: {width, height, lift} = PLAIN_TARGET,
  dimmed,
  ...view
}: PinProps) {
  const place: ViewStyle = {
    left: `${(100 * (x - origin.x)) / (city.right - origin.x)}%`,
    top: `${(100 * (y - origin.y)) / (city.bottom - origin.y)}%`,
    marginLeft: -width / 2,
    marginTop: -height / 2 - lift,
    width,
    height,
    zIndex: LEVELS.indexOf(level),
  };
  return (
    <View
      {...view}
      style={[
        styles.pin,
        view.role === 'button' && styles.button,
        dimmed && styles.dimmed,
        place,
      ]}
    />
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
    alignItems: 'center',
    justifyContent: 'center',
    ...inBrowser({pointerEvents: 'none'}),
  },
  button: {pointerEvents: 'box-none'},
  dimmed: {opacity: 0.6},
});
