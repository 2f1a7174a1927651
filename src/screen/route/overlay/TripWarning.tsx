import {useState, type ReactNode} from 'react';
import {useText} from '../../../component/LanguageProvider';
import type {LiveStation, StationBoard} from '../../../core/stations';
import {
  findBackups,
  newsOf,
  planEach,
  type RoutePlan,
  type TargetNews,
  type Trip,
} from '../../../core/trip';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import type {Catalogue} from '../../../localization';
import type {TripControls} from '../useTrip';
import {Offers} from './Offers';
import {SpokenNotice} from './SpokenNotice';
import {useShortcut} from './useShortcut';
import {useThreat} from './useThreat';

interface TripWarningProps {
  trip: Trip;
  board: StationBoard;
  controls: TripControls;
  /** Shown under a notice where there is room, and else only without one. */
  children: ReactNode;
}

/** One notice at a time: a threat, else a shortcut, else news of the target. */
export function TripWarning({
  trip,
  board,
  controls,
  children,
}: TripWarningProps) {
  const text = useText();
  const isShort = useIsShortScreen();
  const target = board.byId.get(trip.target.id);
  const [seen, setSeen] = useState(trip.target);
  const [wantsBackup, setWantsBackup] = useState(false);
  const {threat, dismissThreat} = useThreat(trip, board);
  const {station: closer, decline} = useShortcut(trip, board);

  function takeNote() {
    setSeen(target ?? seen);
    dismissThreat();
    setWantsBackup(false);
  }
  function switchTo(plan: RoutePlan) {
    setSeen(plan.target);
    setWantsBackup(false);
    decline();
    controls.switchTo(plan);
  }

  const offers = {trip, board, onSwitch: switchTo};
  // The last bike or dock may have gone to this very rider.
  const done = trip.standingAt
    ? {
        label: text.route.finishLeg[trip.legs[trip.legIndex].stop],
        onPress: controls.finishLeg,
      }
    : undefined;

  function pickNotice() {
    if (threat) {
      return (
        <SpokenNotice
          edge="alertEdge"
          title={text.trip.threat[threat]}
          action={done}
          onDismiss={takeNote}>
          <Offers key={threat} find={findBackups} {...offers} />
        </SpokenNotice>
      );
    }
    if (trip.standingAt === 'target') {
      return (
        <SpokenNotice
          edge="accent"
          title={text.trip.haveYouDocked}
          detail={
            target?.category === 'free' ? text.trip.doNotDockHere : undefined
          }
          action={done}
        />
      );
    }
    if (closer) {
      return (
        <SpokenNotice
          edge="free"
          title={text.trip.shortcut}
          onDismiss={decline}>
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

  const notice = pickNotice();
  return (
    <>
      {notice}
      {!(notice && isShort) && children}
    </>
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
