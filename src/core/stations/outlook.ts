export type Outlook = 'likely' | 'maybe' | 'risky';

const MINUTES = [0, 5, 10, 15, 20, 30];

/**
 * Percent of New York's free stations still free after MINUTES, by day: the
 * mean of two recordings, which docs/feed.md describes.
 */
const STILL_FREE = [
  {mostEbikes: 1, percents: [100, 79, 71, 64.5, 61, 55.5]},
  {mostEbikes: 2, percents: [100, 88.5, 82, 76, 72.5, 66.5]},
  {mostEbikes: 4, percents: [100, 92.5, 87.5, 82.5, 79, 73.5]},
  {mostEbikes: Infinity, percents: [100, 93, 88.5, 84.5, 81.5, 76]},
];

const LIKELY_PERCENT = 85;
const MAYBE_PERCENT = 72;

function percentStillFree(ebikes: number, minutes: number): number {
  const row = STILL_FREE.findIndex(({mostEbikes}) => ebikes <= mostEbikes);
  const {percents} = STILL_FREE[row];
  // Past the table's end, its last slope carries on.
  let to = 1;
  while (to < MINUTES.length - 1 && MINUTES[to] < minutes) {
    to++;
  }
  const from = to - 1;
  const share = (minutes - MINUTES[from]) / (MINUTES[to] - MINUTES[from]);
  return percents[from] + (percents[to] - percents[from]) * share;
}

/** Whether a station that is free now will still be free on arrival. */
export function outlookFor(ebikes: number, minutesAway: number): Outlook {
  const percent = percentStillFree(ebikes, minutesAway);
  if (percent >= LIKELY_PERCENT) {
    return 'likely';
  }
  return percent >= MAYBE_PERCENT ? 'maybe' : 'risky';
}
