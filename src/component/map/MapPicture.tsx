import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  createMarkerSource,
  type Move,
  type Stage,
  type Viewport,
} from '../../core/map/view';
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
import {Tiles} from './Tiles';
import {useStableCallback} from './useStableCallback';

interface MapPictureProps {
  map: CityMapProps;
  rig: Rig;
  viewport: Viewport;
  stage: Stage;
  ask: (move: Move) => void;
}

/** Everything that is drawn once the map has opened, and the gestures on it. */
export function MapPicture({map, rig, viewport, stage, ask}: MapPictureProps) {
  const {stations, featuredIds, lines, stops, rider, dimmed} = map;
  const source = useMemo(
    () => createMarkerSource(stations, featuredIds),
    [stations, featuredIds],
  );
  const openStation = useStableCallback(map.onStationPress);
  const onGrab = useStableCallback(map.onGrab);
  const dragAndPinch = useDragAndPinch(rig, viewport, onGrab);
  const {presses, openCluster} = usePresses(rig, stage, source, ask, map);
  const gesture = useMemo(
    () => Gesture.Race(dragAndPinch, presses),
    [dragAndPinch, presses],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Ground rig={rig} stage={stage}>
          <Tiles stage={stage} origin={rig.origin} />
          {lines && <Lines lines={lines} stage={stage} origin={rig.origin} />}
        </Ground>
        <Pinboard rig={rig}>
          <Markers
            rig={rig}
            stage={stage}
            source={source}
            rider={rider}
            dimmed={dimmed}
            onOpenStation={openStation}
            onOpenCluster={openCluster}
          />
          {stops?.map(({lat, lon}, i) => (
            <StopPin
              key={i}
              rig={rig}
              lat={lat}
              lon={lon}
              number={i + 1}
              isAlone={stops.length === 1}
            />
          ))}
          {rider && <RiderPin rig={rig} {...rider} />}
        </Pinboard>
      </View>
    </GestureDetector>
  );
}
