import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {AppText} from '../../../component/AppText';
import {useText} from '../../../component/LanguageProvider';
import {useWhereabouts} from '../../../component/LocationProvider';
import {Waiting} from '../../../component/Waiting';
import {space} from '../../../constant';
import type {StationBoard} from '../../../core/stations';
import {
  mayHaveBike,
  type RoutePlan,
  type Situation,
  type Trip,
} from '../../../core/trip';
import {useCancellableEffect} from '../../../hooks/useCancellableEffect';
import {PlanRow} from './PlanRow';
import {useSituation} from './useSituation';

interface OffersProps {
  trip: Trip;
  board: StationBoard;
  onSwitch: (plan: RoutePlan) => void;
  find: (situation: Situation) => Promise<RoutePlan[]>;
}

/** Other trips, each one tap away, kept up with the counts and the rider. */
export function Offers({trip, board, find, onSwitch}: OffersProps) {
  const text = useText();
  const situation = useSituation(trip, board);
  const {origin} = useWhereabouts();
  const riding = mayHaveBike(trip);
  const [found, setFound] = useState<{riding: boolean; plans: RoutePlan[]}>();

  useCancellableEffect([board, origin, riding], async signal => {
    const plans =
      situation && (await find({...situation, signal}).catch(() => []));
    if (plans && !signal.aborted) {
      setFound({riding, plans});
    }
  });

  // A walk found before the pickup is no offer to someone now on the bike.
  if (found?.riding !== riding) {
    return (
      <Waiting
        tone="onPaperMuted"
        message={origin ? text.trip.findingBackup : text.location.locating}
      />
    );
  }
  if (found.plans.length === 0) {
    return (
      <AppText variant="caption" tone="onPaper" style={styles.none}>
        {text.trip.noBackup}
      </AppText>
    );
  }
  return found.plans.map(plan => (
    <PlanRow key={plan.target.id} plan={plan} onPress={() => onSwitch(plan)} />
  ));
}

const styles = StyleSheet.create({
  none: {paddingBottom: space.md},
});
