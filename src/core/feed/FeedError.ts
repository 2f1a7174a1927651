export type FeedFailure =
  'unreachable' | 'timeout' | 'refused' | 'unreadable' | 'empty' | 'tooLarge';

export class FeedError extends Error {
  readonly failure: FeedFailure;

  constructor(failure: FeedFailure) {
    super(`Station feed: ${failure}`);
    this.failure = failure;
  }
}

export function failureOf(error: unknown): FeedFailure {
  return error instanceof FeedError ? error.failure : 'unreadable';
}
