import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import type {LiveStation} from '../../core/stations';
import {useBoard} from '../../hooks/feed';
import type {RouteName, TabParams} from '../../routes/routeNames';

/** Calls back once for each station that another screen asks the map to show. */
export function useRequestedStation(
  onRequest: (station: LiveStation) => void,
): void {
  const navigation = useNavigation<NavigationProp<TabParams, RouteName.Map>>();
  const stationId =
    useRoute<RouteProp<TabParams, RouteName.Map>>().params?.stationId;
  const board = useBoard();

  const answerRequest = useEffectEvent((id: string) => {
    const station = board?.byId.get(id);
    if (station) {
      onRequest(station);
    }
    navigation.setParams({stationId: undefined});
  });

  useEffect(() => {
    if (stationId !== undefined) {
      answerRequest(stationId);
    }
  }, [stationId]);
}
