import axios from 'axios';
import {
  FeedError,
  MAX_FILE_SIZE,
  type FeedFailure,
  type Reply,
} from '../../core/feed';

const TIMEOUT_MS = 15_000;

function abortedWith(signal: AbortSignal): AbortController {
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  if (signal.aborted) {
    controller.abort();
  }
  return controller;
}

async function fetchFile(url: string, signal: AbortSignal): Promise<Reply> {
  const request = abortedWith(signal);
  let stoppedFor: FeedFailure | undefined;
  const stop = (failure: FeedFailure) => {
    stoppedFor = failure;
    request.abort();
  };
  // On iOS, axios's own timeout bounds a silence but not a slow trickle.
  const deadline = setTimeout(() => stop('timeout'), TIMEOUT_MS);

  try {
    const {data, headers} = await axios.get<string>(url, {
      signal: request.signal,
      responseType: 'text',
      // React Native keeps and sends cookies unless told not to.
      withCredentials: false,
      onDownloadProgress: ({loaded, total = 0}) => {
        if (Math.max(loaded, total) > MAX_FILE_SIZE) {
          stop('tooLarge');
        }
      },
    });
    return {
      text: data,
      servedAt: Date.parse(headers.date) || null,
      receivedAt: Date.now(),
    };
  } catch (error) {
    const isRefusal = axios.isAxiosError(error) && (error.status ?? 0) >= 300;
    throw new FeedError(stoppedFor ?? (isRefusal ? 'refused' : 'unreachable'));
  } finally {
    clearTimeout(deadline);
  }
}

/** Lends `job` a way to fetch files. No request outlives it or `signal`. */
export function withRequests<Result>(
  signal: AbortSignal,
  job: (get: (url: string) => Promise<Reply>) => Promise<Result>,
): Promise<Result> {
  const requests = abortedWith(signal);
  return job(url => fetchFile(url, requests.signal)).finally(() =>
    requests.abort(),
  );
}
