import {useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {AppText} from '../../../component/AppText';
import {Button} from '../../../component/Button';
import {Card} from '../../../component/Card';
import {Facts} from '../../../component/Facts';
import {useText} from '../../../component/LanguageProvider';
import {Note} from '../../../component/Note';
import type {SheetPlacement} from '../../../component/Sheet';
import {Waiting} from '../../../component/Waiting';
import type {Station} from '../../../core/stations';
import {arrivalGuidance, type CountsOnArrival} from '../../../core/trip';
import {useBoard, useFeedHealth, useRefreshFeed} from '../../../hooks/feed';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {useIsForeground} from '../../../hooks/useIsForeground';
import {useLinkFailureToast} from '../../../hooks/useLinkFailureToast';
import {useServices} from '../../../hooks/useServices';
import {useSetting} from '../../../redux';
import {Panel} from './Panel';

interface ArrivalProps {
  placement: SheetPlacement;
  target: Station;
  onScan: () => void;
}

export function Arrival({placement, target, onScan}: ArrivalProps) {
  const text = useText();
  const {links} = useServices();
  const reportFailure = useLinkFailureToast();
  const [isMember] = useSetting('isMember');
  const station = useBoard()?.byId.get(target.id);
  const guidance = arrivalGuidance(station, useCountsOnArrival(), isMember);
  const advice = text.trip.guidance[guidance];
  useAnnouncement(`${text.trip.arrived}. ${advice}`);

  const scanner = (station ?? target).scannerLinks[
    Platform.OS === 'android' ? 'android' : 'ios'
  ];
  return (
    <Panel
      placement={placement}
      title={text.trip.arrived}
      facts={
        <Facts
          facts={[target.name, station && text.station.ebikes(station.ebikes)]}
        />
      }>
      <Card testID="arrival-guidance">
        {guidance === 'checking' ? (
          <Waiting message={advice} />
        ) : (
          <Note
            glyph="bolt"
            tone={guidance === 'free' ? 'freeInk' : 'accentInk'}>
            {advice}
          </Note>
        )}
      </Card>
      <AppText tone="muted">{text.trip.confirmPrice}</AppText>
      {scanner !== undefined && (
        <Button
          glyph="scan"
          label={text.trip.openScanner}
          onPress={() => links.open(scanner).then(onScan, reportFailure)}
        />
      )}
    </Panel>
  );
}

/** Fetches on arrival, and again when the phone is unlocked here. */
function useCountsOnArrival(): CountsOnArrival {
  const refresh = useRefreshFeed();
  const isForeground = useIsForeground();
  const {stale, offline, failure} = useFeedHealth();
  const [isChecked, setIsChecked] = useState(false);

  useEffect(() => {
    let isWanted = true;
    setIsChecked(false);
    if (isForeground && !offline) {
      refresh().then(() => isWanted && setIsChecked(true));
    }
    return () => {
      isWanted = false;
    };
  }, [isForeground, offline, refresh]);

  if (!isChecked && !offline) {
    return 'checking';
  }
  return stale || offline || failure ? 'unconfirmed' : 'fresh';
}
