import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {project} from '../../../core/map';
import {clamp} from '../../../core/map/view';
import {useText} from '../../LanguageProvider';
import {usePalette} from '../../ThemeProvider';
import type {Rig} from '../camera/rig';
import type {CityMapProps} from '../mapProps';
import {Pin} from './Pin';

interface RiderPinProps extends NonNullable<CityMapProps['rider']> {
  rig: Rig;
}

const EQUATOR_M = 40_075_017;
const HALO = {smallest: 46, largest: 240};
const DOT = {width: 20, height: 20, lift: 0};
const DROP = {width: 26, height: 36, lift: 17};
const DROP_OUTLINE = 'M13 34C9 27 2 21 2 13a11 11 0 0 1 22 0c0 8-7 14-11 21z';

/** A dot in a halo as wide as the fix's error, or a drop at a chosen point. */
export const RiderPin = memo(function RiderPinView({
  rig,
  lat,
  lon,
  source,
  accuracyM,
}: RiderPinProps) {
  const text = useText();
  const palette = usePalette();
  const {span} = rig;
  const across =
    (2 * accuracyM) / (EQUATOR_M * Math.cos((lat * Math.PI) / 180));
  const spread = useAnimatedStyle(() => ({
    transform: [
      {
        scale:
          clamp(across / span.get(), HALO.smallest, HALO.largest) /
          HALO.largest,
      },
    ],
  }));
  const spot = {rig, ...project({lat, lon})};

  if (source === 'manual') {
    return (
      <Pin
        {...spot}
        testID="rider-manual"
        accessible
        role="img"
        aria-label={text.map.chosenPoint}
        level="rider"
        target={DROP}>
        <Svg width={DROP.width} height={DROP.height}>
          <Path
            d={DROP_OUTLINE}
            fill={palette.rider}
            stroke={palette.paper}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={13} cy={13} r={4} fill={palette.paper} />
        </Svg>
      </Pin>
    );
  }
  return (
    <>
      <Pin {...spot} level="halo">
        <Animated.View
          style={[styles.halo, {backgroundColor: palette.rider}, spread]}
        />
      </Pin>
      <Pin
        {...spot}
        testID="rider"
        accessible
        role="img"
        aria-label={text.map.rider}
        level="rider"
        target={DOT}>
        <View
          style={[
            styles.dot,
            {backgroundColor: palette.rider, borderColor: palette.paper},
          ]}
        />
      </Pin>
    </>
  );
});

const styles = StyleSheet.create({
  halo: {
    width: HALO.largest,
    height: HALO.largest,
    borderRadius: HALO.largest / 2,
    opacity: 0.2,
  },
  dot: {
    width: DOT.width,
    height: DOT.height,
    borderRadius: DOT.width / 2,
    borderWidth: 3,
  },
});
