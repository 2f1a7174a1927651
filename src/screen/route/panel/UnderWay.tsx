import {View} from 'react-native';
import {AfterFirstFrame} from '../../../component/AfterFirstFrame';
import {Facts} from '../../../component/Facts';
import {FeedAge} from '../../../component/FeedAge';
import {useText} from '../../../component/LanguageProvider';
import {layout} from '../../../component/layout';
import {Note} from '../../../component/Note';
import {OutlookNote} from '../../../component/OutlookNote';
import type {SheetPlacement} from '../../../component/Sheet';
import type {Stretch} from '../../../core/geo';
import {
  hasRide,
  remainderOf,
  type NoRideReason,
  type Trip,
} from '../../../core/trip';
import {useBoard} from '../../../hooks/feed';
import {useDistanceText} from '../../../hooks/useDistanceText';
import {useIsPastFirstFrame} from '../../../hooks/useIsPastFirstFrame';
import {useNow} from '../../../hooks/useNow';
import {useServices} from '../../../hooks/useServices';
import {formatClock, formatDuration} from '../../../localization';
import {useSetting} from '../../../redux';
import {FinishLegButton} from './FinishLegButton';
import {LegRow} from './LegRow';
import {Panel} from './Panel';
import {StepList} from './StepList';

interface UnderWayProps {
  placement: SheetPlacement;
  trip: Trip;
  noRide: NoRideReason | undefined;
  onFinishLeg: () => void;
}

const CLOCK_TICK_MS = 15_000;

export function UnderWay({
  placement,
  trip,
  noRide,
  onFinishLeg,
}: UnderWayProps) {
  const text = useText().route;
  const [isMember] = useSetting('isMember');
  const target = useBoard()?.byId.get(trip.target.id);
  const remainder = remainderOf(trip);
  const hasRideAhead = hasRide(trip.legs.slice(trip.legIndex));

  return (
    <Panel
      placement={placement}
      title={formatDuration(remainder.durationS)}
      facts={<DistanceAndClock {...remainder} />}>
      {noRide && <Note glyph="info">{text.noRide[noRide]}</Note>}
      {hasRideAhead && !isMember && <Note glyph="info">{text.classicFee}</Note>}
      {trip.legs.map((_, index) => (
        <LegRow key={index} trip={trip} index={index} />
      ))}
      {target && (
        <OutlookNote station={target} secondsAway={remainder.durationS} />
      )}

      <View style={layout.wrappingRow}>
        <FeedAge />
        <FinishLegButton
          key={trip.legIndex}
          stop={trip.legs[trip.legIndex].stop}
          onPress={onFinishLeg}
        />
      </View>
      {hasRideAhead && target?.category === 'free' && (
        <Note glyph="info" tone="muted">
          {text.dockFirst}
        </Note>
      )}
      <AfterFirstFrame>
        <StepList trip={trip} />
      </AfterFirstFrame>
    </Panel>
  );
}

function DistanceAndClock({distanceM, durationS}: Stretch) {
  const text = useText();
  const {locale} = useServices();
  const distanceText = useDistanceText();
  const arrival = useNow(CLOCK_TICK_MS) + durationS * 1000;
  // The first use of Intl is slow, so the route does not wait for it.
  const clock =
    useIsPastFirstFrame() &&
    formatClock(arrival, text.localeTag, locale.uses24HourClock());
  return (
    <Facts
      facts={[distanceText(distanceM), clock && text.route.arrive(clock)]}
    />
  );
}
