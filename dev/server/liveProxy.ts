import {reply, textReply, type Reply, type Responder} from '../reply';

export const LIVE_FEED_PATH = '/live/gbfs.json';
const TIMEOUT_MS = 30_000;

/** Nothing of the browser's request goes with it: no header, query or body. */
async function forward(address: string): Promise<Reply> {
  const response = await fetch(address, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const answer = reply(
    response.status,
    'application/json',
    await response.text(),
  );
  // The app judges the data's age by the feed's own clock.
  const date = response.headers.get('date');
  return date ? {...answer, headers: {...answer.headers, date}} : answer;
}

/** Lets a browser read `feedUrl` and the files that it lists, and nothing else. */
export function createLiveProxy(feedUrl: string): Responder {
  const listed = new Set<string>();

  async function discover(origin: string): Promise<Reply> {
    const answer = await forward(feedUrl);
    if (answer.status !== 200) {
      return answer;
    }
    const discovery = JSON.parse(answer.body, (key, value) => {
      if (key !== 'url') {
        return value;
      }
      listed.add(value);
      return `${origin}/live/file?url=${encodeURIComponent(value)}`;
    });
    return {...answer, body: JSON.stringify(discovery)};
  }

  async function respond(url: URL): Promise<Reply> {
    if (url.pathname === LIVE_FEED_PATH) {
      return discover(url.origin);
    }
    // The app may remember a file's address from before this server started.
    if (listed.size === 0) {
      await discover(url.origin);
    }
    const address = url.searchParams.get('url') ?? '';
    return listed.has(address)
      ? forward(address)
      : textReply(403, `${feedUrl} does not list that address.`);
  }

  return (_method, url) =>
    respond(url).catch((error: Error) =>
      textReply(502, `Could not read the live feed: ${error.message}`),
    );
}
