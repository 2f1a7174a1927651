import {categoryOf} from './category';
import type {
  LiveStation,
  Station,
  StationBoard,
  StationStatus,
} from './station';

/** Joins stations to their counts. One without the other is left out. */
export function buildBoard(
  places: readonly Station[],
  statusById: ReadonlyMap<string, StationStatus>,
  hasEbikeCounts: boolean,
): StationBoard {
  const stations: LiveStation[] = [];
  const byId = new Map<string, LiveStation>();
  const free: LiveStation[] = [];
  const withEbikes: LiveStation[] = [];
  let isAnyRenting = false;

  for (let i = 0; i < places.length; i++) {
    const place = places[i];
    const status = statusById.get(place.id);
    if (!status) {
      continue;
    }
    const category = categoryOf(status);
    // Spelt out because object spread is several times slower on Hermes.
    const station: LiveStation = {
      id: place.id,
      name: place.name,
      lat: place.lat,
      lon: place.lon,
      capacity: place.capacity,
      scannerLinks: place.scannerLinks,
      ebikes: status.ebikes,
      classic: status.classic,
      docksAvailable: status.docksAvailable,
      isRenting: status.isRenting,
      isReturning: status.isReturning,
      lastReported: status.lastReported,
      category,
    };
    stations.push(station);
    byId.set(station.id, station);
    isAnyRenting ||= status.isRenting;
    if (category !== 'none') {
      withEbikes.push(station);
    }
    if (category === 'free') {
      free.push(station);
    }
  }

  const whenRenting = hasEbikeCounts ? 'open' : 'noEbikeCounts';
  const condition = isAnyRenting ? whenRenting : 'closed';
  return {stations, byId, free, withEbikes, condition};
}
