import {outlookFor, type LiveStation} from '../core/stations';
import {useFeedHealth} from '../hooks/feed';
import {joinFacts} from '../localization';
import {AppText} from './AppText';
import {useText} from './LanguageProvider';
import {Note} from './Note';

interface OutlookNoteProps {
  station: LiveStation;
  secondsAway: number | null;
  /** A bare line, for a list row. */
  compact?: boolean;
}

const SIGNS = {
  likely: {glyph: 'trendUp', tone: 'freeInk'},
  maybe: {glyph: 'trendFlat', tone: 'accentInk'},
  risky: {glyph: 'trendDown', tone: 'danger'},
  lastEbike: {glyph: 'alert', tone: 'accentInk'},
} as const;

/** Whether the e-bike will still be there. Nothing is said from stale counts. */
export function OutlookNote({station, secondsAway, compact}: OutlookNoteProps) {
  const text = useText().station;
  const {stale} = useFeedHealth();
  const isLast = station.category !== 'none' && station.ebikes === 1;
  const outlook =
    station.category === 'free' && secondsAway !== null
      ? outlookFor(station.ebikes, secondsAway / 60)
      : null;
  if (stale || !(outlook || isLast)) {
    return null;
  }

  const sign = SIGNS[outlook ?? 'lastEbike'];
  const message = joinFacts(
    isLast && text.lastEbike,
    outlook && text.outlook[outlook],
  );
  return compact ? (
    <AppText variant="caption" tone={sign.tone}>
      {message}
    </AppText>
  ) : (
    <Note {...sign}>{message}</Note>
  );
}
