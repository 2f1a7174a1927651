import path from 'node:path';
import {reply, textReply, type Reply} from '../reply';
import type {Fault} from './faults';
import {
  mapStations,
  type FeedSource,
  type GbfsFile,
  type GbfsRow,
} from './feedSource';
import {countFields, type Counts} from './stationList';

const LOGIN_PAGE = '<!doctype html><title>Wi-Fi</title><h1>Sign in</h1>';

function withCounts(row: GbfsRow, counts: Counts): GbfsRow {
  const fields = countFields(counts);
  return {
    ...row,
    ...fields,
    ...('num_vehicles_available' in row && {
      num_vehicles_available: fields.num_bikes_available,
    }),
    vehicle_types_available: undefined,
  };
}

/** One feed and its faults, apart from any server or clock. */
export function createFakeFeed(source: FeedSource) {
  const heldCounts = new Map<string, Counts>();
  const callsSinceFault = new Map<string, number>();
  let fault = {kind: 'none' as Fault, after: 0};

  function writeDiscovery(url: URL, nowS: number): GbfsFile {
    const header = source.read('station_information', nowS);
    const feeds = source.fileNames.map(name => ({
      name,
      url: new URL(`${name}.json`, url).href,
    }));
    const isVersion3 = header.version?.startsWith('3');
    return {...header, data: isVersion3 ? {feeds} : {en: {feeds}}};
  }

  function read(name: string, url: URL, nowS: number): GbfsFile {
    if (name === 'gbfs') {
      return writeDiscovery(url, nowS);
    }
    return mapStations(source.read(name, nowS), row => {
      const counts = heldCounts.get(String(row.station_id));
      return counts && name === 'station_status'
        ? withCounts(row, counts)
        : row;
    });
  }

  function takeCall(name: string): Fault {
    const calls = callsSinceFault.get(name) ?? 0;
    callsSinceFault.set(name, calls + 1);
    if (name === 'station_status') {
      source.step?.();
    }
    return calls < fault.after ? 'none' : fault.kind;
  }

  function answerWith(kind: Fault, name: string, url: URL, nowS: number) {
    if (kind === 'error') {
      return textReply(503, 'The fake feed was told to fail.');
    }
    if (kind === 'login') {
      return reply(200, 'text/html', LOGIN_PAGE);
    }
    const file = read(name, url, nowS);
    const isEmptied = kind === 'empty' && file.data.stations;
    const json = JSON.stringify(
      isEmptied ? {...file, data: {stations: []}} : file,
    );
    const body = kind === 'broken' ? json.slice(0, json.length / 2) : json;
    return reply(200, 'application/json', body);
  }

  return {
    getFault: () => fault.kind,
    /** Each file is answered properly `after` more times before it begins. */
    setFault(kind: Fault, after = 0) {
      fault = {kind, after};
      callsSinceFault.clear();
    },
    /** Holds a station at these counts from now on. */
    setCounts(stationId: string, counts: Counts) {
      const {stations} = source.read('station_status', 0).data;
      if (!stations?.some(row => String(row.station_id) === stationId)) {
        throw new Error(`The feed has no station "${stationId}".`);
      }
      heldCounts.set(stationId, counts);
    },
    /** Null when the feed hangs. `?peek` meets no fault and counts as no call. */
    answer(url: URL, nowMs: number): Reply | null {
      const name = path.posix.basename(url.pathname, '.json');
      if (name !== 'gbfs' && !source.fileNames.includes(name)) {
        return textReply(404, 'No such file. gbfs.json lists them.');
      }
      const kind = url.searchParams.has('peek') ? 'none' : takeCall(name);
      if (kind === 'hang') {
        return null;
      }
      const answer = answerWith(kind, name, url, Math.floor(nowMs / 1000));
      answer.headers.date = new Date(nowMs).toUTCString();
      return answer;
    },
  };
}

export type FakeFeed = ReturnType<typeof createFakeFeed>;
