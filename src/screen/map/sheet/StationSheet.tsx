import {useFocusEffect} from '@react-navigation/native';
import {memo, useCallback, useEffect} from 'react';
import {BackHandler, Platform, type LayoutChangeEvent} from 'react-native';
import {useText} from '../../../component/LanguageProvider';
import {Note} from '../../../component/Note';
import {Sheet} from '../../../component/Sheet';
import type {Station} from '../../../core/stations';
import {useBoard} from '../../../hooks/feed';
import {ROUTE_OPENING_MS, useIsOnTrip} from '../../../hooks/useIsOnTrip';
import {SheetHeading} from './SheetHeading';
import {StationDetails} from './StationDetails';

interface StationSheetProps {
  station: Station;
  maxHeight: number;
  onLayout: (event: LayoutChangeEvent) => void;
  onClose: () => void;
}

export const StationSheet = memo(
  ({station, maxHeight, onLayout, onClose}: StationSheetProps) => {
    const text = useText().station;
    const live = useBoard()?.byId.get(station.id);

    const isOnTrip = useIsOnTrip();
    useEffect(() => {
      if (isOnTrip) {
        const timer = setTimeout(onClose, ROUTE_OPENING_MS);
        return () => {
          clearTimeout(timer);
          onClose();
        };
      }
    }, [isOnTrip, onClose]);

    const closeIfDown = useCallback(
      (isUpwards: boolean) => isUpwards || onClose(),
      [onClose],
    );

    useFocusEffect(
      useCallback(() => {
        if (Platform.OS === 'android') {
          const back = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
          });
          return () => back.remove();
        }
      }, [onClose]),
    );

    return (
      <Sheet
        testID="station-sheet"
        style={{maxHeight}}
        onLayout={onLayout}
        onPull={closeIfDown}
        heading={
          <SheetHeading
            name={(live ?? station).name}
            station={live}
            onClose={onClose}
          />
        }>
        {live ? (
          <StationDetails key={live.id} station={live} />
        ) : (
          <Note glyph="alert">{`${text.gone}. ${text.goneHelp}`}</Note>
        )}
      </Sheet>
    );
  },
);
