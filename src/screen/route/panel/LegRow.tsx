import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Card} from '../../../component/Card';
import {Glyph} from '../../../component/Glyph';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import type {LiveStation} from '../../../core/stations';
import {remainderOf, totalOf, type Leg, type Trip} from '../../../core/trip';
import {useBoard} from '../../../hooks/feed';
import {formatDuration, type Catalogue} from '../../../localization';

interface LegRowProps {
  trip: Trip;
  index: number;
}

const GLYPHS = {walk: 'walk', ride: 'bike'} as const;

export function LegRow({trip, index}: LegRowProps) {
  const text = useText();
  const leg = trip.legs[index];
  const station = useBoard()?.byId.get(leg.to.id);
  const isDone = index < trip.legIndex;
  const {durationS} =
    index === trip.legIndex ? remainderOf(trip, index) : totalOf([leg]);
  const tone = isDone ? 'muted' : 'text';

  return (
    <View testID="route-leg" accessible style={layout.row}>
      <Card style={styles.disc}>
        <Glyph
          name={isDone ? 'check' : GLYPHS[leg.kind]}
          tone={isDone ? 'muted' : 'accentInk'}
        />
      </Card>
      <View style={layout.fill}>
        <AppText variant="label" tone={tone}>
          {text.route[`${leg.kind}To`](leg.to.name)}
        </AppText>
        <AppText variant="caption" tone="muted">
          {station ? whatAwaits(leg, station, text) : text.station.gone}
        </AppText>
      </View>
      <AppText variant="label" tone={tone}>
        {isDone ? text.route.legDone : formatDuration(durationS)}
      </AppText>
    </View>
  );
}

function whatAwaits(
  {stop}: Leg,
  station: LiveStation,
  text: Catalogue,
): string {
  switch (stop) {
    case 'pickup':
      return text.station.classicBikes(station.classic);
    case 'dock':
      return text.station.docks(station.docksAvailable);
    case 'target':
      return `${text.station.ebikes(station.ebikes)}, ${text.route.category[station.category]}`;
  }
}

const styles = StyleSheet.create({
  disc: {padding: 10},
});
