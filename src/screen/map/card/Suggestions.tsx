import {AppText} from '../../../component/AppText';
import {useText} from '../../../component/LanguageProvider';
import {useWhereabouts} from '../../../component/LocationProvider';
import {nearestFirst} from '../../../core/geo';
import type {StationBoard} from '../../../core/stations';
import {useFeedHealth} from '../../../hooks/feed';
import {useSavedStations} from '../../../hooks/useSavedStations';
import {useSetting} from '../../../redux';
import type {CardAnswer} from '../useCardAnswer';
import {LeadStation} from './LeadStation';
import {ClosestEbikeRow, OfferRow} from './OfferRow';

interface SuggestionsProps {
  board: StationBoard;
  answer: CardAnswer;
  onSelect: (stationId: string) => void;
}

export function Suggestions({board, answer, onSelect}: SuggestionsProps) {
  const text = useText().home;
  const {origin} = useWhereabouts();
  const {stale} = useFeedHealth();
  const [isMember] = useSetting('isMember');
  const {lead, closestEbike} = answer;

  const savedAndFree = useSavedStations().flatMap(({saved, station}) =>
    station?.category === 'free' && saved.label !== lead?.name
      ? [{...station, label: saved.label}]
      : [],
  );
  const [savedOffer] = origin
    ? nearestFirst(origin, savedAndFree)
    : savedAndFree;

  if (!lead) {
    return (
      <AppText>
        {board.withEbikes.length > 0 ? text.noEbikeWalk : text.noEbikes}
      </AppText>
    );
  }

  const isFallback = lead.category === 'paid';
  return (
    <>
      {isMember && isFallback && board.free.length > 0 && (
        <AppText>{text.noFreeWalk}</AppText>
      )}
      <LeadStation
        station={lead}
        caption={isFallback ? text.nearestPaid : !origin && text.nearMapCentre}
        onGo={() => onSelect(lead.id)}
      />
      {closestEbike && closestEbike !== lead && (
        <ClosestEbikeRow
          station={closestEbike}
          onPress={() => onSelect(closestEbike.id)}
        />
      )}
      {savedOffer && isMember && !stale && (
        <OfferRow
          lead={text.savedFree}
          fact={savedOffer.label}
          tone="freeInk"
          onPress={() => onSelect(savedOffer.id)}
        />
      )}
    </>
  );
}
