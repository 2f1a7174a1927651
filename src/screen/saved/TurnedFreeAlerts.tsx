import {useEffect, useEffectEvent, useState} from 'react';
import {useText} from '../../component/LanguageProvider';
import {showToast} from '../../configs/toast';
import {createTurnedFreeWatch} from '../../core/saved';
import {useFeedHealth} from '../../hooks/feed';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useIsOnTrip} from '../../hooks/useIsOnTrip';
import {useSavedStations} from '../../hooks/useSavedStations';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../redux';

/** Tells a member when a saved station turns free while the app is open. */
export function TurnedFreeAlerts() {
  const text = useText().saved;
  const {haptics} = useServices();
  const {showOnMap} = useAppNavigation();
  const isOnTrip = useIsOnTrip();
  const [isMember] = useSetting('isMember');
  const {stale} = useFeedHealth();
  const entries = useSavedStations();
  const [watch] = useState(createTurnedFreeWatch);

  const lookForNews = useEffectEvent(() => {
    // The step from stale counts to fresh ones is no news: the card shows it.
    const sightings = (stale ? [] : entries).flatMap(({saved, station}) =>
      station
        ? [
            {
              id: station.id,
              label: saved.label,
              isFree: station.category === 'free',
            },
          ]
        : [],
    );
    const [first, ...others] = watch(sightings, Date.now());
    if (first && isMember) {
      haptics.celebrate();
      showToast({
        edge: 'free',
        title: text.turnedFree(first.label),
        detail:
          others.length > 0
            ? text.alsoFree(others.map(({label}) => label).join(', '))
            : undefined,
        action: isOnTrip
          ? undefined
          : {label: text.show, onPress: () => showOnMap(first.id)},
      });
    }
  });
  useEffect(() => lookForNews(), [entries, stale]);

  return null;
}
