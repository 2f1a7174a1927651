import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {layout} from '../../component/layout';
import {useUserPoint, useWhereabouts} from '../../component/LocationProvider';
import {CityMap, type MapHandle} from '../../component/map';
import {MapButtons} from '../../component/MapButtons';
import type {LatLon} from '../../core/geo';
import type {Station} from '../../core/stations';
import {useBoard} from '../../hooks/feed';
import {useServices} from '../../hooks/useServices';
import {SummaryCard} from './card/SummaryCard';
import {MapTopBar} from './MapTopBar';
import {StationSheet} from './sheet/StationSheet';
import {useCardAnswer} from './useCardAnswer';
import {useIsCovered} from './useIsCovered';
import {useMapCentre} from './useMapCentre';
import {useMapLayout} from './useMapLayout';
import {useMarkers} from './useMarkers';
import {useOpeningFrame} from './useOpeningFrame';
import {useRequestedStation} from './useRequestedStation';

const STREET_ZOOM = 15.5;

export function MapScreen() {
  const {city} = useServices();
  const board = useBoard();
  const point = useUserPoint();
  const {setManualPoint} = useWhereabouts();
  const isCovered = useIsCovered();
  const map = useRef<MapHandle>(null);

  const [centre, onRest] = useMapCentre(point === null);
  const answer = useCardAnswer(centre);
  const {opening, leaveCameraAlone} = useOpeningFrame(map, answer);

  const [selected, setSelected] = useState<Station | null>(null);
  const closeSheet = useCallback(() => setSelected(null), []);
  function select(stationId: string) {
    leaveCameraAlone();
    setSelected(board?.byId.get(stationId) ?? null);
  }
  useRequestedStation(station => {
    select(station.id);
    map.current?.centreOn(station, STREET_ZOOM);
  });

  function setPoint(at: LatLon) {
    leaveCameraAlone();
    setManualPoint(at);
  }

  // The sheet is drawn first, and the map makes room for it a moment later.
  const shown = useDeferredValue(selected);
  const markers = useMarkers(answer?.lead?.id, shown?.id);
  const {height, insets, maxSheetHeight, measure} = useMapLayout(
    selected !== null,
  );
  useEffect(() => {
    if (shown && shown === selected) {
      map.current?.reveal(shown);
    }
  }, [shown, selected, insets]);

  return (
    <View style={layout.fill} onLayout={measure.screen}>
      <CityMap
        ref={map}
        covered={isCovered}
        opening={opening}
        closestFrameZoom={STREET_ZOOM}
        insets={insets}
        {...markers}
        rider={point}
        onStationPress={select}
        onPress={point ? closeSheet : setPoint}
        onLongPress={setPoint}
        onGrab={leaveCameraAlone}
        onRest={onRest}
      />
      <MapTopBar isSheetOpen={selected !== null} onLayout={measure.topBar} />
      {selected === null ? (
        <>
          <MapButtons
            map={map}
            insets={insets}
            mapHeight={height}
            onRecentre={() =>
              map.current?.centreOn(point ?? city.centre, STREET_ZOOM)
            }
          />
          <SummaryCard
            answer={answer}
            onSelect={select}
            onLayout={measure.card}
          />
        </>
      ) : (
        <StationSheet
          station={selected}
          maxHeight={maxSheetHeight}
          onLayout={measure.sheet}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
