import {useNavigation, type NavigationProp} from '@react-navigation/native';
import {useMemo} from 'react';
import type {LiveStation} from '../core/stations';
import type {TripMode} from '../core/trip';
import {RouteName, type StackParams} from '../routes/routeNames';

export function useAppNavigation() {
  const navigation = useNavigation<NavigationProp<StackParams>>();
  return useMemo(
    () => ({
      showOnMap: (stationId: string) =>
        navigation.navigate(RouteName.Tabs, {
          screen: RouteName.Map,
          params: {stationId},
        }),
      showNearby: () =>
        navigation.navigate(RouteName.Tabs, {screen: RouteName.Nearby}),
      startTrip: (target: LiveStation, mode: TripMode) =>
        navigation.navigate(RouteName.Route, {target, mode}),
      endTrip: () => navigation.goBack(),
    }),
    [navigation],
  );
}
