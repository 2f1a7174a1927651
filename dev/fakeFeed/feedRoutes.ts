import {textReply, type Reply, type Responder} from '../reply';
import {createFakeFeed, type FakeFeed} from './fakeFeed';
import {FAULTS, type Fault} from './faults';
import type {FeedSource} from './feedSource';

type Query = Partial<Record<string, string>>;

const isCount = (text = '') => /^\d{1,6}$/.test(text);

function putFault(feed: FakeFeed, {kind = '', after = '0'}: Query) {
  if (!Object.hasOwn(FAULTS, kind) || !isCount(after)) {
    const kinds = Object.keys(FAULTS).join('|');
    throw new Error(`Expected ?kind=${kinds}, and perhaps &after=N.`);
  }
  feed.setFault(kind as Fault, Number(after));
}

function putCounts(feed: FakeFeed, {id, ebikes, classic, docks}: Query) {
  if (!id || ![ebikes, classic, docks].every(isCount)) {
    throw new Error('Expected ?id=STATION&ebikes=N&classic=N&docks=N.');
  }
  feed.setCounts(id, {
    ebikes: Number(ebikes),
    classic: Number(classic),
    docks: Number(docks),
  });
}

function put(feed: FakeFeed, control: string, url: URL): Reply {
  const apply = control === 'fault' ? putFault : putCounts;
  try {
    apply(feed, Object.fromEntries(url.searchParams));
    return textReply(200, 'Done.');
  } catch (error) {
    return textReply(400, (error as Error).message);
  }
}

/** Serves /feeds/NAME/FILE and its controls, opening a source when first asked. */
export function createFeedRoutes(
  sources: ReadonlyMap<string, () => FeedSource>,
): Responder {
  const opened = new Map<string, FakeFeed>();

  return (method, url) => {
    const [, , name, file] = url.pathname.split('/');
    const open = sources.get(name);
    if (!open) {
      const paths = [...sources.keys()].map(each => `/feeds/${each}/gbfs.json`);
      return textReply(404, ['No such feed. There are:', ...paths].join('\n'));
    }
    const feed = opened.get(name) ?? createFakeFeed(open());
    opened.set(name, feed);

    if (method === 'GET') {
      return file === 'fault'
        ? textReply(200, feed.getFault())
        : feed.answer(url, Date.now());
    }
    return method === 'PUT' && (file === 'fault' || file === 'counts')
      ? put(feed, file, url)
      : textReply(405, 'GET a file, or PUT fault or counts.');
  };
}
