import {existsSync, readFileSync} from 'node:fs';
import {
  readStations,
  readStatuses,
  readVehicleTypes,
} from '../../src/core/feed';
import {buildBoard, type StationBoard} from '../../src/core/stations';
import {dataPath} from '../../tools/dataFolder';

/** Empty when the recording has no such file. */
export function recordedText(recording: string, file: string): string {
  const path = dataPath('feeds', recording, `${file}.json`);
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

export function recordedBoard(recording: string): StationBoard {
  const types = recordedText(recording, 'vehicle_types');
  const {statusById, hasEbikeCounts} = readStatuses(
    recordedText(recording, 'station_status'),
    types ? readVehicleTypes(types) : new Map(),
  );
  const stations = readStations(recordedText(recording, 'station_information'));
  return buildBoard(stations, statusById, hasEbikeCounts);
}
