import {FeedError} from './FeedError';
import {MAX_FILE_SIZE, MAX_RECORDS, MAX_TTL_S} from './limits';
import {isFields, toEpochSeconds, toNumber, type Fields} from './values';

/** What every GBFS file wraps its data in. */
interface Envelope {
  data: Fields;
  /** Epoch seconds. */
  lastUpdated: number | null;
  /** Seconds; 0 when missing or absurd. */
  ttl: number;
}

const BYTE_ORDER_MARK = '\ufeff';
const BARE_STATION_ID = /("station_id"\s*:\s*)(\d+)(?=\s*[,}])/g;

function parse(text: string): unknown {
  try {
    return JSON.parse(text[0] === BYTE_ORDER_MARK ? text.slice(1) : text);
  } catch {
    throw new FeedError('unreadable');
  }
}

export function readEnvelope(text: string): Envelope {
  if (text.length > MAX_FILE_SIZE) {
    throw new FeedError('tooLarge');
  }
  const file = parse(text);
  if (!isFields(file) || !isFields(file.data)) {
    throw new FeedError('unreadable');
  }
  const ttl = toNumber(file.ttl);
  return {
    data: file.data,
    lastUpdated: toEpochSeconds(file.last_updated),
    ttl: ttl > 0 && ttl <= MAX_TTL_S ? ttl : 0,
  };
}

function readStationList(text: string) {
  const {data, lastUpdated, ttl} = readEnvelope(text);
  const {stations} = data;
  if (!Array.isArray(stations)) {
    throw new FeedError('unreadable');
  }
  if (stations.length === 0) {
    throw new FeedError('empty');
  }
  if (stations.length > MAX_RECORDS) {
    throw new FeedError('tooLarge');
  }
  return {records: stations.filter(isFields), lastUpdated, ttl};
}

function hasRoundedId({station_id: id}: Fields): boolean {
  return typeof id === 'number' && id > Number.MAX_SAFE_INTEGER;
}

/** Reads either of the two files that list stations. */
export function readStationFile(text: string) {
  const file = readStationList(text);
  // New York has ids above 2^53. Sent as numbers, they lose digits in parsing.
  return file.records.some(hasRoundedId)
    ? readStationList(text.replace(BARE_STATION_ID, '$1"$2"'))
    : file;
}
