import {useEffect, useState} from 'react';
import {useText} from '../../../component/LanguageProvider';
import type {LiveStation, StationBoard} from '../../../core/stations';
import {
  findBackups,
  newsOf,
  planEach,
  threatTo,
  type RoutePlan,
  type TargetNews,
  type Threat,
  type Trip,
} from '../../../core/trip';
import {useServices} from '../../../hooks/useServices';
import type {Catalogue} from '../../../localization';
import {useSetting} from '../../../redux';
import {Offers} from './Offers';
import {SpokenNotice} from './SpokenNotice';
import {useShortcut} from './useShortcut';

interface TripWarningProps {
  trip: Trip;
  board: StationBoard;
  onSwitch: (plan: RoutePlan) => void;
}

/** One notice at a time: a threat, else a shortcut, else news of the target. */
export function TripWarning({trip, board, onSwitch}: TripWarningProps) {
  const text = useText();
  const {haptics} = useServices();
  const [isMember] = useSetting('isMember');
  const target = board.byId.get(trip.target.id);
  const [seen, setSeen] = useState(trip.target);
  const [accepted, setAccepted] = useState<Threat | null>(null);
  const [wantsBackup, setWantsBackup] = useState(false);
  const {station: closer, decline} = useShortcut(trip, board);

  const threat = threatTo(trip, board, isMember);
  useEffect(() => {
    setAccepted(null);
    if (threat) {
      haptics.warn();
    }
  }, [threat, haptics]);

  function takeNote() {
    setSeen(target ?? seen);
    setAccepted(threat);
    setWantsBackup(false);
  }
  function switchTo(plan: RoutePlan) {
    setSeen(plan.target);
    setWantsBackup(false);
    decline();
    onSwitch(plan);
  }

  const offers = {trip, board, onSwitch: switchTo};
  if (threat && threat !== accepted) {
    return (
      <SpokenNotice
        edge="alertEdge"
        title={text.trip.threat[threat]}
        onDismiss={takeNote}>
        <Offers find={findBackups} key={threat} {...offers} />
      </SpokenNotice>
    );
  }
  if (closer) {
    return (
      <SpokenNotice edge="free" title={text.trip.shortcut} onDismiss={decline}>
        <Offers
          key={closer.id}
          find={situation => planEach(situation, [closer])}
          {...offers}
        />
      </SpokenNotice>
    );
  }

  const news = target && newsOf(seen, target);
  const seeBackup = {
    label: text.trip.seeBackup,
    onPress: () => setWantsBackup(true),
  };
  return (
    news && (
      <SpokenNotice
        edge="accent"
        {...wordNews(news, target, text)}
        action={news.kind === 'taken' && !wantsBackup ? seeBackup : undefined}
        onDismiss={takeNote}>
        {wantsBackup && <Offers find={findBackups} {...offers} />}
      </SpokenNotice>
    )
  );
}

function wordNews(
  news: TargetNews,
  {ebikes, category}: LiveStation,
  text: Catalogue,
) {
  const count = text.station.ebikes(ebikes);
  switch (news.kind) {
    case 'taken':
    case 'added':
      return {
        title: text.trip[news.kind](news.count),
        detail: text.trip[category === 'free' ? 'leftAndFree' : 'left'](ebikes),
      };
    case 'turnedPaid':
      return {title: text.trip.threat.targetPaid, detail: count};
    default:
      return {title: text.trip[news.kind], detail: count};
  }
}
