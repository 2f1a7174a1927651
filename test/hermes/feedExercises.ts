import {
  decodeSnapshot,
  encodeSnapshot,
  failureOf,
  isStale,
  readStations,
  readStatuses,
  readVehicleTypes,
} from '../../src/core/feed';
import {
  createTurnedFreeWatch,
  findSavedStation,
  labelFromName,
  labelRefusal,
  tidyLabel,
} from '../../src/core/saved';
import {searchStations} from '../../src/core/search';
import {outlookFor} from '../../src/core/stations';
import {
  perType,
  stationFile,
  statusRow,
  VEHICLE_TYPES_FILE,
} from '../feed/gbfs';
import type {Exercise} from './exercise';

export const feed: Exercise = async ({snapshot, board, now}, check) => {
  check('is fresh', isStale(snapshot.counts.asOf, now), false);
  const cached = decodeSnapshot(encodeSnapshot(snapshot));
  check('comes back from the cache', cached?.board.stations, board.stations);

  const row = statusRow('ID', {
    num_ebikes_available: undefined,
    last_reported: '2027-01-15T03:00:00.5-05:00',
    ...perType({classic: '1', ebike: 3, scooter: 4}),
  });
  const id = '1854538169357726138';
  const text = `\ufeff${stationFile([row]).replace('"ID"', id)}`;
  const kinds = readVehicleTypes(VEHICLE_TYPES_FILE);
  const status = readStatuses(text, kinds).statusById.get(id);
  check(
    'reads an awkward record',
    [status?.ebikes, status?.classic, status?.lastReported],
    [3, 1, 1_800_000_000],
  );
  const noStations = Promise.resolve(stationFile([])).then(readStations);
  check('names a failure', await noStations.catch(failureOf), 'empty');
};

export const stations: Exercise = ({board}, check) => {
  const free = board.stations.filter(
    each => each.isRenting && each.ebikes > 0 && each.classic === 0,
  );
  check('has free stations', free.length > 0, true);
  check('lists them', board.free, free);
  check(
    'gives an outlook',
    [2, 6, 12].map(minutes => outlookFor(1, minutes)),
    ['likely', 'maybe', 'risky'],
  );
  return board.stations;
};

export const search: Exercise = ({board}, check) => {
  const chelsea = {...board.stations[0], id: 'w21', name: 'W 21 St & 6 Ave'};
  const labels = new Map([[chelsea.id, '🏠Mamá’s']]);
  for (const query of ['west twenty-first and 6th', "MAMA'S 🏠"]) {
    const found = searchStations([...board.stations, chelsea], labels, query);
    check(`finds ${query}`, found, [chelsea]);
  }
};

export const saved: Exercise = ({board}, check) => {
  check('tidies a label', tidyLabel(' Cafe\u0301  dock '), 'Café dock');
  check(
    'counts an emoji once',
    [40, 41].map(count => labelRefusal('🚴🏽‍♀️'.repeat(count))),
    [null, 'tooLong'],
  );
  check('shortens a name', labelFromName('x'.repeat(44)).length, 40);

  const [station] = board.stations;
  const entry = {
    ...station,
    stationId: 'retired',
    stationName: station.name,
    label: 'Home',
    createdAt: '',
  };
  check('outlasts a change of ids', findSavedStation(entry, board), station);

  const watch = createTurnedFreeWatch();
  check(
    'tells of a station turning free once',
    [false, true, false, true].map(
      (isFree, i) => watch([{id: 'a', isFree}], i).length,
    ),
    [0, 1, 0, 0],
  );
};
