import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {spanAt, STREET_ZOOM, toScreen, type Stage} from '../../core/map/view';
import {inBrowser} from '../inBrowser';
import type {Rig} from './camera/rig';
import {shiftBy} from './pixels';
import {useStaged} from './useStaged';

interface GroundProps {
  rig: Rig;
  stage: Stage;
  children: ReactNode;
}

interface SheetProps {
  /** The camera's span for which its children are drawn. */
  span: number;
  children: ReactNode;
}

// The ground's own scale never changes, so no redraw has to land in the same
// frame as a change of transform on the UI thread.
const GROUND_SPAN = spanAt(STREET_ZOOM);

/** The one view that moves and scales everything that lies on the ground. */
export function Ground({rig: {camera, origin}, stage, children}: GroundProps) {
  const isComplete = useStaged(stage, state => state.complete);
  const following = useAnimatedStyle(() => ({
    transform: [
      ...shiftBy(toScreen(camera.get(), origin)),
      {scale: GROUND_SPAN / camera.get().span},
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.layer,
        styles.ground,
        !isComplete && styles.moving,
        following,
      ]}>
      {children}
    </Animated.View>
  );
}

/** Undoes the ground's scale at one span, where its children are then sharp. */
export function Sheet({span, children}: SheetProps) {
  return (
    <View style={[styles.layer, {transform: [{scale: span / GROUND_SPAN}]}]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {...StyleSheet.absoluteFill, transformOrigin: 'left top'},
  ground: {pointerEvents: 'none'},
  // Left on at rest, it would keep tiles at the scale of their first frame.
  moving: inBrowser({willChange: 'transform'}),
});
