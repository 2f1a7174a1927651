import {useUserPoint} from '../../../component/LocationProvider';
import type {StationBoard} from '../../../core/stations';
import type {Situation, Trip} from '../../../core/trip';
import {useServices} from '../../../hooks/useServices';
import {useSetting} from '../../../redux';

/** All that other plans are made from. Null while the rider's position is unknown. */
export function useSituation(
  trip: Trip,
  board: StationBoard,
): Situation | null {
  const {streets} = useServices();
  const from = useUserPoint();
  const [isMember] = useSetting('isMember');
  const [longWalkMin] = useSetting('longWalkMin');
  return from && {streets, board, trip, from, isMember, longWalkMin};
}
