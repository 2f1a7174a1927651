/** Most of a frame, since a phone's timer then waits for the next one. */
const SLICE_MS = 14;

/** Await it between bits of work. It rejects once the work is cancelled. */
export type Pace = () => Promise<void>;

/** Only a timer frees a frame: on a phone, a piece is read without waiting. */
export function createPace(signal?: AbortSignal): Pace {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise<void>(resume => setTimeout(resume, 0));
      sliceStart = Date.now();
    }
    if (signal?.aborted) {
      throw new Error('The search was cancelled');
    }
  };
}
