import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {Move, Scene, TileStage} from '../../core/map/view';
import type {Rig} from './camera/rig';
import {useDragAndPinch} from './camera/useDragAndPinch';
import {usePresses} from './camera/usePresses';
import {Ground} from './Ground';
import {Lines} from './Lines';
import type {CityMapProps} from './mapProps';
import {Markers} from './marker/Markers';
import {Pinboard} from './marker/Pin';
import {RiderPin} from './marker/RiderPin';
import {StopPin} from './marker/StopPin';
import {useMarkers} from './marker/useMarkers';
import {Tiles} from './Tiles';
import {useOverlayScene} from './useOverlayScene';
import {useStableCallback} from './useStableCallback';

interface MapPictureProps {
  map: CityMapProps;
  rig: Rig;
  scene: Scene;
  stage: TileStage;
  ask: (move: Move) => void;
}

/** Everything that is drawn once the map has opened, and the gestures on it. */
export function MapPicture({map, rig, scene, stage, ask}: MapPictureProps) {
  const {lines, stops, rider, dimmed} = map;
  const overlayScene = useOverlayScene(scene, stage);
  const {markers, countedIds} = useMarkers(overlayScene, map);
  const openStation = useStableCallback(map.onStationPress);
  const onGrab = useStableCallback(map.onGrab);
  const dragAndPinch = useDragAndPinch(rig, scene.viewport, onGrab);
  const {presses, openCluster} = usePresses(rig, markers, ask, map);
  const gesture = useMemo(
    () => Gesture.Race(dragAndPinch, presses),
    [dragAndPinch, presses],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Ground rig={rig}>
          <Tiles stage={stage} origin={rig.origin} />
          {lines && (
            <Lines lines={lines} scene={overlayScene} origin={rig.origin} />
          )}
        </Ground>
        <Pinboard rig={rig}>
          <Markers
            rig={rig}
            markers={markers}
            countedIds={countedIds}
            dimmed={dimmed}
            onOpenStation={openStation}
            onOpenCluster={openCluster}
          />
          {stops?.map(({lat, lon}, i) => (
            <StopPin key={i} rig={rig} lat={lat} lon={lon} number={i + 1} />
          ))}
          {rider && <RiderPin rig={rig} {...rider} />}
        </Pinboard>
      </View>
    </GestureDetector>
  );
}
