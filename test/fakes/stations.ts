import {computeDestinationPoint} from 'geolib';
import {buildBoard} from '../../src/core/stations';

export function offset(from, metres, bearing = 0) {
  const {latitude, longitude} = computeDestinationPoint(from, metres, bearing);
  return {lat: latitude, lon: longitude};
}

const station =
  (ebikes, classic) =>
  (name, at, changes = {}) => ({
    id: name.toLowerCase().replace(/\W+/g, '-'),
    name,
    lat: at.lat,
    lon: at.lon,
    ebikes,
    classic,
    docks: 9,
    ...changes,
  });

export const free = station(2, 0);
export const paid = station(2, 5);
export const classicOnly = station(0, 4);
export const docksOnly = station(0, 0);

export function boardOf(...stations) {
  const statuses = stations.map(
    ({id, ebikes, classic, docks, renting = true, returning = true}) => [
      id,
      {
        stationId: id,
        ebikes,
        classic,
        docksAvailable: docks,
        isRenting: renting,
        isReturning: returning,
        lastReported: null,
      },
    ],
  );
  return buildBoard(
    stations.map(each => ({...each, capacity: 30, scannerLinks: {}})),
    new Map(statuses),
    true,
  );
}
