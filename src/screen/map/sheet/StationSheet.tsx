import {useFocusEffect} from '@react-navigation/native';
import {memo, useCallback} from 'react';
import {BackHandler, Platform, type LayoutChangeEvent} from 'react-native';
import {useText} from '../../../component/LanguageProvider';
import {Note} from '../../../component/Note';
import {Sheet} from '../../../component/Sheet';
import type {Station} from '../../../core/stations';
import {useBoard} from '../../../hooks/feed';
import {SheetHeading} from './SheetHeading';
import {StationDetails} from './StationDetails';

interface StationSheetProps {
  station: Station;
  maxHeight: number;
  onContentLayout: (event: LayoutChangeEvent) => void;
  onClose: () => void;
}

export const StationSheet = memo(
  ({station, maxHeight, onContentLayout, onClose}: StationSheetProps) => {
    const text = useText().station;
    const live = useBoard()?.byId.get(station.id);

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
        enablePanDownToClose
        maxDynamicContentSize={maxHeight}
        onContentLayout={onContentLayout}
        onClose={onClose}>
        <SheetHeading
          name={(live ?? station).name}
          station={live}
          onClose={onClose}
        />
        {live ? (
          <StationDetails key={live.id} station={live} onLeave={onClose} />
        ) : (
          <Note glyph="alert">{`${text.gone}. ${text.goneHelp}`}</Note>
        )}
      </Sheet>
    );
  },
);
