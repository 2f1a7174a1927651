import type {LatLon} from '../../src/core/geo';

const NAMED_STATES = ['approximate', 'nofix', 'denied', 'blocked'] as const;
const POINT = /^\s*([-+]?\d*\.?\d+)\s*,\s*([-+]?\d*\.?\d+)\s*$/;

/** `browser` takes the browser's own location in place of the stand-in's. */
export type LocationState =
  'precise' | 'browser' | (typeof NAMED_STATES)[number];

interface Switches {
  locationState?: LocationState;
  position?: LatLon;
  feedUrl?: string;
}

export function parsePoint(text: string): LatLon | null {
  const [, lat, lon] = (POINT.exec(text) ?? []).map(Number);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? {lat, lon} : null;
}

function readAt(at: string): Switches {
  const named = NAMED_STATES.find(state => state === at.trim().toLowerCase());
  if (named) {
    return {locationState: named};
  }
  const position = parsePoint(at);
  if (!position) {
    throw new Error(
      `?at= cannot be "${at}". Give LAT,LON in degrees, such as 40.7359,-73.9911, or one of: ${NAMED_STATES.join(', ')}.`,
    );
  }
  return {locationState: 'precise', position};
}

function readFeed(feed: string, pageUrl: string): Switches {
  const feedUrl = URL.canParse(feed, pageUrl) && new URL(feed, pageUrl).href;
  if (!feedUrl || !/^https?:/.test(feedUrl)) {
    throw new Error(
      `?feed= cannot be "${feed}". Give the http or https address of a gbfs.json.`,
    );
  }
  return {feedUrl};
}

/** Reads `?at=` and `?feed=`. Throws, saying what is allowed, on a bad value. */
export function readSwitches(pageUrl: string): Switches {
  const {at, feed} = Object.fromEntries(new URL(pageUrl).searchParams);
  return {...(at && readAt(at)), ...(feed && readFeed(feed, pageUrl))};
}
