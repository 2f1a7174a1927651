import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {gunzipSync} from 'node:zlib';
import {mapStations, type FeedSource, type GbfsFile} from './feedSource';

/** New York's feed gives this time to a station that has never reported. */
const NEVER_S = 86400;
const JSON_FILE = /\.json(\.gz)?$/;
const SNAPSHOT_FILE = /^(station|\d+)_status\.json/;

function readJson(file: string): GbfsFile {
  const bytes = readFileSync(file);
  return JSON.parse(String(file.endsWith('.gz') ? gunzipSync(bytes) : bytes));
}

function toSeconds(time: number | string): number {
  return typeof time === 'string' ? Date.parse(time) / 1000 : time;
}

function moveTimes(file: GbfsFile, offsetS: number, nowS: number): GbfsFile {
  function move(time: number | string) {
    // Some files were recorded after their folder's status file.
    const moved = Math.min(toSeconds(time) + offsetS, nowS);
    return typeof time === 'string'
      ? new Date(moved * 1000).toISOString()
      : moved;
  }

  return mapStations({...file, last_updated: move(file.last_updated)}, row => {
    const reported = row.last_reported as number | string;
    return toSeconds(reported) > NEVER_S
      ? {...row, last_reported: move(reported)}
      : row;
  });
}

function listSnapshots(folder: string): string[] {
  return readdirSync(folder)
    .filter(file => SNAPSHOT_FILE.test(file))
    .sort();
}

/** The names of the folders in `parent` that hold a recorded feed. */
export function listRecordings(parent: string): string[] {
  return readdirSync(parent, {withFileTypes: true})
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name)
    .filter(name => listSnapshots(path.join(parent, name)).length > 0);
}

/** A recorded folder, served as if its status had been written this second. */
export function recordedSource(folder: string): FeedSource {
  const snapshots = listSnapshots(folder);
  const others = new Map(
    readdirSync(folder)
      // The recorded gbfs.json and gbfs_versions.json point at live hosts.
      .filter(file => JSON_FILE.test(file) && !file.startsWith('gbfs'))
      .filter(file => !snapshots.includes(file))
      .map(file => [
        file.replace(JSON_FILE, ''),
        readJson(path.join(folder, file)),
      ]),
  );
  let status = readJson(path.join(folder, snapshots[0]));
  let steps = 0;

  return {
    fileNames: ['station_status', ...others.keys()],
    step() {
      if (snapshots.length > 1) {
        const next = snapshots[steps++ % snapshots.length];
        status = readJson(path.join(folder, next));
      }
    },
    read(fileName, nowS) {
      const offsetS = nowS - toSeconds(status.last_updated);
      return moveTimes(others.get(fileName) ?? status, offsetS, nowS);
    },
  };
}
