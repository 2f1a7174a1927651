import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../constant';
import type {LiveStation} from '../core/stations';
import {useFeedHealth} from '../hooks/feed';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {layout} from './layout';
import {FreeBadge, PaidMarker} from './map';
import {Squeezable} from './Squeezable';
import {StatusTag} from './StatusTag';
import {useText} from './LanguageProvider';

interface StationSummaryProps {
  title: string;
  station: LiveStation | null;
  /** The lines under the title. */
  children: ReactNode;
  footnote?: ReactNode;
}

/** The face of a list card: the station's marker, its name, and its status. */
export function StationSummary({
  title,
  station,
  children,
  footnote,
}: StationSummaryProps) {
  const text = useText();
  const {stale} = useFeedHealth();
  return (
    <View style={layout.row}>
      {station && station.category !== 'none' ? (
        <View
          accessible
          role="img"
          aria-label={text.station.ebikes(station.ebikes)}
          style={[styles.marker, stale && styles.dimmed]}>
          {station.category === 'free' ? (
            <FreeBadge count={station.ebikes} />
          ) : (
            <PaidMarker count={station.ebikes} />
          )}
        </View>
      ) : (
        <View style={styles.marker}>
          <Glyph name="pin" tone="muted" />
        </View>
      )}
      <View style={layout.fill}>
        <AppText variant="strong">{title}</AppText>
        <View style={[layout.wrappingRow, styles.details]}>
          <Squeezable downTo={120}>{children}</Squeezable>
          {station && <StatusTag station={station} />}
        </View>
        {footnote}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {width: 52, alignItems: 'center'},
  dimmed: {opacity: 0.65},
  details: {columnGap: space.sm, rowGap: space.xs},
});
