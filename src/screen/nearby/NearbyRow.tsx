import {memo} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import {AppText} from '../../component/AppText';
import {Card} from '../../component/Card';
import {useText} from '../../component/LanguageProvider';
import {OutlookNote} from '../../component/OutlookNote';
import {StationSummary} from '../../component/StationSummary';
import {Touchable} from '../../component/Touchable';
import {space} from '../../constant';
import {straightWalk, type LatLon} from '../../core/geo';
import {secondsOnFoot} from '../../core/ranking';
import type {Reach} from '../../core/routing';
import type {LiveStation} from '../../core/stations';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useDetourText} from '../../hooks/useDetourText';
import {useDistanceText} from '../../hooks/useDistanceText';
import {formatDuration, joinFacts} from '../../localization';

interface NearbyRowProps {
  station: LiveStation;
  label: string | undefined;
  neighbourhood: string | null | undefined;
  origin: LatLon | null;
  /** Missing far down the list, where a row gives its distance and claims no walk. */
  reach: Reach<unknown> | undefined;
}

export const NearbyRow = memo(
  ({station, label, neighbourhood, origin, reach}: NearbyRowProps) => {
    const text = useText().station;
    const {showOnMap} = useAppNavigation();
    const distanceText = useDistanceText();
    const line = origin && straightWalk(origin, station);
    const detour = useDetourText(reach, line);
    const walkS = line && reach ? secondsOnFoot(reach, line) : null;
    const howFar =
      line &&
      (walkS === null || detour
        ? distanceText(line.distanceM)
        : text.walk(formatDuration(line.durationS)));
    const place = joinFacts(label !== station.name && label, neighbourhood);

    function open() {
      Keyboard.dismiss();
      showOnMap(station.id);
    }

    return (
      <Touchable testID="nearby-row" onPress={open}>
        <Card style={styles.card}>
          <StationSummary
            title={station.name}
            station={station}
            footnote={
              <>
                {detour && (
                  <AppText
                    variant="caption"
                    tone={reach?.cutOff ? 'danger' : 'text'}>
                    {detour}
                  </AppText>
                )}
                <OutlookNote compact station={station} secondsAway={walkS} />
              </>
            }>
            {place !== '' && (
              <AppText variant="caption" tone="muted">
                {place}
              </AppText>
            )}
            <AppText variant="caption" tone="muted">
              {joinFacts(howFar, text.classic(station.classic))}
            </AppText>
          </StationSummary>
        </Card>
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  card: {paddingVertical: space.md, paddingLeft: space.md},
});
