import {StyleSheet, View} from 'react-native';
import {Button} from '../../../component/Button';
import {GlyphButton} from '../../../component/GlyphButton';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {size} from '../../../constant';
import type {LiveStation} from '../../../core/stations';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {
  useDeleteWithUndo,
  useSavedStations,
} from '../../../hooks/useSavedStations';
import {stationSaved, useAppDispatch} from '../../../redux';

interface SheetActionsProps {
  station: LiveStation;
  offersRide: boolean;
}

export function SheetActions({station, offersRide}: SheetActionsProps) {
  const text = useText().station;
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();
  const {startTrip} = useAppNavigation();
  const saved = useSavedStations().find(
    entry => entry.station?.id === station.id,
  )?.saved;

  return (
    <>
      <View style={layout.row}>
        <Button
          glyph="walk"
          label={text.walkHere}
          onPress={() => startTrip(station, 'walk')}
          style={layout.fill}
        />
        <GlyphButton
          testID="save-station"
          glyph="star"
          label={saved ? text.unsave : text.save}
          fill="card"
          tone={saved ? 'accentInk' : 'text'}
          filled={saved !== undefined}
          onPress={() =>
            saved ? deleteWithUndo(saved) : dispatch(stationSaved(station))
          }
          style={styles.save}
        />
      </View>
      {offersRide && (
        <Button
          kind="plain"
          glyph="bike"
          label={text.bikeNearby}
          onPress={() => startTrip(station, 'bikeNearby')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  save: {width: size.button, height: size.button},
});
