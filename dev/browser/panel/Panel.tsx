import {useEffect, useState, useSyncExternalStore} from 'react';
import {FAULTS} from '../../fakeFeed/faults';
import type {Phone} from '../standIns';
import {Choice} from './Choice';
import type {FeedRemote} from './feedRemote';
import type {Rider} from './rider';
import {RiderControls} from './RiderControls';
import {StationControls} from './StationControls';

const REQUESTS_SHOWN = 4;
const VERBS = {vibration: 'Vibrate', link: 'Open'};

interface PanelProps {
  phone: Phone;
  rider: Rider;
  feed: FeedRemote;
}

export function Panel({phone, rider, feed}: PanelProps) {
  const state = useSyncExternalStore(phone.subscribe, phone.getState);
  const [fault, setFault] = useState('none');

  useEffect(() => {
    if (feed.isFake) {
      feed.readFault().then(setFault);
    }
  }, [feed]);

  return (
    <>
      {state.locationState === 'browser' ? (
        <section>
          <h2>Rider</h2>
          <p>At this browser's location. Add ?at=LAT,LON to move about.</p>
        </section>
      ) : (
        <>
          <RiderControls phone={phone} rider={rider} state={state} />
          <StationControls
            feed={feed}
            rider={rider}
            position={state.position}
          />
        </>
      )}
      <section>
        <h2>Network</h2>
        {feed.isFake && (
          <Choice
            label="Feed"
            options={FAULTS}
            value={fault}
            onChange={kind => feed.setFault(kind).then(() => setFault(kind))}
          />
        )}
        <label className="row">
          <input
            type="checkbox"
            checked={state.isOffline}
            onChange={event => phone.setOffline(event.target.checked)}
          />
          Flight mode
        </label>
      </section>
      <section role="log">
        <h2>Vibrations and links</h2>
        {state.requests.length === 0 ? (
          <p>The app has asked for none yet.</p>
        ) : (
          <ol reversed start={state.requests.length}>
            {state.requests
              .map(({kind, detail}, i) => (
                <li key={i}>{`${VERBS[kind]}: ${detail}`}</li>
              ))
              .slice(-REQUESTS_SHOWN)
              .reverse()}
          </ol>
        )}
      </section>
    </>
  );
}
