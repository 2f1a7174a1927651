import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import {isRealMove, isWithin, type LatLon, type UserPoint} from '../core/geo';
import {createRequiredContext} from '../hooks/createRequiredContext';
import {useFix} from '../hooks/useFix';
import {useLocationAccess} from '../hooks/useLocationAccess';
import {useServices} from '../hooks/useServices';

interface LocationProviderProps {
  children: ReactNode;
}

type LocationStatus =
  | 'locating'
  | 'located'
  | 'approximate'
  | 'noFix'
  | 'lostFix'
  | 'outside'
  | 'denied'
  | 'blocked'
  | 'manual';

interface Whereabouts {
  status: LocationStatus;
  /** The point that stations are ranked from. It holds still while a fix jitters. */
  origin: UserPoint | null;
  requestAccess: () => Promise<void>;
  setManualPoint: (point: LatLon | null) => void;
}

const [WhereaboutsContext, useWhereabouts] =
  createRequiredContext<Whereabouts>('Whereabouts');
const UserPointContext = createContext<UserPoint | null>(null);

export {useWhereabouts};

/** The latest point. The caller redraws on every fix. */
export function useUserPoint(): UserPoint | null {
  return useContext(UserPointContext);
}

export function LocationProvider({children}: LocationProviderProps) {
  const {city} = useServices();
  const {access, requestAccess} = useLocationAccess();
  const isRefused = access === 'denied' || access === 'blocked';
  const {fix, isLost} = useFix(isRefused ? null : access);
  const [manualPoint, setManualPoint] = useState<LatLon | null>(null);

  const point = useMemo((): UserPoint | null => {
    if (manualPoint) {
      return {...manualPoint, source: 'manual', accuracyM: 0};
    }
    return fix && isWithin(fix, city.bounds) ? {...fix, source: 'gps'} : null;
  }, [manualPoint, fix, city]);

  const [origin, setOrigin] = useState(point);
  if (origin !== point && (!origin || !point || isRealMove(origin, point))) {
    setOrigin(point);
  }

  function currentStatus(): LocationStatus {
    if (manualPoint) {
      return 'manual';
    }
    if (isRefused) {
      return access;
    }
    if (!fix) {
      return isLost ? 'noFix' : 'locating';
    }
    if (!point) {
      return 'outside';
    }
    if (isLost) {
      return 'lostFix';
    }
    return access === 'approximate' ? access : 'located';
  }

  const status = currentStatus();
  const whereabouts = useMemo(
    () => ({status, origin, requestAccess, setManualPoint}),
    [status, origin, requestAccess],
  );

  return (
    <WhereaboutsContext value={whereabouts}>
      <UserPointContext value={point}>{children}</UserPointContext>
    </WhereaboutsContext>
  );
}
