import type {Station} from '../stations';
import {readStationFile} from './envelope';
import {FeedError} from './FeedError';
import {
  isFields,
  toCount,
  toHttpsUrl,
  toKeyword,
  toNumber,
  toRecords,
  toText,
  type Fields,
} from './values';

/** From 3.0 on, a name is a list of translations. */
function toName(value: unknown): string {
  if (!Array.isArray(value)) {
    return toText(value).replace(/\s\s+|[^\S ]/g, ' ');
  }
  const translations = toRecords(value).filter(({text}) => toText(text));
  const english = translations.find(({language}) =>
    toKeyword(language).startsWith('en'),
  );
  return toName((english ?? translations[0])?.text);
}

/** 0,0 is where a feed puts a station that has no place yet. */
function isPlace(lat: number, lon: number): boolean {
  return (
    Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0)
  );
}

export function toScannerLinks(uris: Fields): Station['scannerLinks'] {
  return {ios: toHttpsUrl(uris.ios), android: toHttpsUrl(uris.android)};
}

/** Reads station_information.json. */
export function readStations(text: string): Station[] {
  const stations = new Map<string, Station>();
  // A whole system usually has the same links, which are then read once.
  let lastUris: Fields = {};
  let scannerLinks = toScannerLinks(lastUris);

  readStationFile(text).records.forEach(record => {
    const id = toText(record.station_id);
    const name = toName(record.name);
    const lat = toNumber(record.lat);
    const lon = toNumber(record.lon);
    if (!id || !name || !isPlace(lat, lon) || stations.has(id)) {
      return;
    }
    const uris = isFields(record.rental_uris) ? record.rental_uris : {};
    if (uris.ios !== lastUris.ios || uris.android !== lastUris.android) {
      lastUris = uris;
      scannerLinks = toScannerLinks(uris);
    }
    const capacity = toCount(record.capacity) || 0;
    stations.set(id, {id, name, lat, lon, capacity, scannerLinks});
  });

  if (stations.size === 0) {
    throw new FeedError('unreadable');
  }
  return Array.from(stations.values());
}
