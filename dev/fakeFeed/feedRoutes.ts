import {textReply, type Reply, type Responder} from '../reply';
import {createFakeFeed, type FakeFeed} from './fakeFeed';
import {FAULTS, type Fault} from './faults';
import type {FeedSource} from './feedSource';

type Query = Partial<Record<string, string>>;

const isCount = (text = '') => /^\d{1,6}$/.test(text);

function putFault(feed: FakeFeed, {kind = '', after = '0'}: Query): Reply {
  if (!Object.hasOwn(FAULTS, kind) || !isCount(after)) {
    const kinds = Object.keys(FAULTS).join('|');
    return textReply(400, `Expected ?kind=${kinds}, and perhaps &after=N.`);
  }
  feed.setFault(kind as Fault, Number(after));
  return textReply(200, kind);
}

function putCounts(feed: FakeFeed, {id, ebikes, classic, docks}: Query): Reply {
  if (!id || ![ebikes, classic, docks].every(isCount)) {
    return textReply(400, 'Expected ?id=STATION&ebikes=N&classic=N&docks=N.');
  }
  feed.setCounts(id, {
    ebikes: Number(ebikes),
    classic: Number(classic),
    docks: Number(docks),
  });
  return textReply(200, 'Held.');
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

    const query = Object.fromEntries(url.searchParams);
    switch (`${method} ${file}`) {
      case 'GET fault':
        return textReply(200, feed.getFault());
      case 'PUT fault':
        return putFault(feed, query);
      case 'PUT counts':
        return putCounts(feed, query);
      default:
        return method === 'GET'
          ? feed.answer(url, Date.now())
          : textReply(405, 'GET a file, or PUT fault or counts.');
    }
  };
}
