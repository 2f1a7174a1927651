import {StyleSheet, View} from 'react-native';
import {AppText} from '../../component/AppText';
import {Card} from '../../component/Card';
import {Facts} from '../../component/Facts';
import {Glyph} from '../../component/Glyph';
import {useText} from '../../component/LanguageProvider';
import {layout} from '../../component/layout';
import {StationSummary} from '../../component/StationSummary';
import {usePalette} from '../../component/ThemeProvider';
import {Touchable} from '../../component/Touchable';
import {space} from '../../constant';
import type {SavedStation} from '../../core/saved';
import {useBoard} from '../../hooks/feed';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDeleteWithUndo, type SavedEntry} from '../../hooks/useSavedStations';

interface SavedRowProps extends SavedEntry {
  onRename: (saved: SavedStation) => void;
}

export function SavedRow({saved, station, onRename}: SavedRowProps) {
  const text = useText();
  const palette = usePalette();
  const {showOnMap} = useAppNavigation();
  const deleteWithUndo = useDeleteWithUndo();
  const absence = useBoard() ? text.station.gone : text.saved.waiting;
  const name = station?.name ?? saved.stationName;

  const summary = (
    <StationSummary title={saved.label} station={station}>
      {name !== saved.label && <AppText variant="caption">{name}</AppText>}
      <Facts
        facts={
          station
            ? [
                text.station.ebikes(station.ebikes),
                text.station.classic(station.classic),
                text.station.docks(station.docksAvailable),
              ]
            : [absence]
        }
      />
    </StationSummary>
  );
  const actions = [
    {id: 'rename', onPress: () => onRename(saved)},
    {id: 'delete', onPress: () => deleteWithUndo(saved)},
  ] as const;

  return (
    <Card testID="saved-row" style={styles.card}>
      {station ? (
        <Touchable onPress={() => showOnMap(station.id)} style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View accessible style={styles.summary}>
          {summary}
        </View>
      )}
      <View
        style={[
          layout.wrappingRow,
          styles.actions,
          {borderColor: palette.background},
        ]}>
        {actions.map(({id, onPress}) => (
          <Touchable
            key={id}
            aria-label={text.saved[id]}
            accessibilityHint={saved.label}
            onPress={onPress}
            style={[layout.row, styles.action]}>
            <Glyph name={id} tone="muted" size={16} />
            <AppText variant="label" tone="muted">
              {text.saved[id]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0},
  summary: {padding: space.lg},
  actions: {borderTopWidth: 1},
  action: {flexGrow: 1, gap: space.sm},
});
