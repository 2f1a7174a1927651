import {setTimeout as sleep} from 'node:timers/promises';
import type {RangeResponse, Source} from 'pmtiles';

const TIMEOUT_MS = 60_000;
// A city takes some 600 requests, and one dropped connection must not waste them.
const RETRY_AFTER_MS = [200, 1000];

class Refusal extends Error {}

async function fetchRange(
  url: string,
  start: number,
  length: number,
): Promise<RangeResponse> {
  const response = await fetch(url, {
    headers: {range: `bytes=${start}-${start + length - 1}`},
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const {status, statusText, headers} = response;
  if (status === 206) {
    return {
      data: await response.arrayBuffer(),
      etag: headers.get('etag')?.replace('W/', ''),
    };
  }
  // With status 200 the body would be the whole planet.
  await response.body?.cancel();
  if (status === 416) {
    throw new Refusal('the archive is cut short.');
  }
  if (response.ok) {
    throw new Refusal('the server does not answer range requests.');
  }
  const mayPass = status === 429 || status >= 500;
  throw new (mayPass ? Error : Refusal)(
    `the server answered ${status} ${statusText}.`,
  );
}

/** Unlike the library's own source it times out, retries, and says what failed. */
export function rangeSource(url: string): Source {
  return {
    getKey: () => url,
    async getBytes(start, length, _signal, firstEtag) {
      for (let attempt = 0; ; attempt++) {
        try {
          const range = await fetchRange(url, start, length);
          if (firstEtag && range.etag && range.etag !== firstEtag) {
            throw new Refusal(
              'the archive was replaced while it was read. Try again.',
            );
          }
          return range;
        } catch (error) {
          if (error instanceof Refusal || attempt === RETRY_AFTER_MS.length) {
            throw error;
          }
          await sleep(RETRY_AFTER_MS[attempt]);
        }
      }
    },
  };
}
