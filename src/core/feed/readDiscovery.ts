import {readEnvelope} from './envelope';
import {FeedError} from './FeedError';
import {toHttpsUrl, toKeyword, toRecords, type Fields} from './values';

export interface FeedLinks {
  readonly information: string;
  readonly status: string;
  readonly vehicleTypes?: string;
}

/** A feed that starts on https stays on it, whatever its list says. */
function toFileUrl(value: unknown, feedUrl: string): string | undefined {
  if (typeof value !== 'string') {
    return undefined;
  }
  const url = value.trim();
  return toHttpsUrl(feedUrl)
    ? toHttpsUrl(url.replace(/^http:/i, 'https:'))
    : url;
}

function linksIn(list: Fields, feedUrl: string): FeedLinks | undefined {
  const files = toRecords(list.feeds);
  const [information, status, vehicleTypes] = [
    'station_information',
    'station_status',
    'vehicle_types',
  ].map(name =>
    toFileUrl(files.find(file => toKeyword(file.name) === name)?.url, feedUrl),
  );
  return information && status
    ? {information, status, vehicleTypes}
    : undefined;
}

/** Reads the gbfs.json that was fetched from `feedUrl`. */
export function readDiscovery(text: string, feedUrl: string): FeedLinks {
  const {data} = readEnvelope(text);
  // 3.0 has one list of files, and earlier versions one for each language.
  for (const list of toRecords([data, data.en].concat(Object.values(data)))) {
    const links = linksIn(list, feedUrl);
    if (links) {
      return links;
    }
  }
  throw new FeedError('unreadable');
}
