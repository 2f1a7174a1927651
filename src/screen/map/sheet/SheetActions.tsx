import {StyleSheet, View} from 'react-native';
import {Button} from '../../../component/Button';
import {GlyphButton} from '../../../component/GlyphButton';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {size} from '../../../constant';
import type {LiveStation} from '../../../core/stations';
import type {TripMode} from '../../../core/trip';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {
  useDeleteWithUndo,
  useSavedStations,
} from '../../../hooks/useSavedStations';
import {stationSaved, useAppDispatch} from '../../../redux';

interface SheetActionsProps {
  station: LiveStation;
  offersRide: boolean;
  onLeave: () => void;
}

export function SheetActions({
  station,
  offersRide,
  onLeave,
}: SheetActionsProps) {
  const text = useText().station;
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();
  const {startTrip} = useAppNavigation();
  const saved = useSavedStations().find(
    entry => entry.station?.id === station.id,
  )?.saved;

  function setOff(mode: TripMode) {
    startTrip(station, mode);
    onLeave();
  }

  return (
    <>
      <View style={layout.row}>
        <Button
          glyph="walk"
          label={text.walkHere}
          onPress={() => setOff('walk')}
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
          onPress={() => setOff('bikeNearby')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  save: {width: size.button, height: size.button},
});
