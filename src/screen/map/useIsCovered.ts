import {useNavigation} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {useIsOnTrip} from '../../hooks/useIsOnTrip';
import type {StackParams} from '../../routes/routeNames';

/** Whether the Route screen hides the map: not while it slides in or is swiped away. */
export function useIsCovered(): boolean {
  const navigation = useNavigation();
  // A browser swaps screens with no transition.
  const [isSettled, setIsSettled] = useState(Platform.OS === 'web');

  useEffect(() => {
    const stack =
      navigation.getParent<NativeStackNavigationProp<StackParams>>();
    const stops = [
      stack.addListener('transitionStart', () => setIsSettled(false)),
      stack.addListener('transitionEnd', ({data}) =>
        setIsSettled(data.closing),
      ),
    ];
    return () => stops.forEach(stop => stop());
  }, [navigation]);

  return useIsOnTrip() && isSettled;
}
