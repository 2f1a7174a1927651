import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {mapStyles} from '../../constant/mapStyle';
import {createTileReader, unproject} from '../../core/map';
import {clearCentre, createStage, toWorld} from '../../core/map/view';
import {useServices} from '../../hooks/useServices';
import {inBrowser} from '../inBrowser';
import {useThemeName} from '../ThemeProvider';
import {useRig} from './camera/rig';
import {useLooks} from './camera/useLooks';
import {useMoves} from './camera/useMoves';
import {MapCredit} from './MapCredit';
import {MapFault} from './MapFault';
import {MapPicture} from './MapPicture';
import type {CityMapProps} from './mapProps';
import {useStaged} from './useStaged';

export function CityMap(props: CityMapProps) {
  const {covered, onRest} = props;
  const {top, bottom} = props.insets;
  const {land} = mapStyles[useThemeName()];
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const [hasCrashed, setHasCrashed] = useState(false);
  const viewport = useMemo(
    () => (width > 0 ? {width, height, top, bottom} : null),
    [width, height, top, bottom],
  );

  const {city, pack} = useServices();
  const rig = useRig(city.bounds);
  const stage = useMemo(
    () => createStage(createTileReader(pack.tiles), requestAnimationFrame),
    [pack],
  );
  const isDrawn = !covered && !hasCrashed;
  const looks = useLooks(rig, stage, isDrawn ? viewport : null);
  const ask = useMoves(rig, looks, viewport, props);
  const isOpen = useStaged(stage, state => state.overlay !== null);
  const isComplete = useStaged(stage, state => state.complete);
  const isDamaged = useStaged(stage, state => state.damaged);

  // Not on a change of insets: a card that follows the centre would then loop.
  const restingCamera = useStaged(stage, state => state.lastRest?.camera);
  const reportRest = useEffectEvent(() => {
    if (restingCamera && viewport) {
      onRest?.(unproject(toWorld(restingCamera, clearCentre(viewport))));
    }
  });
  useEffect(() => reportRest(), [restingCamera]);

  function measure({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A hidden screen can measure as nothing.
    if (layout.width > 0 && layout.height > 0) {
      setWidth(layout.width);
      setHeight(layout.height);
    }
  }

  function redraw() {
    setHasCrashed(false);
    stage.retry();
  }

  return (
    <View
      testID="map"
      aria-busy={isDrawn && !isComplete}
      onLayout={measure}
      style={[styles.map, {backgroundColor: land}]}>
      {isOpen && viewport && (
        <ErrorBoundary fallback={null} onError={() => setHasCrashed(true)}>
          <MapPicture
            map={props}
            rig={rig}
            viewport={viewport}
            stage={stage}
            ask={ask}
          />
        </ErrorBoundary>
      )}
      <MapCredit bottom={bottom} />
      {(hasCrashed || isDamaged) && (
        <MapFault top={top} bottom={bottom} onRedraw={redraw} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    ...StyleSheet.absoluteFill,
    overflow: 'hidden',
    // A browser would scroll a hidden overflow to show a focused marker.
    ...inBrowser({overflow: 'clip'}),
  },
});
