import type {LatLon} from '../../src/core/geo';
import type {FeedSource, GbfsRow} from './feedSource';

export const SCANNER_LINK = 'https://bikes.example/scan';
const REPORT_AGE_S = 20;

export interface Counts {
  ebikes: number;
  classic: number;
  docks: number;
}

export interface FakeStation extends LatLon, Counts {
  id: string;
  name: string;
  renting?: boolean;
  returning?: boolean;
}

export function countFields({ebikes, classic, docks}: Counts) {
  return {
    num_bikes_available: ebikes + classic,
    num_ebikes_available: ebikes,
    num_docks_available: docks,
  };
}

function informationRow(station: FakeStation): GbfsRow {
  return {
    station_id: station.id,
    name: station.name,
    lat: station.lat,
    lon: station.lon,
    capacity: station.ebikes + station.classic + station.docks,
    rental_uris: {ios: SCANNER_LINK, android: SCANNER_LINK},
  };
}

function statusRow(station: FakeStation, nowS: number): GbfsRow {
  return {
    station_id: station.id,
    ...countFields(station),
    is_installed: 1,
    is_renting: Number(station.renting ?? true),
    is_returning: Number(station.returning ?? true),
    last_reported: nowS - REPORT_AGE_S,
  };
}

/** Made-up stations, written in New York's dialect of GBFS 1.1. */
export function stationListSource(
  stationsAt: (nowS: number) => readonly FakeStation[],
): FeedSource {
  return {
    fileNames: ['station_information', 'station_status'],
    read(fileName, nowS) {
      const toRow = fileName === 'station_status' ? statusRow : informationRow;
      return {
        last_updated: nowS,
        ttl: 60,
        version: '1.1',
        data: {stations: stationsAt(nowS).map(each => toRow(each, nowS))},
      };
    },
  };
}
