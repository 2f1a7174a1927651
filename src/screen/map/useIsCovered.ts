import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {ROUTE_OPENING_MS, useIsOnTrip} from '../../hooks/useIsOnTrip';
import type {StackParams} from '../../routes/routeNames';

/** Whether the Route screen hides the map: not while it slides in or is swiped away. */
export function useIsCovered(): boolean {
  const navigation = useNavigation();
  const isOnTrip = useIsOnTrip();
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    if (!isOnTrip) {
      return;
    }
    const timer = setTimeout(() => setIsCovered(true), ROUTE_OPENING_MS);
    const stack =
      navigation.getParent<NativeStackNavigationProp<StackParams>>();
    const stops = [
      stack.addListener('transitionStart', () => setIsCovered(false)),
      stack.addListener('transitionEnd', ({data}) =>
        setIsCovered(data.closing),
      ),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
      setIsCovered(false);
    };
  }, [isOnTrip, navigation]);

  return isCovered;
}
