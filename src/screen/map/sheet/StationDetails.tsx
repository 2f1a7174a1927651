import {useCallback} from 'react';
import {Facts} from '../../../component/Facts';
import {useText} from '../../../component/LanguageProvider';
import {Note} from '../../../component/Note';
import {OutlookNote} from '../../../component/OutlookNote';
import {
  walkSeconds,
  wholeMinutes,
  type LatLon,
  type Stretch,
} from '../../../core/geo';
import {secondsOnFoot} from '../../../core/ranking';
import type {Streets} from '../../../core/routing';
import type {LiveStation} from '../../../core/stations';
import {useFeedHealth} from '../../../hooks/feed';
import {useDetourText} from '../../../hooks/useDetourText';
import {useIsPastFirstFrame} from '../../../hooks/useIsPastFirstFrame';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import {useNow} from '../../../hooks/useNow';
import {useStreetAnswer} from '../../../hooks/useStreetAnswer';
import {useWalk} from '../../../hooks/useWalk';
import {useWalkFacts} from '../../../hooks/useWalkFacts';
import {formatAge} from '../../../localization';
import {useSetting} from '../../../redux';
import {AssistTip} from './AssistTip';
import {Counts} from './Counts';
import {SheetActions} from './SheetActions';

interface StationDetailsProps {
  station: LiveStation;
}

const REPORT_TICK_MS = 10_000;

export function StationDetails({station}: StationDetailsProps) {
  const text = useText().station;
  const [isMember] = useSetting('isMember');
  const [longWalkMin] = useSetting('longWalkMin');
  const isShort = useIsShortScreen();
  const walk = useWalk(station);
  const survey = useCallback(
    (streets: Streets, from: LatLon, signal: AbortSignal) =>
      streets.survey(from, [station], signal),
    [station],
  );
  const reach = useStreetAnswer(useIsPastFirstFrame() ? survey : null)?.[0];
  const detour = useDetourText(reach, walk);

  const hasNoWalk = reach?.cutOff && reach.walkM === null;
  const longestS = Math.max(
    walk?.durationS ?? 0,
    walkSeconds(reach?.walkM ?? 0),
  );
  const actions = (
    <SheetActions
      station={station}
      offersRide={!hasNoWalk && wholeMinutes(longestS) > longWalkMin}
    />
  );

  return (
    <>
      <WalkAndReport station={station} walk={reach?.cutOff ? null : walk} />
      <Counts station={station} />
      {detour && <Note glyph="alert">{detour}</Note>}
      {!station.isRenting && <Note glyph="alert">{text.notRenting}</Note>}
      {!isMember && station.category === 'free' && (
        <Note glyph="info">{text.membershipNote}</Note>
      )}
      {/* Where the sheet must scroll, its buttons come before the advice. */}
      {isShort && actions}
      {!station.isReturning && <Note glyph="info">{text.notReturning}</Note>}
      <OutlookNote
        station={station}
        secondsAway={walk && secondsOnFoot(reach, walk)}
      />
      {station.category !== 'none' && (
        <AssistTip isFree={station.category === 'free'} />
      )}
      {!isShort && actions}
    </>
  );
}

function WalkAndReport({
  station,
  walk,
}: {
  station: LiveStation;
  walk: Stretch | null;
}) {
  const text = useText().station;
  const {clockOffsetMs} = useFeedHealth();
  const now = useNow(REPORT_TICK_MS);
  const reported =
    station.lastReported === null
      ? text.neverReported
      : text.reported(
          formatAge(now - clockOffsetMs - station.lastReported * 1000),
        );
  return <Facts facts={[...useWalkFacts(walk), reported]} />;
}
