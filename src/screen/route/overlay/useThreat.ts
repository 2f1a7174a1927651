import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {StationBoard} from '../../../core/stations';
import {threatsTo, type Threat, type Trip} from '../../../core/trip';
import {useServices} from '../../../hooks/useServices';
import {useSetting} from '../../../redux';

/** The first threat that the rider has not dismissed. Each new one vibrates. */
export function useThreat(trip: Trip, board: StationBoard) {
  const {haptics} = useServices();
  const [isMember] = useSetting('isMember');
  const [dismissed, setDismissed] = useState<Threat[]>([]);
  const known = useRef<Threat[]>([]);
  const threats = threatsTo(trip, board, isMember);

  const onChange = useEffectEvent(() => {
    if (threats.some(each => !known.current.includes(each))) {
      haptics.warn();
    }
    known.current = threats;
    setDismissed(earlier => earlier.filter(each => threats.includes(each)));
  });
  const names = threats.join();
  useEffect(() => onChange(), [names]);

  const threat = threats.find(each => !dismissed.includes(each));
  return {
    threat,
    dismissThreat: () => threat && setDismissed([...dismissed, threat]),
  };
}
