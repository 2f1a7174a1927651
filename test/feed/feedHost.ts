import axios, {AxiosError, type AxiosAdapter} from 'axios';
import {
  gbfsFile,
  infoRow,
  stationFile,
  statusRow,
  VEHICLE_TYPES_FILE,
  type Row,
} from './gbfs';

export const FEED_URL = 'https://feed.example/gbfs.json';

const LISTED = ['station_information', 'station_status', 'vehicle_types'];

/** An HTTP status, a body sent with 200, silence, or a dropped connection. */
type Fault = number | {body: string} | 'hang' | 'drop';

/** Answers axios from memory. A test steers it by changing its fields. */
export function serveFeed() {
  const host = {
    info: [infoRow('a')],
    status: [statusRow('a')],
    /** Top-level fields of the status file, such as `ttl`. */
    statusFields: {} as Row,
    /** By file name, or `all`. */
    faults: {} as Record<string, Fault | undefined>,
    /** Where the listed files are. Elsewhere they get `faults.moved`, or 404. */
    folder: 'v1',
    /** The feed's clock minus the phone's. */
    aheadMs: 0,
    sendsDate: true,
    latencyMs: 0,
    requests: [] as {file: string; at: number; config: unknown}[],
    /** The files that are asked for and not yet answered or aborted. */
    inFlight: [] as string[],
    count: (file: string) =>
      host.requests.filter(request => request.file === file).length,
  };

  function bodyOf(file: string): string {
    const nowS = Math.floor((Date.now() + host.aheadMs) / 1000);
    const feeds = LISTED.map(name => ({
      name,
      url: `https://feed.example/${host.folder}/${name}.json`,
    }));
    const bodies: Record<string, string> = {
      gbfs: gbfsFile({en: {feeds}}),
      vehicle_types: VEHICLE_TYPES_FILE,
      station_information: stationFile(host.info),
      station_status: stationFile(
        host.status.map(row => ({last_reported: nowS, ...row})),
        {last_updated: nowS, ...host.statusFields},
      ),
    };
    return bodies[file];
  }

  const adapter: AxiosAdapter = async config => {
    const [, folder, file] =
      /([^/]+)\/(\w+)\.json$/.exec(`${config.url}`) ?? [];
    const isMoved = file !== 'gbfs' && folder !== host.folder;
    const fault =
      host.faults.all ??
      (isMoved ? (host.faults.moved ?? 404) : host.faults[file]);
    const date = new Date(Date.now() + host.aheadMs).toUTCString();
    const response = {
      data: typeof fault === 'object' ? fault.body : bodyOf(file),
      status: typeof fault === 'number' ? fault : 200,
      statusText: '',
      headers: host.sendsDate ? {date} : {},
      config,
    };

    host.requests.push({file, at: Date.now(), config});
    host.inFlight.push(file);
    await new Promise<void>(resolve => {
      config.signal?.addEventListener?.('abort', () => resolve());
      if (fault !== 'hang') {
        host.latencyMs ? setTimeout(resolve, host.latencyMs) : resolve();
      }
    });
    host.inFlight.splice(host.inFlight.indexOf(file), 1);

    if (fault === 'drop') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    if (response.status !== 200) {
      throw new AxiosError('Refused', undefined, config, null, response);
    }
    return response;
  };

  axios.defaults.adapter = adapter;
  return host;
}
