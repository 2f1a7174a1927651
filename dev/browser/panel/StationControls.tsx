import {useCallback, useEffect, useState} from 'react';
import {nearestFirst, type LatLon} from '../../../src/core/geo';
import type {LiveStation, StationBoard} from '../../../src/core/stations';
import {Choice} from './Choice';
import type {FeedRemote} from './feedRemote';
import type {Rider} from './rider';

const STATIONS_LISTED = 12;
const BIKES = [
  {kind: 'ebikes', label: 'E-bikes', one: 'an e-bike'},
  {kind: 'classic', label: 'Classic', one: 'a classic'},
] as const;

interface StationControlsProps {
  feed: FeedRemote;
  rider: Rider;
  position: LatLon;
}

/** The nearest stations with these words in their names, or else free ones. */
function listStations(board: StationBoard, query: string, from: LatLon) {
  const words = query.toLowerCase().match(/\S+/g);
  const usual = board.free.length > 0 ? board.free : board.stations;
  const matches = words
    ? board.stations.filter(({name}) =>
        words.every(word => name.toLowerCase().includes(word)),
      )
    : usual;
  return [...nearestFirst(from, matches)].slice(0, STATIONS_LISTED);
}

export function StationControls({feed, rider, position}: StationControlsProps) {
  const [board, setBoard] = useState<StationBoard>();
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState('');
  const [problem, setProblem] = useState<Error>();
  const reload = useCallback(
    () => feed.readBoard().then(setBoard, setProblem),
    [feed],
  );

  // Someone else's feed gets no extra requests until the panel is used.
  useEffect(() => {
    if (feed.isFake) {
      reload();
    }
  }, [feed, reload]);

  const listed = board ? listStations(board, query, position) : [];
  const station = board?.byId.get(chosenId) ?? listed.at(0);

  async function act(action: (target: LiveStation) => unknown) {
    setChosenId(station!.id);
    setProblem(undefined);
    try {
      await action(station!);
    } catch (error) {
      setProblem(error as Error);
    }
  }

  const addBikes = (kind: 'ebikes' | 'classic', count: number) =>
    act(async ({id, ebikes, classic, docksAvailable}) => {
      const counts = {ebikes, classic, docks: docksAvailable - count};
      await feed.setCounts(id, {...counts, [kind]: counts[kind] + count});
      await reload();
    });

  return (
    <section onPointerEnter={reload}>
      <h2>Station</h2>
      <label className="row">
        <span>Find</span>
        <input
          placeholder="Part of a name"
          value={query}
          onFocus={board ? undefined : reload}
          onChange={event => {
            setQuery(event.target.value);
            setChosenId('');
          }}
        />
      </label>
      {board && !station && <p>No station has that name.</p>}
      {station && (
        <>
          <Choice
            label="Chosen"
            options={Object.fromEntries(
              [...listed, station].map(({id, name}) => [id, name]),
            )}
            value={station.id}
            onChange={setChosenId}
          />
          <div className="row">
            <button onClick={() => act(rider.jumpTo)}>Jump</button>
            <button onClick={() => act(to => rider.travelTo('walk', to))}>
              Walk
            </button>
            <button onClick={() => act(to => rider.travelTo('ride', to))}>
              Ride
            </button>
            <button onClick={rider.stop}>Stop</button>
          </div>
          {feed.isFake &&
            BIKES.map(({kind, label, one}) => (
              <div key={kind} className="row">
                <span>{`${label}: ${station[kind]}`}</span>
                <button
                  aria-label={`Take ${one}`}
                  disabled={station[kind] === 0}
                  onClick={() => addBikes(kind, -1)}>
                  Take
                </button>
                <button
                  aria-label={`Dock ${one}`}
                  disabled={station.docksAvailable === 0}
                  onClick={() => addBikes(kind, 1)}>
                  Dock
                </button>
              </div>
            ))}
        </>
      )}
      {problem && <p role="alert">{problem.message}</p>}
    </section>
  );
}
